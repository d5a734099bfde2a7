import * as z from "zod";
import { didNotPlay, type MatchLength, periodCount } from "../football/playing-time";
import * as field from "../input/fields";
import { type Report, reportTo, say } from "../input/fields";
import { inputLimits } from "../input/limits";
import { sameValue } from "../input/same-value";
import type { Edit } from "../sync/kind-rules";
import type { Stored } from "./stored";

const minute = field.optionalInteger(0, inputLimits.periodMinutes, "minuteRange");
const count = field.optionalCount.transform((value) => value ?? 0);

const spellSchema = z.object({ onMin: minute.pipe(z.number(say("minuteOnRequired"))), offMin: minute });

const periodSchema = z.object({
  start: z.enum(["starter", "sub", "none"], say("invalid")),
  onMin: minute,
  end: z
    .enum(["full", "off"], say("invalid"))
    .nullish()
    .transform((end) => end ?? "full"),
  offMin: minute,
  returns: field
    .list(spellSchema, inputLimits.returnsPerPeriod, "tooManySpells")
    .nullish()
    .transform((spells) => spells ?? []),
});

const periodsSchema = field
  .list(periodSchema, inputLimits.periods, "periodCount", "periodCount")
  .refine((periods) => periods.length > 0, say("periodCount"));

/** Each field alone. `statSchemaFor` also checks the minutes, which depend on the match. */
export const statSchema = z.object({
  matchId: field.id,
  playerId: field.id,
  goals: count,
  assists: count,
  blocks: count,
  periods: periodsSchema,
});

/** A further time on the pitch; a null `offMin` means to the end. */
export type Spell = z.output<typeof spellSchema>;
export type Period = z.output<typeof periodSchema>;
export type StatFields = z.output<typeof statSchema>;

/** One player's row in one match. */
export interface Stat extends StatFields, Stored {}

/** A player's periods as the user saw them when agreeing that a shorter match may cut them. */
export const confirmedCutsSchema = field.list(
  z.object({ playerId: field.id, periods: periodsSchema }),
  inputLimits.statRows,
  "tooManyRows",
);
export type ConfirmedCuts = z.output<typeof confirmedCutsSchema>;

/** Two devices that start the same row offline must arrive at the same record. */
export function statId({ matchId, playerId }: Pick<StatFields, "matchId" | "playerId">): string {
  return `${matchId}:${playerId}`;
}

export function matchIdOfStat(id: string): string {
  return id.slice(0, id.indexOf(":"));
}

/** Each period merges on its own. One that the match has lost since is still sent, so that it is refused, not dropped. */
export function mergeStatEdit({ seen, changes }: Edit<StatFields>, current: StatFields): Partial<StatFields> {
  if (!changes.periods) return changes;
  const entered = changes.periods.map((period, index) =>
    sameValue(period, seen.periods[index] ?? didNotPlay) ? undefined : period,
  );
  const length = Math.max(
    current.periods.length,
    ...entered.map((period, index) => (period ? index + 1 : 0)),
  );
  const periods = Array.from(
    { length },
    (_, index) => entered[index] ?? current.periods[index] ?? didNotPlay,
  );
  return { ...changes, periods };
}

function checkPeriod(period: Period, length: number, report: Report): void {
  const { start, onMin, end, offMin, returns } = period;
  if (start === "sub" && onMin === null) report("minuteOnRequired", "onMin");
  if (start !== "sub" && onMin) report("minuteUnexpected", "onMin");
  if (start === "none") {
    if (offMin !== null || returns.length > 0) report("minuteUnexpected", "offMin");
    return;
  }
  if (end === "off" && offMin === null) report("minuteOffRequired", "offMin");
  if (end === "full" && offMin !== null) report("minuteUnexpected", "offMin");

  let previousOff: number | null = 0;
  for (const [index, spell] of [period, ...returns].entries()) {
    const at = index === 0 ? [] : ["returns", index - 1];
    const on = spell.onMin ?? 0;
    if (on > length) report("minuteRange", ...at, "onMin");
    else if (previousOff === null || on < previousOff) report("spellsOverlap", ...at, "onMin");
    if (spell.offMin !== null && spell.offMin > length) report("minuteRange", ...at, "offMin");
    else if (spell.offMin !== null && spell.offMin < on) report("offBeforeOn", ...at, "offMin");
    previousOff = spell.offMin;
  }
}

export function statSchemaFor(match: MatchLength): typeof statSchema {
  return statSchema.superRefine(({ periods }, context) => {
    const report = reportTo(context);
    if (periods.length !== periodCount(match)) report("periodCount", "periods");
    for (const [index, period] of periods.entries()) {
      checkPeriod(period, match.periodMinutes, (problem, ...path) =>
        report(problem, "periods", index, ...path),
      );
    }
  });
}
