import { isPlayed, matchesBehind, type TeamRecord } from "@ysr/rules";
import { Card, Column, Row, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { figureText } from "./figures";
import { RecordStrip, RecordTile } from "./RecordTiles";
import type { ShowMatches } from "../results/useMatchesSheet";

export function Summary({ record, show }: { record: TeamRecord; show: ShowMatches }): ReactNode {
  const winRate = figureText(record, "winRate");
  return (
    <Column gap="sm">
      <Card variant="navy" padding="sm" gap={0}>
        <Tappable
          aria-label={`${t("stats.figures.winRate")}: ${winRate}`}
          alignItems="center"
          padding="sm"
          onPress={() => show(t("stats.figures.played"), (matches) => matchesBehind(matches, "played"))}
        >
          <Text variant="label" color="on-navy-muted">
            {t("stats.figures.winRate")}
          </Text>
          <Text variant="display" color="on-navy" tabular>
            {winRate}
          </Text>
        </Tappable>
        <Row flexWrap="wrap" alignItems="stretch">
          {(["played", "wins", "draws", "losses"] as const).map((figure) => (
            <RecordTile key={figure} record={record} figure={figure} show={show} onNavy />
          ))}
        </Row>
      </Card>
      <RecordStrip
        record={record}
        figures={["goalsFor", "goalsAgainst", "goalDifference", "cleanSheets"]}
        show={show}
      />
      {record.withoutResult > 0 && (
        <Tappable
          onPress={() =>
            show(t("stats.withoutResult"), (matches) => matches.filter((entry) => !isPlayed(entry)))
          }
        >
          <Text variant="note" color="accent-text" textAlign="center">
            {t("stats.leftOut", { count: record.withoutResult })}
          </Text>
        </Tappable>
      )}
    </Column>
  );
}
