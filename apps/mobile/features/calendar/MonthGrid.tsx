import { isCalledOff, type LoggedMatch } from "@ysr/rules";
import { Column, Heading, IconButton, Row, Text } from "@ysr/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { t } from "@/locales";
import { weekStartsOn } from "@/platform/week-start";
import { formatDay } from "../common/dates";
import { DAY_PERCENT, DayCell } from "./DayCell";
import { monthOf, shiftMonth, weeksOf } from "./month";

interface MonthGridProps {
  month: string;
  today: string;
  selected: string | null;
  matchesByDay: ReadonlyMap<string, readonly LoggedMatch[]>;
  onMonth: (month: string) => void;
  onDay: (day: string) => void;
}

function countsOf(entries: readonly LoggedMatch[]): { matches: number; calledOff: number } {
  const calledOff = entries.filter(({ match }) => isCalledOff(match)).length;
  return { matches: entries.length - calledOff, calledOff };
}

const Weekdays = memo(function Weekdays(): ReactNode {
  return (
    <Row aria-hidden paddingVertical="xs">
      {weeksOf("2026-01", weekStartsOn)[0]?.map((day, weekday) => (
        <Text
          key={weekday}
          flex={1}
          flexBasis={0}
          variant="tag"
          color="muted"
          textAlign="center"
          maxFontSizeMultiplier={1.2}
        >
          {formatDay(day, "weekday")}
        </Text>
      ))}
    </Row>
  );
});

export function MonthGrid({
  month,
  today,
  selected,
  matchesByDay,
  onMonth,
  onDay,
}: MonthGridProps): ReactNode {
  const days = weeksOf(month, weekStartsOn).flat();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <IconButton
          icon={ChevronLeft}
          variant="filled"
          label={t("calendar.previous")}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <Heading flex={1} textAlign="center" aria-live="polite">
          {formatDay(`${month}-01`, "monthAndYear")}
        </Heading>
        <IconButton
          icon={ChevronRight}
          variant="filled"
          label={t("calendar.next")}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </Row>
      {/* Wider than the page's padding, so that seven days stay 44 across on a 320 screen. */}
      <Column marginHorizontal={-12}>
        <Weekdays />
        {/* Keyed by the day's number, so that a change of month reuses the cells. */}
        <Row flexWrap="wrap">
          <Column width={`${days.indexOf(`${month}-01`) * DAY_PERCENT}%`} />
          {days
            .filter((day) => monthOf(day) === month)
            .map((day) => (
              <DayCell
                key={day.slice(8)}
                day={day}
                {...countsOf(matchesByDay.get(day) ?? [])}
                today={day === today}
                selected={day === selected}
                onPress={onDay}
              />
            ))}
        </Row>
      </Column>
    </Column>
  );
}
