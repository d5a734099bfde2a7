import type { Kind, RecordOf } from "@ysr/rules";
import type { DeviceStore } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";
import { sharedRuns } from "../sync/turns";
import { firstScreenKinds, lateKinds } from "./cursor";
import { readEntries, recordsIn } from "./entries";

interface Listener {
  onRecord(kind: Kind, record: RecordOf<Kind>): void;
  /** A late kind has been read to its end. */
  onKind(): void;
  /** All the records of these matches have been read, ahead of the rest. */
  onMatches(matchIds: readonly string[]): void;
}

/** Reads a team's stored records once: the first screen's kinds, and then the late ones. */
export class Reader {
  private readonly read = new Set<Kind>();
  /** The records that the feed has changed during the reading. The store's answer may be older. */
  private readonly followed = new Set<string>();
  private readonly wanted = new Set<string>();
  private readonly readWanted = sharedRuns(() => this.readMatches());

  constructor(
    private readonly store: DeviceStore,
    private readonly layout: TeamLayout,
    private readonly listener: Listener,
  ) {}

  hasRead(kind: Kind): boolean {
    return this.read.has(kind);
  }

  get isDone(): boolean {
    return lateKinds.every((kind) => this.read.has(kind));
  }

  async readFirstScreen(): Promise<void> {
    await Promise.all(firstScreenKinds.map((kind) => this.readKind(kind)));
  }

  async readLate(): Promise<void> {
    for (const kind of lateKinds) {
      await this.readKind(kind);
      this.listener.onKind();
    }
    this.followed.clear();
  }

  /** Matches that are asked for together, as by the rows of a list, are reported together. */
  readAhead(matchId: string): Promise<void> {
    this.wanted.add(matchId);
    return this.readWanted();
  }

  passOver(recordId: string): void {
    if (!this.isDone) this.followed.add(recordId);
  }

  private async readMatches(): Promise<void> {
    const matchIds = [...this.wanted];
    this.wanted.clear();
    const reads = lateKinds.flatMap((kind) =>
      matchIds.map(async (matchId) => {
        const entry = this.hasRead(kind)
          ? undefined
          : await this.store.get(this.layout.records(kind) + matchId);
        if (entry && !this.hasRead(kind)) this.take(kind, entry);
      }),
    );
    await Promise.all(reads);
    if (!this.isDone) this.listener.onMatches(matchIds);
  }

  private async readKind(kind: Kind): Promise<void> {
    await readEntries(this.store, this.layout, kind, (entry) => this.take(kind, entry));
    this.read.add(kind);
  }

  private take(kind: Kind, entry: string): void {
    for (const record of recordsIn(entry))
      if (!this.followed.has(record.id)) this.listener.onRecord(kind, record);
  }
}
