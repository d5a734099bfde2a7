import { filterLog, isPlayed, opponentRecords } from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { longestWord } from "../common/room";
import { RecordTable } from "./RecordTable";
import type { StatsPartProps } from "../results/useMatchesSheet";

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
        nameWidth={Math.max(96, 13 + 8.5 * longestWord([...names.values()].join(" ")))}
        initialSort={{ key: "played", descending: true }}
        onRowPress={({ opponent }) => show(opponent, (all) => filterLog(all, { opponent }).filter(isPlayed))}
      />
    </Section>
  );
}
