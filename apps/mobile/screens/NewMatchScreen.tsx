import { useMatchLog, useTeam } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { MatchEditor } from "@/features/match-form/MatchEditor";
import { isDay } from "@/features/match-form/reading";
import { followingValues, type MatchValues, newValues } from "@/features/match-form/values";

function startOn(
  day: string,
  isNextGame: boolean,
  log: readonly LoggedMatch[],
  timeZone: string,
): MatchValues {
  const last = isNextGame && log.find((entry) => entry.day === day);
  const values = last
    ? followingValues(last.match, timeZone)
    : { ...newValues(log, Date.now(), timeZone), day };
  return { ...values, calendarDay: day };
}

/** `?day=2026-04-18` starts on that day, and with `&next=1` follows on from that day's last game. */
export function NewMatchScreen(): ReactNode {
  const { day, next } = useLocalSearchParams();
  const log = useMatchLog();
  const { timeZone } = useTeam();
  const [{ start, saved }, setForm] = useState(() => ({
    start: isDay(day) ? startOn(day, Boolean(next), log, timeZone) : newValues(log, Date.now(), timeZone),
    saved: 0,
  }));
  return (
    <MatchEditor
      key={saved}
      start={start}
      onAnother={(another) =>
        setForm({ start: { ...another, calendarDay: start.calendarDay }, saved: saved + 1 })
      }
    />
  );
}
