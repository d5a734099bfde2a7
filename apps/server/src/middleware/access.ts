import type { InvitedRole } from "@ysr/rules";
import type { MiddlewareHandler } from "hono";
import { notFound, readOnly, signedOut, teamDeleted, teamLost, teamNotFound } from "../errors";
import type { Parts } from "../parts";
import { findSession } from "../services/accounts/sessions";
import { wasTeamDeleted } from "../services/deletions";
import { isLostInRestore } from "../services/teams/lost";
import { findRole } from "../services/teams/read";
import { type AppEnv, bearerToken, type Call, idParam } from "./context";

/** Every other call needs a session. */
const publicCalls = [
  /^(GET|HEAD) \/api\/(health|app-version)$/,
  /^POST \/api\/auth\/(register|login|apple|apple\/nonce|reset-password|recover)$/,
  // It checks the token itself.
  /^POST \/api\/auth\/logout$/,
  // For a device whose session has ended. It says nothing of an account that exists.
  /^GET \/api\/auth\/deletions\/[^/]+$/,
  // The body carries Apple's signature.
  /^POST \/api\/billing\/apple\/notifications$/,
  // The body carries a link's secret.
  /^POST \/api\/invitations\/preview$/,
  // The address carries a signature.
  /^(GET|HEAD) \/api\/photo-files\//,
  /^GET \/api\/export-file$/,
  // The address carries a member's secret.
  /^(GET|HEAD) \/api\/calendar\.ics$/,
  // The socket's first message carries the token.
  /^GET \/api\/teams\/[^/]+\/events$/,
];

export function requireSession(parts: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const call = `${c.req.method} ${c.req.path}`;
    if (publicCalls.some((pattern) => pattern.test(call))) return next();
    const token = bearerToken(c);
    const session = token && (await findSession(parts, token));
    if (!session) throw signedOut();
    c.set("session", session);
    return next();
  };
}

/** A viewer may only read, whatever the route. */
function admit(c: Call, teamId: string, role: InvitedRole): void {
  if (role === "viewer" && !["GET", "HEAD"].includes(c.req.method)) throw readOnly();
  c.set("teamId", teamId);
}

export function requireMembership({ db }: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const teamId = idParam(c, "teamId");
    const { userId } = c.get("session");
    const role = await findRole(db, teamId, userId);
    if (!role) {
      if (await wasTeamDeleted(db, teamId)) throw teamDeleted();
      throw (await isLostInRestore(db, teamId, userId, c.req.query())) ? teamLost() : teamNotFound();
    }
    admit(c, teamId, role);
    return next();
  };
}

/** For paths that name a record but not its team. A deleted record passes, so that a repeated write succeeds. */
export function requireTeamOfRecord({ db }: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const record = await db
      .selectFrom("changes")
      .innerJoin("memberships", "memberships.teamId", "changes.teamId")
      .select(["changes.teamId", "role"])
      .where("id", "=", idParam(c, "id"))
      .where("userId", "=", c.get("session").userId)
      .executeTakeFirst();
    if (!record) throw notFound();
    admit(c, record.teamId, record.role);
    return next();
  };
}
