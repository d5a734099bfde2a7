import { fromCellText } from "../input/cell-text";
import { collapseSpaces, plainText } from "../input/text";

/** A workbook's date or time: "2026-04-18" and "09:30". */
export interface DateCell {
  day: string | null;
  time: string | null;
  /** A calendar gave them in a time zone that is not known, so both may be wrong. */
  isZoneUnknown?: boolean;
}

export type Cell = string | DateCell;

export interface Sheet {
  /** Null for text, which has no sheets. */
  name: string | null;
  /** Empty rows included, so that a row keeps its number. */
  rows: Cell[][];
}

/** The ditto mark, which also stands for the lower cells of a merged one. */
export const sameAsAbove = "〃";

/** The cell as its author wrote it. */
export function textOf(cell: Cell | undefined = ""): string {
  return typeof cell === "string" ? fromCellText(cell).trim() : [cell.day, cell.time].join(" ").trim();
}

/** For reading words and figures: one line, in one width and case, with one kind of dash. */
export function plainOf(cell: Cell | undefined): string {
  return collapseSpaces(plainText(textOf(cell)))
    .toLowerCase()
    .replace(/[‐-―−]|(?<![ぁ-ヶ])ー/g, "-");
}

export function isSameAsAbove(cell: Cell | undefined): boolean {
  return typeof cell === "string" && /^(?:[〃"”″々]|''|同上|ditto)$/i.test(cell.trim());
}

/** Empty, or what people and programs put where there is nothing to say yet. */
export function saysNothing(plain: string): boolean {
  return /^(?:[-?/.・ ]*|tb[acd]|#?n\/?a|null|none|unknown|未定|不明|なし|無し)$/.test(plain);
}

export function filledCells(row: readonly Cell[]): string[] {
  return row.map((cell) => textOf(cell)).filter((text) => text !== "");
}

const longestExcerpt = 80;

export function excerpt(text: string): string {
  return Array.from(collapseSpaces(text.slice(0, 4 * longestExcerpt)))
    .slice(0, longestExcerpt)
    .join("");
}

/** Looks a text up among the words for each value, which are separated by "|". */
export function vocabulary<Value extends string>(
  words: Partial<Record<Value, string>>,
): (text: string) => Value | undefined {
  const keyOf = (text: string): string => plainOf(text).replace(/[^\p{L}\p{N}#@]/gu, "");
  const values = new Map(
    (Object.entries(words) as [Value, string][]).flatMap(([value, list]) =>
      list.split("|").map((word) => [keyOf(word), value] as const),
    ),
  );
  return (text) => values.get(keyOf(text));
}
