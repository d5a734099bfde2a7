import {
  changedFields,
  changesKeptPerRecord,
  defaultsOf,
  fieldNames,
  type Fields,
  type HistoryEntry,
  type Kind,
  parentOfRecord,
  pickFields,
  type RecordOf,
  sameValue,
} from "@ysr/rules";
import { sql } from "kysely";
import type { Where } from "../../database/record-rows";
import { groupsByValues } from "../../database/records";
import { statement } from "../../database/statement";
import type { Db, HistoryRow } from "../../database/tables";
import { type HistoryTable, historyTableOf, historyTables } from "./tables";

/**
 * One write in this many drops old changes, so that the others need a single statement. It is prime, so that
 * matches that are edited by turns all meet it.
 */
const trimEvery = 53;

const columns = [
  "teamId",
  "revision",
  "kind",
  "action",
  "changedBy",
  "changedAt",
  "before",
  "after",
] as const satisfies (keyof HistoryRow)[];
const allColumns = [...columns, "matchId", "recordId"] as const;

const insertInto = {
  history: statement((db, row: HistoryRow) => db.insertInto("history").values(row)),
  statHistory: statement((db, row: HistoryRow) => db.insertInto("statHistory").values(row)),
};

type Values = Pick<HistoryEntry, "action"> & Partial<Pick<HistoryEntry, "before" | "after">>;

/** Gathers what one write does to matches and the records under them, and stores it when the write ends. */
export class HistoryRecorder {
  private readonly noted: [HistoryTable, HistoryRow][] = [];
  private readonly restoredMatches = new Set<string>();

  constructor(
    private readonly trx: Db,
    private readonly author: Pick<HistoryRow, "teamId" | "changedBy" | "changedAt">,
    private readonly nextRevision: () => number,
  ) {}

  created<K extends Kind>(kind: K, record: RecordOf<K>): void {
    const defaults = new Map(defaultsOf(kind));
    const entered = fieldNames(kind).filter(
      (name) => name !== "matchId" && !sameValue(record[name], defaults.get(name)),
    );
    this.note(kind, record, { action: "create", after: pickFields<K>(record, entered) });
  }

  edited<K extends Kind>(kind: K, before: RecordOf<K>, after: RecordOf<K>): void {
    const names = changedFields<K>(kind, before, after);
    if (names.length === 0) return;
    this.note(kind, after, {
      action: "edit",
      before: pickFields<K>(before, names),
      after: pickFields<K>(after, names),
    });
  }

  deleted<K extends Kind>(kind: K, record: RecordOf<K>): void {
    this.note(kind, record, { action: "delete" });
  }

  /** What comes back with its match is not listed apart. */
  restored<K extends Kind>(kind: K, record: RecordOf<K>): void {
    if (!this.restoredMatches.has(matchIdOf(kind, record) ?? ""))
      this.note(kind, record, { action: "restore" });
    if (kind === "match") this.restoredMatches.add(record.id);
  }

  /** Call it before the same edit is made to many records. It takes a statement for each value that they had. */
  async editingAll<K extends Kind>(kind: K, where: Where, after: Partial<Fields[K]>): Promise<void> {
    const table = historyTableOf[kind];
    if (!table) return;
    const matchId = kind === "match" ? "id" : "matchId";
    for (const { values, records } of await groupsByValues(this.trx, kind, where, Object.keys(after))) {
      if (sameValue(values, after)) continue;
      const row = this.rowFor(kind, { action: "edit", before: values, after });
      const copies = records.select([
        ...columns.map((name) => sql.val(row[name]).as(name)),
        sql.ref(matchId).as("matchId"),
        sql.ref("id").as("recordId"),
      ]);
      await this.trx.insertInto(table).columns(allColumns).expression(copies).execute();
    }
  }

  /** For a match or a record under one that is deleted for good. Of the latter, who deleted it stays. */
  async erase(id: string, parentId: string | null): Promise<void> {
    await this.store();
    for (const table of historyTables) {
      await this.trx
        .deleteFrom(table)
        .where("teamId", "=", this.author.teamId)
        .where("matchId", "=", parentId ?? id)
        .$if(parentId !== null, (query) => query.where("recordId", "=", id).where("action", "!=", "delete"))
        .execute();
    }
  }

  async store(): Promise<void> {
    const noted = this.noted.splice(0);
    for (const [table, row] of noted) await insertInto[table](this.trx, row);
    for (const [table, row] of noted) {
      if (row.action !== "create" && row.revision % trimEvery === 0) await this.trim(table, row);
    }
  }

  /** Drops the changes of a match that are not among the newest of their record. */
  private async trim(table: HistoryTable, { teamId, matchId }: HistoryRow): Promise<void> {
    const ofMatch = sql`"teamId" = ${teamId} and "matchId" = ${matchId}`;
    await sql`delete from ${sql.table(table)} where ${ofMatch} and (revision, "recordId") in (
      select revision, "recordId" from (
        select revision, "recordId", row_number() over (partition by "recordId" order by revision desc) as age
        from ${sql.table(table)} where ${ofMatch}
      ) as aged where age > ${changesKeptPerRecord})`.execute(this.trx);
  }

  private note<K extends Kind>(kind: K, record: RecordOf<K>, values: Values): void {
    const table = historyTableOf[kind];
    const matchId = matchIdOf(kind, record);
    if (table && matchId)
      this.noted.push([table, { ...this.rowFor(kind, values), matchId, recordId: record.id }]);
  }

  private rowFor(
    kind: Kind,
    { action, before = {}, after = {} }: Values,
  ): Omit<HistoryRow, "matchId" | "recordId"> {
    return {
      ...this.author,
      revision: this.nextRevision(),
      kind,
      action,
      before: JSON.stringify(before),
      after: JSON.stringify(after),
    };
  }
}

function matchIdOf<K extends Kind>(kind: K, record: RecordOf<K>): string | null {
  if (kind === "match") return record.id;
  const parent = parentOfRecord<K>(kind, record);
  return parent?.kind === "match" ? parent.id : null;
}
