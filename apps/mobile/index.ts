import "expo-router/entry";
// On the web each route is a download of its own. These three come with the first, so nothing waits for them.
import "./app/_layout";
import "./app/(tabs)/_layout";
import "./app/(tabs)/index";
import { startEarly } from "./features/shell/startup";
import { watchForNewBuilds } from "./platform/new-build";

watchForNewBuilds();
startEarly();
