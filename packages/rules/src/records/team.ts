import * as z from "zod";
import { canonicalTimeZone } from "../football/time";
import { name, optionalId, optionalInteger, say } from "../input/fields";
import { plainText } from "../input/text";
import type { Entitlement } from "./plan";

export const shareCodeAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
export const shareCodeLength = 6;

export const teamSchema = z.object({
  name,
  seasonStartMonth: optionalInteger(1, 12, "monthRange").transform((month) => month ?? 4),
  timeZone: z
    .string(say("timeZoneUnknown"))
    .max(64, say("timeZoneUnknown"))
    .nullish()
    .transform((zone) => canonicalTimeZone(zone?.trim() ?? "UTC"))
    .pipe(z.string(say("timeZoneUnknown"))),
});

/** `rosterFrom` is another team, whose current players the new one starts with. */
export const newTeamSchema = teamSchema.extend({ rosterFrom: optionalId });

/** A code has no 0 or 1, so whoever typed one was reading an O or an I. */
function readShareCode(typed: string): string {
  const plain = plainText(typed).toUpperCase();
  return plain
    .replace(/[\s\-‐-―−ー]/g, "")
    .replaceAll("0", "O")
    .replaceAll("1", "I");
}

/** The code in what was typed, or at the end of a pasted invitation. */
function findShareCode(typed: string): string {
  const whole = readShareCode(typed);
  const lastWord = readShareCode(
    typed
      .trim()
      .split(/[\s:：]/)
      .at(-1) ?? "",
  );
  return whole.length > shareCodeLength && lastWord.length === shareCodeLength ? lastWord : whole;
}

/** A link's secret. It follows the "#", which a browser sends to no server and leaves out of referrers. */
const secretPattern = /^[\da-f]{32}$/;
const linkPattern = /\/join#([\da-f]{32})/i;
const codePattern = new RegExp(`^[${shareCodeAlphabet}]{${shareCodeLength}}$`);

export function isInvitationSecret(text: string): boolean {
  return secretPattern.test(text);
}

export function invitationLink(serverUrl: string, secret: string): string {
  return `${serverUrl}/join#${secret}`;
}

function findCodeOrSecret(typed: string): string {
  const secret = (linkPattern.exec(typed)?.[1] ?? typed).trim().toLowerCase();
  return isInvitationSecret(secret) ? secret : findShareCode(typed);
}

/** `code` becomes a share code or, where a link or its secret was given, that secret. */
export const joinSchema = z.object({
  code: z
    .string(say("required"))
    .overwrite(findCodeOrSecret)
    .refine((code) => codePattern.test(code) || isInvitationSecret(code), say("codeFormat")),
});

export const invitedRoles = ["member", "viewer"] as const;
export type InvitedRole = (typeof invitedRoles)[number];

export const roleSchema = z.object({ role: z.enum(invitedRoles, say("invalid")) });

/** All that a link tells someone who has not joined. */
export interface InvitationPreview {
  teamName: string;
  role: InvitedRole;
}

export type TeamFields = z.output<typeof teamSchema>;

/** A viewer sees everything and changes nothing. */
export type Role = "owner" | InvitedRole;

export interface Member {
  userId: string;
  role: Role;
  displayName: string;
  joinedAt: string;
}

export interface Team extends TeamFields {
  id: string;
  /** The code and the link's secret that join as a member. Null for a viewer. */
  shareCode: string | null;
  shareSecret?: string | null;
  /** Those that join as a viewer. A copy that version 0.1.0 stored has only `shareCode` until it syncs. */
  viewerCode?: string | null;
  viewerSecret?: string | null;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  entitlement: Entitlement;
  members: Member[];
}

export function isViewer({ members }: Pick<Team, "members">, userId: string): boolean {
  return members.some((member) => member.userId === userId && member.role === "viewer");
}

/** Who may delete something for good, or undo an import. */
export function isOwnerOrAuthor(
  { ownerId }: Pick<Team, "ownerId">,
  authorId: string | null,
  userId: string,
): boolean {
  return userId === ownerId || userId === authorId;
}
