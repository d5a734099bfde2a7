import { ensureChromium } from "./chromium.mjs";
import { install, pnpm, run } from "./run.mjs";
import { buildWeb } from "./web-build.mjs";

await install();
await run("oxfmt", ["--check"]);
await run("oxlint", []);
await run("knip", []);
await pnpm("exec", "turbo", "run", "typecheck", "test", "--concurrency=1");
await ensureChromium();
await buildWeb();
await run("playwright", ["test"]);
