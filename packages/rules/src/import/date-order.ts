import { sameValue } from "../input/same-value";
import type { Asking } from "./asking";
import { checkDate, type DateOrder, dateOrders, type WrittenDate } from "./date-text";

export interface DateInFile {
  text: string;
  written: WrittenDate;
  /** The workbook holds it as a date, not as text. */
  isDateCell: boolean;
}

function dayIn(order: DateOrder, { inOrder, weekday }: WrittenDate): string | undefined {
  const checked = inOrder[order] && checkDate(inOrder[order], weekday);
  return checked && "day" in checked ? checked.day : undefined;
}

function spreadOfYears(dates: readonly DateInFile[], order: DateOrder): number {
  const years = [...new Set(dates.flatMap(({ written }) => written.inOrder[order]?.year ?? []))];
  return years.length === 0 ? Infinity : Math.max(...years) - Math.min(...years);
}

/** "25/04/06" has its year first in Japan. Elsewhere that is considered only if it brings the years closer. */
function likelyOrders(dates: readonly DateInFile[], isJapanese: boolean): DateOrder[] {
  const yearFirst = spreadOfYears(dates, "yearFirst");
  const isLikely = isJapanese ? yearFirst < Infinity : yearFirst < spreadOfYears(dates, "dayFirst");
  return dateOrders.filter((order) => order !== "yearFirst" || isLikely);
}

/** The order of the dates that are written in figures. Null if none shows it, and undefined until it is answered. */
export function settleDateOrder(
  all: readonly DateInFile[],
  isJapanese: boolean,
  asking: Asking,
): DateOrder | null | undefined {
  const dates = all.filter(
    ({ written }) => written.needsOrder && dateOrders.some((order) => dayIn(order, written)),
  );
  const likely = likelyOrders(dates, isJapanese);
  const fitting = likely.filter((order) => dates.every(({ written }) => dayIn(order, written)));
  if (fitting.length === 1) return fitting[0];

  const orders = fitting.length > 0 ? fitting : likely;
  const differing = dates.filter(({ written }) =>
    orders.some((order) => !sameValue(written.inOrder[order], written.inOrder[orders[0] ?? order])),
  );
  const example =
    differing.find(({ written }) => orders.every((order) => dayIn(order, written))) ?? differing[0];
  if (!example) return null;
  const hasNoYear = dates.every(({ written }) => written.inOrder.monthFirst?.year === null);
  const options = orders.map((value) => ({
    value,
    reads: example.written.inOrder[value]?.year ? dayIn(value, example.written) : undefined,
  }));
  return asking.ask(
    { about: "dateOrder", example: example.text, options },
    isJapanese && hasNoYear && fitting.length > 0 ? "monthFirst" : undefined,
  );
}

/**
 * A spreadsheet that expects the other order turns 04/05 into the wrong date and leaves 13/05 as text. So date
 * cells that all fall on the 12th or before, among text dates that all fall after it, may be swapped.
 */
export function areDateCellsSwapped(dates: readonly DateInFile[], order: DateOrder, asking: Asking): boolean {
  const dayOf = ({ written }: DateInFile): number => written.inOrder[order]?.day ?? 0;
  const texts = dates.filter(({ written }) => written.needsOrder);
  const cells = dates.filter(({ isDateCell }) => isDateCell);
  const example = cells
    .map(({ written }) => written.inOrder[order])
    .find((parts) => parts?.day !== parts?.month);
  const isSuspect =
    texts.length > 0 && texts.every((date) => dayOf(date) > 12) && cells.every((date) => dayOf(date) <= 12);
  if (!example || !isSuspect) return false;
  const options = [example, { ...example, month: example.day, day: example.month }].map((parts, index) => ({
    value: index === 0 ? "no" : "yes",
    reads: dayIn(order, { inOrder: { [order]: parts }, needsOrder: false, weekday: null, time: "" }),
  }));
  return asking.ask({ about: "swappedDates", options }) === "yes";
}
