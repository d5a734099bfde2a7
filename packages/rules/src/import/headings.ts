import { type Cell, plainOf, vocabulary } from "./cells";
import type { Meaning } from "./contract";

const lookUp = vocabulary<Meaning>({
  ignored:
    "ht|half time|half-time score|1st half|2nd half|前半|後半|end date|end time|date of birth|dob|生年月日",
  date: "date|dates|match date|game date|fixture date|start date|date/time|date and time|when|played on|日付|日時|日程|月日|年月日|試合日|開催日|期日|日にち|実施日",
  time: "time|kick-off|ko|ko time|kick-off time|start|start time|game time|match time|時間|時刻|開始|開始時刻|開始時間|キックオフ|キックオフ時刻|キックオフ時間",
  opponent:
    "opponent|opponents|opposition|opponent name|opposing team|opponent team|opp|vs|v|versus|対戦相手|相手|相手チーム|対戦チーム|対戦校|対戦相手名|相手チーム名",
  score:
    "score|scores|result|results|final score|final|full time|full-time score|ft|scoreline|outcome|res|w/l|w/d/l|w/l/d|w/l/t|win/loss|status|スコア|結果|試合結果|勝敗|点数|得失点|開催状況|状況|状態|ステータス",
  goalsFor:
    "gf|f|for|goals for|goals|goals scored|scored|us|we|our score|our goals|team score|points for|score for|得点|自得点|自チーム得点|得点数",
  goalsAgainst:
    "ga|a|against|goals against|goals conceded|conceded|them|they|their score|their goals|opponent score|opponent goals|opp score|points against|score against|失点|相手得点|失点数",
  scorers: "scorers|scorer|goalscorers|goalscorer|our scorers|goals by|scored by|得点者|ゴール|得点者名",
  assists: "assists|assist|assisted by|アシスト",
  type: "type|match type|game type|fixture type|event type|kind|category|種別|種類|区分|試合種別|試合区分",
  competition: "competition|comp|tournament|league|cup|league/cup|division|大会|大会名|リーグ|リーグ名",
  round: "round|stage|matchday|match week|week|節|回戦|ラウンド|ステージ",
  placing: "placing|final placing|finish|順位|最終順位|成績|最終成績",
  venue:
    "venue|ground|location|location name|field|pitch|place|stadium|where|会場|場所|グラウンド|試合会場|会場名",
  address: "address|location address|venue address|住所|所在地",
  homeOrAway: "home or away|home/away|h/a|ホーム/アウェイ|ホーム/アウェー|ホームかアウェイ|ホームかアウェー",
  memo: "memo|notes|note|comments|comment|remarks|description|report|メモ|備考|コメント|感想",
  homeTeam: "home team|home|home side|team 1|team a|ホーム|ホームチーム|チーム1|チームa",
  awayTeam:
    "away team|away|away side|visitor|visitors|visiting team|team 2|team b|アウェイ|アウェー|アウェイチーム|アウェーチーム|チーム2|チームb",
  homeGoals: "home score|home goals|home team score|fthg|hg|score 1|ホーム得点",
  awayGoals: "away score|away goals|away team score|visitor score|ftag|ag|score 2|アウェイ得点|アウェー得点",
  fixture: "fixture|match|game|match-up|teams|subject|summary|event|対戦|対戦カード|カード|試合|件名",
  regulationFor: "regulation for|通常時間の得点",
  regulationAgainst: "regulation against|通常時間の失点",
  extraTime: "extra time|et|aet|overtime|ot|延長|延長戦",
  extraTimeFor: "extra time for|et for|延長の得点|延長得点|延長戦の得点",
  extraTimeAgainst: "extra time against|et against|延長の失点|延長失点|延長戦の失点",
  shootOut: "pk|pks|pens|penalties|shoot-out|penalty shoot-out|pso|pk戦",
  shootOutFor: "pk for|pens for|penalties for|shoot-out for|pk成功数|pk得点",
  shootOutAgainst: "pk against|pens against|penalties against|shoot-out against|相手のpk成功数|pk失点",
  format: "format|periods|形式|試合形式|本数",
  periodMinutes: "period minutes|period length|minutes per period|1本の時間|ピリオドの長さ",
  season: "season|season starting|年度|シーズン",
  year: "year|年",
  month: "month|月",
  dayOfMonth: "day|日",
  weekday: "weekday|day of week|曜日|曜",
  name: "name|player|players|player name|full name|first name|last name|surname|given name|family name|名前|氏名|選手|選手名|なまえ|姓|名",
  number:
    "#|no|number|num|shirt|shirt number|shirt no|shirt #|jersey|jersey number|jersey #|squad number|背番号|番号",
  position: "position|positions|pos|ポジション",
});

/** "Kick-off (JST)" is read as "Kick-off" if the whole means nothing. */
export function meaningOfHeading(cell: Cell): Meaning | undefined {
  return lookUp(plainOf(cell)) ?? lookUp(plainOf(cell).replace(/[([][^()[\]]*[)\]]/g, ""));
}

export function countHeadings(row: readonly Cell[]): number {
  return new Set(row.map(meaningOfHeading).filter((meaning) => meaning !== undefined)).size;
}

type Meanings = readonly (Meaning | undefined)[];

export function holdsMatches(meanings: Meanings): boolean {
  const has = (meaning: Meaning): boolean => meanings.includes(meaning);
  const hasSides = has("opponent") || has("fixture") || (has("homeTeam") && has("awayTeam"));
  return hasSides && (has("date") || has("dayOfMonth"));
}

export function holdsPlayers(meanings: Meanings): boolean {
  return meanings.includes("name") && !meanings.includes("opponent") && !meanings.includes("date");
}
