import { inputLimits } from "@ysr/rules";
import { createApp } from "./app";
import { openParts, type Parts, type StandIns } from "./parts";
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

/** Settings that are left out take their defaults, whatever the environment says. */
export async function startServer({ clock, logTo, ...settings }: ServerOptions = {}): Promise<RunningServer> {
  const parts = await openParts({ ...readSettings({}), ...settings }, { clock, logTo });
  const server = Bun.serve({
    hostname: parts.settings.host,
    port: parts.settings.port,
    development: false,
    idleTimeout: 60,
    // Well above our own limits, whose answers name the limit.
    maxRequestBodySize: 8 * inputLimits.photoBytes,
    fetch: createApp(parts).fetch,
  });

  async function stop(): Promise<void> {
    const cutOff = setTimeout(() => void server.stop(true), stopGraceMs);
    await server.stop();
    clearTimeout(cutOff);
    await parts.close();
  }

  return { url: server.url.origin, port: Number(server.port), parts, stop };
}
