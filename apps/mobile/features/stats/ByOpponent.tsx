import { filterLog, isPlayed, opponentRecords } from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { RecordTable } from "./RecordTable";
import type { StatsPartProps } from "../results/useMatchesSheet";

/** Room for the longest word, which must not break in the middle. */
function widthOf(names: Iterable<string>): number {
  const words = [...names].join(" ").match(/[a-zà-ž]+/gi) ?? [];
  return words.reduce((most, word) => Math.max(most, 13 + 8.5 * word.length), 96);
}

export function ByOpponent({
  matches,
  show,
  names,
}: StatsPartProps & { names: ReadonlyMap<string, string> }): ReactNode {
  return (
    <Section title={t("stats.byOpponent")}>
      <RecordTable
        label={t("stats.byOpponent")}
        heading={t("stats.opponent")}
        rows={opponentRecords(matches, names)}
        nameOf={(row) => row.opponent}
        nameWidth={widthOf(names.values())}
        initialSort={{ key: "played", descending: true }}
        onRowPress={({ opponent }) => show(opponent, (all) => filterLog(all, { opponent }).filter(isPlayed))}
      />
    </Section>
  );
}
