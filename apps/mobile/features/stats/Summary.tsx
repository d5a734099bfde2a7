import { isCalledOff, isPlayed, type LoggedMatch, teamRecord } from "@ysr/rules";
import { Card, Column, Divider, Row, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { Ring } from "../charts/Ring";
import type { StatsPartProps } from "../results/useMatchesSheet";
import { figureText, outcomeShares, showFigure } from "./figures";
import { RecordTile } from "./RecordTiles";

const resultRows = [
  ["played", "wins"],
  ["draws", "losses"],
] as const;
const goalFigures = ["goalsFor", "goalsAgainst", "goalDifference", "cleanSheets"] as const;

function withoutResult(matches: readonly LoggedMatch[]): LoggedMatch[] {
  return matches.filter((entry) => !isPlayed(entry) && !isCalledOff(entry.match));
}

export function Summary({ matches, show }: StatsPartProps): ReactNode {
  const record = teamRecord(matches);
  const winRate = figureText(record, "winRate");
  const leftOut = withoutResult(matches).length;
  return (
    <Column>
      <Card padding={0} gap={0} borderRadius="lg">
        <Row padding="md" paddingLeft="lg" gap="sm" flexWrap="wrap" justifyContent="center">
          <Tappable
            aria-label={`${t("stats.figures.winRate")}: ${winRate}`}
            onPress={() => showFigure(show, "winRate")}
          >
            <Ring shares={outcomeShares(record)}>
              <Column flexDirection="column-reverse" alignItems="center">
                <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
                  {t("stats.figures.winRate")}
                </Text>
                <Text variant="title" tabular unbroken maxFontSizeMultiplier={1.15}>
                  {winRate}
                </Text>
              </Column>
            </Ring>
          </Tappable>
          <Column flexGrow={1}>
            {resultRows.map((figures) => (
              <Row key={figures[0]} alignItems="stretch">
                {figures.map((figure) => (
                  <RecordTile key={figure} record={record} figure={figure} show={show} />
                ))}
              </Row>
            ))}
          </Column>
        </Row>
        <Divider />
        <Row flexWrap="wrap" alignItems="stretch" padding={6}>
          {goalFigures.map((figure) => (
            <RecordTile key={figure} record={record} figure={figure} show={show} />
          ))}
        </Row>
      </Card>
      {leftOut > 0 && (
        <Tappable
          paddingTop="sm"
          paddingBottom="md"
          marginBottom={-13}
          onPress={() => show(t("stats.withoutResult"), withoutResult)}
        >
          <Text variant="note" color="accent-text" textAlign="center">
            {t("stats.leftOut", { count: leftOut })}
          </Text>
        </Tappable>
      )}
    </Column>
  );
}
