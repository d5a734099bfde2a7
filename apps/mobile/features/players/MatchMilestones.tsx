import { useMatchLog, useTable } from "@ysr/client";
import { groupBy, milestonesOfMatch } from "@ysr/rules";
import { List, Row, Section, Tappable, Text } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { useNow } from "../common/useNow";
import { playerLabel, useAllPlayers } from "../roster/useRoster";
import { MilestoneBadge } from "./MilestoneBadge";
import { usePaging } from "./usePaging";

// In a team's first match everyone has a first appearance.
const SHOWN_AT_FIRST = 4;

/** The milestones that fell in a match, by player. Those with the most come first. */
export function MatchMilestones({ matchId }: { matchId: string }): ReactNode {
  const { rows, more } = usePaging(SHOWN_AT_FIRST);
  const log = useMatchLog();
  const { loaded, under } = useTable("stat");
  const now = useNow();
  const fallen = useMemo(
    () => (loaded ? milestonesOfMatch(matchId, log, under, now) : []),
    [loaded, matchId, log, under, now],
  );
  const byPlayer = groupBy(fallen, ({ playerId }) => playerId);
  const lines = useAllPlayers()
    .map((player) => ({ player, milestones: byPlayer.get(player.id) ?? [] }))
    .filter(({ milestones }) => milestones.length > 0)
    .sort((a, b) => b.milestones.length - a.milestones.length);
  if (lines.length === 0) return null;

  return (
    <Section title={t("players.milestones.title")}>
      <List>
        {lines.slice(0, rows).map(({ player, milestones }) => (
          <Tappable
            key={player.id}
            paddingHorizontal="md"
            paddingVertical="sm"
            backgroundColor="transparent press:track"
            onPress={opens(`/player/${player.id}`)}
          >
            <Row gap={6} flexWrap="wrap">
              <Text variant="label" flexGrow={1} flexShrink={1}>
                {playerLabel(player)}
              </Text>
              <Row gap={6} flexWrap="wrap" flexShrink={1}>
                {milestones.map((milestone) => (
                  <MilestoneBadge key={milestone.kind} milestone={milestone} />
                ))}
              </Row>
            </Row>
          </Tappable>
        ))}
        {more(lines.length)}
      </List>
    </Section>
  );
}
