import { useSyncMarks } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { Avatar, Button, Fab, List, ListRow, Screen, Section } from "@ysr/ui";
import { router } from "expo-router";
import Shirt from "lucide-react-native/icons/shirt";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { SyncBadge } from "../sync/SyncBadge";
import { NoPlayers } from "./NoPlayers";
import { useAllPlayers } from "./useRoster";

function PlayerList({ players }: { players: readonly Player[] }): ReactNode {
  const marks = useSyncMarks();
  return (
    <List>
      {players.map(({ id, name, number, position, archived }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t(`players.positions.${position}`)}
          leading={
            <Avatar
              tone={archived ? "neutral" : "accent"}
              {...(number === null ? { icon: Shirt } : { text: String(number) })}
            />
          }
          trailing={<SyncBadge mark={marks.get(id)} />}
          onPress={() => router.push(`/player/${id}`)}
        />
      ))}
    </List>
  );
}

export function PlayersScreen(): ReactNode {
  const players = useAllPlayers();
  const [showsArchived, setShowsArchived] = useState(false);
  const roster = players.filter((player) => !player.archived);
  const archived = players.filter((player) => player.archived);
  return (
    <Screen
      title={t("players.title")}
      subtitle={roster.length > 0 ? t("players.counted.players", { count: roster.length }) : undefined}
      fab={<Fab label={t("players.add")} onPress={() => router.push("/player/new")} />}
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
