// Dates without a year, such as "4月6日", get one from their title or from the user.
import { year as yearSchema } from "../input/fields";
import type { Asking } from "./asking";
import { plainOf } from "./cells";
import { type DateParts, withWesternYears } from "./date-text";

export interface TitleYear {
  year: number;
  /** "2025年度" begins in April, "2025/26" whenever the team's season does, and "Fall 2025" is a plain year. */
  kind: "schoolYear" | "season" | "year";
}

const schoolYearStart = 4;
const months = Array.from({ length: 12 }, (_, index) => index + 1);
const seasonsOffered = 12;

export function yearInTitle(title: string): TitleYear | null {
  // A whole date in a title says when the file was saved or printed.
  const text = withWesternYears(plainOf(title)).replace(
    /\d{4}[-/.年]\d\d?[-/.月]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4}/g,
    "",
  );
  const [, schoolYear] = /((?:19|20)\d\d) ?年度/.exec(text) ?? [];
  if (schoolYear) return { year: Number(schoolYear), kind: "schoolYear" };
  const [, from, until] = /(?<!\d)(?:19|20)?(\d\d) ?[-/~_] ?(?:19|20)?(\d\d)(?!\d)/.exec(text) ?? [];
  const years = [...new Set(text.match(/(?<!\d)(?:19|20)\d\d(?!\d)/g))].map(Number);
  const isAgeGroup = /u-?\d\d ?[-/]/.test(text) && years.length === 0;
  if (Number(until) === Number(from) + 1 && !isAgeGroup)
    return { year: years[0] ?? 2000 + Number(from), kind: "season" };
  return years.length === 1 && years[0] ? { year: years[0], kind: "year" } : null;
}

/** Whether the dates run one way when the year is taken to begin in the month `turn`. */
function runInOrder(dates: readonly DateParts[], turn: number, direction: number): boolean {
  const places = dates.map(({ month, day }) => ((month - turn + 12) % 12) * 31 + day);
  return places.every((place, index) => direction * (place - (places[index - 1] ?? place)) >= 0);
}

/** The month in which the file's year begins: one that is expected, unless the order of the rows shows another. */
function turningMonth(dates: readonly DateParts[], expected: number[], otherwise: number): number {
  for (const turns of [expected, months]) {
    for (const direction of [1, -1]) {
      const turn = turns.find((month) => runInOrder(dates, month, direction));
      if (turn) return turn;
    }
  }
  return otherwise;
}

function yearByMonth(
  { year, kind }: TitleYear,
  dates: readonly DateParts[],
  seasonStart: number,
): (month: number) => number {
  const expected = kind === "year" ? [1, seasonStart] : [seasonStart];
  const turn = kind === "schoolYear" ? schoolYearStart : turningMonth(dates, expected, seasonStart);
  // Rows from February to May, with no new year among them, are the end of a season that began the year before.
  const isSeasonEnd = kind === "season" && turn === 1 && dates.some(({ month }) => month < seasonStart);
  return (month) => year + (month < turn || isSeasonEnd ? 1 : 0);
}

interface Block {
  key: string;
  name: string | undefined;
  title: TitleYear | null;
  /** Those without a year, in the file's order. */
  dates: readonly DateParts[];
}

/** The year of each month in one part of a file. Undefined until the season is answered. */
export function settleYears(
  { key, name, title, dates }: Block,
  team: { seasonStartMonth: number; thisYear: number },
  asking: Asking,
): ((month: number) => number) | undefined {
  const chosen = yearSchema.safeParse(asking.choices[key]).data;
  const offered = Array.from({ length: seasonsOffered }, (_, index) => team.thisYear + 1 - index);
  const years = [...new Set([...offered, ...(chosen ? [chosen] : [])])];
  if (title) return yearByMonth(title, dates, team.seasonStartMonth);
  const options = years.map((year) => ({ value: String(year) }));
  const answer = asking.ask({ about: "season", key, example: name, options });
  return answer
    ? yearByMonth({ year: Number(answer), kind: "season" }, dates, team.seasonStartMonth)
    : undefined;
}
