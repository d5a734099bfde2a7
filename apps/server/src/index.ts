export type { Parts } from "./parts";
export { type RunningServer, type ServerOptions, startServer } from "./server";
export { readSettings, type Settings } from "./settings";
