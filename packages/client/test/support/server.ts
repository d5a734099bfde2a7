import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { startServer } from "@ysr/server";

/** The real server on a database file, so that it can be restarted. */
export async function startTestServer() {
  const dataDir = mkdtempSync(join(tmpdir(), "ysr-client-"));
  const settings = { dataDir, billing: "local", logLevel: "silent" };
  let running = await startServer({ ...settings, port: 0 });
  return {
    get url() {
      return running.url;
    },
    /** Runs one of the operator's commands on this server's data, as a process of its own. */
    async operate(...args) {
      const main = fileURLToPath(new URL("main.ts", import.meta.resolve("@ysr/server")));
      const env = { DATA_DIR: dataDir, LOG_LEVEL: "silent" };
      const child = Bun.spawn([process.execPath, main, ...args], { env, stderr: "pipe" });
      return { code: await child.exited, printed: (await child.stdout.text()) + (await child.stderr.text()) };
    },
    async restart(whileStopped) {
      await running.stop();
      await whileStopped?.(dataDir);
      running = await startServer({ ...settings, port: 0 });
    },
    async stop() {
      await running.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
