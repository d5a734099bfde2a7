import { useMatchLog, usePlan, useTeam } from "@ysr/client";
import { Button, EmptyState, Fab, Screen } from "@ysr/ui";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { PlanBanner } from "@/features/plan/PlanBanner";
import { LeftDrafts } from "@/features/matches/LeftDrafts";
import { everything, ListFilters } from "@/features/matches/list/ListFilters";
import { MatchList } from "@/features/matches/list/MatchList";

const addMatch = (): void => router.push("/match/new");

function NoMatches(): ReactNode {
  return (
    <EmptyState icon={Trophy} title={t("matches.list.empty")} message={t("matches.list.emptyHint")}>
      <Button onPress={addMatch}>{t("matches.list.addFirst")}</Button>
    </EmptyState>
  );
}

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
  const log = useMatchLog();
  const [criteria, setCriteria] = useState(everything);
  return (
    <Screen
      title={t("matches.title")}
      subtitle={team.name}
      scroll={log.length === 0}
      toolbar={
        <>
          <LeftDrafts />
          {log.length > 0 && <ListFilters value={criteria} onChange={setCriteria} />}
        </>
      }
      fab={<Fab label={t("matches.add")} onPress={addMatch} />}
      footer={plan === "free" ? <PlanBanner /> : undefined}
    >
      {log.length === 0 ? (
        <NoMatches />
      ) : (
        <MatchList criteria={criteria} empty={<NoneFound onClear={() => setCriteria(everything)} />} />
      )}
    </Screen>
  );
}
