import { randomBytes, randomInt } from "node:crypto";
import {
  type Change,
  type InvitationPreview,
  type InvitedRole,
  isInvitationSecret,
  shareCodeAlphabet,
  shareCodeLength,
  type Team,
} from "@ysr/rules";
import type { Db, InvitationColumns } from "../../database/tables";
import { type Refusal, refusal } from "../../errors";

export const codeNotFound = (): Refusal => refusal(404, "code_not_found", "Code not found");

export interface Invitation extends InvitationPreview {
  teamId: string;
}

/** `code` is a share code or a link's secret. */
export async function findInvitation(db: Db, code: string): Promise<Invitation | undefined> {
  const [forMembers, forViewers] = isInvitationSecret(code)
    ? (["shareSecret", "viewerSecret"] as const)
    : (["shareCode", "viewerCode"] as const);
  const team = await db
    .selectFrom("teams")
    .select(["id", "name", forViewers])
    .where((eb) => eb.or([eb(forMembers, "=", code), eb(forViewers, "=", code)]))
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return (
    team && { teamId: team.id, teamName: team.name, role: team[forViewers] === code ? "viewer" : "member" }
  );
}

/** Needs no session, so it takes only a link's secret: a short code could be guessed. */
export async function previewInvitation(db: Db, secret: unknown): Promise<InvitationPreview> {
  const invitation =
    typeof secret === "string" && isInvitationSecret(secret) && (await findInvitation(db, secret));
  if (!invitation) throw codeNotFound();
  return { teamName: invitation.teamName, role: invitation.role };
}

async function unusedCode(db: Db, justTaken?: string): Promise<string> {
  const letters = Array.from(
    { length: shareCodeLength },
    () => shareCodeAlphabet[randomInt(shareCodeAlphabet.length)],
  );
  const code = letters.join("");
  return code === justTaken || (await findInvitation(db, code)) ? unusedCode(db, justTaken) : code;
}

const newSecret = (): string => randomBytes(16).toString("hex");

export async function newInvitations(db: Db): Promise<InvitationColumns> {
  const shareCode = await unusedCode(db);
  const viewerCode = await unusedCode(db, shareCode);
  return { shareCode, shareSecret: newSecret(), viewerCode, viewerSecret: newSecret() };
}

/** A code and its link are always replaced together. */
export async function newInvitation(db: Db, role: InvitedRole): Promise<Partial<InvitationColumns>> {
  const [code, secret] = [await unusedCode(db), newSecret()];
  return role === "member"
    ? { shareCode: code, shareSecret: secret }
    : { viewerCode: code, viewerSecret: secret };
}

/**
 * Leaves out the invitations that this account must not know. It goes by the team's own list of members, read
 * together with the codes, so a call that crosses a demotion or a removal cannot bring the new ones.
 */
export function teamSeenBy(team: Team, userId: string | null): Team {
  const role = team.members.find((member) => member.userId === userId)?.role;
  if (role === "owner" || role === "member") return team;
  const forViewer = { ...team, shareCode: null, shareSecret: null };
  return role === "viewer" ? forViewer : { ...forViewer, viewerCode: null, viewerSecret: null };
}

export function changeSeenBy(change: Change, userId: string): Change {
  return change.type === "team.updated" ? { ...change, record: teamSeenBy(change.record, userId) } : change;
}
