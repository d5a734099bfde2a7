import {
  blankStat,
  changedFields,
  type ConfirmedCuts,
  fieldNames,
  type Fields,
  type Kind,
  kindNames,
  kinds,
  type Match,
  pickFields,
  type RecordOf,
  statId,
} from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { planAttempt } from "./attempt";
import { guardPlan } from "./plan-guard";
import type { Queue } from "./queue";
import { salvage } from "./salvage";
import { isTo, isWithin, type PhotoFile, untried, type Write } from "./write";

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

type Essentials<K extends Kind> = Omit<Write<K>, "id" | "position" | "queuedAt">;

function writableFields<K extends Kind>(kind: K, record: Fields[K]): Fields[K] {
  return pickFields(record, fieldNames(kind)) as Fields[K];
}

/** Two people may each start the same stats row, so even a new one sends only what was entered. */
function blankFor<K extends Kind>(fields: Fields[K], match: Match | undefined): Fields[K] | undefined {
  return "periods" in fields && match ? { ...fields, ...blankStat(match, fields.playerId) } : undefined;
}

/** Everything that a user can do to a team's records. Each call resolves once the device has it on disk. */
export class Editor {
  constructor(
    private readonly queue: Queue,
    private readonly copy: LocalCopy,
    private readonly newId: () => string,
    private readonly onQueued: () => void,
  ) {}

  /** Resolves to the record's id. Rejects with a `PlanLimitError` past a limit of the free plan. */
  async save<K extends Kind>(save: Save<K>): Promise<string> {
    const write = this.writeFor(save);
    await this.enqueue([write]);
    return write.recordId;
  }

  /** All or none. */
  async saveAll<K extends Kind>(saves: readonly Save<K>[]): Promise<void> {
    await this.enqueue(saves.map((save) => this.writeFor(save)));
  }

  async remove<K extends Kind>(kind: K, record: RecordOf<K>): Promise<void> {
    const seen = writableFields(kind, record);
    const write = this.stamp({
      kind,
      recordId: record.id,
      action: "delete",
      seen,
      seenVersion: null,
      changes: {},
    });
    await this.queue.change({ add: [write] });
    this.onQueued();
  }

  /** Oldest first. */
  refusedSaves<K extends Kind>(kind: K, id: string): Write<K>[] {
    return this.queue.writes.filter(
      (write): write is Write<K> =>
        isTo(kind, write) && write.recordId === id && write.action !== "delete" && Boolean(write.refusal),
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

  /** Makes a new match of the unsent edits, links, stats and photos of a deleted one. Null if that is done already. */
  async saveAsNewMatch(deletedId: string): Promise<string | null> {
    const unsent = this.writesWithin(deletedId);
    const matchId = this.newId();
    const add = salvage(unsent, deletedId).map(({ kind, fields, file }) => {
      const moved = "matchId" in fields ? { ...fields, matchId } : fields;
      return { ...this.creation(kind, kind === "match" ? matchId : this.idFor(moved), moved), file };
    });
    if (add.length === 0 || !(await this.queue.change({ remove: unsent, add }))) return null;
    this.onQueued();
    return matchId;
  }

  /** Queues every confirmed record as a new one, ahead of the edits that wait. A photo has no file to send. */
  async queueCopy(): Promise<void> {
    const creating = this.queue.writes.filter(({ action }) => action === "create");
    const queued = new Set(creating.map((write) => write.recordId));
    const add: Write[] = [];
    for (const kind of kindNames.filter((name) => name !== "photo")) {
      for (const [recordId, record] of this.copy.table(kind).confirmed) {
        if (queued.has(recordId)) continue;
        const write = this.creation(kind, recordId, writableFields(kind, record));
        // The server has none of the versions that this copy knows.
        add.push({ ...write, position: add.length, isCopy: true, attempt: { basedOn: null, notice: null } });
      }
    }
    await this.queue.change({ add });
  }

  private async enqueue(writes: readonly Write[]): Promise<void> {
    const effective = writes.filter((write) => Object.keys(write.changes).length > 0);
    guardPlan(effective, this.copy);
    await this.queue.change({
      add: effective.map((write, index) => (index === 0 ? this.readied(write) : write)),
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
    const match = this.matchOver(after);
    const start = from ? writableFields(kind, from) : blankFor(after, match);
    const refused = isReviewed && from ? this.refusedSaves(kind, from.id) : [];
    const resent = fieldNames(kind).filter((name) => refused.some(({ changes }) => name in changes));
    return this.stamp({
      kind,
      recordId: from?.id ?? id ?? this.idFor(after),
      action: from ? "edit" : "create",
      seen: start ?? after,
      seenVersion: from?.updatedAt || null,
      changes: start ? pickFields(after, [...changedFields(kind, start, after), ...resent]) : after,
      match: match && writableFields("match", match),
      confirmedCuts,
      file,
    });
  }

  private creation<K extends Kind>(kind: K, recordId: string, fields: Fields[K]): Write<K> {
    return this.stamp({ kind, recordId, action: "create", seen: fields, seenVersion: null, changes: fields });
  }

  private matchOver(fields: Fields[Kind]): Match | undefined {
    return "matchId" in fields
      ? this.copy
          .table("match")
          .view()
          .lastSeen(fields.matchId ?? "")
      : undefined;
  }

  private idFor(fields: Fields[Kind]): string {
    return "periods" in fields ? statId(fields) : this.newId();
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
