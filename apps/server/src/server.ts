import { setTimeout as sleep } from "node:timers/promises";
import { inputLimits } from "@ysr/rules";
import { createApp } from "./app";
import { keepErasing } from "./database/erasure";
import { lockFolder } from "./database/folder";
import { Relay } from "./live/relay";
import { Sockets } from "./live/sockets";
import { openParts, type Parts, type StandIns } from "./parts";
import { announceBillingMode } from "./services/billing/entitlement";
import { recheckGooglePurchases } from "./services/billing/google";
import { keepRemovingExpired } from "./services/expiry";
import { removeDiscardedFiles } from "./services/photos/files";
import { noteRevisionsAtStart } from "./services/teams/lost";
import { purgeDeleted } from "./services/purge";
import { readSettings, type Settings } from "./settings";

export type ServerOptions = Partial<Settings> & StandIns;

export interface RunningServer {
  /** Such as `http://127.0.0.1:3000`. The API is under `/api`. */
  url: string;
  port: number;
  parts: Parts;
  /** Lets running requests finish, then closes the database. */
  stop: () => Promise<void>;
}

const stopGraceMs = 5000;
const choresEveryMs = 60_000;

async function serve(parts: Parts, held: AsyncDisposableStack): Promise<RunningServer> {
  const { settings } = parts;
  held.defer(await keepErasing(parts.db, parts.log));
  await noteRevisionsAtStart(parts);
  await announceBillingMode(parts);
  await removeDiscardedFiles(parts);
  held.defer(await keepRemovingExpired(parts));
  await purgeDeleted(parts);

  const sockets = new Sockets(parts);
  const server = Bun.serve({
    hostname: settings.host,
    port: settings.port,
    development: false,
    idleTimeout: 60,
    // Well above our own limits, whose answers name the limit.
    maxRequestBodySize: 8 * inputLimits.photoBytes,
    fetch: createApp(parts).fetch,
    websocket: sockets.handler,
  });
  const relay = settings.databaseUrl ? new Relay(parts, sockets) : undefined;
  await relay?.listen();

  const chores = setInterval(() => {
    void recheckGooglePurchases(parts);
    void removeDiscardedFiles(parts);
    void purgeDeleted(parts);
  }, choresEveryMs);

  async function stop(): Promise<void> {
    clearInterval(chores);
    sockets.closeAll();
    await Promise.race([server.stop(), sleep(stopGraceMs, undefined, { ref: false })]);
    void server.stop(true);
    await relay?.stop();
    await held.disposeAsync();
  }

  let stopping: Promise<void> | undefined;
  return { url: server.url.origin, port: Number(server.port), parts, stop: () => (stopping ??= stop()) };
}

/** Settings that are left out take their defaults, whatever the environment says. */
export async function startServer({ clock, logTo, ...given }: ServerOptions = {}): Promise<RunningServer> {
  const settings = { ...readSettings({}), ...given };
  const held = new AsyncDisposableStack();
  try {
    if (!settings.databaseUrl && !settings.inMemory) held.use(lockFolder(settings.dataDir));
    const parts = await openParts(settings, { clock, logTo });
    held.defer(parts.close);
    return await serve(parts, held);
  } catch (error) {
    await held.disposeAsync();
    throw error;
  }
}
