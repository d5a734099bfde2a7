import { useMatchLog, useTeam } from "@ysr/client";
import { filterLog, isPlayed, type MatchFilter, nameKey, opponentNames } from "@ysr/rules";
import { Button, EmptyState, IconButton, Screen, type ScrollRef, ViewTabs } from "@ysr/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { t } from "@/locales";
import { opens } from "@/features/common/navigation";
import { IfCanEdit } from "@/features/common/IfCanEdit";
import { usePreference } from "@/features/common/usePreference";
import { PlayerStats } from "@/features/players/PlayerStats";
import { ExportButton } from "@/features/stats/ExportButton";
import { RenameOpponentSheet } from "@/features/stats/RenameOpponentSheet";
import { StatsFilters } from "@/features/stats/StatsFilters";
import { TeamStats } from "@/features/stats/TeamStats";

const views = ["team", "players"] as const;

type View = (typeof views)[number];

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
        <Button onPress={opens("/match/new")}>{t("stats.empty.add")}</Button>
      </IfCanEdit>
    </EmptyState>
  );
}

export function StatsScreen(): ReactNode {
  const log = useMatchLog();
  const [filter, setFilter] = usePreference<MatchFilter>("stats-filter", {});
  const [view, setView] = usePreference<View>("stats-view", "team");
  const [renaming, setRenaming] = useState(false);
  const names = useMemo(() => opponentNames(log), [log]);
  const matches = useMemo(() => filterLog(log, filter), [log, filter]);
  const scroller = useRef<ScrollRef>(null);

  function showView(next: View): void {
    setView(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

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
      scrollRef={scroller}
      toolbar={
        <ViewTabs
          label={t("stats.views.label")}
          value={view}
          options={views.map((value) => ({ value, label: t(`stats.views.${value}`) }))}
          onChange={showView}
        />
      }
    >
      <StatsFilters filter={filter} names={names} onChange={setFilter} />
      {view === "team" ? (
        <>
          {!matches.some(isPlayed) && <NoResults filter={filter} onClear={() => setFilter({})} />}
          <TeamStats matches={matches} names={names} />
        </>
      ) : (
        <PlayerStats matches={matches} />
      )}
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
