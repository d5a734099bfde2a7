import { nameKey, readNumber } from "../input/text";
import { type HomeOrAway, type MatchFormat, type MatchType, matchTypes } from "../records/match";
import { type Asking, optionsOf } from "./asking";
import { plainOf, saysNothing, textOf } from "./cells";
import type { Meaning, Note, PreviewedMatch, SkippedRow } from "./contract";
import { type Days, readDays, type RowDay } from "./days";
import { calledOffIn, readOutcome, Unreadable } from "./outcome";
import { readScoreText } from "./score-text";
import { marksSides, readSides, settleOurTeam, type Sides } from "./sides";
import type { Row, Table } from "./table";
import type { TeamFacts } from "./team-facts";
import { readTime } from "./times";
import { formatOfWord, isTraining, sideOfWord, typeOfWord } from "./words";

/** A match as the file has it, with names where records have ids. It is not validated yet. */
export interface MatchInFile extends Pick<PreviewedMatch, "day" | "time" | "result" | "notes"> {
  row: Row;
  opponent: string;
  type: MatchType;
  homeOrAway: HomeOrAway | null;
  competition: string;
  round: string;
  placing: string;
  venue: string;
  address: string;
  format: MatchFormat | undefined;
  periodMinutes: number | undefined;
  scorers: string;
  assists: string;
  memo: string;
}

export interface MatchesInFile {
  matches: MatchInFile[];
  skipped: SkippedRow[];
  otherTeams: number;
}

/** What a row with an empty date takes from the row above. */
interface Occasion {
  when: RowDay;
  type: string;
  competition: string;
}

interface Entry extends Occasion {
  row: Row;
  sides: Sides;
}

function said(row: Row, meaning: Meaning): string {
  const text = row.text(meaning, ", ");
  return saysNothing(plainOf(text)) ? "" : text;
}

function occasionOf(row: Row, when: RowDay | undefined, above: Occasion | undefined): Occasion {
  const [type, competition] = [said(row, "type"), said(row, "competition")];
  if (when || !above) return { when: when ?? { fault: "noDate" }, type, competition };
  return {
    when: "day" in above.when ? { day: above.when.day, time: "" } : above.when,
    type: type || above.type,
    competition: competition || above.competition,
  };
}

/** The rows that are matches. The others are added to `skipped`. */
function entriesOf({ rows }: Table, days: Days | undefined, skipped: SkippedRow[]): Entry[] {
  const isSideMarked = marksSides(rows);
  let above: Occasion | undefined;
  return rows.flatMap((row) => {
    above = occasionOf(row, days?.byRow.get(row), above);
    const sides = readSides(row, isSideMarked);
    if (sides) return [{ ...above, row, sides }];
    skipped.push(row.skipped(row.texts.some(isTraining) ? "training" : "noOpponent"));
    return [];
  });
}

function sideOf({ row, sides }: Entry): HomeOrAway | null {
  return (
    ("side" in sides ? sides.side : null) ??
    sideOfWord(row.text("homeOrAway")) ??
    sideOfWord(row.text("venue")) ??
    null
  );
}

/** Beside one opponent a score is ours first, unless the user says otherwise. Wins and losses can raise a doubt. */
function isHomeSideFirst(entries: readonly Entry[], asking: Asking): boolean {
  const scores = entries.flatMap((entry) => {
    const text = plainOf(entry.row.text("score"));
    const { goals, mark } = ("opponent" in entry.sides && readScoreText(text)) || {};
    if (!goals || goals[0] === goals[1]) return [];
    return [
      { text, mark, isAway: sideOf(entry) === "away", isOursFirst: goals[0] > goals[1] === (mark === "win") },
    ];
  });
  const example = scores.find(({ isAway, mark }) => isAway && !mark)?.text;
  if (!example) return false;
  const inDoubt = scores.some(({ isAway, mark, isOursFirst }) => isAway && mark && !isOursFirst);
  const options = optionsOf(["oursFirst", "homeFirst"]);
  return (
    asking.ask({ about: "scoreOrder", example, options }, inDoubt ? undefined : "oursFirst") === "homeFirst"
  );
}

function typeOf({ type, competition, sides }: Entry, asking: Asking, notes: Note[]): MatchType {
  const named = typeOfWord(type);
  if (named && named !== "any") return named;
  if (typeOfWord(competition || (sides.competition ?? "")) === "practice") return "practice";
  if (type && !named) notes.push("typeUnknown");
  return asking.ask({ about: "type", options: optionsOf(matchTypes) }, "official") ?? "official";
}

interface Settled {
  ourKey: string | undefined;
  homeSideFirst: boolean;
  days: Days;
  asking: Asking;
}

/** Null for a match between two other teams. Throws `Unreadable`. */
function readMatch(entry: Entry, { ourKey, homeSideFirst, days, asking }: Settled): MatchInFile | null {
  const { row, sides, when } = entry;
  const hasBoth = "home" in sides;
  if (hasBoth && ![sides.home, sides.away].some((name) => nameKey(name) === ourKey)) return null;
  if ("fault" in when) throw new Unreadable(when.fault);
  const side = hasBoth ? (nameKey(sides.home) === ourKey ? "home" : "away") : sideOf(entry);

  const notes: Note[] = [];
  // How dates are shown only suggests how the spreadsheet read what was typed, so the user has the last word.
  const usualOrder = days.order === "yearFirst" ? "monthFirst" : (days.order ?? undefined);
  const options = optionsOf(["dayFirst", "monthFirst"]);
  const scores = readOutcome(
    row,
    {
      side,
      theirsFirst: side === "away" && (hasBoth || homeSideFirst),
      year: Number(when.day.slice(0, 4)),
      dateOrder: (example) => asking.ask({ about: "dateOrder", example, options }, usualOrder),
      extraText: plainOf(sides.scoreText),
    },
    notes,
  );
  const status = scores.status ?? (scores.goalsFor === null ? calledOffIn(row) : null);
  const { time, note } = readTime(textOf(row.cell("time")) ? row.cell("time") : when.time);
  if (note && !status) notes.push(note);
  const type = typeOf(entry, asking, notes);
  const competition = entry.competition || (sides.competition ?? "");

  return {
    row,
    day: when.day,
    time,
    opponent: hasBoth ? sides[side === "home" ? "away" : "home"] : sides.opponent,
    type,
    homeOrAway: side,
    competition: !entry.type && /^(?:practice|any)$/.test(typeOfWord(competition) ?? "") ? "" : competition,
    round: said(row, "round"),
    placing: said(row, "placing"),
    venue: sideOfWord(row.text("venue")) ? "" : said(row, "venue"),
    address: said(row, "address"),
    format: formatOfWord(row.text("format")),
    periodMinutes: readNumber(row.text("periodMinutes")) || undefined,
    result: { ...scores, status, recordResult: scores.recordResult || type !== "practice" },
    scorers: said(row, "scorers"),
    assists: said(row, "assists"),
    memo: row.text("memo", "\n"),
    notes: [...new Set(notes)],
  };
}

/** The matches mean nothing while `asking` has an open question. */
export function readMatches(tables: readonly Table[], team: TeamFacts, asking: Asking): MatchesInFile {
  const read: MatchesInFile = { matches: [], skipped: [], otherTeams: 0 };
  const days = readDays(tables, team, asking);
  const entries = tables.flatMap((table) => entriesOf(table, days, read.skipped));
  const ourKey = settleOurTeam(
    entries.map(({ sides }) => sides),
    team.name,
    asking,
  );
  const homeSideFirst = isHomeSideFirst(entries, asking);
  if (!days) return read;

  for (const entry of entries) {
    try {
      const match = readMatch(entry, { ourKey, homeSideFirst, days, asking });
      if (match) read.matches.push(match);
      else read.otherTeams += 1;
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      read.skipped.push(entry.row.skipped(error.reason));
    }
  }
  return read;
}
