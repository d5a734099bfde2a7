import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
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
    get parts() {
      return running.parts;
    },
    async restart() {
      await running.stop();
      running = await startServer({ ...settings, port: 0 });
    },
    async stop() {
      await running.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
