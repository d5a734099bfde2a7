import { inputLimits } from "../input/limits";
import { searchKey, searchText } from "../input/text";
import type { Match } from "../records/match";
import type { Video } from "../records/video";

// Records never change in place, so each is folded for searching once.
const keys = new WeakMap<Match | Video, string>();

function competitionLine({ competition, round, placing }: Match): string {
  return [competition, round, placing].filter(Boolean).join(" · ");
}

function searchKeyOf<Item extends Match | Video>(
  textsOf: (record: Item) => (string | null)[],
): (record: Item) => string {
  return (record) => {
    let key = keys.get(record);
    if (key === undefined) {
      key = searchText(textsOf(record).filter(Boolean).join(" "));
      keys.set(record, key);
    }
    return key;
  };
}

const matchSearchKey = searchKeyOf<Match>((match) => [match.opponent, competitionLine(match), match.memo]);
const videoSearchKey = searchKeyOf<Video>(({ title, memo }) => [title, memo]);

/**
 * Ignores spaces in the text. Latin words join only from the start of one,
 * so "redfc" finds "Red FC" but "ten" does not find "great energy".
 */
function finderOf(word: string): RegExp {
  const letters = Array.from(word, (letter) => letter.replace(/[$()*+?[\\\]^{|}]/, "\\$&"));
  const spaced = letters.join(" ?");
  const latinUnspaced = spaced.replace(/(\w) \?(?=\w)/g, "$1");
  return new RegExp(`${latinUnspaced}|\\b${spaced}`);
}

export function searchWords(query: string): RegExp[] {
  return query.slice(0, inputLimits.memo).split(/\s+/).map(searchKey).filter(Boolean).map(finderOf);
}

/** Every word is somewhere in the opponent, the competition, the memo, or a link's title or memo. */
export function matchHasWords(match: Match, videos: readonly Video[], words: readonly RegExp[]): boolean {
  return words.every(
    (word) => word.test(matchSearchKey(match)) || videos.some((video) => word.test(videoSearchKey(video))),
  );
}

const leadLength = 20;

/** Drops the start of a long line, so that a card which shows only its beginning still shows the word. */
function fromJustBefore(word: RegExp, line: string): string {
  const letters = Array.from(line);
  const wordStart = searchText(line).search(word);
  // Folding changes lengths, so the place in the original is found by bisection.
  let [low, high] = [0, letters.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (searchText(letters.slice(0, middle + 1).join("")).length > wordStart) high = middle;
    else low = middle + 1;
  }
  return low > 2 * leadLength ? `…${letters.slice(low - leadLength).join("")}` : line;
}

/** The competition, title or line of a memo that has the most words. Null when only the opponent has any. */
export function matchingLine(
  match: Match,
  videos: readonly Video[],
  words: readonly RegExp[],
): string | null {
  const lines = [
    competitionLine(match),
    match.memo,
    ...videos.flatMap(({ title, memo }) => [title ?? "", memo]),
  ]
    .join("\n")
    .split("\n");
  let best = { line: "", found: [] as RegExp[] };
  for (const line of lines) {
    const key = searchText(line);
    const found = words.filter((word) => word.test(key));
    if (found.length > best.found.length) best = { line: line.trim(), found };
  }
  const [word] = best.found;
  return word === undefined ? null : fromJustBefore(word, best.line);
}
