import { useMatchLog, useTeam } from "@ysr/client";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { MatchEditor } from "@/features/match-form/MatchEditor";
import { isDay } from "@/features/match-form/reading";
import { newValues } from "@/features/match-form/values";

/** `?day=2026-04-18` starts on that day. */
export function NewMatchScreen(): ReactNode {
  const { day } = useLocalSearchParams();
  const log = useMatchLog();
  const { timeZone } = useTeam();
  const [{ start, saved }, setForm] = useState(() => ({
    start: { ...newValues(log, Date.now(), timeZone), ...(isDay(day) && { day, calendarDay: day }) },
    saved: 0,
  }));
  return (
    <MatchEditor
      key={saved}
      start={start}
      onAnother={(next) => setForm({ start: { ...next, calendarDay: start.calendarDay }, saved: saved + 1 })}
    />
  );
}
