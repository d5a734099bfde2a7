import {
  type ChangePage,
  fillDefaults,
  groupBy,
  isKind,
  isViewer,
  type Kind,
  kindNames,
  kinds,
  type RecordOf,
  type Team,
} from "@ysr/rules";
import type { Write } from "../queue/write";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";
import { type Author, layOver } from "./overlay";
import { type Cursor, cursorAfter, readJson, recordsIn, rowKinds, storePage, subjectOf } from "./stored-copy";
import { Table } from "./table";

const entriesPerPage = 1000;
// Late kinds are read while the app is in use, so a page must not hold up a tap. An entry can hold a match's rows.
const lateEntriesPerPage = 500;
const rowEntriesPerPage = 50;

export const firstScreenKinds = kindNames.filter((kind) => !kinds[kind].loadsLate);
const lateKinds = kindNames.filter((kind) => kinds[kind].loadsLate);

/** A team on this device: the records that the change feed confirmed, with the queue laid over them. */
export class LocalCopy {
  team: Team | undefined;
  cursor: Cursor | undefined;
  /** The server was restored from a backup without this team, or without this account in it. */
  isLost = false;
  private readonly tables = new Map<Kind, Table<Kind>>(kindNames.map((kind) => [kind, new Table(kind)]));
  private queued = new Map<string, Write[]>();
  /** What a queued Undo will bring back, shown until the feed has it again. */
  private returning = new Map<string, RecordOf<Kind>>();
  private lateRead: Promise<void> = Promise.resolve();
  /** The records that the feed has changed while the late kinds are read. A page of the store may be older. */
  private followedMeanwhile: Set<string> | undefined;

  constructor(
    private readonly store: DeviceStore,
    private readonly layout: TeamLayout,
    readonly author: Author,
  ) {}

  /** The account is a viewer, as far as the device has heard. */
  get isReadOnly(): boolean {
    return this.team !== undefined && isViewer(this.team, this.author.userId);
  }

  table<K extends Kind>(kind: K): Table<K> {
    return this.tables.get(kind) as Table<K>;
  }

  /** Resolves before the late kinds are read, so that neither the first screen nor a save waits for years of them. */
  async load(onProgress: () => void): Promise<void> {
    // The cursor is read first: the feed replays harmlessly whatever another tab stores meanwhile.
    this.cursor = await readJson<Cursor>(this.store, this.layout.cursor);
    this.team = await readJson<Team>(this.store, this.layout.team);
    this.isLost = (await this.store.get(this.layout.lost)) !== undefined;
    await Promise.all(firstScreenKinds.map((kind) => this.loadKind(kind, entriesPerPage)));
    this.lateRead = this.loadLateKinds(onProgress);
    onProgress();
  }

  hasRead(needed: readonly Kind[]): boolean {
    return needed.every((kind) => this.table(kind).view().loaded);
  }

  /** Resolves once the late kinds have been read too. Call it after `load`. */
  whenRead(): Promise<void> {
    return this.lateRead;
  }

  /** Only the feed confirms records, so an answer that arrives late can never undo or revive one. */
  async follow(since: number, page: ChangePage): Promise<void> {
    await storePage(this.store, this.layout, since, page);
    if (this.cursor?.epoch !== page.epoch) this.forgetConfirmed();
    for (const change of page.changes) {
      const { kind, id } = subjectOf(change);
      const record = "record" in change ? change.record : undefined;
      this.followedMeanwhile?.add(id);
      if (kind === "team") this.team = record as Team;
      else if (isKind(kind)) this.confirm(kind, id, record as RecordOf<Kind> | undefined);
    }
    this.cursor = cursorAfter(page, this.cursor);
  }

  /** Stored, so that neither a lost signal nor a restart hides that this may be the team's only copy. */
  async markLost(isLost: boolean): Promise<void> {
    if (isLost === this.isLost) return;
    await this.store.commit(isLost ? { put: [[this.layout.lost, "true"]] } : { delete: [this.layout.lost] });
    this.isLost = isLost;
  }

  showQueue(writes: readonly Write[], touched: readonly Write[]): void {
    this.queued = groupBy(writes, (write) => write.recordId);
    const restores = writes.filter(({ action, refusal }) => action === "restore" && !refusal);
    this.returning = new Map(
      restores.flatMap(({ contents = [] }) => contents.map(({ record }) => [record.id, record] as const)),
    );
    for (const { kind, recordId, contents = [] } of touched) {
      for (const one of contents) if (isKind(one.kind)) this.refresh(one.kind, one.record.id);
      this.refresh(kind, recordId);
      for (const rowKind of rowKinds) {
        for (const row of this.table(rowKind).view().under(recordId)) this.refresh(rowKind, row.id);
      }
    }
  }

  /** The confirmed record with those of the user's own writes that come before this one. */
  recordBefore<K extends Kind>(
    write: Pick<Write<K>, "kind" | "recordId" | "position">,
  ): RecordOf<K> | undefined {
    const confirmed = this.table(write.kind).confirmed.get(write.recordId);
    const earlier = this.writesAffecting(write.kind, write.recordId).filter(
      ({ position }) => position < write.position,
    );
    return confirmed && layOver(write.kind, confirmed, earlier, this.author);
  }

  private async loadLateKinds(onProgress: () => void): Promise<void> {
    this.followedMeanwhile = new Set();
    for (const kind of lateKinds) {
      await this.loadKind(kind, kinds[kind].row ? rowEntriesPerPage : lateEntriesPerPage);
      onProgress();
    }
    this.followedMeanwhile = undefined;
  }

  private async loadKind(kind: Kind, limit: number): Promise<void> {
    const pageAfter = (after: string | undefined): Promise<Entry[]> =>
      this.store.list(this.layout.records(kind), { after, limit });
    for (let next: Promise<Entry[]> | undefined = pageAfter(undefined); next;) {
      const entries: Entry[] = await next;
      // The store reads the next page while this one is parsed.
      next = entries.length < limit ? undefined : pageAfter(entries.at(-1)?.[0]);
      for (const [, entry] of entries) {
        for (const record of recordsIn<RecordOf<Kind>>(entry))
          if (!this.followedMeanwhile?.has(record.id)) this.confirm(kind, record.id, record);
      }
    }
    this.table(kind).markLoaded();
  }

  private forgetConfirmed(): void {
    for (const [kind, table] of this.tables)
      for (const id of table.confirmed.keys()) this.confirm(kind, id, undefined);
  }

  private confirm(kind: Kind, id: string, record: RecordOf<Kind> | undefined): void {
    const { confirmed } = this.table(kind);
    if (record) confirmed.set(id, fillDefaults(kind, record));
    else confirmed.delete(id);
    this.refresh(kind, id);
  }

  private refresh(kind: Kind, id: string): void {
    const table = this.table(kind);
    const confirmed = table.confirmed.get(id);
    table.show(
      id,
      this.queued.size > 0
        ? layOver(kind, confirmed ?? this.returning.get(id), this.writesAffecting(kind, id), this.author)
        : confirmed,
    );
  }

  private writesAffecting(kind: Kind, id: string): Write[] {
    const own = this.queued.get(id) ?? [];
    const { row } = kinds[kind];
    const toMatch = row && this.queued.get(row.matchIdOf(id));
    return toMatch ? [...own, ...toMatch].sort((a, b) => a.position - b.position) : own;
  }
}
