import { EventEmitter } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import type { DestinationStream, Logger } from "pino";
import { type Commit, commitInGroups, commitSingly } from "./database/commit";
import { openDatabase } from "./database/open";
import type { Db } from "./database/tables";
import type { ServerEvents } from "./events";
import { createLog } from "./log";
import { loadSecret } from "./secret";
import { type Auth, createAuth } from "./services/accounts/auth";
import { createRateLimits, type RateLimits } from "./services/rate-limits";
import type { Settings } from "./settings";

/** Everything that a service works with. */
export interface Parts {
  settings: Settings;
  db: Db;
  commit: Commit;
  auth: Auth;
  /** Fetched at the first sign-in with Apple, then cached. */
  appleKeys: JWTVerifyGetKey;
  secret: string;
  events: EventEmitter<ServerEvents>;
  rateLimits: RateLimits;
  log: Logger;
  /** Milliseconds since 1970. */
  clock: () => number;
  close: () => Promise<void>;
}

export interface StandIns {
  clock?: () => number;
  logTo?: DestinationStream;
}

/** Opens and migrates the database without listening, which is all that an operator's command needs. */
export async function openParts(given: Settings, { clock = Date.now, logTo }: StandIns = {}): Promise<Parts> {
  const settings = given.inMemory ? { ...given, dataDir: mkdtempSync(join(tmpdir(), "ysr-")) } : given;
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog(settings.logLevel, logTo ?? process.stdout);
  const secret = loadSecret(settings.dataDir);
  const { db, pool } = await openDatabase(settings, log);
  return {
    settings,
    db,
    commit: pool ? commitSingly(db) : commitInGroups(db),
    auth: createAuth({ db, secret, log, clock }),
    appleKeys: createRemoteJWKSet(new URL(`${settings.appleAuthUrl}/keys`)),
    secret,
    events: new EventEmitter(),
    rateLimits: createRateLimits(settings, pool),
    log,
    clock,
    async close(): Promise<void> {
      await db.destroy();
      if (settings.inMemory) rmSync(settings.dataDir, { recursive: true, force: true });
    },
  };
}
