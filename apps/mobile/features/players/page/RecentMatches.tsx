import { type Appearance, matchesWith, type Milestone } from "@ysr/rules";
import { Badge, Button, List, Row, Section, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { formatDay } from "../../common/dates";
import { goalsText, outcomeTones, resultLetter } from "../../results/words";
import { MilestoneBadge } from "../MilestoneBadge";
import type { ShowMatches } from "../totals/ShootOutRecord";

const RECENT = 5;
const counts = ["goals", "assists", "blocks"] as const;

interface RecentMatchProps extends Appearance {
  milestones: readonly Milestone[];
}

function RecentMatch({ entry, totals, milestones }: RecentMatchProps): ReactNode {
  const { match, day, result } = entry;
  const minutes = totals.minutes > 0 && t("players.minutes", { minutes: totals.minutes });
  return (
    <Tappable
      gap="xs"
      paddingHorizontal="md"
      paddingVertical={10}
      backgroundColor="transparent press:track"
      onPress={opens(`/match/${match.id}`)}
    >
      <Row gap="sm">
        <Text variant="strong" flex={1} numberOfLines={2}>
          {match.opponent}
        </Text>
        {result && (
          <>
            <Text variant="strong" tabular unbroken>
              {goalsText(result)}
            </Text>
            <Badge tone={outcomeTones[result.outcome]}>{resultLetter(result)}</Badge>
          </>
        )}
      </Row>
      <Row columnGap={6} rowGap="xs" flexWrap="wrap">
        <Text variant="caption" color="muted">
          {[formatDay(day, "medium"), minutes].filter(Boolean).join(" · ")}
        </Text>
        {counts
          .filter((figure) => totals[figure] > 0)
          .map((figure) => (
            <Badge key={figure} tone={figure === "goals" ? "accent" : "neutral"} paddingVertical={2}>
              {t(`players.counted.${figure}`, { count: totals[figure] })}
            </Badge>
          ))}
        {milestones
          .filter((milestone) => milestone.entry === entry)
          .map((milestone) => (
            <MilestoneBadge key={milestone.kind} milestone={milestone} />
          ))}
      </Row>
    </Tappable>
  );
}

interface RecentMatchesProps {
  appearances: readonly Appearance[];
  milestones: readonly Milestone[];
  onShow: ShowMatches;
}

export function RecentMatches({ appearances, milestones, onShow }: RecentMatchesProps): ReactNode {
  const showAll = (): void =>
    onShow(t("players.figures.appearances"), matchesWith(appearances, "appearances"));
  const all = appearances.length > RECENT && (
    <Button variant="ghost" compact onPress={showAll}>
      {t("players.page.allMatches", { total: appearances.length })}
    </Button>
  );
  return (
    <Section title={t("players.page.recent")} action={all}>
      <List>
        {appearances.slice(0, RECENT).map((appearance) => (
          <RecentMatch key={appearance.entry.match.id} {...appearance} milestones={milestones} />
        ))}
      </List>
    </Section>
  );
}
