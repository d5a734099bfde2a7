import "expo-router/entry";
import { startEarly } from "./features/shell/startup";
import { watchForNewBuilds } from "./platform/new-build";

watchForNewBuilds();
startEarly();
