import type { Score } from "../football/result";
import { type Moment, playersIn } from "../records/moment";
import { clockOf, type LivePeriod, type LiveTime, type PlannedPeriod, tappedAt, timeAtClock } from "./clock";
import type { LiveGoal, LiveKick } from "./goals";
import { type LiveLog, scoreOfGoals } from "./log";

interface Line {
  /** The id of its first tap, or for a period's end, of the period's first. */
  key: string;
  order: number;
  /** Every phone's taps, to correct or remove together. */
  taps: Moment[];
}

export interface ChangeLine extends Line {
  type: "change";
  period: PlannedPeriod;
  /** Within the period. Minute 0 is the line-up, or the changes of a break. */
  minute: number;
  onIds: string[];
  offIds: string[];
}

/** One line of a match's story. */
export type TimelineLine =
  | ChangeLine
  | (Line & { type: "start"; period: LivePeriod })
  | (Line & { type: "end"; period: LivePeriod; score: Score })
  | (Line & { type: "pause"; time: LiveTime; lastedMs: number | null })
  /** `score` is what the goal made it, where the order of the goals is known. */
  | (Line & { type: "goal"; time: LiveTime | null; goal: LiveGoal; score: Score | null })
  | (Line & { type: "block" | "highlight"; time: LiveTime | null; moment: Moment })
  | (Line & { type: "kick"; kick: LiveKick; score: Score });

const periodSpan = 1e10;
const untimed = 100 * periodSpan;

function movedBy({ onIds, offIds }: ChangeLine): string[] {
  return [...onIds, ...offIds];
}

/** One minute's changes are one line, which says where they left each player. A repeat joins the line that it repeats. */
function changeLines({ changes }: LiveLog): ChangeLine[] {
  const lines: ChangeLine[] = [];
  for (const { moment, period, minute, order, onIds, offIds } of changes) {
    if (!period) continue;
    const last = lines.at(-1);
    if (onIds.length + offIds.length === 0) {
      const named = playersIn(moment);
      lines.findLast((line) => movedBy(line).some((id) => named.includes(id)))?.taps.push(moment);
    } else if (last?.period.index === period.index && last.minute === minute) {
      const [on, off] = [last.onIds.concat(onIds), last.offIds.concat(offIds)];
      last.onIds = on.filter((id) => !off.includes(id));
      last.offIds = off.filter((id) => !on.includes(id));
      last.taps.push(moment);
    } else {
      const place = { period, minute, order: minute === 0 ? period.index * periodSpan - 2 : order };
      lines.push({ type: "change", key: moment.id, taps: [moment], ...place, onIds, offIds });
    }
  }
  return lines.filter((line) => movedBy(line).length > 0);
}

function clockLines({ periods, goals }: LiveLog, moments: readonly Moment[]): TimelineLine[] {
  const clockTaps = moments.filter(({ type }) => type === "pause" || type === "resume");
  return periods.flatMap((period) => {
    const key = period.startTaps[0]?.id ?? "";
    const lines: TimelineLine[] = [
      { type: "start", key, order: period.index * periodSpan - 1, taps: period.startTaps, period },
    ];
    for (const [index, { from, until }] of period.pauses.entries()) {
      const before = period.pauses[index + 1]?.from ?? period.endedAt ?? Infinity;
      const taps = clockTaps.filter((tap) => tappedAt(tap) >= from && tappedAt(tap) < before);
      const time = timeAtClock(period, clockOf(period, from));
      const lastedMs = (until ?? period.endedAt) === null ? null : (until ?? before) - from;
      lines.push({ type: "pause", key: `${key} ${from}`, order: time.order, taps, time, lastedMs });
    }
    if (period.endedAt === null) return lines;
    const order = (period.index + 1) * periodSpan - 3;
    const score = scoreOfGoals(goals.filter(({ time }) => time && time.order < order));
    return [...lines, { type: "end", key: `${key} end`, order, taps: period.endTaps, period, score }];
  });
}

function goalLines({ goals, periods }: LiveLog): TimelineLine[] {
  return goals.map((goal, index) => ({
    type: "goal",
    key: goal.taps[0].id,
    order: goal.time?.order ?? untimed,
    taps: goal.taps,
    time: goal.time,
    goal,
    score: periods.length > 0 && goal.time ? scoreOfGoals(goals.slice(0, index + 1)) : null,
  }));
}

function kickLines({ kicks }: LiveLog): TimelineLine[] {
  const score = { for: 0, against: 0 };
  return kicks.map((kick) => {
    if (kick.scored) score[kick.side] += 1;
    const key = kick.taps[0]?.id ?? "";
    return { type: "kick", key, order: untimed + 1, taps: kick.taps, kick, score: { ...score } };
  });
}

/** In the order of the match. What has no time comes after the last period, and the shoot-out after that. */
export function timelineOf(log: LiveLog, moments: readonly Moment[]): TimelineLine[] {
  const deeds = [...log.blocks, ...log.highlights].map(({ moment, time }): TimelineLine => {
    const type = moment.type === "block" ? "block" : "highlight";
    return { type, key: moment.id, order: time?.order ?? untimed, taps: [moment], time, moment };
  });
  return [
    ...clockLines(log, moments),
    ...goalLines(log),
    ...changeLines(log),
    ...deeds,
    ...kickLines(log),
  ].sort((a, b) => a.order - b.order);
}
