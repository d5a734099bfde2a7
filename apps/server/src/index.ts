export { openParts, type Parts } from "./parts";
export { type RunningServer, type ServerOptions, startServer } from "./server";
export { renewEpoch } from "./database/epoch";
export { createResetLink } from "./services/accounts/password";
export { readSettings, type Settings } from "./settings";
export { transact } from "./services/write-path";
