import { afterAll, beforeAll, setDefaultTimeout } from "bun:test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "../../src";
import { freshDatabase } from "./database";

const quiet = { port: 0, billing: "local", logLevel: "silent" };

/** One real server for a test file. Add to `skipMs` to move its clock. */
export function serverForFile(options = {}) {
  setDefaultTimeout(60_000);
  const handle = { skipMs: 0 };
  let database;
  beforeAll(async () => {
    database = await freshDatabase();
    const clock = () => Date.now() + handle.skipMs;
    Object.assign(
      handle,
      await startServer({ ...quiet, inMemory: true, databaseUrl: database.databaseUrl, clock, ...options }),
    );
  });
  afterAll(async () => {
    await handle.stop();
    await database.drop();
  });
  return handle;
}

/** A data folder and a database that outlive the servers started on them. */
export async function installation() {
  const dataDir = mkdtempSync(join(tmpdir(), "ysr-test-"));
  const { databaseUrl, drop } = await freshDatabase();
  const servers = [];
  return {
    dataDir,
    databaseUrl,
    async start(options = {}) {
      const server = await startServer({ ...quiet, dataDir, databaseUrl, ...options });
      servers.push(server);
      return server;
    },
    async [Symbol.asyncDispose]() {
      for (const server of servers) await server.stop();
      await drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export const days = (count) => count * 86_400_000;
