import { competitionNames, type LoggedMatch, teamRecord } from "@ysr/rules";
import { Column, Heading, Row, StatTile, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay } from "../../common/dates";
import { scoreText } from "../../results/words";
import { Placing } from "../detail/Placing";
import { MatchCard } from "../MatchCard";

const outcomes = ["wins", "draws", "losses"] as const;

export function DaySummary({ day, games }: { day: string; games: readonly LoggedMatch[] }): ReactNode {
  const record = teamRecord(games);
  const [venueId = null, ...otherVenues] = new Set(games.flatMap(({ match }) => match.venueId ?? []));
  const about = [...competitionNames(games).values(), t("matchDay.games", { count: games.length })];
  const placings = new Set(games.flatMap(({ match }) => match.placing ?? []));
  return (
    <MatchCard venueId={otherVenues.length === 0 ? venueId : null}>
      <Column gap="sm" padding="md" paddingTop="lg">
        <Column gap={2}>
          <Heading color="on-navy" textAlign="center">
            {formatDay(day)}
          </Heading>
          <Text variant="note" color="on-navy-muted" textAlign="center">
            {about.join(" · ")}
          </Text>
        </Column>
        {[...placings].map((placing) => (
          <Placing key={placing} placing={placing} />
        ))}
        {record.played > 0 && (
          <Row flexWrap="wrap">
            {outcomes.map((figure) => (
              <StatTile key={figure} onNavy label={t(`stats.figures.${figure}`)} value={record[figure]} />
            ))}
            <StatTile
              onNavy
              label={t("matchDay.goals")}
              value={scoreText({ for: record.goalsFor, against: record.goalsAgainst })}
            />
          </Row>
        )}
      </Column>
    </MatchCard>
  );
}
