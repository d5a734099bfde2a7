// Takes apart what people write in a score or result cell. Which side had which is decided in outcome.ts.
import type { Outcome } from "../football/result";
import { saysNothing } from "./cells";
import type { HomeOrAway } from "../records/match";

/** Two figures in the order in which they are written. */
export type Pair = readonly [number, number];

export interface ScoreText {
  goals?: Pair;
  shootOut?: Pair;
  /** A second score with no word to say what it is: half-time, or a shoot-out. */
  brackets?: Pair;
  extraTime?: Pair;
  afterExtraTime?: boolean;
  mark?: Outcome;
  status?: "postponed" | "cancelled" | "walkover" | "noResult";
  /** The side that was given a walkover, as leagues write it. */
  walkoverTo?: HomeOrAway;
}

const pair = String.raw`(\d{1,2}) ?(?:[-:対]|vs?|to) ?(\d{1,2})`;
const pens = String.raw`(?:on )?(?:penalty shoot-?out|penalties|pens?|pks?戦?|pso|shoot-?out|p(?![a-z]))\.?`;
const pattern = (source: string): RegExp => new RegExp(source);

const shootOutForms = [
  pattern(String.raw`\(${pair} ?${pens}\)`),
  pattern(String.raw`(?<![a-z])${pens} ?:? ?\(?${pair}`),
  pattern(String.raw`${pair} ?${pens}`),
  /(\d{1,2}) ?pk ?(\d{1,2})/,
];
const halfTime = pattern(String.raw`(?:\bht|half-? ?time|前半|後半) ?:? ?${pair}|\(${pair} ht\)`);
const extraTimeScore = pattern(String.raw`(?<=\d ?)\((?:延長戦?|et) ?:? ?${pair}`);
const extraTime = /\ba\.?e\.?t\b\.?|(?:after |in )?(?:extra[- ]time|overtime)|\b[eo]t\b|延長戦?/;

const statuses: [NonNullable<ScoreText["status"]>, RegExp][] = [
  [
    "postponed",
    /postponed|rescheduled|rearranged|\bppd?\b|^p ?- ?p$|^p$|(?:雨天|荒天)?(?:のため|により)?(?:延期|順延)/,
  ],
  [
    "cancelled",
    /cancell?ed|called off|rained (?:out|off)|rain-? ?out|washed out|^c ?- ?c$|(?:雨天|荒天|雨|雪)?(?:のため|により|で)?中止/,
  ],
  ["walkover", /(?:by )?(?:walk-? ?over|forfeit(?:ed)?|default)|\bw\/o\b|不戦/],
  ["noResult", /no result|not recorded|結果なし|記録なし/],
];

const marks: [Outcome, RegExp][] = [
  ["draw", /(?<![a-z])(?:drawn?|drew|tied?|[dt])(?![a-z])|引き?分け?|分け?|[△▲]/g],
  ["win", /(?<![a-z])(?:win|won|victory|w)(?![a-z])|勝[ち利]?|[○◯〇◎⚪]/g],
  ["loss", /(?<![a-z])(?:loss|lost|lose|defeat|l)(?![a-z])|負け?|敗[北戦]?|[●×✕✖⚫]/g],
];

const filler =
  /\b(?:vs?|ft|final|full[- ]time|played|completed?|scheduled|confirmed|upcoming|tentative|tb[acd]|[ha])\b|予定|終了|未定|[-()[\],.:;/、 ]/g;

/** Null if some of the text is not understood. It is given as `plainOf` makes it. */
export function readScoreText(plain: string): ScoreText | null {
  if (saysNothing(plain)) return {};
  const [, side] = /^([ha])(?: ?- ?w|w|ome walkover|way walkover)$/.exec(plain) ?? [];
  if (side) return { status: "walkover", walkoverTo: side === "h" ? "home" : "away" };

  // "1 (4) - 1 (3)" and "1(4PK3)1" have the shoot-out between or beside the goals.
  let rest = plain
    .replace(/(\d+) ?\((\d+)\) ?- ?(\d+) ?\((\d+)\)/, "$1-$3 pk $2-$4")
    .replace(/(\d+) ?\((\d+)(?:\) ?- ?\(| ?pk ?)(\d+)\) ?(\d+)/, "$1-$4 pk $2-$3")
    .replace(/(\d) ?([○◯〇●△]) ?(\d+)(?![-\d])/, "$1-$3 $2");
  function take(form: RegExp): RegExpExecArray | null {
    const found = form.exec(rest);
    if (found) rest = rest.replace(form, " ");
    return found;
  }
  function takePair(form: RegExp): Pair | undefined {
    const found = take(form);
    return found ? [Number(found[1]), Number(found[2])] : undefined;
  }

  const read: ScoreText = {};
  const status = statuses.find(([, words]) => take(words))?.[0];
  if (status) read.status = status;
  while (take(halfTime));
  const shootOutForm = shootOutForms.find((form) => form.test(rest));
  const shootOut = shootOutForm && takePair(shootOutForm);
  if (shootOut) read.shootOut = shootOut;
  while (take(pattern(String.raw`(?<![a-z])${pens}`)));
  const inExtraTime = takePair(extraTimeScore);
  if (inExtraTime) read.extraTime = inExtraTime;
  if (take(extraTime)) read.afterExtraTime = true;
  const goals = takePair(pattern(pair));
  if (goals) read.goals = goals;
  const brackets = takePair(pattern(String.raw`\(${pair}(?:[,、 ]+${pair})?\)`));
  if (brackets) read.brackets = brackets;

  const found = marks.filter(([, words]) => rest !== (rest = rest.replace(words, " "))).map(([mark]) => mark);
  // "D, won on penalties" has two marks, and the later stage is the result.
  const decisive = found.length === 2 && found[0] === "draw" ? found.slice(1) : found;
  if (decisive.length > 1) return null;
  if (decisive[0]) read.mark = decisive[0];
  // A match that was called off often has its reason beside it.
  const isCalledOff = (status === "postponed" || status === "cancelled") && !goals;
  if (isCalledOff) return { status };
  return rest.replace(filler, "") === "" ? read : null;
}
