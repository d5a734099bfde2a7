import { useMatchLog } from "@ysr/client";
import { type CompetitionRecord, competitionRecords, countsInCompetition, filterLog } from "@ysr/rules";
import { Badge, Button, List, Row, Section, Tappable, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { ShareBar } from "../charts/ShareBar";
import { ShareButton } from "../common/ShareButton";
import type { ShowMatches, StatsPartProps } from "../results/useMatchesSheet";
import { useSeasonName } from "../results/useSeasonName";
import { outcomeShares } from "./figures";

const FIRST_PAGE = 5;
const LATER_PAGE = 20;

function CompetitionRow({ record, show }: { record: CompetitionRecord; show: ShowMatches }): ReactNode {
  const { competition, season: year, placing, wins, draws, losses } = record;
  const season = useSeasonName()(year);
  return (
    <Row paddingRight={6}>
      <Tappable
        flex={1}
        gap={6}
        padding="md"
        borderRadius="md"
        backgroundColor="transparent press:track"
        onPress={() =>
          show(`${competition} · ${season}`, (all) =>
            filterLog(all, { competition, year }).filter(countsInCompetition),
          )
        }
      >
        <Row columnGap="sm" rowGap="xs" flexWrap="wrap" justifyContent="space-between">
          <Text variant="strong" flexShrink={1}>
            {competition}
          </Text>
          {placing && <Badge tone="accent">{placing}</Badge>}
        </Row>
        <Row columnGap="sm" flexWrap="wrap" justifyContent="space-between">
          <Text variant="note" color="muted">
            {season}
          </Text>
          <Text variant="note" color="muted" tabular>
            {t("stats.competitions.record", { wins, draws, losses })}
          </Text>
        </Row>
        <ShareBar shares={outcomeShares(record)} />
      </Tappable>
      <ShareButton subject={{ competition, season: year }} name={`${competition} ${season}`} />
    </Row>
  );
}

export function Competitions({ matches, show }: StatsPartProps): ReactNode {
  const records = competitionRecords(matches, useMatchLog());
  const [shown, setShown] = useState(FIRST_PAGE);
  if (records.length === 0) return null;
  return (
    <Section title={t("stats.competitions.title")}>
      <List>
        {records.slice(0, shown).map((record, place) => (
          <CompetitionRow key={place} record={record} show={show} />
        ))}
        {records.length > shown && (
          <Button variant="ghost" compact onPress={() => setShown(shown + LATER_PAGE)}>
            {t("common.showMore")}
          </Button>
        )}
      </List>
    </Section>
  );
}
