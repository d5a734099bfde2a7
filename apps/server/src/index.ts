export { openParts } from "./parts";
export { type RunningServer, startServer } from "./server";
export { renewEpoch } from "./database/epoch";
export { createResetLink } from "./services/accounts/password";
export { readSettings } from "./settings";
export { transact } from "./services/write-path";
