import type { Problem } from "../input/problems";
import type { PlanLimit } from "../records/plan";
import type { Team } from "../records/team";
import type { Fields, Kind, Records } from "./kind-rules";

/** One record as it now stands. Each changed record takes the team's next revision, so there are no gaps. */
export type Change =
  | { [K in Kind]: { type: `${K}.updated`; revision: number; record: Records[K] } }[Kind]
  | { type: `${Kind}.deleted`; revision: number; id: string }
  | { type: "team.updated"; revision: number; record: Team };

export interface ChangePage {
  /** Changes when the server is restored from a backup, after which revisions mean something else. */
  epoch: string;
  /** What to ask `since` next. */
  revision: number;
  /** The team's newest revision. More pages follow while `revision` is below it. */
  latest: number;
  /** The server's time, by which devices correct their own. Given when asked for with `clock=1`. */
  now?: string;
  /** Set when kinds were deferred: the page has all the other kinds, or only those. */
  part?: "first" | "deferred";
  /** The last change of each record, oldest first. */
  changes: Change[];
}

export type SocketMessage = Change | { type: "ready" | "pong"; epoch: string; revision: number };

export const socketCloseCodes = { signedOut: 4401, notMember: 4404 } as const;

export interface ErrorBody {
  error: {
    /** `team_not_found` means that the account is not in the team, and `not_found` that a record is gone. */
    code: string;
    message: string;
    /** With `team_not_found`, when the team was deleted. */
    deleted?: true;
    /** English text by dotted field path. */
    fields?: Record<string, string>;
    /** The same as keys, for the app to translate. */
    problems?: Record<string, Problem>;
    /** The row at which a file could not be read. */
    row?: number;
    /** With 402. */
    limit?: PlanLimit;
    /** In a request that saves several records, the key of the write that was refused. */
    key?: string;
  };
}

/** The app sends it as the header `App-Version`. */
export const appVersion = "0.2.0";

/** Raise it when records gain values that older apps would misread, such as a new match format. */
export const oldestSafeApp = "0.2.0";

export function isOlderVersion(version: string, than: string): boolean {
  const [ours, theirs] = [version.split("."), than.split(".")];
  const differences = theirs.map((part, index) => Number(ours[index] ?? 0) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

export const changesKeptPerRecord = 200;

/** One change to a match, or to a record under it. */
export interface HistoryEntry<K extends Kind = Kind> {
  revision: number;
  kind: K;
  recordId: string;
  action: "create" | "edit" | "delete" | "restore";
  /** Null once that account is deleted. */
  changedBy: string | null;
  changedAt: string;
  /** An edit has the fields that changed, each with the rest of its group. */
  before: Partial<Fields[K]>;
  /** A create has the fields that do not have their default. */
  after: Partial<Fields[K]>;
}
