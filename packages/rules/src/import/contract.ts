// What the import calls send and answer. The app imports this file alone, and none of the code that reads.
import type { TeamRecord } from "../football/team-record";
import type { Problem } from "../input/problems";
import type { MatchFields, ResultFields } from "../records/match";
import type { PlanLimit } from "../records/plan";
import type { PlayerFields } from "../records/player";
import type { Kind } from "../sync/kind-rules";

export const importLimits = { bytes: 10 * 1024 * 1024, rows: 20_000, columns: 100, undoDays: 30 } as const;

/** What a column can hold. */
export const meanings = [
  "ignored",
  "date",
  "time",
  "opponent",
  "score",
  "goalsFor",
  "goalsAgainst",
  "scorers",
  "assists",
  "type",
  "competition",
  "round",
  "placing",
  "venue",
  "address",
  "homeOrAway",
  "memo",
  "homeTeam",
  "awayTeam",
  "homeGoals",
  "awayGoals",
  "fixture",
  "regulationFor",
  "regulationAgainst",
  "extraTime",
  "extraTimeFor",
  "extraTimeAgainst",
  "shootOut",
  "shootOutFor",
  "shootOutAgainst",
  "format",
  "periodMinutes",
  "season",
  "year",
  "month",
  "dayOfMonth",
  "weekday",
  "name",
  "number",
  "position",
] as const;
export type Meaning = (typeof meanings)[number];

/** Answers, by the `key` of a question or a column. */
export type Choices = Readonly<Record<string, string>>;

export interface Question {
  about: "encoding" | "columns" | "dateOrder" | "swappedDates" | "season" | "ourTeam" | "scoreOrder" | "type";
  /** The same as `about`, except where several parts of a file each need a season. */
  key: string;
  /** A cell or a sheet's name that the question is about. */
  example?: string | undefined;
  /** `reads` is what the example becomes with that answer: a line of text, or a day. */
  options: { value: string; reads?: string | undefined }[];
}

/** A question that was answered, or has a usual answer. The user can still change it. */
export interface Setting extends Question {
  answer: string;
}

export interface Column {
  key: string;
  sheet: string | null;
  heading: string;
  example: string;
  meaning: Meaning;
}

/** `row` counts from 1, as a spreadsheet does. A calendar is read as headings and a row for each event. */
export interface RowPlace {
  sheet: string | null;
  row: number;
}

export type SkipReason =
  | "total"
  | "heading"
  | "title"
  | "training"
  | "sheetUnread"
  | "tooManyCells"
  | "noOpponent"
  | "noName"
  | "noDate"
  | "dateUnreadable"
  | "dateImpossible"
  | "zoneUnknown"
  | "weekdayDiffers"
  | "scoreUnreadable"
  | "resultDiffers"
  | "resultWithoutScore"
  | "invalid";

export interface SkippedRow extends RowPlace {
  reason: SkipReason;
  /** The start of the row. */
  text: string;
  /** With the reason `invalid`. */
  problem?: Problem | undefined;
}

/** Something that was read one way and could have been meant another. */
export type Note =
  | "scoreWasDate"
  | "extraTimeSplit"
  | "extraTimeAdded"
  | "bracketsAsHalfTime"
  | "afternoon"
  | "timeUnreadable"
  | "typeUnknown"
  | "scorersInMemo"
  | "positionUnknown"
  | "scoreKept";

/** `known` is what the team has already, and `leftOut` is past a limit of the free plan. */
export type Fate = "added" | "filled" | "known" | "leftOut";

export interface PreviewedMatch extends RowPlace, Pick<MatchFields, "opponent" | "type" | "competition"> {
  day: string;
  time: string | null;
  result: Omit<ResultFields, "kicks">;
  /** As the file has them. */
  scorers: string;
  fate: Fate;
  notes: Note[];
}

export interface PreviewedPlayer extends Omit<PlayerFields, "archived"> {
  fate: Fate;
  notes: Note[];
}

export interface ImportPreview {
  /** While one is open, there are no matches or players to show. */
  questions: Question[];
  settings: Setting[];
  columns: Column[];
  matches: PreviewedMatch[];
  /** Those of a roster, and the scorers who will be added. */
  players: PreviewedPlayer[];
  /** The grounds that will be added. */
  venues: string[];
  skipped: SkippedRow[];
  /** How many rows are matches between two other teams. */
  otherTeams: number;
  /** Of the matches that are added or filled in. */
  record: TeamRecord;
  /** The free plan's limits that the whole file passes. The choice `fit: "yes"` imports what is within them. */
  pastLimits: PlanLimit[];
}

export interface ImportSummary {
  id: string;
  fileName: string;
  createdAt: string;
  /** Null once that account is deleted. */
  createdBy: string | null;
  state: "saving" | "saved" | "undoing" | "undone";
  added: Partial<Record<Kind, number>>;
  /** How many fixtures got their score. */
  filled: number;
  /** From 0 to 100, while it is being saved or undone. */
  percent: number;
  /** What Undo left in place, because someone has edited or used it since. */
  kept: KeptRecord[];
}

export interface KeptRecord {
  kind: Kind;
  id: string;
  name: string;
  /** For a match. */
  startsAt?: string | undefined;
}

/** Why a whole file is refused. Each is an error code of the API. */
export const fileFaults = {
  file_not_table: "This file holds no table. Use .xlsx, .xls, .ods, CSV, tab-separated text or .ics",
  file_damaged: "This file is damaged or locked. Open it and save a copy without a password",
  file_has_password: "This file has a password. Save a copy without one",
  file_stray_quote: "A quotation mark in this file is not closed",
  file_too_long: `A file can have at most ${importLimits.rows} rows and ${importLimits.columns} columns`,
  file_too_heavy: "This file takes too much time or memory to read. Copy the table into a new file",
} as const;
export type FileFault = keyof typeof fileFaults;
