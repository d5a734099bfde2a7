import { type LoggedMatch, longestRun, matchesBehind, stageRecord } from "@ysr/rules";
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

export function Records({ matches, show }: StatsPartProps): ReactNode {
  const runs = (["winning", "unbeaten"] as const).map((run) => {
    const longest = longestRun(matches, run);
    return {
      title: t(`stats.runs.${run}`),
      count: longest.length,
      detail: daysOf(longest),
      pick: (all: readonly LoggedMatch[]) => longestRun(all, run),
    };
  });
  const stages = (["extraTime", "shootOut"] as const).map((stage) => {
    const { played, wins, draws, losses, scored } = stageRecord(matches, stage);
    return {
      title: t(`stats.stages.${stage}`),
      count: played,
      detail: t(`stats.stages.${stage}Record`, { wins, draws, losses, scored: scoreText(scored) }),
      pick: (all: readonly LoggedMatch[]) => matchesBehind(all, stage),
    };
  });
  return (
    <Section title={t("stats.records")}>
      <List>
        {[...runs, ...stages].map(({ title, count, detail, pick }) => (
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
