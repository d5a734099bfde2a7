import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { appFolder, root, run } from "./run.mjs";
import { compileAhead, precompress, writeServiceWorker } from "./web-assets.mjs";

const dist = join(appFolder, "dist");
const stampFile = join(dist, ".sources");
const sources = [
  "apps/mobile",
  "packages",
  "pnpm-lock.yaml",
  "tooling/web-build.mjs",
  "tooling/web-assets.mjs",
];
const notSource = new Set(["node_modules", "dist", "test", "ios", "android", ".expo", ".turbo"]);

function filesIn(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !notSource.has(name));
  return names.sort().flatMap((name) => filesIn(join(path, name)));
}

function fingerprint() {
  const hash = createHash("sha256");
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest("hex");
}

/** Builds apps/mobile/dist, unless it was built from these very sources.
 * A quick build skips tree shaking: it is larger, and behaves the same. */
export async function buildWeb({ quick = false } = {}) {
  const stamp = `${quick ? "quick" : "release"} ${fingerprint()}`;
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) {
    console.log("The web app is up to date.");
    return;
  }
  console.log("Building the web app. This takes a few minutes the first time.");
  await run("expo", ["export", "--platform", "web"], {
    cwd: appFolder,
    env: quick ? {} : { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" },
  });
  await compileAhead(dist);
  console.log("Preparing its files for offline use.");
  await writeServiceWorker(dist);
  if (!quick) await precompress(dist);
  writeFileSync(stampFile, stamp);
}
