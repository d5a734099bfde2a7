import "expo-router/entry";
import { startEarly } from "./features/shell/startup";

startEarly();
