import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";
import type { Day } from "date-fns";

/** "2026-04" for "2026-04-18". */
export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function shiftMonth(month: string, by: number): string {
  return lightFormat(addMonths(parseISO(month), by), "yyyy-MM");
}

/** Whole weeks that cover the month, so the first and the last may hold days of its neighbours. */
export function weeksOf(month: string, weekStartsOn: Day): string[][] {
  const first = parseISO(month);
  const days = eachDayOfInterval({
    start: startOfWeek(first, { weekStartsOn }),
    end: endOfWeek(endOfMonth(first), { weekStartsOn }),
  }).map((date) => lightFormat(date, "yyyy-MM-dd"));
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}
