import * as z from "zod";
import { canonicalTimeZone } from "../football/time";
import { name, optionalInteger, say } from "../input/fields";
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

export const joinSchema = z.object({
  code: z
    .string(say("required"))
    .overwrite(findShareCode)
    .regex(new RegExp(`^[${shareCodeAlphabet}]{${shareCodeLength}}$`), say("codeFormat")),
});

export type TeamFields = z.output<typeof teamSchema>;

/** A viewer sees everything and changes nothing. */
export type Role = "owner" | "member" | "viewer";

export interface Member {
  userId: string;
  role: Role;
  displayName: string;
  joinedAt: string;
}

export interface Team extends TeamFields {
  id: string;
  shareCode: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  entitlement: Entitlement;
  members: Member[];
}

export function isViewer({ members }: Pick<Team, "members">, userId: string): boolean {
  return members.some((member) => member.userId === userId && member.role === "viewer");
}
