// Turns a row's score cells into a match's result.
import { type Outcome, resultOf } from "../football/result";
import { readNumber } from "../input/text";
import { plainOf, saysNothing, textOf } from "./cells";
import type { Meaning, Note, PreviewedMatch, SkipReason } from "./contract";
import { type DateOrder, readDate } from "./date-text";
import { type Pair, readScoreText, type ScoreText } from "./score-text";
import type { Row } from "./table";
import type { HomeOrAway } from "../records/match";

type Scores = PreviewedMatch["result"];

export interface ScoreContext {
  side: HomeOrAway | null;
  /** A score in one cell names the opponent's goals first. */
  theirsFirst: boolean;
  year: number;
  /** Asks in which order the spreadsheet read a score that it took for a date. */
  dateOrder: (example: string) => DateOrder | undefined;
  /** Found outside the score's own cells. */
  extraText: string;
}

const noScore: Scores = {
  status: null,
  recordResult: true,
  goalsFor: null,
  goalsAgainst: null,
  hasExtraTime: false,
  etFor: null,
  etAgainst: null,
  hasPk: false,
  pkFor: null,
  pkAgainst: null,
};

/** Stops the reading of one row. */
export class Unreadable {
  constructor(readonly reason: SkipReason) {}
}

const flipped = ([first, second]: Pair): Pair => [second, first];
const isLevel = ([first, second]: Pair): boolean => first === second;
/** Some people fill every cell that does not apply with 0. */
const isNil = ([first, second]: Pair): boolean => first + second === 0;

/** "2-1" typed into a spreadsheet becomes 1 February or 2 January, and "3-0" becomes March 2000. */
function scoreOfDate(plain: string, { year, dateOrder }: ScoreContext): string | undefined {
  if (!/\d{4}|\d\/\d+\/\d|月|^\d+-[a-z]{3}$|^[a-z]{3}-\d+$/.test(plain)) return undefined;
  const written = readDate(plain.replace(/^([a-z]{3})-00$/, "1 $1 2000"));
  if (!written) return undefined;
  const { monthFirst } = written.inOrder;
  const saysTheSame = monthFirst && (written.needsOrder || monthFirst.day === monthFirst.month);
  if (monthFirst?.day === 1 && monthFirst.year !== null && monthFirst.year < year)
    return `${monthFirst.month}-${monthFirst.year % 100}`;
  if (!monthFirst) return undefined;
  const isDayFirst = !saysTheSame && dateOrder(plain) === "dayFirst";
  return isDayFirst ? `${monthFirst.day}-${monthFirst.month}` : `${monthFirst.month}-${monthFirst.day}`;
}

/** The cells of all the columns with this meaning, as one text. "3" and "1" side by side are "3-1". */
function joinedText(row: Row, meaning: Meaning, context: ScoreContext, notes: Note[]): string {
  const texts = row.all(meaning).map((cell) => {
    const plain = plainOf(cell);
    const score = scoreOfDate(plain, context);
    if (score) notes.push("scoreWasDate");
    return score ?? plain;
  });
  const distinct = texts.filter(
    (text, index) => !saysNothing(text) && (/^\d+$/.test(text) || texts.indexOf(text) === index),
  );
  return distinct.join(" ").replace(/(?<=^|[^-\d])(\d+) (\d+)(?=$|[^-\d])/, "$1-$2");
}

function pairInColumns(row: Row, first: Meaning, second: Meaning): Pair | undefined {
  const plains = [plainOf(row.cell(first)), plainOf(row.cell(second))];
  if (plains.every((plain) => saysNothing(plain) || readScoreText(plain)?.status)) return undefined;
  const [ours = null, theirs = null] = plains.map((plain) => readNumber(plain));
  if (ours === null || theirs === null || Number.isNaN(ours + theirs))
    throw new Unreadable("scoreUnreadable");
  return [ours, theirs];
}

function understood(plain: string): ScoreText {
  const read = readScoreText(plain);
  if (!read) throw new Unreadable("scoreUnreadable");
  return read;
}

/** A win or a loss says which side had which. Without one, the order of the file does. */
function oursFirst(pair: Pair, mark: Outcome | undefined, { theirsFirst }: ScoreContext): Pair {
  if (mark === "win" || mark === "loss") return pair[0] > pair[1] === (mark === "win") ? pair : flipped(pair);
  return theirsFirst ? flipped(pair) : pair;
}

function withoutGoals({ status, mark, walkoverTo, shootOut }: ScoreText, side: HomeOrAway | null): Scores {
  if (status === "noResult") return { ...noScore, recordResult: false };
  if (status === "walkover") {
    const outcome = walkoverTo && side ? (walkoverTo === side ? "win" : "loss") : mark;
    if (outcome !== "win" && outcome !== "loss") throw new Unreadable("resultWithoutScore");
    return { ...noScore, status: outcome === "win" ? "walkoverWin" : "walkoverLoss" };
  }
  if (mark || shootOut) throw new Unreadable("resultWithoutScore");
  return { ...noScore, status: status ?? null };
}

/** Splits a score into regulation and extra time. */
function stagesOf(
  goals: Pair,
  extra: Pair | undefined,
  wentToExtraTime: boolean,
  notes: Note[],
): [Pair, Pair?] {
  if (extra) {
    const before: Pair = [goals[0] - extra[0], goals[1] - extra[1]];
    if (!isLevel(goals) && isNil(extra)) return [goals];
    if (!isLevel(goals) && isNil(before)) return stagesOf(goals, undefined, true, notes);
    if (!isLevel(goals) && isLevel(before) && before[0] >= 0) return [before, extra];
    if (!isNil(extra)) notes.push("extraTimeAdded");
    return [goals, extra];
  }
  if (!wentToExtraTime) return [goals];
  const level = Math.min(...goals);
  if (!isNil(goals)) notes.push("extraTimeSplit");
  return [
    [level, level],
    [goals[0] - level, goals[1] - level],
  ];
}

/** A second score in brackets is a shoot-out where it cannot be the score at half-time. */
function shootOutInBrackets({ goals, brackets, mark }: ScoreText, notes: Note[]): Pair | undefined {
  if (!goals || !brackets || !isLevel(goals) || isLevel(brackets)) return undefined;
  if (Math.max(...brackets) > goals[0] || mark === "win" || mark === "loss") return brackets;
  if (Math.max(...brackets) > 1) notes.push("bracketsAsHalfTime");
  return undefined;
}

const yes = /^(?:y|yes|true|x|aet|[○◯〇✓]|あり|有)$/;
const no = /^(?:n|no|false|無)$/;

/** Throws `Unreadable`. */
export function readOutcome(row: Row, context: ScoreContext, notes: Note[]): Scores {
  const calledOff = [row.cell("goalsFor"), row.cell("homeGoals")]
    .map(plainOf)
    .find((plain) => readScoreText(plain)?.status);
  const text = understood(
    [joinedText(row, "score", context, notes), calledOff, context.extraText].join(" ").trim(),
  );
  const { mark } = text;
  const homeFirst = pairInColumns(row, "homeGoals", "awayGoals");
  if (homeFirst && !context.side) throw new Unreadable("scoreUnreadable");
  const regulation = pairInColumns(row, "regulationFor", "regulationAgainst");
  const goals =
    pairInColumns(row, "goalsFor", "goalsAgainst") ??
    (homeFirst && (context.side === "away" ? flipped(homeFirst) : homeFirst)) ??
    (text.goals && oursFirst(text.goals, mark, context)) ??
    regulation;
  const isEmpty = !goals || (text.status && isNil(goals));
  if (isEmpty) return withoutGoals(text, context.side);
  if (text.status && text.status !== "walkover") throw new Unreadable("resultDiffers");

  const [extraText = "", shootOutText = ""] = (["extraTime", "shootOut"] as const).map((meaning) =>
    joinedText(row, meaning, context, notes).replace(no, ""),
  );
  const extraInCell = text.extraTime ?? (yes.test(extraText) ? undefined : understood(extraText).goals);
  const extra =
    pairInColumns(row, "extraTimeFor", "extraTimeAgainst") ??
    (extraInCell && oursFirst(extraInCell, undefined, context));
  const [inTime, afterTime] = regulation
    ? [regulation, extra]
    : stagesOf(goals, extra, Boolean(text.afterExtraTime) || yes.test(extraText), notes);

  const shootOutCell = understood(shootOutText);
  if (shootOutCell.mark && !shootOutCell.goals && !shootOutCell.shootOut)
    throw new Unreadable("resultWithoutScore");
  const written =
    text.shootOut ?? shootOutCell.shootOut ?? shootOutCell.goals ?? shootOutInBrackets(text, notes);
  const kicks =
    pairInColumns(row, "shootOutFor", "shootOutAgainst") ??
    (written && oursFirst(written, shootOutCell.mark ?? mark, context));

  const scores: Scores = {
    ...noScore,
    goalsFor: inTime[0],
    goalsAgainst: inTime[1],
    ...(afterTime && { hasExtraTime: true, etFor: afterTime[0], etAgainst: afterTime[1] }),
    ...(kicks && !isNil(kicks) && { hasPk: true, pkFor: kicks[0], pkAgainst: kicks[1] }),
  };
  const result = resultOf(scores);
  // Many write a match that went to penalties as a draw.
  const fitsMark = !mark || mark === result?.outcome || (mark === "draw" && result?.shootOut);
  const fitsTotal =
    !regulation ||
    goals === regulation ||
    (goals[0] === result?.goals.for && goals[1] === result.goals.against);
  if (!fitsMark || !fitsTotal) throw new Unreadable("resultDiffers");
  return scores;
}

/** "Postponed", where it is all that a time or a memo says. */
export function calledOffIn(row: Row): Scores["status"] {
  const statuses = [row.cell("time"), row.cell("memo")]
    .filter((cell) => textOf(cell).length < 30)
    .map((cell) =>
      /^(?:postponed|cancell?ed|called off|rained)|(?:中止|延期|順延)$/.test(plainOf(cell))
        ? readScoreText(plainOf(cell))?.status
        : null,
    );
  return statuses.find((status) => status === "postponed" || status === "cancelled") ?? null;
}
