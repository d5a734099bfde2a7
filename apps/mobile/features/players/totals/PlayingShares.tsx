import { useTable } from "@ysr/client";
import { type LoggedMatch, minutesWithLineUp, percentage, type Player } from "@ysr/rules";
import { Card, Column, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { playerLabel } from "../../roster/useRoster";
import type { PlayerLine } from "./TotalsTable";

interface PlayingSharesProps {
  players: readonly Player[];
  lines: readonly PlayerLine[];
  matches: readonly LoggedMatch[];
}

/** Fewest minutes first, with those who never played, so that a coach sees who is short. */
export function PlayingShares({ players, lines, matches }: PlayingSharesProps): ReactNode {
  const available = minutesWithLineUp(matches, useTable("stat").under, useNow());
  const played = new Map(lines.map((line) => [line.playerId, line.minutes]));
  const shares = players
    .filter((player) => !player.archived || played.has(player.id))
    .map((player) => ({ player, minutes: played.get(player.id) ?? 0 }))
    .sort((a, b) => a.minutes - b.minutes);
  return (
    <Card>
      <Text variant="note" color="muted">
        {available > 0 ? t("players.totals.shareHint", { available }) : t("players.totals.noLineUps")}
      </Text>
      {available > 0 && (
        <Column role="list" aria-label={t("players.totals.playingTime")} gap="md">
          {shares.map(({ player, minutes }) => {
            const share = percentage(minutes, available) ?? 0;
            return (
              <Column key={player.id} role="listitem" gap="xs">
                <Row gap="sm">
                  <Text variant="label" flex={1}>
                    {playerLabel(player)}
                  </Text>
                  <Text variant="note" color="muted" tabular>
                    {`${t("players.minutes", { minutes })} · ${share.toFixed(1)}%`}
                  </Text>
                </Row>
                <Column height={8} borderRadius="full" backgroundColor="border" overflow="hidden">
                  <Column height={8} width={`${share}%`} backgroundColor="accent" />
                </Column>
              </Column>
            );
          })}
        </Column>
      )}
    </Card>
  );
}
