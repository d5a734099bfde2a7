import { useCanEdit, usePlan, useTable } from "@ysr/client";
import { dayMinutes, type LoggedMatch } from "@ysr/rules";
import { Loading, Section, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { UpsellCard } from "../../plan/UpsellCard";
import { useAllPlayers } from "../../roster/useRoster";
import { MinutesGrid } from "./MinutesGrid";

export function DayMinutesSection({ games }: { games: readonly LoggedMatch[] }): ReactNode {
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  const stats = useTable("stat");
  const minutes = dayMinutes(games, stats.under, useAllPlayers(), useNow());
  const title = t("matchDay.minutes.title");
  if (stats.loaded && minutes.games.length > 0) {
    return (
      <Section title={title} description={t("matchDay.minutes.hint")}>
        <MinutesGrid {...minutes} day={games} />
        {minutes.games.some((game) => game.isPlanned) && (
          <Text variant="note" color="muted">
            {t("matchDay.minutes.plannedHint")}
          </Text>
        )}
      </Section>
    );
  }
  const none = t(canEdit ? "matchDay.minutes.none" : "matchDay.minutes.noneYet");
  return (
    <Section title={title} description={isPaid && stats.loaded ? none : undefined}>
      {isPaid ? !stats.loaded && <Loading /> : <UpsellCard limit="playerStats" />}
    </Section>
  );
}
