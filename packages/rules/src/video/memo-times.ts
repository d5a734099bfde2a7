import { inputLimits } from "../input/limits";
import { plainText } from "../input/text";

export interface MemoPart {
  text: string;
  /** Null for plain words. */
  seconds: number | null;
}

// A whole run is taken and then judged, so that "12:345" holds no time.
const digitRun = /([0-9０-９]+(?:[:：][0-9０-９]+)*)/;
const clock = /^(?:(\d{1,2}):([0-5]\d)|(\d{1,3})):([0-5]\d)$/;

function readClock(text: string): number | null {
  const found = clock.exec(text.normalize("NFKC"));
  if (!found) return null;
  const [, hours = 0, minutesPastHour, minutes = minutesPastHour, seconds] = found;
  return 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds);
}

const longestTime = 32;
const withUnits = /^(?:(\d{1,2})(?:h|hr|時間))?(?:(\d{1,4})(?:m|min|分))?(?:(\d{1,6})(?:s|sec|秒)?)?$/i;

/** Reads "1:30", "1:02:03", "90", "1m30s" and "1分30秒", in either width. Null for anything else. */
export function readVideoTime(typed: string): number | null {
  if (typed.length > longestTime) return null;
  // A space between two digits is kept, so that "1 30" is refused and not read as 130 seconds.
  const text = plainText(typed)
    .trim()
    .replace(/ ?([^\d ]) ?/g, "$1");
  const [found, hours = 0, minutes = 0, seconds = 0] = withUnits.exec(text) ?? [];
  const total = found ? 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds) : readClock(text);
  return total !== null && total <= inputLimits.videoSeconds ? total : null;
}

/** Cuts text into words and times such as "12:34" and "1:02:03". The parts add up to the text. */
export function splitAtTimes(text: string): MemoPart[] {
  const parts: MemoPart[] = [];
  for (const piece of text.split(digitRun).filter(Boolean)) {
    const seconds = readClock(piece);
    const last = parts.at(-1);
    if (seconds === null && last?.seconds === null) last.text += piece;
    else parts.push({ text: piece, seconds });
  }
  return parts;
}

/** A time in a memo with the words that belong to it, or a line without a time. */
export interface MemoEntry {
  parts: MemoPart[];
  seconds: number | null;
  words: string;
}

function entriesOfLine(line: string): MemoPart[][] {
  const parts = splitAtTimes(line).filter(({ text }) => text.trim() !== "");
  // "Aoi 3:10, Ren 12:34" has its words before each time.
  const wordsLead = parts[0]?.seconds === null && parts.at(-1)?.seconds !== null;
  const entries: MemoPart[][] = [[]];
  for (const part of parts) {
    const last = entries.at(-1) ?? [];
    const isFull = last.some(({ seconds }) => seconds !== null) && (wordsLead || part.seconds !== null);
    if (isFull) entries.push([part]);
    else last.push(part);
  }
  return entries;
}

const joiningMarks = /^[\s,;:、，。~〜–—-]{1,5}|[\s,;:、，~〜–—-]{1,5}$/g;

export function memoEntries(memo: string): MemoEntry[] {
  return memo
    .split("\n")
    .flatMap(entriesOfLine)
    .map((parts) => ({
      parts,
      seconds: parts.find(({ seconds }) => seconds !== null)?.seconds ?? null,
      words: parts
        .flatMap(({ text, seconds }) => (seconds === null ? text.trim() : []))
        .join(" ")
        .replace(joiningMarks, ""),
    }));
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** As a player shows it: "1:30", "1:02:03". */
export function formatVideoTime(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
