import type { Server } from "bun";
import type { Context, Hono } from "hono";
import { refusal } from "../errors";
import type { ActiveSession } from "../services/accounts/sessions";
import type { Caller } from "../services/idempotency";
import type { TeamCaller } from "../services/write-path";
import type { Settings } from "../settings";

export interface AppEnv {
  Bindings: Server<{ teamId: string }>;
  Variables: {
    /** Set on every route that is not public. */
    session: ActiveSession;
    /** Set under /teams/:teamId, /matches/:id and /players/:id, once the account is known to be a member. */
    teamId: string;
  };
}

export type Routes = Hono<AppEnv>;
export type Call = Context<AppEnv>;

const longestKey = 200;

export function idempotencyKey(c: Call): string | undefined {
  const key = c.req.header("idempotency-key") || undefined;
  if (key && key.length > longestKey) {
    throw refusal(400, "invalid", `An Idempotency-Key can have at most ${longestKey} characters`);
  }
  return key;
}

export function callerOf(c: Call): Caller {
  return { userId: c.get("session").userId, key: idempotencyKey(c) };
}

export function memberOf(c: Call): TeamCaller {
  return { ...callerOf(c), teamId: c.get("teamId") };
}

/** Ids are stored in lower case. What cannot be an id becomes one that nothing has. */
export function idParam(c: Call, name: string): string {
  const id = c.req.param(name)?.toLowerCase() ?? "";
  return /^[\da-f:-]+$/.test(id) ? id : "";
}

export function bearerToken(c: Call): string | undefined {
  return /^Bearer +(\S+)$/i.exec(c.req.header("authorization") ?? "")?.[1];
}

export function clientAddress(c: Call, { clientAddressHeader }: Settings): string {
  // The last entry is the one that our own proxy added; the client wrote any before it.
  const forwarded = clientAddressHeader && c.req.header(clientAddressHeader)?.split(",").at(-1)?.trim();
  return forwarded || (c.env.requestIP(c.req.raw)?.address ?? "unknown");
}

/** 204 where there is no record to show. */
export function answer(c: Call, written: object | undefined, status: 200 | 201 = 200): Response {
  return written ? c.json(written, status) : c.body(null, 204);
}
