import { useCanEdit } from "@ysr/client";
import { Button, EmptyState, Screen } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack, startAt } from "@/features/common/navigation";
import { ShareButton } from "@/features/common/ShareButton";
import { DayGames } from "@/features/matches/day/DayGames";
import { DayMinutesSection } from "@/features/matches/day/DayMinutesSection";
import { DaySummary } from "@/features/matches/day/DaySummary";
import { NextGame } from "@/features/matches/day/NextGame";
import { useDayGames } from "@/features/matches/day/useDayGames";

export function DayScreen(): ReactNode {
  const { day } = useLocalSearchParams<{ day: string }>();
  const games = useDayGames(day);
  const canEdit = useCanEdit();
  if (games.length === 0) {
    return (
      <Screen title={t("matchDay.title")} onBack={() => goBack()}>
        <EmptyState title={t("matchDay.empty")}>
          <Button variant="secondary" onPress={() => startAt("/")}>
            {t("common.notFound.home")}
          </Button>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("matchDay.title")}
      onBack={() => goBack()}
      actions={<ShareButton subject={{ day }} />}
      footer={canEdit && <NextGame day={day} />}
    >
      <DaySummary day={day} games={games} />
      <DayGames games={games} />
      <DayMinutesSection games={games} />
    </Screen>
  );
}
