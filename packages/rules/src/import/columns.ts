// What each column of a table holds: by its heading first, and by its cells where that leaves a gap.
import { type Cell, plainOf, saysNothing } from "./cells";
import type { Meaning } from "./contract";
import { readDate } from "./date-text";
import { holdsMatches, meaningOfHeading } from "./headings";
import { readScoreText } from "./score-text";
import { readTime } from "./times";
import { positionOfWord, sideOfWord, typeOfWord } from "./words";

type Content = "empty" | "score" | "date" | "time" | "figure" | "homeOrAway" | "type" | "position" | "text";

const sampleSize = 30;

function contentOfCell(cell: Cell): Content {
  const plain = plainOf(cell);
  if (/^\d{1,2}$/.test(plain)) return "figure";
  if (/^\d\d?:\d\d|[ap]m$|時/.test(plain) && readTime(cell).time) return "time";
  if (sideOfWord(plain)) return "homeOrAway";
  if (Object.keys(readScoreText(plain) ?? {}).length > 0) return "score";
  if (readDate(cell)) return "date";
  if (typeOfWord(plain)) return "type";
  return positionOfWord(plain) ? "position" : "text";
}

/** What most of a column's first cells are. */
function contentOf(body: readonly Cell[][], column: number): Content {
  const cells = body.slice(0, sampleSize).map((row) => row[column] ?? "");
  const contents = cells.filter((cell) => !saysNothing(plainOf(cell))).map(contentOfCell);
  if (contents.length === 0) return "empty";
  return (
    contents.find((one) => 2 * contents.filter((other) => other === one).length > contents.length) ?? "text"
  );
}

export function looksLikeData(row: readonly Cell[]): boolean {
  return row.some((cell) => ["date", "score", "figure"].includes(contentOfCell(cell)));
}

/** With no headings, only a single column of text can be taken for the opponent or the name. */
function withoutHeadings(contents: readonly Content[]): Meaning[] {
  const count = (content: Content): number => contents.filter((other) => other === content).length;
  const hasDates = count("date") > 0;
  const text = hasDates ? "opponent" : "name";
  const isRoster = !hasDates && count("score") === 0 && (count("position") > 0 || count("figure") === 1);
  return contents.map((content) => {
    if (content === "text") return count("text") === 1 && (hasDates || isRoster) ? text : "ignored";
    if (content === "figure") return isRoster ? "number" : count("figure") === 2 ? "score" : "ignored";
    return content === "empty" || (count(content) > 1 && content !== "score") ? "ignored" : content;
  });
}

/** Several columns may make up one of these. Of any other meaning, the first column counts. */
const joined = new Set<Meaning>(["score", "extraTime", "shootOut", "scorers", "assists", "memo", "name"]);
const scoreMeanings = new Set<Meaning | undefined>(["score", "extraTime", "shootOut"]);

export function guessMeanings(
  headings: readonly Cell[] | undefined,
  body: readonly Cell[][],
  width: number,
): Meaning[] {
  const contents = Array.from({ length: width }, (_, column) => contentOf(body, column));
  if (!headings) return withoutHeadings(contents);
  const named = contents.map((_, column) => meaningOfHeading(headings[column] ?? ""));
  const has = (meaning: Meaning): boolean => named.includes(meaning);
  const holdsGoals = (column: number): boolean =>
    body.slice(0, sampleSize).some((row) => /\d/.test(plainOf(row[column])));
  const hasGoals =
    has("goalsAgainst") ||
    has("awayGoals") ||
    named.some((meaning, column) => meaning === "score" && holdsGoals(column));
  const isAgainstTheOpponent = (column: number): boolean =>
    !has("opponent") && !has("homeTeam") && contents[column] === "text";

  const meanings: Meaning[] = [];
  for (const [column, content] of contents.entries()) {
    let meaning = named[column];
    const before = meanings.at(-1);
    const isUnnamed = plainOf(headings[column]) === "";
    const isBetweenTeams =
      named.lastIndexOf("homeTeam", column) >= 0 && named.indexOf("awayTeam", column) > 0;
    const isScorePart = content === "figure" || content === "score" || content === "empty";
    // A heading that is merged over "3", "-" and "1" names only the first of them.
    if (isUnnamed && isScorePart && scoreMeanings.has(before)) meaning = before;
    else if (isBetweenTeams && isScorePart && (isUnnamed || meaning === "opponent")) meaning = "score";
    else if (meaning === undefined && content === "score" && !hasGoals) meaning = "score";
    else if (meaning === undefined && content === "date" && !has("date") && !has("name")) meaning = "date";
    else if (meaning === "goalsAgainst" && isAgainstTheOpponent(column)) meaning = "opponent";
    else if (meaning === "goalsFor" && content === "text") meaning = "scorers";
    else if (meaning === "goalsFor" && content === "score" && !has("goalsAgainst")) meaning = "score";
    else if (meaning === "dayOfMonth" && content !== "figure") meaning = has("date") ? "weekday" : "date";
    else if (meaning === "time" && content === "date" && !has("date")) meaning = "date";
    else if ((meaning === "homeTeam" || meaning === "awayTeam") && content === "figure")
      meaning = meaning === "homeTeam" ? "homeGoals" : "awayGoals";
    else if (meaning === "venue" && content === "homeOrAway") meaning = "homeOrAway";
    meanings.push(meaning && (joined.has(meaning) || !meanings.includes(meaning)) ? meaning : "ignored");
  }

  const hasTeams = meanings.includes("opponent") || meanings.includes("homeTeam");
  const unused: Meaning[] = holdsMatches(meanings)
    ? ["name", "number", "position", ...(hasTeams ? (["fixture"] as const) : [])]
    : [];
  return meanings.map((meaning) => (unused.includes(meaning) ? "ignored" : meaning));
}
