import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { aptInstall, canAptInstall } from "./debian.mjs";
import { run } from "./run.mjs";

/** The browser named by CHROMIUM or found on PATH. Without one, Playwright uses its own. */
export function findChromium() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM ?? candidates.find((path) => existsSync(path));
}

export async function ensureChromium() {
  if (findChromium()) return;
  await (canAptInstall() ? aptInstall("chromium") : run("playwright", ["install", "chromium"]));
}
