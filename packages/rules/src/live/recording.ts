import type { Moment } from "../records/moment";
import { tappedAt } from "./clock";
import type { LiveKick } from "./goals";
import { type LiveLog, scoreOfGoals } from "./log";

const sameKickWithinMs = 10_000;
const clocksDifferByMs = 5000;

/** A tap comes after those that its phone already shows, though the clocks differ a little or no millisecond has passed. */
export function timeOfTap(shown: readonly Moment[], now: number): number {
  const ahead = shown.map(tappedAt).filter((at) => at >= now && at - now <= clocksDifferByMs);
  return Math.max(now - 1, ...ahead) + 1;
}

export type LiveStep = "nextPeriod" | "extraTime" | "shootOut" | "fullTime";

/** What can follow a period: the usual steps, and one for a match cut short or a second leg. */
export function stepsAfter({ next, goals }: LiveLog): { usual: LiveStep[]; rare: LiveStep | null } {
  const score = scoreOfGoals(goals);
  const isLevel = score.for === score.against;
  if (!next) return { usual: isLevel ? ["shootOut", "fullTime"] : ["fullTime"], rare: null };
  if (!next.extraTime) return { usual: ["nextPeriod"], rare: "fullTime" };
  if (next.period > 1)
    return { usual: isLevel ? ["shootOut", "nextPeriod"] : ["nextPeriod"], rare: "fullTime" };
  if (isLevel) return { usual: ["extraTime", "shootOut", "fullTime"], rare: null };
  return { usual: ["fullTime"], rare: "extraTime" };
}

/** Another phone's tap on the last kick, if it was so lately that this tap is probably on the same kick. */
export function kickRepeatedBy(kicks: readonly LiveKick[], phone: string, at: number): Moment | undefined {
  const taps = kicks.at(-1)?.taps ?? [];
  if (taps.some((tap) => tap.phone === phone)) return undefined;
  return taps.find((tap) => at - tappedAt(tap) <= sameKickWithinMs);
}

/** Those on the pitch, each substitute in the place of the player who went off, so that the others stay put. */
export function placesOnPitch({ changes }: LiveLog): string[] {
  const places: string[] = [];
  for (const { onIds, offIds } of changes) {
    const waiting = [...onIds];
    for (const id of offIds) places.splice(places.indexOf(id), 1, ...waiting.splice(0, 1));
    places.push(...waiting);
  }
  return places;
}
