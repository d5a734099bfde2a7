import { fillDefaults, isKind } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import { oneAtATime } from "../sync/turns";
import type { Write } from "./write";

export interface QueueChange {
  remove?: readonly Write[];
  add?: readonly Write[];
}

/** A team's unsent writes, in order. A write is on disk before it is shown. */
export class Queue {
  writes: readonly Write[] = [];
  private lastPosition = 0;
  /** The stored text of each write that was read, which may lack fields that the write has been given since. */
  private readonly storedAs = new WeakMap<Write, string>();
  private readonly inOrder = oneAtATime();

  constructor(
    private readonly store: DeviceStore,
    private readonly prefix: string,
    /** Given the writes that came or went. */
    private readonly onChange: (touched: readonly Write[]) => void,
  ) {}

  /** Later than everything queued, even when the clock was set back. */
  nextPosition(): number {
    this.lastPosition = Math.max(Date.now(), this.lastPosition + 1, (this.writes.at(-1)?.position ?? 0) + 1);
    return this.lastPosition;
  }

  load(): Promise<void> {
    return this.inOrder(() => this.read());
  }

  /** False, and the queue is read again, when one of `remove` is no longer as it was: another tab got there first. */
  change({ remove = [], add = [] }: QueueChange): Promise<boolean> {
    return this.inOrder(async () => {
      const removed = remove.map((write) => this.entryOf(write));
      const done = await this.store.commit({
        expect: removed,
        delete: removed.map(([key]) => key),
        put: add.map((write) => this.entryOf(write)),
        announce: this.prefix,
      });
      if (!done) {
        await this.read();
        return false;
      }
      const gone = new Set([...remove, ...add].map((write) => write.id));
      this.writes = [...this.writes.filter((write) => !gone.has(write.id)), ...add].sort(inQueueOrder);
      this.onChange([...remove, ...add]);
      return true;
    });
  }

  private async read(): Promise<void> {
    const entries = await this.store.list(this.prefix);
    const previous = this.writes;
    this.writes = entries.flatMap(([, json]) => this.parse(json)).sort(inQueueOrder);
    this.onChange([...previous, ...this.writes]);
  }

  /** A write of a kind that only a newer tab knows is left for that tab to send. */
  private parse(json: string): Write[] {
    const write = JSON.parse(json) as Write;
    if (!isKind(write.kind)) return [];
    fillDefaults(write.kind, write.seen);
    if (write.match) fillDefaults("match", write.match);
    for (const { kind, record } of write.contents ?? []) if (isKind(kind)) fillDefaults(kind, record);
    this.storedAs.set(write, json);
    return [write];
  }

  private entryOf(write: Write): Entry {
    return [this.prefix + write.id, this.storedAs.get(write) ?? JSON.stringify(write)];
  }
}

function inQueueOrder(a: Write, b: Write): number {
  return a.position - b.position || (a.id < b.id ? -1 : 1);
}
