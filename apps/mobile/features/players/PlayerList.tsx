import { useSyncMarks } from "@ysr/client";
import { noTotals, type Player, type PlayerTotals } from "@ysr/rules";
import { Column, List, Row, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { forText } from "../common/room";
import { opens } from "../common/navigation";
import { SyncBadge } from "../record-status/SyncBadge";
import { PlayerAvatar } from "../roster/PlayerAvatar";

const figures = ["appearances", "goals", "minutes"] as const;

function Figures({ totals }: { totals: PlayerTotals }): ReactNode {
  return (
    <Row gap="sm" marginLeft="auto">
      {figures.map((figure) => (
        <Column key={figure} minWidth={figure === "minutes" ? 42 : 34} alignItems="center">
          <Text variant="strong" tabular unbroken color={totals[figure] > 0 ? "color" : "muted"}>
            {totals[figure]}
          </Text>
          <Text variant="caption" color="muted">
            {t(`players.list.${figure}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface PlayerListProps {
  players: readonly Player[];
  /** Without them the list shows no figures. */
  totals: readonly PlayerTotals[] | undefined;
}

export function PlayerList({ players, totals }: PlayerListProps): ReactNode {
  const marks = useSyncMarks();
  const byPlayer = new Map(totals?.map((line) => [line.playerId, line]));
  return (
    <List>
      {players.map((player) => (
        <Tappable
          key={player.id}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          columnGap={10}
          padding={10}
          borderRadius="md"
          backgroundColor="transparent press:track"
          onPress={opens(`/player/${player.id}`)}
        >
          <PlayerAvatar player={player} size={40} tone={player.archived ? "neutral" : "accent"} />
          <Column flexGrow={1} flexBasis={forText(72)} alignItems="flex-start">
            <Text variant="strong" maxWidth="100%">
              {player.name}
            </Text>
            {player.position && (
              <Text variant="caption" color="muted">
                {t("players.list.position", {
                  code: player.position,
                  name: t(`players.positions.${player.position}`),
                })}
              </Text>
            )}
            <SyncBadge mark={marks.get(player.id)} />
          </Column>
          {totals && <Figures totals={byPlayer.get(player.id) ?? noTotals(player.id)} />}
        </Tappable>
      ))}
    </List>
  );
}
