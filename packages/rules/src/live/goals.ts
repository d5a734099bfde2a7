import { groupBy } from "../football/match-log";
import type { Kick } from "../records/match";
import type { Moment } from "../records/moment";
import { type LiveMatch, type LivePeriod, type LiveTime, tappedAt, timeOf } from "./clock";

export type Side = Kick["side"];

export const sameGoalWithinMs = 45_000;

/** Who is said to have scored. */
export interface Scorer {
  playerId: string | null;
  ownGoal: boolean;
}

export interface LiveGoal extends Scorer {
  /** Every phone's tap on it, the first first. Deleting the goal deletes them all. */
  taps: [Moment, ...Moment[]];
  side: Side;
  /** From 1, among its side's goals. */
  place: number;
  time: LiveTime | null;
  extraTime: boolean;
  assistId: string | null;
  /** The other scorers that later taps name, for a person to choose from. */
  rivals: Scorer[];
}

type Taps = LiveGoal["taps"];

/** The latest goal that began shortly before and has no tap from this phone. */
export function goalJoinedBy<Goal extends Pick<LiveGoal, "taps">>(
  goalsOfSide: readonly Goal[],
  phone: string,
  at: number,
): Goal | undefined {
  return goalsOfSide.findLast(
    ({ taps }) => at - tappedAt(taps[0]) <= sameGoalWithinMs && taps.every((tap) => tap.phone !== phone),
  );
}

/** One side's taps by the goal's place. An entry without a time fills in the goal at its place, or is that goal. */
function tapsByPlace(moments: readonly Moment[]): [place: number, taps: Taps][] {
  const tapped: { taps: Taps }[] = [];
  for (const tap of moments.filter(({ at }) => at !== null)) {
    const joined = !tap.separate && goalJoinedBy(tapped, tap.phone, tappedAt(tap));
    if (joined) joined.taps.push(tap);
    else tapped.push({ taps: [tap] });
  }

  const byPlace = new Map(tapped.map(({ taps }, index) => [index + 1, taps]));
  const lastPlaceOfPhone = new Map<string, number>();
  for (const entry of moments.filter(({ at }) => at === null)) {
    const place = entry.place ?? (lastPlaceOfPhone.get(entry.phone) ?? tapped.length) + 1;
    lastPlaceOfPhone.set(entry.phone, Math.max(place, tapped.length));
    byPlace.set(place, [...(byPlace.get(place) ?? []), entry] as Taps);
  }
  return [...byPlace].sort(([a], [b]) => a - b);
}

/** The first name stands. Nobody is credited with an own goal, nor with one of theirs. */
function creditFor(taps: readonly Moment[], side: Side): Scorer & Pick<LiveGoal, "assistId" | "rivals"> {
  const named = taps
    .map(({ playerId, ownGoal }): Scorer => ({
      playerId: ownGoal || side === "against" ? null : playerId,
      ownGoal,
    }))
    .filter(({ playerId, ownGoal }) => playerId !== null || ownGoal);
  const [scorer = { playerId: null, ownGoal: false }, ...rivals] = new Map(
    named.map((one) => [one.playerId, one]),
  ).values();
  const assist = taps.find(({ assistId }) => assistId !== null && assistId !== scorer.playerId);
  return {
    ...scorer,
    assistId: assist && side === "for" && !scorer.ownGoal ? assist.assistId : null,
    rivals,
  };
}

/** In the order of the match; those without a time come last. `moments` are in time order. */
export function readGoals(
  match: LiveMatch,
  moments: readonly Moment[],
  periods: readonly LivePeriod[],
): LiveGoal[] {
  const goals = (["for", "against"] as const).flatMap((side) =>
    tapsByPlace(moments.filter((moment) => moment.type === "goal" && moment.side === side)).map(
      ([place, taps]) => {
        const time = timeOf(taps.find(({ minute }) => minute !== null) ?? taps[0], match, periods);
        return { taps, side, place, time, extraTime: (time ?? taps[0]).extraTime, ...creditFor(taps, side) };
      },
    ),
  );
  const orderOf = ({ time }: LiveGoal): number => time?.order ?? Number.MAX_SAFE_INTEGER;
  return goals.sort((a, b) => orderOf(a) - orderOf(b));
}

export interface LiveKick extends Kick {
  taps: Moment[];
}

/** Two phones' taps on the same turn are one kick, and the first says whether it went in. */
export function readKicks(moments: readonly Moment[]): LiveKick[] {
  const turns = groupBy(
    moments.filter(({ type }) => type === "kick"),
    ({ side, place }) => `${side} ${place}`,
  );
  return [...turns.values()].map((taps) => {
    const { side, scored } = taps[0] as Moment;
    const taker = side === "for" ? taps.find(({ playerId }) => playerId !== null) : undefined;
    return { side: side ?? "for", scored, playerId: taker?.playerId ?? null, taps };
  });
}
