import { install, localBilling, run, serverArgs } from "./run.mjs";
import { buildWeb } from "./web-build.mjs";

await install();
await buildWeb();
console.log("Starting the server.");
await run("bun", serverArgs, { env: localBilling() });
