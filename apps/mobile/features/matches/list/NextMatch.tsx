import type { SyncMark } from "@ysr/client";
import { dayMs, type LoggedMatch } from "@ysr/rules";
import { Badge, Column, Row, Tappable, Text } from "@ysr/ui";
import { memo, type ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { formatDay, formatTime } from "../../common/dates";
import { SyncBadge } from "../../record-status/SyncBadge";
import { occasionText, typeName } from "../../results/words";
import { EnterScore, useAsksForScore } from "../EnterScore";
import { KickOff } from "../KickOff";
import { MatchCard } from "../MatchCard";

interface NextMatchProps {
  entry: LoggedMatch;
  today: string;
  mark: SyncMark | undefined;
  /** The text that a search found in this match. */
  found: string | null;
}

function countdown(day: string, today: string): string {
  const days = (Date.parse(day) - Date.parse(today)) / dayMs;
  if (days > 1) return t("matchDay.inDays", { days });
  return t(days === 1 ? "matchDay.tomorrow" : "matchDay.today");
}

function DateTile({ day }: { day: string }): ReactNode {
  return (
    <Column minWidth={58} alignItems="center" padding={6} borderRadius="md" backgroundColor="navy-tint">
      <Text variant="tag" color="on-navy-muted">
        {formatDay(day, "shortMonth")}
      </Text>
      <Text variant="title" color="on-navy">
        {Number(day.slice(8))}
      </Text>
      <Text variant="tag" color="on-navy-muted">
        {formatDay(day, "weekday")}
      </Text>
    </Column>
  );
}

export const NextMatch = memo(function NextMatch({ entry, today, mark, found }: NextMatchProps): ReactNode {
  const { match, day, time } = entry;
  const asksForScore = useAsksForScore(entry);
  const notes = [occasionText(match), found].filter(Boolean).join("\n");
  return (
    <MatchCard venueId={match.venueId}>
      <Tappable
        flexDirection="row"
        alignItems="center"
        gap="md"
        padding="md"
        borderRadius="lg"
        scale="press:0.98"
        onPress={opens(`/match/${match.id}`)}
      >
        <DateTile day={day} />
        <Column flex={1} gap={3}>
          <Text variant="heading" color="on-navy" numberOfLines={3}>
            {match.opponent}
          </Text>
          <Row columnGap="sm" rowGap={3} flexWrap="wrap">
            <Text variant="label" color="on-navy" flexShrink={1}>
              {`${countdown(day, today)} · ${match.hasTime ? formatTime(time) : t("matches.noTime")}`}
            </Text>
            <Badge tone="navy" paddingVertical={1}>
              {typeName(match.type)}
            </Badge>
            <SyncBadge mark={mark} />
          </Row>
          {notes ? (
            <Text variant="note" color="on-navy-muted" numberOfLines={4}>
              {notes}
            </Text>
          ) : null}
        </Column>
      </Tappable>
      <KickOff entry={entry} marginHorizontal="md" marginBottom={asksForScore ? "sm" : "md"} />
      {asksForScore && <EnterScore entry={entry} margin="md" marginTop={0} />}
    </MatchCard>
  );
});
