// Who played whom.
import { groupBy } from "../football/match-log";
import { nameKey } from "../input/text";
import { type Asking, optionsOf } from "./asking";
import { plainOf, saysNothing } from "./cells";
import type { Row } from "./table";
import type { HomeOrAway } from "../records/match";
import { isBye, isTraining, sideOfWord } from "./words";

interface Beside {
  /** A score or a word such as "Cancelled" that was written with the teams. */
  scoreText?: string | undefined;
  competition?: string | undefined;
}

export type Sides = Beside & ({ opponent: string; side: HomeOrAway | null } | { home: string; away: string });

// A capital V alone begins some clubs' names.
const versus = /^(?:(?:v|[vV][sS]|ｖｓ|ＶＳ)[.．]? +|(?:[vV][sS]|ｖｓ|ＶＳ)(?:[.．]|(?=[^ -~]))|対 +)/;
const awayAt = /^(?:[@＠] *|at +)/;
const sideAfter = / *[(（](h|a|home|away)[)）]$/i;
const calledOff =
  /^[[(【]?(cancell?ed|postponed|中止|延期)[\])】:： -]+|[ [(【-]+(cancell?ed|postponed|中止|延期)[\])】]?$/i;
// In this order, so that "Heron Park - Blues v Foxglove" is split at the "v".
const separators = [
  / (\d{1,2} ?[-–] ?\d{1,2}) /,
  / (?:vs?\.?|versus|対) |(?<=[^ -~])vs\.?|vs\.?(?=[^ -~])/i,
  / (?:@|at) /,
  / [-–—] /,
];

function isName(text: string): boolean {
  return !/^(?:[-?/. ]*)$/.test(plainOf(text)) && !isBye(text);
}

/** "Minami (A)" is a club's first team, unless the same file marks other opponents "(H)". */
export function marksSides(rows: readonly Row[]): boolean {
  return rows.some((row) =>
    /^(?:h|home|away)$/i.test(sideAfter.exec(row.text("opponent") || row.text("fixture"))?.[1] ?? ""),
  );
}

function oneOpponent(text: string, isSideMarked: boolean): Sides | null {
  const [mark = "", letter = ""] = (isSideMarked && sideAfter.exec(text)) || [];
  const side = awayAt.test(text) ? "away" : (sideOfWord(letter) ?? null);
  const opponent = text
    .slice(0, text.length - mark.length)
    .replace(versus, "")
    .replace(awayAt, "");
  return isName(opponent) ? { opponent, side } : null;
}

/** A calendar's title: "A v B", "Cup: A 2-1 B", "A @ B" or "vs B". */
function readFixture(title: string, isSideMarked: boolean): Sides | null {
  const [, before, after] = calledOff.exec(title) ?? [];
  const [, competition, teams = ""] =
    /^(?:([^:：]*\D)[:：] *)?(.*)$/s.exec(title.replace(calledOff, "")) ?? [];
  const beside = { competition, scoreText: before ?? after };
  if (versus.test(teams) || awayAt.test(teams)) {
    const sides = oneOpponent(teams, isSideMarked);
    return sides && { ...sides, ...beside };
  }
  const found = separators.map((separator) => separator.exec(teams)).find((match) => match !== null);
  if (!found) return null;
  const [first, second] = [
    teams.slice(0, found.index).trim(),
    teams.slice(found.index + found[0].length).trim(),
  ];
  if (!isName(first) || !isName(second)) return null;
  if (/^(?:game|match|friendly|scrimmage|試合|練習試合|公式戦|trm|tm)$/.test(plainOf(first)))
    return {
      opponent: second,
      side: /@|at/.test(found[0]) ? "away" : null,
      ...beside,
      competition: competition ?? first,
    };
  const [home, away] = /@|at/.test(found[0]) ? [second, first] : [first, second];
  return { home, away, ...beside, scoreText: beside.scoreText ?? found[1] };
}

/** Null if the row names no opponent. */
export function readSides(row: Row, isSideMarked: boolean): Sides | null {
  const opponent = row.text("opponent");
  // Only the app's own export has this column, and its names are as they were saved.
  if (opponent && row.has("regulationFor")) return { opponent, side: null };
  if (isTraining(opponent || row.text("fixture"))) return null;
  if (row.has("opponent")) return oneOpponent(opponent, isSideMarked);
  if (!row.has("homeTeam")) return readFixture(row.text("fixture"), isSideMarked);
  const [home, away] = [row.text("homeTeam"), row.text("awayTeam")];
  return isName(home) && isName(away) ? { home, away } : null;
}

const mostTeamsOffered = 200;

/** The key of our name among those of a file with two teams a row. Undefined until it is answered. */
export function settleOurTeam(all: readonly Sides[], teamName: string, asking: Asking): string | undefined {
  const pairs = all.flatMap((sides) => ("home" in sides ? [[sides.home, sides.away]] : []));
  if (pairs.length === 0) return undefined;
  const names = pairs.flat().filter((name) => !saysNothing(plainOf(name)));
  const teams = [...groupBy(names, nameKey)].sort(([, a], [, b]) => b.length - a.length);
  const inEveryRow = teams.filter(([, uses]) => uses.length >= pairs.length);
  const named = teams.find(([key]) => key === nameKey(teamName));
  const usual = named ?? (inEveryRow.length === 1 ? inEveryRow[0] : undefined);
  const chosen = nameKey(asking.choices.ourTeam ?? "");
  const offered = teams.filter(([key], index) => index < mostTeamsOffered || key === chosen);
  const options = optionsOf(offered.map(([, [name = ""]]) => name));
  const answer = asking.ask({ about: "ourTeam", options }, usual?.[1][0]);
  return answer && nameKey(answer);
}
