import { useCanEdit, useTeam } from "@ysr/client";
import { awaitsScore, type LoggedMatch } from "@ysr/rules";
import { Badge, Button, Card, Heading, Row, Text } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { noScoreLabel, outcomeTones, resultInWords, resultName, typeName } from "../../results/words";

function Goals({ goals }: { goals: number | undefined }): ReactNode {
  return (
    <Text variant="display" color="on-navy" tabular>
      {goals ?? "–"}
    </Text>
  );
}

export function Scoreboard({ entry }: { entry: LoggedMatch }): ReactNode {
  const { match, result } = entry;
  const team = useTeam();
  const canEdit = useCanEdit();
  const now = useNow();
  return (
    <Card variant="navy" gap="sm">
      <Row gap="sm" justifyContent="space-between" flexWrap="wrap">
        <Badge tone="navy">{typeName(match.type)}</Badge>
        {result ? (
          <Badge tone={outcomeTones[result.outcome]}>{resultName(result)}</Badge>
        ) : (
          <Badge>{noScoreLabel(entry, now)}</Badge>
        )}
      </Row>
      <Row gap="md">
        <Text variant="figure" color="on-navy" flex={1} minWidth={0}>
          {team.name}
        </Text>
        <Goals goals={result?.goals.for} />
      </Row>
      <Row gap="md">
        <Heading variant="figure" color="on-navy" flex={1} minWidth={0}>
          {match.opponent}
        </Heading>
        <Goals goals={result?.goals.against} />
      </Row>
      {awaitsScore(entry, now) ? (
        canEdit && (
          <Button variant="secondary" onPress={() => router.push(`/match/${match.id}/edit`)}>
            {t("matches.enterScore")}
          </Button>
        )
      ) : (
        <Text variant="label" color="on-navy-muted">
          {result ? resultInWords(result) : t("matches.detail.notCounted")}
        </Text>
      )}
    </Card>
  );
}
