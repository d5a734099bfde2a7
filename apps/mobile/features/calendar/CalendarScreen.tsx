import { FlashList } from "@shopify/flash-list";
import { useMatchLog, useTeam } from "@ysr/client";
import { groupBy, type LoggedMatch, toWallTime } from "@ysr/rules";
import { Button, Column, EmptyState, Heading, listPadding, Screen } from "@ysr/ui";
import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from "react";
import { t } from "@/locales";
import { deviceTimeZone, formatDay } from "../common/dates";
import { MatchCard } from "../matches/MatchCard";
import { useNow } from "../matches/useNow";
import { monthOf } from "./month";
import { MonthGrid } from "./MonthGrid";

function renderMatch({ item }: { item: LoggedMatch }): ReactElement {
  return (
    <Column paddingBottom="md">
      <MatchCard entry={item} />
    </Column>
  );
}

export function CalendarScreen(): ReactNode {
  const { timeZone } = useTeam();
  const log = useMatchLog();
  const today = toWallTime(useNow(), timeZone).day;
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string | null>(null);

  const inMonth = useMemo(() => log.filter((entry) => entry.day.startsWith(month)).reverse(), [log, month]);
  const matchesByDay = useMemo(() => groupBy(inMonth, (entry) => entry.day), [inMonth]);
  // The grid answers a tap first, and the cards follow.
  const listed = useDeferredValue(day ? matchesByDay.get(day) : inMonth);
  const toggleDay = useCallback((tapped: string) => setDay((last) => (last === tapped ? null : tapped)), []);

  function showMonth(next: string): void {
    setMonth(next);
    setDay(null);
  }

  return (
    <Screen
      title={t("calendar.title")}
      subtitle={timeZone === deviceTimeZone() ? undefined : t("calendar.zone", { zone: timeZone })}
      scroll={false}
      actions={
        month !== monthOf(today) && (
          <Button variant="secondary" compact onPress={() => showMonth(monthOf(today))}>
            {t("calendar.today")}
          </Button>
        )
      }
    >
      <FlashList
        data={listed ?? []}
        keyExtractor={(entry) => entry.match.id}
        renderItem={renderMatch}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="md" paddingBottom="md">
            <MonthGrid
              {...{ month, today, matchesByDay }}
              selected={day}
              onMonth={showMonth}
              onDay={toggleDay}
            />
            <Heading level={3} variant="strong">
              {day ? formatDay(day, "full") : t("calendar.wholeMonth")}
            </Heading>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            title={t(day ? "calendar.emptyDay" : "calendar.emptyMonth")}
            message={t("calendar.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
