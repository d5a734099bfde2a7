import {
  changedFields,
  type ConfirmedCuts,
  fieldNames,
  type Fields,
  type Kind,
  type KindedRecord,
  kinds,
  kindsUnder,
  type Match,
  parentFields,
  parentOfRecord,
  pickFields,
  type RecordOf,
} from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { planAttempt } from "./attempt";
import { shownUnder } from "./deletion";
import { guardPlan } from "./plan-guard";
import type { Queue } from "./queue";
import { salvage } from "./salvage";
import {
  creationOf,
  type Essentials,
  isSave,
  isTo,
  isWithin,
  type PhotoFile,
  untried,
  writableFields,
  type Write,
} from "./write";

export interface Save<K extends Kind = Kind> {
  kind: K;
  /** The record as it was when the user began to edit; left out for a new one. Only what differs is sent. */
  from?: RecordOf<K> | undefined;
  to: Fields[K];
  /** For a new record that others in the same `saveAll` refer to. */
  id?: string;
  /** The user has looked the whole record over, so what the server refused is sent again as it now stands. */
  isReviewed?: boolean;
  confirmedCuts?: ConfirmedCuts | undefined;
  file?: PhotoFile;
}

/** Everything that a user can do to a team's records. Each call resolves once the device has it on disk. */
export class Editor {
  constructor(
    private readonly queue: Queue,
    private readonly copy: LocalCopy,
    private readonly newId: () => string,
    private readonly onQueued: () => void,
    private readonly loadUnder: (matchId: string) => Promise<void>,
  ) {}

  /** Resolves to the record's id. Rejects with a `PlanLimitError` past a limit of the free plan. */
  async save<K extends Kind>(save: Save<K>): Promise<string> {
    const write = this.writeFor(save);
    await this.enqueue([write]);
    return write.recordId;
  }

  /** Queued all or none, and sent in one transaction. If the server refuses one, the others go again without it. */
  async saveAll(saves: readonly Save[], removals: readonly KindedRecord[] = []): Promise<void> {
    const save = this.newId();
    const writes = [
      ...removals.map((one) => this.deletionOf(one)),
      ...saves.map((one) => this.writeFor(one)),
    ];
    await this.enqueue(writes.map((write) => ({ ...write, save })));
  }

  /**
   * Resolves to the deletion, for `undo`. Give `undoMs` where Undo is offered: photos that were never uploaded and
   * refused edits cannot go to the bin, so they stay on the device for that long.
   */
  async remove<K extends Kind>(kind: K, record: RecordOf<K>, undoMs?: number): Promise<Write> {
    // Without the rows and moments under it, the deletion would later take them for a teammate's unseen work.
    if (!this.copy.hasLoaded(kindsUnder(kind).map(({ child }) => child))) await this.loadUnder(record.id);
    const discardsSome = this.writesWithin(record.id).some(
      (write) => write.file ?? (write.refusal && isSave(write)),
    );
    const write = { ...this.deletionOf({ kind, record }), heldMs: discardsSome ? undoMs : undefined };
    await this.queue.change({ add: [write] });
    this.onQueued();
    return write;
  }

  /** Takes back a deletion that has not left the device, and otherwise queues a restore behind it. */
  async undo({ id, kind, recordId, seen, contents }: Write): Promise<void> {
    const unsent = this.queue.writes.filter((write) => write.id === id && write.heldMs && !write.attempt);
    if (unsent.length === 0 || !(await this.queue.change({ remove: unsent }))) {
      const restore = { kind, recordId, seen, seenVersion: null, changes: {}, contents };
      await this.queue.change({ add: [this.stamp({ ...restore, action: "restore" })] });
    }
    this.onQueued();
  }

  /** Oldest first. */
  refusedSaves<K extends Kind>(kind: K, id: string): Write<K>[] {
    return this.queue.writes.filter(
      (write): write is Write<K> =>
        isTo(kind, write) && write.recordId === id && isSave(write) && Boolean(write.refusal),
    );
  }

  async retry(refused: readonly Write[]): Promise<void> {
    await this.queue.change({ remove: refused, add: refused.map(untried) });
    this.onQueued();
  }

  /** The unsent writes to a record and to what is under it. */
  writesWithin(recordId: string): Write[] {
    return this.queue.writes.filter((write) => isWithin(write, recordId));
  }

  async discard(writes: readonly Write[]): Promise<void> {
    await this.queue.change({ remove: writes });
    this.onQueued();
  }

  /** Makes a new record of the unsent writes to a deleted one and under it. Null if that is done already. */
  async saveAsNew(deletedId: string): Promise<string | null> {
    const unsent = this.writesWithin(deletedId);
    const newId = this.newId();
    const add = salvage(unsent, deletedId).map(({ kind, fields, file }) => {
      const parent = parentOfRecord<Kind>(kind, fields);
      const isUnder = parent?.id === deletedId;
      const moved: Fields[Kind] = isUnder ? { ...fields, [parentFields[parent.kind]]: newId } : fields;
      return {
        ...this.stamp(creationOf<Kind>(kind, isUnder ? this.idFor<Kind>(kind, moved) : newId, moved)),
        file,
      };
    });
    if (add.length === 0 || !(await this.queue.change({ remove: unsent, add }))) return null;
    this.onQueued();
    return newId;
  }

  private async enqueue(writes: readonly Write[]): Promise<void> {
    const effective = writes.filter((write) => !isSave(write) || Object.keys(write.changes).length > 0);
    guardPlan(effective.filter(isSave), this.copy);
    await this.queue.change({
      add: effective.map((write, index) => (index === 0 && isSave(write) ? this.readied(write) : write)),
    });
    this.onQueued();
  }

  /** A write with none ahead of it is stored ready to send, which saves the sender a trip to the disk. */
  private readied(write: Write): Write {
    if (this.queue.writes.length > 0 || write.file || !this.copy.table(write.kind).view().loaded)
      return write;
    return { ...write, attempt: planAttempt(write, this.copy.recordBefore(write), this.copy.author.userId) };
  }

  private writeFor<K extends Kind>({
    kind,
    from,
    to,
    id,
    isReviewed,
    confirmedCuts,
    file,
  }: Save<K>): Write<K> {
    const after = kinds[kind].schema.parse(to);
    const match = this.matchOver(kind, after);
    // Two people may each start the same row, so even a new one sends only what was entered.
    const start = from ? writableFields(kind, from) : match && kinds[kind].row?.blank(after, match);
    const refused = isReviewed && from ? this.refusedSaves(kind, from.id) : [];
    const resent = fieldNames(kind).filter((name) => refused.some(({ changes }) => name in changes));
    return this.stamp({
      kind,
      recordId: from?.id ?? id ?? this.idFor(kind, after),
      action: from ? "edit" : "create",
      seen: start ?? after,
      seenVersion: from?.updatedAt || null,
      changes: start ? pickFields(after, [...changedFields(kind, start, after), ...resent]) : after,
      match: match && writableFields("match", match),
      confirmedCuts,
      file,
    });
  }

  private deletionOf({ kind, record }: KindedRecord): Write {
    return this.stamp<Kind>({
      kind,
      recordId: record.id,
      action: "delete",
      seen: writableFields(kind, record),
      seenVersion: null,
      changes: {},
      contents: [{ kind, record }, ...shownUnder(this.copy, kind, record.id)],
    });
  }

  private matchOver<K extends Kind>(kind: K, fields: Fields[K]): Match | undefined {
    const parent = parentOfRecord(kind, fields);
    return parent?.kind === "match" ? this.copy.table("match").view().lastSeen(parent.id) : undefined;
  }

  private idFor<K extends Kind>(kind: K, fields: Fields[K]): string {
    return kinds[kind].row?.idOf(fields) ?? this.newId();
  }

  private stamp<K extends Kind>(essentials: Essentials<K>): Write<K> {
    return {
      id: this.newId(),
      position: this.queue.nextPosition(),
      queuedAt: new Date().toISOString(),
      ...essentials,
    };
  }
}
