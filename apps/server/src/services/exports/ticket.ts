// A browser saves a large file only from a plain address, so the right to an export travels in one.
import { idSchema, toWallTime } from "@ysr/rules";
import { languages } from "@ysr/rules/archive";
import * as z from "zod";
import { notFound, parse } from "../../errors";
import type { Parts } from "../../parts";
import { isSigned, sign } from "../../secret";
import type { ActiveSession } from "../accounts/sessions";
import { requireRecord } from "../records/write";
import { findRole, readTeamRow } from "../teams/read";
import { safeName } from "./names";

/** For the download to begin. Safari asks first whether to save the file. */
const ticketMs = 2 * 60_000;

const orderSchema = z.object({
  playerId: idSchema.nullable().default(null),
  photos: z.boolean().default(true),
  language: z.enum(languages).default("en"),
});

export interface Ticket extends z.output<typeof orderSchema> {
  teamId: string;
  sessionId: string;
  expires: number;
}

export async function fileNameOf({ db, clock }: Parts, { teamId, playerId }: Ticket): Promise<string> {
  const team = await readTeamRow(db, teamId);
  const { name } = playerId ? await requireRecord(db, "player", teamId, playerId) : team;
  return `${toWallTime(clock(), team.timeZone).day} ${safeName(name)}.zip`;
}

/** The address names no child, and its secret part is the query, which is never logged. */
export async function issueTicket(
  parts: Parts,
  teamId: string,
  session: ActiveSession,
  input: object,
): Promise<Record<"url" | "fileName" | "expiresAt", string>> {
  const ticket = {
    ...parse(orderSchema, input),
    teamId,
    sessionId: session.id,
    expires: parts.clock() + ticketMs,
  };
  const text = Buffer.from(JSON.stringify(ticket)).toString("base64url");
  return {
    url: `/api/export-file?ticket=${text}.${sign(parts.secret, "export", text)}`,
    fileName: await fileNameOf(parts, ticket),
    expiresAt: new Date(ticket.expires).toISOString(),
  };
}

/** Signing out, leaving the team or becoming a viewer ends a ticket, and a download that is under way. */
export async function requireStillAllowed({ db }: Parts, { teamId, sessionId }: Ticket): Promise<void> {
  const session = await db
    .selectFrom("sessions")
    .select("userId")
    .where("id", "=", sessionId)
    .executeTakeFirst();
  if (!session || (await findRole(db, teamId, session.userId)) !== "member") throw notFound();
}

export async function readTicket(parts: Parts, given: string): Promise<Ticket> {
  const [text = "", signature = ""] = given.split(".");
  if (!isSigned(parts.secret, "export", text, signature)) throw notFound();
  const ticket: Ticket = JSON.parse(Buffer.from(text, "base64url").toString());
  if (ticket.expires <= parts.clock()) throw notFound();
  await requireStillAllowed(parts, ticket);
  return ticket;
}
