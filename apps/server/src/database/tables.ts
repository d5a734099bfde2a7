import type {
  BinEntry,
  Entitlement,
  HistoryEntry,
  InvitedRole,
  Kind,
  ProductId,
  Records,
  TeamFields,
} from "@ysr/rules";
import type { ImportSummary } from "@ysr/rules/import/contract";
import type { Kysely } from "kysely";

/** Booleans are 0 or 1, lists are JSON and times are ISO text, so that both databases take one set of queries. */
export type Row<Value> = {
  [Field in keyof Value]: Value[Field] extends boolean
    ? number
    : Value[Field] extends unknown[]
      ? string
      : Value[Field];
};

interface Purgeable {
  /** Set from the moment of deletion until services/purge.ts has removed the row and all that refers to it. */
  deletedAt?: string | null;
}

/** The code and the link's secret that join as a member, and those that join as a viewer. */
export type InvitationColumns = Record<"shareCode" | "shareSecret" | "viewerCode" | "viewerSecret", string>;

export interface TeamRow extends TeamFields, InvitationColumns, Purgeable, Row<Omit<Entitlement, "teamId">> {
  id: string;
  ownerId: string;
  revision: number;
  /** Part of the team's epoch, once a device has shown that the database went back in time. */
  rewindId: string | null;
  createdAt: string;
  updatedAt: string;
}

/** The last change of a record or a team. It outlives a record, so that its id is not used again. */
export interface ChangeRow {
  id: string;
  teamId: string;
  kind: Kind | "team";
  revision: number;
  deleted: number;
}

export interface BinEntryRow extends BinEntry {
  teamId: string;
  /** A JSON list of the records that pointed to it, such as a venue's matches. */
  usedBy: string;
  /** Orders the deletions of one moment. */
  revision: number;
}

/** The values before and after are JSON. */
export interface HistoryRow extends Omit<HistoryEntry, "before" | "after"> {
  teamId: string;
  matchId: string;
  before: string;
  after: string;
}

export interface ImportRow extends Omit<Row<ImportSummary>, "added"> {
  teamId: string;
  /** JSON. */
  added: string;
  /** While it is being saved or undone: when to take its server for dead. */
  busyUntil: string | null;
}

interface AuthRow {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** A subscription in a store, bound to one team. `expiresAt` is when it stops granting the plan. */
export interface PurchaseRow {
  /** Apple's original transaction id, or Google's purchase token. */
  id: string;
  teamId: string;
  source: "apple" | "google";
  productId: ProductId;
  expiresAt: string;
  inTrial: number;
  renews: number;
  /** Sorts as text in the order in which the store's statements were made. */
  asOf: string;
  /** When to ask Google again. */
  checkAt: string | null;
  /** Null for a real purchase. One from a store's sandbox cost nothing, and counts no longer than this. */
  sandboxUntil: string | null;
}

export interface Tables {
  users: AuthRow & Purgeable & { name: string; email: string | null; emailVerified: 0 | 1 };
  sessions: { id: string; userId: string; token: string; expiresAt: string };
  accounts: AuthRow & {
    userId: string;
    providerId: string;
    accountId: string;
    password: string | null;
    refreshToken: string | null;
    recoveryHash: string | null;
    recoveryDeclined?: number;
  };
  verifications: AuthRow & { identifier: string; value: string; expiresAt: string };
  deletedAccounts: { id: string; deletedAt: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    recordId: string;
    teamId: string | null;
    createdAt: string;
  };
  serverState: { epoch: string; billing: string | null; erasuresDue: number };
  /** Files to remove. Those of an upload that is still on its way have a `keepUntil`. */
  discardedFiles: { path: string; keepUntil: string | null };

  teams: TeamRow;
  /** The owner's role is "member" here: `teams.ownerId` says who owns a team. */
  memberships: {
    teamId: string;
    userId: string;
    role: InvitedRole;
    joinedAt: string;
    calendarSecret: string | null;
  };
  /** The players whom a member calls their children. The rows go with the membership. */
  myChildren: { teamId: string; userId: string; playerId: string };
  /** Those who left or were removed, until they join again. Rows from version 0.1.0 have no time. */
  removedMembers: { teamId: string; userId: string; removedAt: string | null };
  /** When the server last started with a team at this revision. */
  revisionsAtStart: { teamId: string; revision: number; startedAt: string };
  changes: ChangeRow;
  purchases: PurchaseRow;
  history: HistoryRow;
  statHistory: HistoryRow;
  imports: ImportRow;
  /** The records that one transaction of an import saved, as JSON. */
  importSteps: { importId: string; position: number; entries: string };
  binEntries: BinEntryRow;
  /** An entry's own record and those that were deleted with it, as JSON. */
  binRecords: {
    id: string;
    teamId: string;
    entryId: string;
    kind: Kind;
    record: string;
    storagePath: string | null;
  };

  matches: Row<Records["match"]>;
  venues: Row<Records["venue"]>;
  players: Row<Records["player"]>;
  videos: Row<Records["video"]>;
  photos: Row<Records["photo"]>;
  clubHistory: Row<Records["clubHistory"]>;
  trainingCentres: Row<Records["trainingCentre"]>;
  moments: Row<Records["moment"]>;
  stats: Row<Records["stat"]>;
}

export type Db = Kysely<Tables>;

/** Runs several reads against one state of the database. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(read);
}
