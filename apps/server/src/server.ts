import { setTimeout as sleep } from "node:timers/promises";
import { inputLimits } from "@ysr/rules";
import { createApp } from "./app";
import { Relay } from "./live/relay";
import { Sockets } from "./live/sockets";
import { openParts, type Parts, type StandIns } from "./parts";
import { announceBillingMode } from "./services/billing/entitlement";
import { recheckGooglePurchases } from "./services/billing/google";
import { removeDiscardedFiles } from "./services/photos/files";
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

async function serve(parts: Parts): Promise<RunningServer> {
  const { settings } = parts;
  await announceBillingMode(parts);
  await removeDiscardedFiles(parts);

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
  }, choresEveryMs);

  async function stop(): Promise<void> {
    clearInterval(chores);
    sockets.closeAll();
    await Promise.race([server.stop(), sleep(stopGraceMs, undefined, { ref: false })]);
    void server.stop(true);
    await relay?.stop();
    await parts.close();
  }

  let stopping: Promise<void> | undefined;
  return { url: server.url.origin, port: Number(server.port), parts, stop: () => (stopping ??= stop()) };
}

/** Settings that are left out take their defaults, whatever the environment says. */
export async function startServer({ clock, logTo, ...settings }: ServerOptions = {}): Promise<RunningServer> {
  const parts = await openParts({ ...readSettings({}), ...settings }, { clock, logTo });
  return serve(parts).catch(async (error: unknown) => {
    await parts.close();
    throw error;
  });
}
