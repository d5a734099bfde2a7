import { searchKey } from "../input/text";
import type { Match } from "../records/match";
import type { Video } from "../records/video";

// Records never change in place, so each is folded for searching once.
const keys = new WeakMap<Match | Video, string>();

export function recordSearchKey(record: Match | Video): string {
  let key = keys.get(record);
  if (key === undefined) {
    key = searchKey(`${"opponent" in record ? record.opponent : (record.title ?? "")} ${record.memo}`);
    keys.set(record, key);
  }
  return key;
}

export function searchWords(query: string): string[] {
  return searchKey(query).split(" ").filter(Boolean);
}

/** Every word is somewhere in the opponent, the memo, or a link's title or memo. */
export function matchHasWords(match: Match, videos: readonly Video[], words: readonly string[]): boolean {
  return words.every(
    (word) =>
      recordSearchKey(match).includes(word) || videos.some((video) => recordSearchKey(video).includes(word)),
  );
}

const leadLength = 20;

/** Drops the start of a long line, so that a card which shows only its beginning still shows the word. */
function fromJustBefore(word: string, line: string): string {
  const letters = Array.from(line);
  const wordStart = searchKey(line).indexOf(word);
  // Folding changes lengths, so the place in the original is found by bisection.
  let [low, high] = [0, letters.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (searchKey(letters.slice(0, middle + 1).join("")).length > wordStart) high = middle;
    else low = middle + 1;
  }
  return low > 2 * leadLength ? `…${letters.slice(low - leadLength).join("")}` : line;
}

/** The line of a memo or title that has the most words. Null when only the opponent has any. */
export function matchingLine(
  match: Match,
  videos: readonly Video[],
  words: readonly string[],
): string | null {
  const lines = [match.memo, ...videos.flatMap(({ title, memo }) => [title ?? "", memo])]
    .join("\n")
    .split("\n");
  let best = { line: "", found: [] as string[] };
  for (const line of lines) {
    const key = searchKey(line);
    const found = words.filter((word) => key.includes(word));
    if (found.length > best.found.length) best = { line: line.trim(), found };
  }
  const [word] = best.found;
  return word === undefined ? null : fromJustBefore(word, best.line);
}
