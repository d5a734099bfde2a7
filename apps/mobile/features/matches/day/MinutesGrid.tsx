import type { DayGame, DayLine, DayMinutes, LoggedMatch } from "@ysr/rules";
import { Card, Column, COLUMN_WIDTH, Row, space, Text, type TextProps } from "@ysr/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { t } from "@/locales";
import { playerLabel } from "../../roster/useRoster";

const line = {
  role: "row",
  flexWrap: "wrap",
  justifyContent: "flex-end",
  gap: 3,
  paddingHorizontal: "md",
} as const;
const TOTAL_WIDTH = 40;
const NAME_WIDTH = 64;
const ROOMY_NAME_WIDTH = 84;
const LEAST_CELL = 24;
const MOST_CELL = 44;
/** The screen's and the card's padding and border, on both sides. */
const MARGINS = 2 * (space.lg + space.md + 1);

/** Where the games do not fit beside a name, the name takes a line of its own above them. */
function useLayout(games: number): { width: number; name: TextProps } {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const room = Math.min(windowWidth, COLUMN_WIDTH) - MARGINS - TOTAL_WIDTH * fontScale - line.gap;
  const cellIn = (shared: number): number => Math.floor(shared / games) - line.gap;
  const least = Math.ceil(LEAST_CELL * fontScale);
  const isStacked = cellIn(room - NAME_WIDTH * fontScale) < least;
  const width = cellIn(isStacked ? room : room - ROOMY_NAME_WIDTH * fontScale);
  return {
    width: Math.max(least, Math.min(MOST_CELL, width)),
    name: isStacked ? { width: "100%", marginTop: 6 } : { flexGrow: 1, flexShrink: 1, flexBasis: NAME_WIDTH },
  };
}

function Cell({ game, minutes, width }: { game: DayGame; minutes: number; width: number }): ReactNode {
  const isSolid = !game.isPlanned && minutes === game.length;
  const tint = minutes > 0 ? "accent-tint" : "track";
  const fill = isSolid ? "accent" : tint;
  return (
    <Row
      role="cell"
      aria-label={game.isPlanned ? t("matchDay.minutes.planned", { minutes }) : String(minutes)}
      minWidth={width}
      minHeight={28}
      justifyContent="center"
      borderRadius="sm"
      backgroundColor={game.isPlanned ? "transparent" : fill}
      borderWidth={game.isPlanned ? 1 : 0}
      borderStyle="dashed"
      borderColor="outline"
    >
      <Text variant="tag" tabular color={isSolid ? "on-accent" : "accent-text"}>
        {minutes || ""}
      </Text>
    </Row>
  );
}

function Total({ played, planned }: Pick<DayLine, "played" | "planned">): ReactNode {
  return (
    <Column role="cell" minWidth={TOTAL_WIDTH} alignItems="flex-end">
      <Text variant="strong" fontWeight="700" tabular>
        {played}
      </Text>
      {planned > 0 && <Text variant="caption" color="muted" tabular marginTop={-4}>{`+${planned}`}</Text>}
    </Column>
  );
}

/** A cell for each game: solid for all of it, tinted for part, and empty for none. */
export function MinutesGrid({ games, lines, day }: DayMinutes & { day: readonly LoggedMatch[] }): ReactNode {
  const { width, name } = useLayout(games.length);
  return (
    <Card role="table" aria-label={t("matchDay.minutes.title")} padding={0} paddingBottom="sm" gap={0}>
      <Row {...line} minHeight={40}>
        <Text role="columnheader" variant="tag" color="muted" {...name}>
          {t("players.player")}
        </Text>
        {games.map(({ entry }) => {
          const number = day.indexOf(entry) + 1;
          return (
            <Text
              key={entry.match.id}
              role="columnheader"
              aria-label={t("matchDay.game", { number })}
              variant="tag"
              color="muted"
              minWidth={width}
              textAlign="center"
            >
              {number}
            </Text>
          );
        })}
        <Text role="columnheader" variant="tag" color="muted" minWidth={TOTAL_WIDTH} textAlign="right">
          {t("matchDay.minutes.total")}
        </Text>
      </Row>
      {lines.map(({ player, byGame, played, planned }) => (
        <Row key={player.id} {...line} minHeight={36} paddingVertical={2}>
          <Text role="rowheader" variant="label" fontSize={13} numberOfLines={2} {...name}>
            {playerLabel(player)}
          </Text>
          {games.map((game, index) => (
            <Cell key={game.entry.match.id} game={game} minutes={byGame[index] ?? 0} width={width} />
          ))}
          <Total played={played} planned={planned} />
        </Row>
      ))}
    </Card>
  );
}
