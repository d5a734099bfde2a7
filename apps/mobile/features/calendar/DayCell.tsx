import { Column, Tappable, Text } from "@ysr/ui";
import { memo, type ReactNode } from "react";
import { t } from "@/locales";
import { formatDay } from "../common/dates";

/** A seventh of the row, rounded down so that seven never wrap. */
export const DAY_PERCENT = 14.28;

interface DayCellProps {
  day: string;
  /** Without those that are called off. */
  matches: number;
  calledOff: number;
  today: boolean;
  selected: boolean;
  onPress: (day: string) => void;
}

export const DayCell = memo(function DayCell({
  day,
  matches,
  calledOff,
  today,
  selected,
  onPress,
}: DayCellProps): ReactNode {
  const label = [
    formatDay(day, "full"),
    today && t("calendar.today"),
    matches > 0 && t("calendar.matches", { count: matches }),
    calledOff > 0 && t("calendar.calledOff", { count: calledOff }),
  ];
  const dotColor = selected ? "on-accent" : "accent";
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(", ")}
      {...(process.env.EXPO_OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected })}
      onPress={() => onPress(day)}
      width={`${DAY_PERCENT}%`}
      minWidth={0}
      minHeight={48}
      alignItems="center"
      gap={2}
      borderRadius="md"
      borderWidth={2}
      borderColor={today ? "accent" : "transparent"}
      backgroundColor={selected ? "accent" : "transparent press:track"}
    >
      <Text
        tabular
        variant={matches > 0 ? "strong" : "body"}
        color={selected ? "on-accent" : "color"}
        maxFontSizeMultiplier={1.4}
      >
        {Number(day.slice(8))}
      </Text>
      <Column
        testID={matches > 0 ? "match-dot" : undefined}
        width={6}
        height={6}
        borderRadius={3}
        borderWidth={1}
        borderColor={matches + calledOff > 0 ? dotColor : "transparent"}
        backgroundColor={matches > 0 ? dotColor : "transparent"}
      />
    </Tappable>
  );
});
