import { isUtf8 } from "node:buffer";
import { getBOMEncoding, legacyHookDecode } from "@exodus/bytes/encoding.js";
import { type Asking, countHeadings, excerpt, type Sheet } from "@ysr/rules/import";
import { importLimits } from "@ysr/rules/import/contract";
import papa from "papaparse";
import { BadFile } from "./fault";

const otherEncodings = ["shift_jis", "windows-1252"] as const;
const unreadableMark = "\uFFFD";

/** Undefined until the user has said which encoding shows the text rightly. */
export function decode(bytes: Uint8Array, asking: Asking): string | undefined {
  const asUnicode = legacyHookDecode(bytes);
  if (asUnicode.includes("\0") || asUnicode.startsWith("%PDF")) throw new BadFile("file_not_table");
  if (isUtf8(bytes)) return asUnicode;
  if (getBOMEncoding(bytes)) {
    if (asUnicode.includes(unreadableMark)) throw new BadFile("file_damaged");
    return asUnicode;
  }
  const texts = new Map(otherEncodings.map((encoding) => [encoding, legacyHookDecode(bytes, encoding)]));
  const options = [...texts]
    .filter(([, text]) => !text.includes(unreadableMark))
    .map(([value, text]) => {
      const start = Math.max(text.search(/[^\t\n\r -~]/) - 30, 0);
      const line = text
        .slice(start, start + 200)
        .split(/[\r\n]/)
        .find((part) => /[^\t -~]/.test(part));
      return { value, reads: excerpt(line ?? "") };
    });
  const encoding = asking.ask({ about: "encoding", options });
  return encoding && texts.get(encoding);
}

const firstRows = { preview: 30, skipEmptyLines: "greedy" } as const;

/** The one that gives the most known headings, since a title above the table misleads papaparse's own guess. */
function delimiterOf(text: string): string {
  const guess = papa.parse(text, firstRows).meta.delimiter;
  const headings = (delimiter: string): number =>
    Math.max(0, ...papa.parse<string[]>(text, { ...firstRows, delimiter }).data.map(countHeadings));
  return [guess, "\t", ",", ";"]
    .map((delimiter) => ({ delimiter, found: headings(delimiter) }))
    .reduce((best, other) => (other.found > best.found ? other : best)).delimiter;
}

const startLength = 64 * 1024;

export function splitText(text: string, mostRows: number = importLimits.rows): Sheet & { rows: string[][] } {
  const lines = text.replace(/\r\n?/g, "\n");
  const rows: string[][] = [];
  let filled = 0;
  papa.parse<string[]>(lines, {
    delimiter: delimiterOf(lines.slice(0, startLength)),
    newline: "\n",
    step({ data, errors }) {
      // A stray quote swallows the rows after it.
      if (errors.length > 0) throw new BadFile("file_stray_quote", rows.length + 1);
      const isEmpty = data.every((cell) => cell === "");
      rows.push(isEmpty ? [] : data);
      // Past the limit, with room for a title and headings, the rest need not be read.
      if (!isEmpty && ++filled > 2 * mostRows) throw new BadFile("file_too_long");
    },
  });
  return { name: null, rows };
}
