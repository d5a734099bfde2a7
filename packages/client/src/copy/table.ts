import { type Kind, parentOfRecord, type RecordOf, sameValue } from "@ysr/rules";

/** The records of one kind as screens show them. A change makes a new view and keeps unchanged records. */
export interface TableView<K extends Kind> {
  /** False while the device is still reading this kind from its store, or has only part of it from the server. */
  loaded: boolean;
  /** True when loaded, and for a match that was read ahead of the rest. */
  isWholeUnder: (parentId: string) => boolean;
  get: (id: string) => RecordOf<K> | undefined;
  /** Also finds a match, venue or player that was deleted while the app was open. */
  lastSeen: (id: string) => RecordOf<K> | undefined;
  all: () => readonly RecordOf<K>[];
  /** The records under a match or a player: the same array until one of them changes. All of them, or none yet. */
  under: (parentId: string) => readonly RecordOf<K>[];
}

const none: readonly never[] = [];

/** Changes in place, so that a save costs the same in a team of any size. */
export class Table<K extends Kind> {
  /** As the change feed gave them. */
  readonly confirmed = new Map<string, RecordOf<K>>();
  private readonly shown = new Map<string, RecordOf<K>>();
  private readonly gone = new Map<string, RecordOf<K>>();
  private readonly byParent = new Map<string, readonly RecordOf<K>[]>();
  private readonly wholeUnder = new Set<string>();
  private loaded = false;
  private current: TableView<K> | undefined;

  constructor(private readonly kind: K) {}

  setLoaded(loaded: boolean): void {
    if (loaded === this.loaded) return;
    this.loaded = loaded;
    this.wholeUnder.clear();
    this.current = undefined;
  }

  markWholeUnder(parentIds: readonly string[]): void {
    if (this.loaded) return;
    for (const id of parentIds) this.wholeUnder.add(id);
    this.current = undefined;
  }

  /** Also while they may be only a part, which screens must not see. */
  heldUnder(parentId: string): readonly RecordOf<K>[] {
    return this.byParent.get(parentId) ?? none;
  }

  show(id: string, record: RecordOf<K> | undefined): void {
    const previous = this.shown.get(id);
    if (sameValue(previous, record)) return;
    if (record) this.shown.set(id, record);
    else this.shown.delete(id);

    const either = record ?? previous;
    const parentId = either && parentOfRecord(this.kind, either)?.id;
    // Screens are not drawn again for what they cannot see yet.
    if (!parentId || this.isWholeUnder(parentId)) this.current = undefined;
    if (!parentId) {
      if (previous && !record) this.gone.set(id, previous);
      return;
    }
    const siblings = this.heldUnder(parentId);
    const others = previous ? siblings.filter((sibling) => sibling !== previous) : siblings;
    this.byParent.set(parentId, record ? [...others, record] : others);
  }

  /** Lets `lastSeen` find a record that was deleted before the app was opened. */
  remember(record: RecordOf<K>): void {
    this.gone.set(record.id, record);
  }

  view(): TableView<K> {
    let all: RecordOf<K>[] | undefined;
    return (this.current ??= {
      loaded: this.loaded,
      isWholeUnder: (parentId) => this.isWholeUnder(parentId),
      get: (id) => this.shown.get(id),
      lastSeen: (id) => this.shown.get(id) ?? this.gone.get(id),
      all: () => (all ??= [...this.shown.values()]),
      under: (parentId) => (this.isWholeUnder(parentId) ? this.heldUnder(parentId) : none),
    });
  }

  private isWholeUnder(parentId: string): boolean {
    return this.loaded || this.wholeUnder.has(parentId);
  }
}
