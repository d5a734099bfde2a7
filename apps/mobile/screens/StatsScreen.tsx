import { useMatchLog, useTeam } from "@ysr/client";
import { filterLog, isPlayed, type MatchFilter, nameKey, opponentNames, teamRecord } from "@ysr/rules";
import { Button, EmptyState, IconButton, InTurn, Screen } from "@ysr/ui";
import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { memo, type ReactNode, useMemo, useState } from "react";
import { t } from "@/locales";
import { IfCanEdit } from "@/features/common/IfCanEdit";
import { PlayerTotalsSection } from "@/features/players/PlayerTotalsSection";
import { ByOpponent } from "@/features/stats/ByOpponent";
import { ExportButton } from "@/features/stats/ExportButton";
import { RecentForm } from "@/features/stats/RecentForm";
import { Records } from "@/features/stats/Records";
import { RenameOpponentSheet } from "@/features/stats/RenameOpponentSheet";
import { ByMonth, BySeason, ByType } from "@/features/stats/Splits";
import { StatsFilters } from "@/features/stats/StatsFilters";
import { Summary } from "@/features/stats/Summary";
import { type StatsPartProps, useMatchesSheet } from "@/features/results/useMatchesSheet";

const Breakdowns = memo(function Breakdowns({
  names,
  ...part
}: StatsPartProps & { names: ReadonlyMap<string, string> }): ReactNode {
  return (
    <>
      {part.matches.some(isPlayed) && (
        <>
          <InTurn first>
            <RecentForm matches={part.matches} />
          </InTurn>
          <InTurn>
            <ByMonth {...part} />
          </InTurn>
          <InTurn>
            <Records {...part} />
          </InTurn>
          <InTurn>
            <ByType {...part} />
          </InTurn>
          <InTurn>
            <BySeason {...part} />
          </InTurn>
          <InTurn>
            <ByOpponent {...part} names={names} />
          </InTurn>
        </>
      )}
      <InTurn>
        <PlayerTotalsSection matches={part.matches} />
      </InTurn>
    </>
  );
});

function NoResults({ filter, onClear }: { filter: MatchFilter; onClear: () => void }): ReactNode {
  return Object.values(filter).some((value) => value !== undefined) ? (
    <EmptyState icon={ChartColumn} title={t("stats.empty.filtered")}>
      <Button variant="secondary" onPress={onClear}>
        {t("stats.clearFilters")}
      </Button>
    </EmptyState>
  ) : (
    <EmptyState icon={ChartColumn} title={t("stats.empty.title")} message={t("stats.empty.message")}>
      <IfCanEdit>
        <Button onPress={() => router.push("/match/new")}>{t("stats.empty.add")}</Button>
      </IfCanEdit>
    </EmptyState>
  );
}

export function StatsScreen(): ReactNode {
  const log = useMatchLog();
  const [filter, setFilter] = useState<MatchFilter>({});
  const [renaming, setRenaming] = useState(false);
  const names = useMemo(() => opponentNames(log), [log]);
  const matches = useMemo(() => filterLog(log, filter), [log, filter]);
  const record = useMemo(() => teamRecord(matches), [matches]);
  const { show, sheet } = useMatchesSheet(matches);

  function followRename(opponent: string, name: string): void {
    if (nameKey(filter.opponent ?? "") === nameKey(opponent)) setFilter({ ...filter, opponent: name });
  }

  return (
    <Screen
      title={t("stats.title")}
      subtitle={useTeam().name}
      actions={
        log.length > 0 && (
          <>
            <IfCanEdit>
              <IconButton
                icon={PencilLine}
                label={t("stats.rename.title")}
                onPress={() => setRenaming(true)}
              />
            </IfCanEdit>
            <ExportButton matches={matches} names={names} />
          </>
        )
      }
      toolbar={<StatsFilters filter={filter} names={names} onChange={setFilter} />}
    >
      {record.played === 0 && <NoResults filter={filter} onClear={() => setFilter({})} />}
      <InTurn first>
        <Summary record={record} show={show} />
      </InTurn>
      <Breakdowns matches={matches} names={names} show={show} />
      {sheet}
      {renaming && (
        <RenameOpponentSheet
          names={names}
          initial={filter.opponent}
          onRenamed={followRename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
