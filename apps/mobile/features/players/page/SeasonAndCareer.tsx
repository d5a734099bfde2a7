import { useTeam } from "@ysr/client";
import { type Appearance, matchesWith, type PlayerFigure, seasonOf, sumOf } from "@ysr/rules";
import { Card, Column, Row, StatTile, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { useSeasonName } from "../../results/useSeasonName";
import type { ShowMatches } from "../totals/ShootOutRecord";

const order = ["goals", "assists", "blocks", "appearances", "minutes", "starts"] as const;

interface SpanProps {
  title: string;
  caption: string;
  appearances: readonly Appearance[];
  figures: readonly PlayerFigure[];
  isNow?: boolean;
  onShow: ShowMatches;
}

function Span({ title, caption, appearances, figures, isNow, onShow }: SpanProps): ReactNode {
  return (
    <Card role="group" aria-label={title} flex={1} padding={0} gap={0} overflow="hidden">
      <Column padding="sm" backgroundColor={isNow ? "accent-tint" : "track"}>
        <Text variant="label" color={isNow ? "accent-text" : "color"} textAlign="center">
          {title}
        </Text>
        <Text variant="caption" color={isNow ? "accent-text" : "muted"} textAlign="center">
          {caption}
        </Text>
      </Column>
      <Row flexWrap="wrap" paddingVertical="xs">
        {figures.map((figure) => {
          const name = t(`players.figures.${figure}`);
          const value = sumOf(appearances, figure);
          const show = (): void => onShow(`${name}, ${title}`, matchesWith(appearances, figure));
          return (
            <Row key={figure} flexGrow={1} minWidth="50%">
              <StatTile
                label={figure === "appearances" ? t("players.list.appearances") : name}
                value={value}
                color={value > 0 ? undefined : "muted"}
                onPress={value > 0 ? show : undefined}
              />
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

interface SeasonAndCareerProps {
  appearances: readonly Appearance[];
  lead: PlayerFigure;
  onShow: ShowMatches;
}

/** This season beside the career, in the figures that the player has ever had. */
export function SeasonAndCareer({ appearances, lead, onShow }: SeasonAndCareerProps): ReactNode {
  const season = seasonOf(useNow(), useTeam());
  const seasonName = useSeasonName();
  const had = [...new Set([lead, ...order])].filter((figure) => sumOf(appearances, figure) > 0);
  // Starts are not worth a line of their own.
  const figures = had.length % 2 === 1 ? had.filter((figure) => figure !== "starts") : had;
  return (
    <Row gap="sm" alignItems="stretch">
      <Span
        isNow
        title={t("players.page.thisSeason")}
        caption={seasonName(season)}
        appearances={appearances.filter(({ entry }) => entry.season === season)}
        {...{ figures, onShow }}
      />
      <Span
        title={t("players.totals.career")}
        caption={t("players.page.since", { season: seasonName(appearances.at(-1)?.entry.season ?? season) })}
        {...{ appearances, figures, onShow }}
      />
    </Row>
  );
}
