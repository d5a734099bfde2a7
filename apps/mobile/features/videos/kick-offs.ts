import {
  formatVideoTime,
  isPeriod,
  type LiveLog,
  type Match,
  type PeriodName,
  type PlannedPeriod,
  plannedPeriods,
  readSpot,
  type VideoFields,
  type VideoLink,
} from "@ysr/rules";
import { t } from "@/locales";

export type KickOffs = VideoFields["kickOffs"];

// The form holds a text for every period that any format has, so a change of format loses none.
const slots: readonly PeriodName[] = [
  ...[1, 2, 3, 4].map((period) => ({ period, extraTime: false })),
  ...[1, 2].map((period) => ({ period, extraTime: true })),
];

export function slotOf(period: PeriodName): number {
  return slots.findIndex((slot) => isPeriod(slot, period));
}

export function textsOf(kickOffs: KickOffs): string[] {
  return slots.map((slot) => {
    const kickOff = kickOffs.find((one) => isPeriod(one, slot));
    return kickOff ? formatVideoTime(kickOff.seconds) : "";
  });
}

/** Those that can be read, in the order of the match. */
export function kickOffsIn(texts: readonly string[], link: VideoLink | null): KickOffs {
  return slots.flatMap((slot, index) => {
    const seconds = readSpot(texts[index] ?? "", link);
    return typeof seconds === "number" ? { ...slot, seconds } : [];
  });
}

/** Extra time is asked for when it was played, or when the link has it already. */
export function periodsToAsk(match: Match, log: LiveLog, saved: KickOffs): PlannedPeriod[] {
  const hasExtraTime =
    match.hasExtraTime || log.extraTime !== null || saved.some(({ extraTime }) => extraTime);
  return plannedPeriods(match).filter(({ extraTime }) => hasExtraTime || !extraTime);
}

/** What is wrong with these periods' texts, each with its slot. */
export function kickOffProblems(
  texts: readonly string[],
  periods: readonly PeriodName[],
  link: VideoLink | null,
): [slot: number, message: string][] {
  const problems: [number, string][] = [];
  let previous = -1;
  for (const slot of periods.map(slotOf)) {
    const text = texts[slot] ?? "";
    if (text.trim() === "") continue;
    const spot = readSpot(text, link);
    if (typeof spot !== "number") problems.push([slot, t(`videos.time.${spot}`)]);
    else if (spot > previous) previous = spot;
    else problems.push([slot, t("videos.kickOff.order", { time: formatVideoTime(previous) })]);
  }
  return problems;
}
