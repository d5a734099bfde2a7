import type { Period, StatFields } from "../records/stat";
import { bringOn, isOnAtEnd, periodAt, takeOff, withPeriod, withStart } from "./line-up";
import { didNotPlay } from "./playing-time";

/** Everyone who comes on or goes off in one minute of a period. It is not stored: the players' rows are. */
export interface Substitution {
  minute: number;
  onIds: string[];
  offIds: string[];
}

interface Move {
  minute: number;
  comesOn: boolean;
}

export interface PlayerMove extends Move {
  playerId: string;
}

export interface Substituted {
  /** The rows of the players concerned. */
  rows: StatFields[];
  /** Other moves that have become impossible, such as going off for a player who no longer comes on. */
  dropped: PlayerMove[];
}

export interface PitchCount {
  minute: number;
  before: number;
  after: number;
}

/** A minute that is still to be typed is NaN. */
function typedMoves(period: Period): Move[] {
  if (period.start === "none") return [];
  const on = (minute: number | null): Move => ({ minute: minute ?? Number.NaN, comesOn: true });
  const off = (minute: number | null): Move => ({ ...on(minute), comesOn: false });
  return [
    ...(period.start === "sub" ? [on(period.onMin)] : []),
    ...(period.end === "off" ? [off(period.offMin)] : []),
    ...period.returns.flatMap(({ onMin, offMin }) =>
      offMin === null ? [on(onMin)] : [on(onMin), off(offMin)],
    ),
  ];
}

/** False while a row is half typed. Substitutions leave such a row alone. */
export function isInOrder(period: Period): boolean {
  return typedMoves(period).every(
    ({ minute, comesOn }, at, moves) =>
      Number.isInteger(minute) &&
      minute >= (moves[at - 1]?.minute ?? 0) &&
      comesOn !== moves[at - 1]?.comesOn,
  );
}

/** Going off and coming back in the same minute is no move. */
function netMoves(moves: readonly Move[]): Move[] {
  const net: Move[] = [];
  for (const move of moves) {
    const last = net.at(-1);
    if (last?.minute === move.minute && last.comesOn !== move.comesOn) net.pop();
    else net.push(move);
  }
  return net;
}

/** In the order of their minutes. */
export function substitutionsIn(rows: readonly StatFields[], index: number): Substitution[] {
  const byMinute = new Map<number, Substitution>();
  for (const row of rows) {
    const period = periodAt(row, index);
    if (!isInOrder(period)) continue;
    for (const { minute, comesOn } of netMoves(typedMoves(period))) {
      const substitution = byMinute.get(minute) ?? { minute, onIds: [], offIds: [] };
      substitution[comesOn ? "onIds" : "offIds"].push(row.playerId);
      byMinute.set(minute, substitution);
    }
  }
  return [...byMinute.values()].sort((a, b) => a.minute - b.minute);
}

/** Once that minute's moves are made, leaving out those of the minute `without`. */
export function isOnAt(period: Period, minute: number, without?: number): boolean {
  const made = netMoves(typedMoves(period)).filter(
    (move) => move.minute <= minute && move.minute !== without,
  );
  return made.at(-1)?.comesOn ?? period.start === "starter";
}

/** Adds `to` in place of `from`. Without `from` that is a new substitution, and without `to` a removal. */
export function substitute(
  rows: readonly StatFields[],
  index: number,
  { from, to }: { from?: Substitution | undefined; to?: Substitution | undefined },
): Substituted {
  const concerned = new Set([from, to].flatMap((one) => (one ? [...one.onIds, ...one.offIds] : [])));
  const dropped: PlayerMove[] = [];

  function replayed(row: StatFields): StatFields {
    const { playerId } = row;
    const before = periodAt(row, index);
    const moves = netMoves(typedMoves(before)).filter(({ minute }) => minute !== from?.minute);
    if (to?.onIds.includes(playerId)) moves.push({ minute: to.minute, comesOn: true });
    if (to?.offIds.includes(playerId)) moves.push({ minute: to.minute, comesOn: false });
    let period = withStart(didNotPlay, before.start === "starter" ? "starter" : "none");
    for (const move of netMoves(moves.sort((a, b) => a.minute - b.minute))) {
      if (move.comesOn === isOnAtEnd(period)) dropped.push({ playerId, ...move });
      else period = (move.comesOn ? bringOn : takeOff)(period, move.minute);
    }
    return withPeriod(row, index, period);
  }

  const movable = rows.filter((row) => concerned.has(row.playerId) && isInOrder(periodAt(row, index)));
  return { rows: movable.map(replayed), dropped };
}

/** The minutes within a period of this length at which the number of players on the pitch changes. */
export function pitchCountChanges(rows: readonly StatFields[], index: number, length: number): PitchCount[] {
  const changes: PitchCount[] = [];
  let count = rows.filter((row) => periodAt(row, index).start === "starter").length;
  for (const { minute, onIds, offIds } of substitutionsIn(rows, index)) {
    const after = count + onIds.length - offIds.length;
    if (after !== count && minute > 0 && minute < length) changes.push({ minute, before: count, after });
    count = after;
  }
  return changes;
}
