import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";
import { writeServiceWorker } from "../../tooling/web-assets.mjs";

const built = "apps/mobile/dist";
const scripts = "_expo/static/js/web";

/** The last build as if it were build `number`: every script has another name, and the page says which it is. */
function copyBuild(webDir: string, number: number) {
  const renamed = (text: string) => text.replace(/-[\da-f]{2}([\da-f]{30}\.js)/g, `-0${number}$1`);
  rmSync(webDir, { recursive: true, force: true });
  cpSync(built, webDir, { recursive: true, filter: (path) => !/\.(js|br|gz)$/.test(path) });
  cpSync(join(built, "keep-last-build.js"), join(webDir, "keep-last-build.js"));
  const files = readdirSync(join(built, scripts)).filter((name) => name.endsWith(".js"));
  for (const file of ["index.html", ...files.map((name) => join(scripts, name))]) {
    const text = renamed(readFileSync(join(built, file), "utf8"));
    const isPage = basename(file) === "index.html";
    writeFileSync(
      join(webDir, renamed(file)),
      isPage ? text.replace("<html", `<html data-build="${number}"`) : text,
    );
  }
}

/** A server of its own, on which a test can replace the web app as an operator's upgrade does. */
export async function startDeployment() {
  const folder = mkdtempSync(join(tmpdir(), "ysr-deployment-"));
  const webDir = join(folder, "web");
  copyBuild(webDir, 1);
  const settings = { PORT: "0", HOST: "127.0.0.1", BILLING: "local", LOG_LEVEL: "info", DATABASE_URL: "" };
  const server = spawn("node_modules/.bin/bun", [join("apps", "server", "src", "main.ts")], {
    env: { ...process.env, ...settings, DATA_DIR: join(folder, "data"), WEB_DIR: webDir },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const url = await new Promise<string>((resolve, reject) => {
    server.on("exit", () => reject(new Error("The server did not start")));
    createInterface(server.stdout).on(
      "line",
      (line) => line.includes("Listening") && resolve(JSON.parse(line).url),
    );
  });
  return {
    url,
    replaceBuild: (number: number) => copyBuild(webDir, number),
    writeServiceWorker: () => writeServiceWorker(webDir),
    async stop() {
      server.kill();
      await once(server, "exit");
      rmSync(folder, { recursive: true });
    },
  };
}
