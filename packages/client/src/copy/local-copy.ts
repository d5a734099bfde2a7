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
import type { DeviceStore } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";
import { canShow, type Cursor, cursorAfter, firstScreenKinds, lateKinds } from "./cursor";
import { subjectOf } from "./entries";
import { upgradeCopy } from "./older-store";
import { type Author, layOver } from "./overlay";
import { Reader } from "./reader";
import { type Memory, readJson, storePage } from "./stored-copy";
import { Table } from "./table";

const rowKinds = kindNames.filter((kind) => kinds[kind].row);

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
  /** The pages that have been taken and are still on their way to the disk. */
  private storing: Promise<void> = Promise.resolve();
  private hasOtherTab = false;
  private readonly reader: Reader;

  /** `onChange` is called for what changes while no call is waiting for it. */
  constructor(
    private readonly store: DeviceStore,
    private readonly layout: TeamLayout,
    readonly author: Author,
    private readonly onChange: () => void,
  ) {
    this.reader = new Reader(store, layout, {
      onRecord: (kind, record) => this.confirm(kind, record.id, record),
      onKind: () => {
        this.markLoaded();
        onChange();
      },
      onMatches: (matchIds) => {
        for (const kind of lateKinds) this.table(kind).markWholeUnder(matchIds);
        onChange();
      },
    });
  }

  /** The account is a viewer, as far as the device has heard. */
  get isReadOnly(): boolean {
    return this.team !== undefined && isViewer(this.team, this.author.userId);
  }

  table<K extends Kind>(kind: K): Table<K> {
    return this.tables.get(kind) as Table<K>;
  }

  /** Whether the feed has confirmed a record of any kind with this id, and not deleted it. */
  holds(id: string): boolean {
    return kindNames.some((kind) => this.table(kind).confirmed.has(id));
  }

  /** Resolves before the late kinds are read, so that neither the first screen nor a save waits for years of them. */
  async load(): Promise<void> {
    const { store, layout } = this;
    // The cursor is asked for first: the feed replays harmlessly whatever another tab stores meanwhile.
    const [cursor, team, lost] = await Promise.all([
      readJson<Cursor>(store, layout.cursor),
      readJson<Team>(store, layout.team),
      store.get(layout.lost),
      this.reader.readFirstScreen(),
    ]);
    // On a full device the team must still open. The upgrade is tried again before a page is stored.
    const upgraded = cursor && !cursor.format && (await upgradeCopy(store, layout, cursor).catch(() => {}));
    this.cursor = upgraded || cursor;
    this.team = team;
    this.isLost = lost !== undefined;
    this.markLoaded();
    this.lateRead = this.reader.readLate();
  }

  hasLoaded(needed: readonly Kind[]): boolean {
    return needed.every((kind) => this.table(kind).view().loaded);
  }

  /** Resolves once the late kinds have been read from the store too. Call it after `load`. */
  whenRead(): Promise<void> {
    return this.lateRead;
  }

  /** Reads a match's records of the late kinds ahead of the rest. It can do nothing during the first sync. */
  async readUnder(matchId: string): Promise<void> {
    const isWhole = lateKinds.every((kind) => this.table(kind).view().isWholeUnder(matchId));
    if (isWhole || !this.cursor?.complete) return;
    await (this.cursor.format ? this.reader.readAhead(matchId) : this.lateRead);
  }

  /** Only the feed confirms records, so an answer that arrives late can never undo or revive one. */
  async follow(since: number, page: ChangePage): Promise<void> {
    const before = this.cursor;
    if (canShow(before) || (before && page.part !== "first")) {
      await this.finishStoring();
      await this.storePage(since, page);
      return this.take(page);
    }
    // The first screen does not wait for the disk, since the server can send it again.
    this.storing = this.storing.then(() => this.storePage(since, page));
    // Its failure is met in `finishStoring`.
    this.storing.catch(() => {});
    this.take(page);
    if (!canShow(this.cursor)) return;
    this.onChange();
    await this.finishStoring();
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
        for (const row of this.table(rowKind).heldUnder(recordId)) this.refresh(rowKind, row.id);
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

  /** If pages that were taken ahead of the disk could not be stored, the first sync begins again. */
  private async finishStoring(): Promise<void> {
    try {
      await this.storing;
    } catch (error) {
      this.storing = Promise.resolve();
      this.cursor = undefined;
      this.markLoaded();
      throw error;
    }
  }

  private take(page: ChangePage): void {
    if (this.cursor?.epoch !== page.epoch) this.forgetConfirmed();
    for (const change of page.changes) {
      const { kind, id } = subjectOf(change);
      const record = "record" in change ? change.record : undefined;
      this.reader.passOver(id);
      if (kind === "team") this.team = record as Team;
      else if (isKind(kind)) this.confirm(kind, id, record as RecordOf<Kind> | undefined);
    }
    this.cursor = cursorAfter(page, this.cursor);
    this.markLoaded();
  }

  private async storePage(since: number, page: ChangePage): Promise<void> {
    const memory: Memory = {
      isWhole: this.reader.isDone && !this.hasOtherTab,
      find: (kind, id) => this.table(kind).confirmed.get(id),
      // A queued deletion hides a confirmed record.
      mayHoldUnder: (kind, matchId) => this.queued.size > 0 || this.table(kind).heldUnder(matchId).length > 0,
    };
    if (await storePage(this.store, this.layout, { since, page }, memory)) this.hasOtherTab = true;
  }

  private markLoaded(): void {
    for (const kind of firstScreenKinds) this.table(kind).setLoaded(canShow(this.cursor));
    for (const kind of lateKinds)
      this.table(kind).setLoaded(this.reader.hasRead(kind) && this.cursor?.complete === true);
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
