import { casual } from "chrono-node/en";
import { toWallTime } from "../football/time";
import { type Cell, plainOf } from "./cells";

export const dateOrders = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof dateOrders)[number];

/** Not checked against the calendar yet. */
export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

export interface WrittenDate {
  /** What it says in each order that it can be written in. */
  inOrder: Partial<Record<DateOrder, DateParts>>;
  /** False for "2025-04-06" and "6 April", which say the same in any order. */
  needsOrder: boolean;
  /** From 0 for Sunday. */
  weekday: number | null;
  /** What follows the date in its cell. */
  time: Cell;
}

const weekdays = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const weekdayWord =
  /\(?\b(sun|mon|tue|wed|thu|fri|sat)(?:s|rs?|(?:s|nes|rs|ur)?day)?\b\.?\)?,?|\(([日月火水木金土])(?:曜日?)?[・,/ ]?祝?\)|([日月火水木金土])曜日?| ([日月火水木金土])$|\(祝\)/g;
const timeAtEnd =
  /(?:,? (?:at |@ |- )?|(?<=\d)t|(?<=日))((?:午[前後])?\d{1,2}(?::\d\d|時|(?:\.\d\d)? ?[ap]\.?m\b).*|tb[acd])$/;
const eraStarts: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const monthName = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/;
// In a leap year, so that "29 February" without a year is read.
const anyLeapDay = new Date(2024, 1, 29);

/** "令和7" and "R7" become "2025". */
export function withWesternYears(plain: string): string {
  return plain.replace(/(令和|平成|\b[rh])\.? ?(元|\d{1,2})(?=[年./-])/g, (_, era: string, year: string) =>
    String((eraStarts[era] ?? 0) + (Number(year) || 1)),
  );
}

function fullYear(digits: string | undefined): number | null {
  if (digits === undefined) return null;
  const year = Number(digits);
  return digits.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

function partsOf(year: string | undefined, month: string | undefined, day: string | undefined): DateParts {
  return { year: fullYear(year), month: Number(month), day: Number(day) };
}

function readWithMonthName(text: string): DateParts | null {
  const [found] = monthName.test(text) ? casual.parse(text, anyLeapDay) : [];
  if (!found || found.text !== text || found.end || !found.start.isCertain("day")) return null;
  const { start } = found;
  const year = start.isCertain("year") ? start.get("year") : null;
  return { year, month: start.get("month") ?? 0, day: start.get("day") ?? 0 };
}

function readFixedOrder(text: string): DateParts | null {
  const [whole, year, month, day] =
    /^(\d{4})[-/. ] ?(\d\d?)[-/. ] ?(\d\d?)$/.exec(text) ??
    /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text) ??
    /^(?:(\d{4}|\d\d)年 ?)?(\d\d?)月 ?(\d\d?)日?$/.exec(text) ??
    [];
  return whole ? partsOf(year, month, day) : readWithMonthName(text);
}

function readFigures(text: string): WrittenDate["inOrder"] | null {
  const [whole, first = "", second, third] =
    /^(\d\d?)[-/. ] ?(\d\d?)(?:[-/. ] ?(\d{4}|\d\d?))?$/.exec(text) ?? [];
  if (!whole) return null;
  return {
    ...(third?.length !== 1 && {
      dayFirst: partsOf(third, second, first),
      monthFirst: partsOf(third, first, second),
    }),
    ...(first.length === 2 && third && third.length <= 2 && { yearFirst: partsOf(first, second, third) }),
  };
}

function inAnyOrder(parts: DateParts): Pick<WrittenDate, "inOrder" | "needsOrder"> {
  return { inOrder: { dayFirst: parts, monthFirst: parts, yearFirst: parts }, needsOrder: false };
}

/** Null if the cell is not a date. A time that names its zone is moved to `timeZone`. */
export function readDate(cell: Cell, timeZone = "UTC"): WrittenDate | null {
  let text = withWesternYears(plainOf(cell));
  if (/^\d{4}-\d\d-\d\d[t ][\d:.]+(?:z|[+-]\d\d:?\d\d)$/.test(text) && Date.parse(text.toUpperCase())) {
    const { day, time } = toWallTime(text.toUpperCase(), timeZone);
    text = `${day} ${time}`;
  }
  let weekday: number | null = null;
  text = text.replace(weekdayWord, (_, english?: string, ...rest: unknown[]) => {
    const kanji = rest.slice(0, 3).find((group) => typeof group === "string");
    if (english) weekday = weekdays.indexOf(english);
    else if (kanji) weekday = "日月火水木金土".indexOf(kanji);
    return " ";
  });
  const timeFound = timeAtEnd.exec(text);
  // Midnight is how programs write a date that has no time.
  const time = timeFound?.[1]?.trim().replace(/^(?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)? am)$/, "") ?? "";
  text = text.slice(0, timeFound?.index).replace(/ +/g, " ").trim().replace(/[.,]$/, "");

  const fixed = readFixedOrder(text);
  if (fixed) return { ...inAnyOrder(fixed), weekday, time };
  const inOrder = readFigures(text);
  return inOrder && { inOrder, needsOrder: true, weekday, time };
}

/** The day as "2025-04-06", or what is wrong with it. */
export function checkDate(
  { year, month, day }: DateParts,
  weekday: number | null,
): { day: string } | { fault: "dateImpossible" | "weekdayDiffers" } {
  const date = new Date(Date.UTC(year ?? anyLeapDay.getFullYear(), month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return { fault: "dateImpossible" };
  if (year !== null && weekday !== null && date.getUTCDay() !== weekday) return { fault: "weekdayDiffers" };
  return { day: date.toISOString().slice(0, 10) };
}
