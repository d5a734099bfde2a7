import { type LoggedMatch, recentForm } from "@ysr/rules";
import { Badge, Row, Section, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { formatDay } from "../common/dates";
import { goalsText, outcomeTones, resultLetter, resultName } from "../results/words";

export function RecentForm({ matches }: { matches: readonly LoggedMatch[] }): ReactNode {
  return (
    <Section
      title={t("stats.form.title")}
      action={
        <Text variant="note" color="muted">
          {t("stats.form.order")}
        </Text>
      }
    >
      <Row flexWrap="wrap" rowGap="sm">
        {recentForm(matches).map(({ match, day, result }) => (
          <Tappable
            key={match.id}
            aria-label={t("stats.form.result", {
              letter: resultLetter(result),
              result: resultName(result),
              score: goalsText(result),
              opponent: match.opponent,
              day: formatDay(day, "medium"),
            })}
            minWidth="20%"
            gap="xs"
            paddingHorizontal={2}
            onPress={opens(`/match/${match.id}`)}
          >
            <Badge tone={outcomeTones[result.outcome]} minHeight={32} paddingHorizontal={2}>
              {resultLetter(result)}
            </Badge>
            <Text variant="label" tabular unbroken textAlign="center">
              {goalsText(result)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Section>
  );
}
