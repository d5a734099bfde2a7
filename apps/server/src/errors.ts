import {
  type ErrorBody,
  freeLimits,
  type PlanLimit,
  type Problem,
  problems,
  problemsByField,
} from "@ysr/rules";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type * as z from "zod";

/** A request that the server turns down. Thrown inside a write, it rolls the write back. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly body: ErrorBody & { current?: unknown },
    readonly headers: Record<string, string> = {},
  ) {
    super(body.error.message);
  }
}

export function refusal(status: ContentfulStatusCode, code: string, message: string): Refusal {
  return new Refusal(status, { error: { code, message } });
}

export const signedOut = (): Refusal => refusal(401, "signed_out", "Sign in to continue");
export const teamNotFound = (): Refusal => refusal(404, "team_not_found", "Team not found");
export const teamDeleted = (): Refusal =>
  new Refusal(404, { error: { code: "team_not_found", message: "This team was deleted", deleted: true } });
export const teamLost = (): Refusal =>
  refusal(404, "team_lost", "The server was restored from a backup in which you are not in this team");
export const readOnly = (): Refusal => refusal(403, "read_only", "A viewer cannot change the team's records");
export const notFound = (): Refusal => refusal(404, "not_found", "Not found");
export const idTaken = (): Refusal => refusal(409, "id_taken", "This id is already in use");

export function tooLarge(what: string, bytes: number): Refusal {
  return refusal(413, "too_large", `${what} can be at most ${bytes / 1024 ** 2} MB`);
}

export function stale(current: unknown): Refusal {
  const message = "This record was changed by someone else";
  return new Refusal(409, { error: { code: "stale", message }, current });
}

const mostFieldsNamed = 100;
const longestFieldPath = 100;

/** Stays small whatever was sent. A path can hold the sender's own text, as the key of an object. */
export function invalid(found: Record<string, Problem>): Refusal {
  const named = Object.entries(found)
    .slice(-mostFieldsNamed)
    .map(([field, problem]) => [field.slice(0, longestFieldPath), problem] as const);
  const texts = named.map(([field, problem]) => [field, problems[problem]] as const);
  const message = texts.at(-1)?.[1] ?? problems.invalid;
  return new Refusal(400, {
    error: {
      code: "invalid",
      message,
      fields: Object.fromEntries(texts),
      problems: Object.fromEntries(named),
    },
  });
}

export function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(problemsByField(result.error));
  return result.data;
}

const limitTexts: Record<PlanLimit, string> = {
  matches: `The free plan holds ${freeLimits.matches} matches a season`,
  players: `The free plan holds ${freeLimits.players} players`,
  venues: `The free plan holds ${freeLimits.venues} venues`,
  photos: `The free plan holds ${freeLimits.photos} photo a match`,
  playerStats: "Player stats need the family plan",
  profile: "Face photos and profile history need the family plan",
};

export function beyondFreePlan(limit: PlanLimit): Refusal {
  return new Refusal(402, { error: { code: "plan_limit", message: limitTexts[limit], limit } });
}
