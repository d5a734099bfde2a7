import {
  isCalledOff,
  isPlayed,
  type LoggedMatch,
  longestRun,
  matchesBehind,
  stageRecord,
  teamRecord,
} from "@ysr/rules";
import { List, ListRow, Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { scoreText } from "../results/words";
import type { StatsPartProps } from "../results/useMatchesSheet";

function daysOf(run: readonly LoggedMatch[]): string {
  const ends = [run.at(-1), run[0]].flatMap((entry) => (entry ? [formatDay(entry.day, "medium")] : []));
  return [...new Set(ends)].join(" – ");
}

/** A word joiner keeps a line from breaking after a score's dash. */
const unbroken = (score: string): string => score.replace("–", "–\u2060");

interface Line {
  title: string;
  count: number;
  detail: string;
  pick: (all: readonly LoggedMatch[]) => readonly LoggedMatch[];
}

const walkoversIn: Line["pick"] = (all) => matchesBehind(all, "walkovers");
const calledOffIn: Line["pick"] = (all) => all.filter(({ match }) => isCalledOff(match));

/** Only the kinds that occur, since most teams have neither. */
function unplayedLines(matches: readonly LoggedMatch[]): Line[] {
  const { played, wins, losses } = teamRecord(walkoversIn(matches));
  return [
    {
      title: t("stats.unplayed.walkovers"),
      count: played,
      detail: t("stats.unplayed.walkoversRecord", { wins, losses }),
      pick: walkoversIn,
    },
    {
      title: t("stats.unplayed.calledOff"),
      count: calledOffIn(matches).length,
      detail: t("stats.unplayed.notCounted"),
      pick: calledOffIn,
    },
  ].filter(({ count }) => count > 0);
}

export function Records({ matches, show }: StatsPartProps): ReactNode {
  const runs = (["winning", "unbeaten"] as const).map((run): Line => {
    const longest = longestRun(matches, run);
    return {
      title: t(`stats.runs.${run}`),
      count: longest.length,
      detail: daysOf(longest),
      pick: (all) => longestRun(all, run),
    };
  });
  const stages = (["extraTime", "shootOut"] as const).map((stage): Line => {
    const { played, wins, draws, losses, scored } = stageRecord(matches, stage);
    return {
      title: t(`stats.stages.${stage}`),
      count: played,
      detail: t(`stats.stages.${stage}Record`, { wins, draws, losses, scored: unbroken(scoreText(scored)) }),
      pick: (all) => matchesBehind(all, stage),
    };
  });
  const lines = [...(matches.some(isPlayed) ? [...runs, ...stages] : []), ...unplayedLines(matches)];
  if (lines.length === 0) return null;
  return (
    <Section title={t("stats.records")}>
      <List>
        {lines.map(({ title, count, detail, pick }) => (
          <ListRow
            key={title}
            title={title}
            trailing={String(count)}
            {...(count > 0 && { subtitle: detail, onPress: () => show(title, pick) })}
          />
        ))}
      </List>
    </Section>
  );
}
