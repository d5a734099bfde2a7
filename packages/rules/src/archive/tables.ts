// The tables of "Download everything". Files that people have saved must stay readable, so a word here may be
// added but never changed.
import type { TableCell } from "../input/cell-text";

export const languages = ["en", "ja"] as const;
export type Language = (typeof languages)[number];

type Words = readonly [en: string, ja: string];

const headings = {
  date: ["Date", "日付"],
  time: ["Kick-off", "開始時刻"],
  type: ["Type", "種別"],
  opponent: ["Opponent", "対戦相手"],
  venue: ["Venue", "会場"],
  result: ["Result", "結果"],
  totalFor: ["Goals for", "得点"],
  totalAgainst: ["Goals against", "失点"],
  goalsFor: ["Regulation for", "通常時間の得点"],
  goalsAgainst: ["Regulation against", "通常時間の失点"],
  etFor: ["Extra time for", "延長の得点"],
  etAgainst: ["Extra time against", "延長の失点"],
  pkFor: ["PK for", "PK成功数"],
  pkAgainst: ["PK against", "相手のPK成功数"],
  memo: ["Memo", "メモ"],
  competition: ["Competition", "大会"],
  round: ["Round", "ラウンド"],
  placing: ["Placing", "最終順位"],
  homeOrAway: ["Home or away", "ホーム／アウェイ"],
  status: ["Status", "開催状況"],
  periods: ["Periods", "本数"],
  periodMinutes: ["Minutes per period", "1本の時間（分）"],
  etMinutes: ["Minutes per half of extra time", "延長1本の時間（分）"],
  recordResult: ["Result recorded", "結果を記録"],
  player: ["Player", "選手"],
  number: ["Number", "背番号"],
  position: ["Position", "ポジション"],
  archived: ["Archived", "アーカイブ済み"],
  goals: ["Goals", "得点"],
  assists: ["Assists", "アシスト"],
  blocks: ["Blocks", "ブロック"],
  minutes: ["Minutes", "出場時間（分）"],
  period1: ["Period 1", "1本目"],
  period2: ["Period 2", "2本目"],
  period3: ["Period 3", "3本目"],
  period4: ["Period 4", "4本目"],
  side: ["Side", "チーム"],
  minute: ["Minute", "時間（分）"],
  added: ["Added time", "アディショナルタイム"],
  extraTime: ["In extra time", "延長戦"],
  ownGoal: ["Own goal", "オウンゴール"],
  assist: ["Assist", "アシスト"],
  kick: ["Kick", "順番"],
  scored: ["Scored", "成功"],
  club: ["Club", "クラブ"],
  fromDate: ["From", "開始日"],
  toDate: ["To", "終了日"],
  year: ["Year", "年"],
  level: ["Level", "レベル"],
  title: ["Title", "タイトル"],
  url: ["Link", "リンク"],
  address: ["Address", "住所"],
  lat: ["Latitude", "緯度"],
  lng: ["Longitude", "経度"],
  matchId: ["Match ID", "試合ID"],
  playerId: ["Player ID", "選手ID"],
  venueId: ["Venue ID", "会場ID"],
} as const satisfies Record<string, Words>;

export type ColumnName = keyof typeof headings;

const ofMatch = ["date", "opponent"] as const;
export const periodColumns = ["period1", "period2", "period3", "period4"] as const;

/** Each is the file "tables/NAME.csv". The ids tie the tables together, whatever the names. */
export const tables = {
  matches: [
    "date",
    "time",
    "type",
    "opponent",
    "venue",
    "result",
    "totalFor",
    "totalAgainst",
    "goalsFor",
    "goalsAgainst",
    "etFor",
    "etAgainst",
    "pkFor",
    "pkAgainst",
    "memo",
    "competition",
    "round",
    "placing",
    "homeOrAway",
    "status",
    "periods",
    "periodMinutes",
    "etMinutes",
    "recordResult",
    "matchId",
    "venueId",
  ],
  "player-stats": [
    ...ofMatch,
    "player",
    "goals",
    "assists",
    "blocks",
    "minutes",
    ...periodColumns,
    "matchId",
    "playerId",
  ],
  goals: [...ofMatch, "side", "minute", "added", "extraTime", "player", "assist", "ownGoal", "matchId"],
  "shoot-outs": [...ofMatch, "kick", "side", "scored", "player", "matchId", "playerId"],
  links: [...ofMatch, "title", "url", "memo", "matchId"],
  players: ["number", "player", "position", "archived", "playerId"],
  "club-history": ["player", "club", "fromDate", "toDate", "playerId"],
  "training-centres": ["player", "year", "level", "memo", "playerId"],
  venues: ["venue", "address", "lat", "lng", "venueId"],
} as const satisfies Record<string, readonly ColumnName[]>;

export type TableName = keyof typeof tables;
export const tableNames = Object.keys(tables) as TableName[];
export type ColumnOf<Table extends TableName> = (typeof tables)[Table][number];

const values = {
  official: ["Official", "公式戦"],
  subOfficial: ["Sub-official", "準公式戦"],
  practice: ["Practice", "練習試合"],
  win: ["Win", "勝ち"],
  draw: ["Draw", "引き分け"],
  loss: ["Loss", "負け"],
  postponed: ["Postponed", "延期"],
  cancelled: ["Cancelled", "中止"],
  walkoverWin: ["Walkover win", "不戦勝"],
  walkoverLoss: ["Walkover loss", "不戦敗"],
  home: ["Home", "ホーム"],
  away: ["Away", "アウェイ"],
  for: ["Us", "自チーム"],
  against: ["Them", "相手"],
  yes: ["Yes", "はい"],
  no: ["No", "いいえ"],
  start: ["start", "開始"],
  end: ["end", "終了"],
  to: [" to ", "から"],
} as const satisfies Record<string, Words>;

export type Value = keyof typeof values;

/** A boolean is written as Yes or No, and a `word` in the file's language. */
export type ArchiveCell = TableCell | boolean | { word: Value | null };
export type RowOf<Table extends TableName> = Record<ColumnOf<Table>, ArchiveCell>;

function inLanguage([en, ja]: Words, language: Language): string {
  return language === "ja" ? ja : en;
}

export function wordFor(value: Value, language: Language): string {
  return inLanguage(values[value], language);
}

const valuesByWord = new Map<string, Value>(
  Object.entries(values).flatMap(([value, words]) => words.map((word) => [word, value as Value] as const)),
);

export function valueOfWord(word: string): Value | undefined {
  return valuesByWord.get(word);
}

export function headingsOf(table: TableName, language: Language): string[] {
  return tables[table].map((column) => inLanguage(headings[column], language));
}

export function isHeadingOf(column: ColumnName, text: string): boolean {
  return headings[column].some((heading) => heading === text);
}

export function cellsOf<Table extends TableName>(
  table: Table,
  row: RowOf<Table>,
  language: Language,
): TableCell[] {
  return tables[table].map((column: ColumnOf<Table>) => {
    const cell: ArchiveCell = row[column];
    if (typeof cell === "boolean") return wordFor(cell ? "yes" : "no", language);
    if (cell === null || typeof cell !== "object" || "when" in cell) return cell;
    return cell.word && wordFor(cell.word, language);
  });
}
