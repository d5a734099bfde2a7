// The words that people use for a match's type, its side and a player's position.
import type { HomeOrAway, MatchFormat, MatchType } from "../records/match";
import type { Position } from "../records/player";
import { plainOf, vocabulary } from "./cells";

/** `any` says only that it is a match. */
export const typeOfWord = vocabulary<MatchType | "any">({
  official:
    "official|league|l|cup|competitive|tournament|league game|league match|cup match|playoff|playoffs|公式|公式戦|リーグ|リーグ戦|大会|トーナメント",
  subOfficial: "sub-official|semi-official|準公式|準公式戦|招待|招待試合|招待大会|カップ戦",
  practice:
    "practice|practice match|practice game|friendly|friendlies|friendly match|scrimmage|training match|pre-season|exhibition|trm|tm|練習試合|練習|練習戦|トレマ|トレーニングマッチ|フレンドリー|親善試合|交流戦|交流試合",
  any: "game|match|fixture|試合",
});

export const sideOfWord = vocabulary<HomeOrAway>({
  home: "h|home|ホーム",
  away: "a|away|@|アウェイ|アウェー",
});

export const formatOfWord = vocabulary<MatchFormat>({
  halves: "2|halves|two halves|2 halves|前後半|前半・後半|ハーフ",
  single: "1|single|single period|one period|1本|一本",
  thirds: "3|thirds|three periods|3 periods|3ピリオド|3本",
  quarters: "4|quarters|four quarters|4 quarters|4クォーター|クォーター|4本",
});

export const positionOfWord = vocabulary<Position>({
  GK: "gk|g|goalkeeper|keeper|goalie|ゴールキーパー|キーパー",
  DF: "df|d|def|defender|defence|defense|back|full-back|centre-back|center-back|cb|lb|rb|sb|ディフェンダー|ディフェンス",
  MF: "mf|m|mid|midfield|midfielder|cm|dm|am|lm|rm|cdm|cam|ミッドフィールダー|ミッドフィルダー|ボランチ",
  FW: "fw|f|fwd|forward|striker|attacker|attack|winger|st|cf|lw|rw|フォワード",
});

export function isTotal(text: string): boolean {
  return /^(?:(?:(?:grand|season|sub) ?)?totals?|sum|average|overall|(?:season )?record|[合小総累]?計|通算(?:成績)?|平均)(?: ?[:(].*)?$/.test(
    plainOf(text),
  );
}

export function isTraining(text: string): boolean {
  return /^(?:(?:team )?(?:training|practice)(?: session)?|練習|トレーニング)(?: ?[-:(@].*| at .*)?$/.test(
    plainOf(text),
  );
}

/** A week without a match, written where the opponent would be. */
export function isBye(text: string): boolean {
  return /^(?:bye(?: week)?|no (?:game|match|fixture)|free week|休み|試合なし)$/.test(plainOf(text));
}
