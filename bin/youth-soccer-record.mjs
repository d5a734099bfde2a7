#!/usr/bin/env node
// Runs the built server on the Bun that was installed with this package, so that Node is all that is needed.
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { constants } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** Bun's install script moves the program out of its platform's package, but npm may not have let it run. */
function findBun() {
  const fromBun = createRequire(import.meta.resolve("bun/package.json"));
  const program = process.platform === "win32" ? "bin/bun.exe" : "bin/bun";
  const unmoved = Object.keys(fromBun("./package.json").optionalDependencies)
    .flatMap((name) => fromBun.resolve.paths(name).map((folder) => join(folder, name, program)))
    .find((path) => existsSync(path));
  return unmoved ?? fromBun.resolve("./bin/bun.exe");
}

const main = fileURLToPath(new URL("../apps/server/dist/main.js", import.meta.url));
const server = spawn(findBun(), ["--no-install", "--no-orphans", main, ...process.argv.slice(2)], {
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill(signal));
server.on("exit", (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
