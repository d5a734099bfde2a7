import { useCanEdit, usePlan, useTeam } from "@ysr/client";
import { seasonOf } from "@ysr/rules";
import { Button, Fab, Screen, Section, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { opens } from "@/features/common/navigation";
import { useNow } from "@/features/common/useNow";
import { PlayerList } from "@/features/players/PlayerList";
import { useSeasonTotals } from "@/features/players/totals/usePlayerTotals";
import { useMyChildren } from "@/features/players/useMyChildren";
import { useSeasonName } from "@/features/results/useSeasonName";
import { NoPlayers } from "@/features/roster/NoPlayers";
import { useAllPlayers } from "@/features/roster/useRoster";

export function PlayersScreen(): ReactNode {
  const players = useAllPlayers();
  const canEdit = useCanEdit();
  const [showsArchived, setShowsArchived] = useState(false);
  const roster = players.filter((player) => !player.archived);
  const mine = useMyChildren();
  const others = roster.filter((player) => !mine.includes(player));
  const archived = players.filter((player) => player.archived && !mine.includes(player));

  const year = seasonOf(useNow(), useTeam());
  const season = useSeasonName()(year);
  const thisSeason = useSeasonTotals(year);
  // The free plan shows figures only if some were entered while the team paid.
  const totals = usePlan() === "family" || thisSeason?.length ? thisSeason : undefined;
  const count = t("players.counted.players", { count: roster.length });
  const subtitle = totals ? t("players.list.inSeason", { players: count, season }) : count;

  return (
    <Screen
      title={t("players.title")}
      subtitle={roster.length > 0 ? subtitle : undefined}
      fab={canEdit && <Fab label={t("players.add")} onPress={opens("/player/new")} />}
    >
      {mine.length > 0 && (
        <Section title={t("players.mine.title", { count: mine.length })}>
          <PlayerList players={mine} totals={totals} />
        </Section>
      )}
      {roster.length === 0 && <NoPlayers />}
      {others.length > 0 &&
        (mine.length > 0 ? (
          <Section title={t("players.mine.others")}>
            <PlayerList players={others} totals={totals} />
          </Section>
        ) : (
          <>
            <PlayerList players={others} totals={totals} />
            <Text variant="note" color="muted">
              {t("players.mine.hint")}
            </Text>
          </>
        ))}
      {archived.length > 0 &&
        (showsArchived ? (
          <Section title={t("players.archived")} description={t("players.archivedHint")}>
            <PlayerList players={archived} totals={totals} />
          </Section>
        ) : (
          <Button variant="ghost" compact onPress={() => setShowsArchived(true)}>
            {t("players.showArchived", { total: archived.length })}
          </Button>
        ))}
    </Screen>
  );
}
