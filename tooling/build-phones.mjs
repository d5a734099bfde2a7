import { appFolder, run } from "./run.mjs";

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

await run("expo", ["export", "-p", "ios", "-p", "android", "--output-dir", ".expo/phones", ...bytecode], {
  cwd: appFolder,
});
