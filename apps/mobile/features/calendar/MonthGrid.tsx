import type { LoggedMatch } from "@ysr/rules";
import { Column, Heading, IconButton, Row, Text } from "@ysr/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { weekStartsOn } from "@/platform/week-start";
import { formatDay } from "../common/dates";
import { DayCell } from "./DayCell";
import { monthOf, shiftMonth, weeksOf } from "./month";

interface MonthGridProps {
  month: string;
  today: string;
  selected: string | null;
  matchesByDay: ReadonlyMap<string, readonly LoggedMatch[]>;
  onMonth: (month: string) => void;
  onDay: (day: string) => void;
}

export function MonthGrid({
  month,
  today,
  selected,
  matchesByDay,
  onMonth,
  onDay,
}: MonthGridProps): ReactNode {
  const weeks = weeksOf(month, weekStartsOn);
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
        <Row aria-hidden paddingVertical="xs">
          {weeks[0]?.map((day, weekday) => (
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
        {weeks.map((days, week) => (
          <Row key={week}>
            {days.map((day, weekday) => (
              <Column key={weekday} flex={1} flexBasis={0}>
                {monthOf(day) === month && (
                  <DayCell
                    day={day}
                    matches={matchesByDay.get(day)?.length ?? 0}
                    today={day === today}
                    selected={day === selected}
                    onPress={onDay}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
