import { useTable } from "@ysr/client";
import {
  formatMinute,
  type Match,
  minuteMs,
  type PlannedPeriod,
  type Scorer,
  type TimelineLine,
} from "@ysr/rules";
import { t } from "@/locales";
import { namesText } from "../record-status/values";
import { periodName } from "../results/words";

export type Names = (...playerIds: (string | null)[]) => string;

/** Returns a function that lists players' names, and passes over null. */
export function useNames(): Names {
  const players = useTable("player");
  return (...ids) => namesText(ids, { players });
}

export function scorerName({ playerId, ownGoal }: Scorer, names: Names): string {
  return ownGoal ? t("timeline.ownGoal") : names(playerId);
}

export function nameOfPeriod({ extraTime, period, index }: PlannedPeriod, match: Match): string {
  return extraTime ? t("timeline.extraHalf", { half: period }) : periodName(match.format, index);
}

function isHalfTime({ index }: PlannedPeriod, match: Match): boolean {
  return match.format === "halves" && index === 0;
}

/** "12′", or empty for a line without a minute. */
export function minuteOfLine(line: TimelineLine): string {
  if (line.type === "change") return formatMinute({ minute: line.period.offset + line.minute, added: 0 });
  return "time" in line && line.time ? formatMinute(line.time) : "";
}

/** What kind of line it is: "Goal", "Half-time". */
export function kindOfLine(line: TimelineLine, match: Match): string {
  switch (line.type) {
    case "start":
      return line.period.index === 0 ? t("timeline.kickOff") : nameOfPeriod(line.period, match);
    case "end":
      return isHalfTime(line.period, match)
        ? t("timeline.halfTime")
        : t("timeline.periodEnd", { period: nameOfPeriod(line.period, match) });
    case "goal":
      return line.goal.side === "for"
        ? t("timeline.goal")
        : t("timeline.theirGoal", { opponent: match.opponent });
    case "change":
      return t(line.period.index + line.minute === 0 ? "timeline.lineUp" : "timeline.change");
    case "kick":
      return t(line.kick.scored ? "timeline.kickScored" : "timeline.kickMissed");
    default:
      return t(`timeline.${line.type}`);
  }
}

/** What a line says: the first text is its title, and the others go under it. Some may be empty. */
export function textsOfLine(line: TimelineLine, match: Match, names: Names): string[] {
  const kind = kindOfLine(line, match);
  switch (line.type) {
    case "goal": {
      const { side, assistId } = line.goal;
      const scorer = scorerName(line.goal, names);
      if (side === "against") return [kind, scorer];
      return [scorer || kind, assistId ? t("timeline.assistBy", { name: names(assistId) }) : ""];
    }
    case "change": {
      const [on, off] = [names(...line.onIds), names(...line.offIds)];
      if (line.period.index + line.minute === 0) return [kind, on];
      return [on && t("timeline.on", { names: on }), off && t("timeline.off", { names: off })];
    }
    case "block":
    case "highlight":
      return [[kind, names(line.moment.playerId)].filter(Boolean).join(" · "), line.moment.note ?? ""];
    case "kick":
      return [kind, line.kick.side === "for" ? names(line.kick.playerId) || t("matches.us") : match.opponent];
    case "pause": {
      const minutes = Math.max(1, Math.round((line.lastedMs ?? 0) / minuteMs));
      return [kind, line.lastedMs === null ? "" : t("timeline.pauseLasted", { minutes })];
    }
    default:
      return [kind];
  }
}
