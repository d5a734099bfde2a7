import { useCanEdit, useMatchLog, usePlan, useTeam } from "@ysr/client";
import { Button, EmptyState, Fab, Screen } from "@ysr/ui";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "@/features/common/navigation";
import { HomeScreenOffer } from "@/features/common/HomeScreenOffer";
import { PlanBanner } from "@/features/plan/PlanBanner";
import { MyChildrenStrip } from "@/features/players/MyChildrenStrip";
import { LeftDrafts } from "@/features/matches/LeftDrafts";
import { MatchList } from "@/features/matches/list/MatchList";
import { NoMatches } from "@/features/matches/list/NoMatches";
import { useListFilters } from "@/features/matches/list/useListFilters";

function NoneFound({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title={t("matches.list.noneFound")} message={t("matches.list.noneFoundHint")}>
      <Button variant="secondary" onPress={onClear}>
        {t("matches.list.clearFilters")}
      </Button>
    </EmptyState>
  );
}

export function MatchesScreen(): ReactNode {
  const team = useTeam();
  const plan = usePlan();
  const canEdit = useCanEdit();
  const log = useMatchLog();
  const filters = useListFilters();
  return (
    <Screen
      title={t("matches.title")}
      subtitle={team.name}
      actions={log.length > 0 && filters.icons}
      scroll={log.length === 0}
      toolbar={
        <>
          <HomeScreenOffer />
          <LeftDrafts />
          {!filters.isOpen && <MyChildrenStrip />}
          {log.length > 0 && filters.fields}
        </>
      }
      fab={canEdit && <Fab label={t("matches.add")} onPress={opens("/match/new")} />}
      footer={plan === "free" ? <PlanBanner /> : undefined}
    >
      {log.length === 0 ? (
        <NoMatches />
      ) : (
        <MatchList criteria={filters.criteria} empty={<NoneFound onClear={filters.clear} />} />
      )}
    </Screen>
  );
}
