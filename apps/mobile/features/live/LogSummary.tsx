import { formatMinute, type LiveGoal, type LiveLog, type Match, minutesPlayed } from "@ysr/rules";
import { Column, Row, Section, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { playerLabel, useAllPlayers } from "../roster/useRoster";

function Line({ label, figure }: { label: string; figure: string }): ReactNode {
  return (
    <Row role="listitem" gap="md" alignItems="flex-start">
      <Text variant="small" flex={1}>
        {label}
      </Text>
      <Text variant="label" tabular>
        {figure}
      </Text>
    </Row>
  );
}

function Lines({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <Column role="list" gap={6}>
        {children}
      </Column>
    </Section>
  );
}

/** Our goals, and each child's minutes. */
export function LogSummary({ log, match }: { log: LiveLog; match: Match }): ReactNode {
  const players = useAllPlayers();
  const nameOf = (id: string | null): string | undefined => players.find((one) => one.id === id)?.name;
  function creditOf({ ownGoal, playerId, assistId }: LiveGoal): string {
    const scorer = ownGoal ? t("live.ownGoal") : (nameOf(playerId) ?? t("matches.kicks.noTaker"));
    return assistId ? t("live.review.assisted", { scorer, assist: nameOf(assistId) }) : scorer;
  }
  const minutesOf = new Map(log.rows.map((row) => [row.playerId, minutesPlayed(row.periods, match)]));
  const squad = log.changes.length > 0 ? players.filter((one) => !one.archived || minutesOf.has(one.id)) : [];
  return (
    <>
      <Lines title={t("live.review.ourGoals")}>
        {log.goals
          .filter(({ side }) => side === "for")
          .map((goal) => (
            <Line key={goal.place} label={creditOf(goal)} figure={goal.time ? formatMinute(goal.time) : ""} />
          ))}
      </Lines>
      <Lines title={t("live.review.minutesPlayed")}>
        {squad.map((player) => (
          <Line key={player.id} label={playerLabel(player)} figure={`${minutesOf.get(player.id) ?? 0}′`} />
        ))}
      </Lines>
    </>
  );
}
