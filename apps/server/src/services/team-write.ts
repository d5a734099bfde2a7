import type { Change, Fields, Kind, RecordOf, Stored, Team } from "@ysr/rules";
import type { InsertQueryBuilder, InsertResult } from "kysely";
import type { Where } from "../database/record-rows";
import {
  deleteRecord,
  deleteRecords,
  inGroups,
  insertRecords,
  updateRecord,
  updateRecords,
} from "../database/record-writes";
import { lastUpdate, listIds } from "../database/records";
import { statement } from "../database/statement";
import type { ChangeRow, Db, Tables, TeamRow } from "../database/tables";
import type { Parts } from "../parts";
import { HistoryRecorder } from "./history/recorder";
import { teamSeenBy } from "./teams/invitations";
import { describeWholeTeam } from "./teams/read";

function storingChanges(
  db: Db,
  rows: ChangeRow | ChangeRow[],
): InsertQueryBuilder<Tables, "changes", InsertResult> {
  return db
    .insertInto("changes")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((row) => ({
        revision: row.ref("excluded.revision"),
        deleted: row.ref("excluded.deleted"),
      })),
    );
}

const storeOneChange = statement<ChangeRow, InsertResult>(storingChanges);

function toChangeRow(teamId: string, change: Change): ChangeRow {
  const kind = change.type.split(".")[0] as ChangeRow["kind"];
  const id = "record" in change ? change.record.id : change.id;
  return { id, teamId, kind, revision: change.revision, deleted: "record" in change ? 0 : 1 };
}

/** A locked team inside a transaction. Whatever is saved through it takes the team's next revision. */
export class TeamWrite {
  /** The changes since the last `updateAll`. Sockets read any before them from the feed. */
  readonly changes: Change[] = [];
  /** Run once the transaction has committed. They must not throw. */
  readonly afterCommit = new Set<(parts: Parts) => Promise<void>>();
  readonly now: number;
  readonly history: HistoryRecorder;
  /** How many revisions this write took before the first of `changes`. */
  private earlierRevisions = 0;
  /** How many of `changes` are in the feed already. */
  private storedChanges = 0;

  /** `team.revision` has been raised by one already, which is what locks it. `userId` is null for the server. */
  constructor(
    readonly parts: Parts,
    readonly trx: Db,
    public team: TeamRow,
    readonly userId: string | null,
  ) {
    this.now = parts.clock();
    const author = { teamId: team.id, changedBy: userId, changedAt: new Date(this.now).toISOString() };
    this.history = new HistoryRecorder(trx, author, () => this.nextRevision);
  }

  /** The revision of the last change so far. */
  get revision(): number {
    return this.nextRevision - 1;
  }

  private get nextRevision(): number {
    return this.team.revision + this.earlierRevisions + this.changes.length;
  }

  /** Later than the last, also when the clock stands still or goes back. */
  private stampAfter(previous: string): string {
    return new Date(Math.max(this.now, Date.parse(previous) + 1)).toISOString();
  }

  private noteSaved<K extends Kind>(kind: K, record: RecordOf<K>): RecordOf<K> {
    this.changes.push({ type: `${kind}.updated`, revision: this.nextRevision, record } as Change);
    return record;
  }

  private stamped<K extends Kind>(id: string, fields: Fields[K]): RecordOf<K> {
    const at = new Date(this.now).toISOString();
    const stored: Stored = { id, teamId: this.team.id, createdAt: at, updatedAt: at, updatedBy: this.userId };
    return { ...stored, ...fields } as RecordOf<K>;
  }

  private async store<K extends Kind>(kind: K, records: readonly RecordOf<K>[]): Promise<void> {
    await insertRecords(this.trx, kind, records);
    for (const record of records) {
      this.history.created(kind, record);
      this.noteSaved(kind, record);
    }
  }

  async insert<K extends Kind>(kind: K, id: string, fields: Fields[K]): Promise<RecordOf<K>> {
    const record = this.stamped<K>(id, fields);
    await this.store(kind, [record]);
    return record;
  }

  async insertAll<K extends Kind>(
    kind: K,
    all: readonly { id: string; fields: Fields[K] }[],
  ): Promise<RecordOf<K>[]> {
    const records = all.map(({ id, fields }) => this.stamped<K>(id, fields));
    await this.store(kind, records);
    return records;
  }

  /** Stores deleted records again, under their own ids and with new versions. */
  async putBack<K extends Kind>(kind: K, deleted: readonly RecordOf<K>[]): Promise<void> {
    const records = deleted.map((record) => ({
      ...record,
      updatedAt: this.stampAfter(record.updatedAt),
      updatedBy: this.userId,
    }));
    await insertRecords(this.trx, kind, records);
    for (const record of records) {
      this.history.restored(kind, record);
      this.noteSaved(kind, record);
    }
  }

  async update<K extends Kind>(
    kind: K,
    before: RecordOf<K>,
    fields: Partial<Fields[K]>,
  ): Promise<RecordOf<K>> {
    const record = {
      ...before,
      ...fields,
      updatedAt: this.stampAfter(before.updatedAt),
      updatedBy: this.userId,
    };
    await updateRecord(this.trx, kind, before, record);
    this.history.edited(kind, before, record);
    return this.noteSaved(kind, record);
  }

  /** The same edit to any number of records, in a few statements. */
  async updateAll<K extends Kind>(kind: K, where: Where, fields: Partial<Fields[K]>): Promise<void> {
    const previous = await lastUpdate(this.trx, kind, where);
    if (previous === null) return;
    await this.history.editingAll(kind, where, fields);
    await this.storeChanges();
    this.earlierRevisions += this.changes.splice(0).length;
    this.storedChanges = 0;
    const stamped = { ...fields, updatedAt: this.stampAfter(previous), updatedBy: this.userId };
    this.earlierRevisions += await updateRecords(this.trx, kind, where, stamped, this.revision);
  }

  async delete(kind: Kind, id: string): Promise<void> {
    await deleteRecord(this.trx, kind, id);
    this.changes.push({ type: `${kind}.deleted`, revision: this.nextRevision, id });
  }

  async deleteAll(kind: Kind, where: Where): Promise<void> {
    const ids = await listIds(this.trx, kind, where);
    if (ids.length > 0) await deleteRecords(this.trx, kind, where);
    for (const id of ids) this.changes.push({ type: `${kind}.deleted`, revision: this.nextRevision, id });
  }

  /** Call it last, with no columns if only the members changed. */
  async updateTeam(columns: Partial<Omit<TeamRow, "id" | "revision">> = {}): Promise<Team> {
    const changed = { ...columns, updatedAt: this.stampAfter(this.team.updatedAt) };
    await this.trx.updateTable("teams").set(changed).where("id", "=", this.team.id).execute();
    this.team = { ...this.team, ...changed };
    const record = await describeWholeTeam(this.parts, this.trx, this.team);
    this.changes.push({ type: "team.updated", revision: this.nextRevision, record });
    return teamSeenBy(record, this.userId);
  }

  /** As the writer may see it. */
  async describeTeam(): Promise<Team> {
    return teamSeenBy(await describeWholeTeam(this.parts, this.trx, this.team), this.userId);
  }

  /** Puts the changes so far into the feed, which is where ids and deletions are looked up. */
  async storeChanges(): Promise<void> {
    // The feed keeps a record's last change, and PostgreSQL refuses to set one row twice in a statement.
    const byId = new Map<string, ChangeRow>();
    for (const change of this.changes.slice(this.storedChanges)) {
      const row = toChangeRow(this.team.id, change);
      byId.set(row.id, row);
    }
    this.storedChanges = this.changes.length;
    const rows = [...byId.values()];
    const [only] = rows;
    if (only && rows.length === 1) await storeOneChange(this.trx, only);
    else for (const group of inGroups(rows)) await storingChanges(this.trx, group).execute();
  }

  async finish(): Promise<void> {
    const { revision } = this;
    if (revision !== this.team.revision) {
      await this.trx.updateTable("teams").set({ revision }).where("id", "=", this.team.id).execute();
    }
    await this.storeChanges();
    await this.history.store();
  }
}
