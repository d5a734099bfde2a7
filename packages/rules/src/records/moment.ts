import * as z from "zod";
import * as field from "../input/fields";
import { reportTo, say } from "../input/fields";
import { inputLimits } from "../input/limits";
import type { Stored } from "./stored";

export const momentTypes = [
  "start",
  "end",
  "pause",
  "resume",
  "goal",
  "change",
  "block",
  "highlight",
  "kick",
  "fullTime",
] as const;

const playerIds = field
  .list(field.id, inputLimits.statRows, "tooManyRows")
  .nullish()
  .transform((ids) => ids ?? []);

const fieldsSchema = z.object({
  matchId: field.id,
  type: z.enum(momentTypes, say("invalid")),
  /** Names the recording device. Two taps from one phone are never the same goal. */
  phone: field.name,
  /** The time of the tap, by the server's clock. Null for what was entered afterwards. */
  at: field.instant.nullish().transform((at) => at ?? null),
  /** The period that starts or ends, or that `minute` lies in. Extra time has periods 1 and 2. */
  period: field.optionalInteger(1, inputLimits.periods, "invalid"),
  extraTime: field.flag,
  /** A typed minute within the period, which overrules `at`. Past the period's length it is added time. */
  minute: field.optionalInteger(0, 2 * inputLimits.periodMinutes, "minuteRange"),
  side: field.optionalChoice(["for", "against"]),
  /** From 1, among its side's: a kick's turn, or which goal an entry without `at` is about. */
  place: field.optionalInteger(1, inputLimits.kicks, "invalid"),
  playerId: field.optionalId,
  assistId: field.optionalId,
  ownGoal: field.flag,
  /** This tap is a goal of its own, however close to another phone's. */
  separate: field.flag,
  scored: field.flag,
  onIds: playerIds,
  offIds: playerIds,
  note: field.optionalName,
  /** Pins it to a link and a time in that video. */
  videoId: field.optionalId,
  videoSeconds: field.videoSeconds,
  /** On `fullTime`: the `settlementKey` of the log and result that a person last confirmed. */
  settled: field.optionalName,
});

export type MomentType = (typeof momentTypes)[number];
export type MomentFields = z.output<typeof fieldsSchema>;
export type MomentInput = z.input<typeof fieldsSchema>;

/** One tap during a match. No tap overwrites another: `readLiveLog` makes sense of them together. */
export interface Moment extends MomentFields, Stored {}

const requiredFields: Record<MomentType, readonly (keyof MomentFields)[]> = {
  start: ["at", "period"],
  end: ["at", "period"],
  pause: ["at"],
  resume: ["at"],
  goal: ["side"],
  change: [],
  block: ["playerId"],
  highlight: [],
  kick: ["side", "place"],
  fullTime: [],
};

export const momentSchema = fieldsSchema.superRefine((moment, context) => {
  const report = reportTo(context);
  for (const name of requiredFields[moment.type]) if (moment[name] === null) report("required", name);
  if (moment.type === "change" && moment.at === null && moment.minute === null) report("required", "at");
  if (moment.minute !== null && moment.period === null) report("required", "period");
  if (moment.extraTime && (moment.period ?? 0) > 2) report("invalid", "period");
  if (moment.onIds.some((id) => moment.offIds.includes(id))) report("invalid", "offIds");
});

export function playersIn({ playerId, assistId, onIds = [], offIds = [] }: Partial<MomentFields>): string[] {
  return [playerId, assistId, ...onIds, ...offIds].filter((id) => typeof id === "string");
}
