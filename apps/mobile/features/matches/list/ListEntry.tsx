import type { SyncMark } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { Button, Column, Heading, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay, formatTime } from "../../common/dates";
import { DayHeading } from "./DayHeading";
import { LiveMatch } from "./LiveMatch";
import { MatchRow } from "./MatchRow";
import { NextMatch } from "./NextMatch";
import type { ListItem } from "./rows";

interface ListEntryProps {
  item: ListItem;
  today: string;
  marks: ReadonlyMap<string, SyncMark>;
  lineOf: (entry: LoggedMatch) => string | null;
  /** Left out while a search shows every fixture that it found. */
  fold: { isOpen: boolean; toggle: () => void } | undefined;
}

/** Fixtures have no month above them, so one in a later year says so. */
function dateText(day: string, today: string): string {
  return formatDay(day, day.slice(0, 4) > today.slice(0, 4) ? "long" : "short");
}

/** A day's card gives the date, and a lone result needs no time. */
function whenText({ match, day, time, result }: LoggedMatch, isAlone: boolean, today: string): string {
  const showsTime = match.hasTime && !(isAlone && result);
  return [isAlone && dateText(day, today), showsTime && formatTime(time)].filter(Boolean).join(" · ");
}

export function ListEntry({ item, today, marks, lineOf, fold }: ListEntryProps): ReactNode {
  if (item.kind === "month") {
    return (
      <Heading variant="label" color="muted" paddingVertical="sm">
        {formatDay(item.day, "monthAndYear")}
      </Heading>
    );
  }
  if (item.kind === "upcoming") {
    return (
      <Row minHeight={36} columnGap="sm" justifyContent="space-between" flexWrap="wrap">
        <Heading variant="label" color="muted">
          {t(item.next ? "matchDay.next" : "matches.upcoming")}
        </Heading>
        {fold && item.isFoldable && (
          <Button
            variant="ghost"
            compact
            paddingHorizontal={0}
            aria-expanded={fold.isOpen}
            onPress={fold.toggle}
          >
            {fold.isOpen ? t("matchDay.fewer") : t("matches.list.allUpcoming", { count: item.count })}
          </Button>
        )}
      </Row>
    );
  }
  if (item.kind === "day")
    return <DayHeading day={item.day} date={dateText(item.day, today)} games={item.games} />;

  const { entry } = item;
  const row = { entry, mark: marks.get(entry.match.id), found: lineOf(entry) };
  return (
    <Column paddingBottom={item.kind === "match" && item.place === "middle" ? 0 : "sm"}>
      {item.kind === "live" && <LiveMatch {...row} />}
      {item.kind === "next" && <NextMatch {...row} today={today} />}
      {item.kind === "match" && (
        <MatchRow {...row} place={item.place} when={whenText(entry, item.place === "alone", today)} />
      )}
    </Column>
  );
}
