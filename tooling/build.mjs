import { buildWeb } from "./web-build.mjs";

await buildWeb({ quick: process.argv.includes("--quick") });
