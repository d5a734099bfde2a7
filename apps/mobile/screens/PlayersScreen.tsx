import { useCanEdit, useSyncMarks } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { Button, Fab, List, ListRow, Screen, Section } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { SyncBadge } from "@/features/record-status/SyncBadge";
import { NoPlayers } from "@/features/roster/NoPlayers";
import { PlayerAvatar } from "@/features/roster/PlayerAvatar";
import { useAllPlayers } from "@/features/roster/useRoster";

function PlayerList({ players }: { players: readonly Player[] }): ReactNode {
  const marks = useSyncMarks();
  return (
    <List>
      {players.map((player) => (
        <ListRow
          key={player.id}
          title={player.name}
          subtitle={t(`players.positions.${player.position}`)}
          leading={<PlayerAvatar player={player} size={44} tone={player.archived ? "neutral" : "accent"} />}
          trailing={<SyncBadge mark={marks.get(player.id)} />}
          onPress={() => router.push(`/player/${player.id}`)}
        />
      ))}
    </List>
  );
}

export function PlayersScreen(): ReactNode {
  const players = useAllPlayers();
  const canEdit = useCanEdit();
  const [showsArchived, setShowsArchived] = useState(false);
  const roster = players.filter((player) => !player.archived);
  const archived = players.filter((player) => player.archived);
  return (
    <Screen
      title={t("players.title")}
      subtitle={roster.length > 0 ? t("players.counted.players", { count: roster.length }) : undefined}
      fab={canEdit && <Fab label={t("players.add")} onPress={() => router.push("/player/new")} />}
    >
      {roster.length > 0 ? <PlayerList players={roster} /> : <NoPlayers />}
      {archived.length > 0 &&
        (showsArchived ? (
          <Section title={t("players.archived")} description={t("players.archivedHint")}>
            <PlayerList players={archived} />
          </Section>
        ) : (
          <Button variant="ghost" compact onPress={() => setShowsArchived(true)}>
            {t("players.showArchived", { total: archived.length })}
          </Button>
        ))}
    </Screen>
  );
}
