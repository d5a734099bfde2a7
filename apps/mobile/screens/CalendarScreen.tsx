import { useCanEdit, useMatchLog, useTeam } from "@ysr/client";
import { groupBy, toWallTime } from "@ysr/rules";
import { Button, Column, EmptyState, Heading, Screen } from "@ysr/ui";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { t } from "@/locales";
import { opens } from "@/features/common/navigation";
import { deviceTimeZone, formatDay } from "@/features/common/dates";
import { MatchCards } from "@/features/results/MatchCards";
import { useNow } from "@/features/common/useNow";
import { monthOf } from "@/features/calendar/month";
import { MonthGrid } from "@/features/calendar/MonthGrid";
import { SubscribeSheet } from "@/features/calendar/SubscribeSheet";

export function CalendarScreen(): ReactNode {
  const { timeZone } = useTeam();
  const canEdit = useCanEdit();
  const log = useMatchLog();
  const today = toWallTime(useNow(), timeZone).day;
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string | null>(null);
  const [isSubscribing, setSubscribing] = useState(false);

  const inMonth = useMemo(() => log.filter((entry) => entry.day.startsWith(month)).reverse(), [log, month]);
  const matchesByDay = useMemo(() => groupBy(inMonth, (entry) => entry.day), [inMonth]);
  const listed = day ? (matchesByDay.get(day) ?? []) : inMonth;
  const toggleDay = useCallback((tapped: string) => setDay((last) => (last === tapped ? null : tapped)), []);

  function showMonth(next: string): void {
    setMonth(next);
    setDay(null);
  }

  const dayToAdd = day ?? (month === monthOf(today) ? today : `${month}-01`);
  const add = canEdit && (
    <Button variant="secondary" onPress={opens(`/match/new?day=${dayToAdd}`)}>
      {t("matches.add")}
    </Button>
  );

  return (
    <Screen
      title={t("calendar.title")}
      subtitle={timeZone === deviceTimeZone() ? undefined : t("calendar.zone", { zone: timeZone })}
      actions={
        month !== monthOf(today) && (
          <Button variant="secondary" compact onPress={() => showMonth(monthOf(today))}>
            {t("calendar.today")}
          </Button>
        )
      }
    >
      <MonthGrid {...{ month, today, matchesByDay }} selected={day} onMonth={showMonth} onDay={toggleDay} />
      <Column gap="md">
        <Heading level={3} variant="strong">
          {day ? formatDay(day, "full") : t("calendar.wholeMonth")}
        </Heading>
        {listed.length > 0 ? (
          <>
            <MatchCards matches={listed} inSight={4} />
            {add}
          </>
        ) : (
          <EmptyState title={t(day ? "calendar.emptyDay" : "calendar.emptyMonth")}>{add}</EmptyState>
        )}
      </Column>
      <Button icon={CalendarPlus} variant="ghost" onPress={() => setSubscribing(true)}>
        {t("calendar.subscribe.title")}
      </Button>
      {isSubscribing && <SubscribeSheet onClose={() => setSubscribing(false)} />}
    </Screen>
  );
}
