import { didNotPlay } from "../football/playing-time";
import type { Moment } from "../records/moment";
import type { Period, Spell } from "../records/stat";
import {
  clockOf,
  isPeriod,
  type LiveMatch,
  type LivePeriod,
  minuteMs,
  periodOfTap,
  type PlannedPeriod,
  plannedPeriods,
  tappedAt,
} from "./clock";

export interface LiveChange {
  moment: Moment;
  /** Null after the last period that a match can have. */
  period: PlannedPeriod | null;
  /** Within the period, from 0: the clock rounded, at most the period's length. */
  minute: number;
  /** Sorts a timeline, like a `LiveTime`'s. */
  order: number;
  /** Those whom it really moved. Both are empty for a repeat. */
  onIds: string[];
  offIds: string[];
}

export interface Pitch {
  changes: LiveChange[];
  /** In the order in which they came on. */
  onPitch: string[];
  /** By player, an entry for each regulation period. */
  periodsOf: Map<string, Period[]>;
}

type Placed = Pick<LiveChange, "moment" | "period" | "minute" | "order">;

function place(moment: Moment, planned: readonly PlannedPeriod[], periods: readonly LivePeriod[]): Placed {
  const at = (period: PlannedPeriod | undefined, clock: number): Placed => ({
    moment,
    period: period ?? null,
    minute: Math.min(Math.max(0, Math.round(clock / minuteMs)), period?.length ?? 0),
    order: (period?.index ?? planned.length) * 1e10 + clock,
  });
  // A change in a break, or at minute 0, sorts before that period's kick-off.
  const inBreak = -1;
  const typedIn = moment.minute !== null && planned.find((period) => isPeriod(moment, period));
  if (typedIn) return at(typedIn, moment.minute ? moment.minute * minuteMs : inBreak);

  const tapped = moment.at === null ? Infinity : tappedAt(moment);
  const period = periodOfTap(periods, tapped);
  if (!period || tapped < period.startedAt) return at(period ?? planned[0], inBreak);
  if (tapped >= (period.endedAt ?? Infinity)) return at(planned[period.index + 1], inBreak);
  return at(period, clockOf(period, tapped));
}

function asPeriod([first, ...returns]: readonly Spell[]): Period {
  if (!first) return didNotPlay;
  const isSub = first.onMin > 0;
  return {
    start: isSub ? "sub" : "starter",
    onMin: isSub ? first.onMin : null,
    end: first.offMin === null ? "full" : "off",
    offMin: first.offMin,
    returns,
  };
}

/** Going off and coming back within a minute leaves one spell, and coming on and going off again leaves none. */
function spellsOf(playerId: string, starts: boolean, changes: readonly LiveChange[]): Spell[] {
  const spells: Spell[] = starts ? [{ onMin: 0, offMin: null }] : [];
  for (const { minute, onIds, offIds } of changes) {
    const last = spells.at(-1);
    if (onIds.includes(playerId)) {
      if (last?.offMin === minute) last.offMin = null;
      else spells.push({ onMin: minute, offMin: null });
    } else if (last && offIds.includes(playerId)) {
      if (last.onMin === minute) spells.pop();
      else last.offMin = minute;
    }
  }
  return spells;
}

/** A change says who is on and off from then, so another phone's repeat of it moves nobody. */
export function readPitch(
  match: LiveMatch,
  moments: readonly Moment[],
  periods: readonly LivePeriod[],
): Pitch {
  const planned = plannedPeriods(match);
  const onPitch = new Set<string>();
  const changes = moments
    .filter(({ type }) => type === "change")
    .map((moment) => place(moment, planned, periods))
    .sort((a, b) => a.order - b.order)
    .map((placed): LiveChange => {
      const offIds = placed.moment.offIds.filter((id) => onPitch.delete(id));
      const onIds = placed.moment.onIds.filter((id) => !onPitch.has(id) && onPitch.add(id));
      return { ...placed, onIds, offIds };
    });

  const regulation = planned.filter(({ extraTime }) => !extraTime);
  const byPeriod = regulation.map(({ index }) => changes.filter(({ period }) => period?.index === index));
  const periodsOf = new Map<string, Period[]>();
  for (const playerId of new Set(changes.flatMap(({ onIds }) => onIds))) {
    let isOn = false;
    const entries = byPeriod.map((made, index) => {
      const spells = spellsOf(playerId, isOn, made);
      isOn = spells.at(-1)?.offMin === null;
      return periods.some((period) => period.index === index) ? asPeriod(spells) : didNotPlay;
    });
    periodsOf.set(playerId, entries);
  }
  return { changes, onPitch: [...onPitch], periodsOf };
}
