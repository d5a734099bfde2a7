import { plainText } from "./text";

// The words that a spreadsheet accepts in a date, a time or a number, in English and Japanese.
const month =
  "(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|nov|dec)(?:ember)?|oct(?:ober)?";
const valueWord = new RegExp(
  `^(?:${month}|[ap]m?|[ehrstz]|令和|平成|昭和|午前|午後|[年月日時分秒円]+)$`,
  "i",
);

/** A spreadsheet would run it as a formula, or turn it into a number, a date, a time or a truth value. */
function isMisread(text: string): boolean {
  const plain = plainText(text);
  if (/^(?:[\t\r]|\s*[=+\-@]|\s*(?:true|false)\s*$)/i.test(plain)) return true;
  return /\d/.test(plain) && (plain.match(/\p{L}+/gu) ?? []).every((word) => valueWord.test(word));
}

// Text that already looks guarded gets another apostrophe, so that reading takes off only what writing put on.
function needsApostrophe(text: string): boolean {
  return isMisread(text.replace(/^'+/, ""));
}

/** Users' text for a CSV cell, with an apostrophe in front if a spreadsheet would change it. */
export function toCellText(text: string): string {
  return needsApostrophe(text) ? `'${text}` : text;
}

/** The text that `toCellText` was given. */
export function fromCellText(cell: string): string {
  return cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
}

/** A string stays text in a spreadsheet. Pass figures as numbers, and a day or a time as `when`. */
export type TableCell = string | number | null | { when: string };

/** Without it at the start of a CSV file, Excel reads UTF-8 in the system's own encoding. */
export const byteOrderMark = "\uFEFF";

export function toCsvCell(cell: TableCell): string | number | null {
  if (typeof cell === "string") return toCellText(cell);
  return cell !== null && typeof cell === "object" ? cell.when : cell;
}

/** A guarded cell is quoted, so that a spreadsheet that splits at semicolons finds no formula inside it. */
export const csvQuoting = { quotes: (value: unknown): boolean => String(value).startsWith("'") };
