import { type Kind, parentOfRecord, type RecordOf, sameValue } from "@ysr/rules";

/** The records of one kind as screens show them. A change makes a new view and keeps unchanged records. */
export interface TableView<K extends Kind> {
  /** False while the device is still reading this kind from its store. */
  loaded: boolean;
  get: (id: string) => RecordOf<K> | undefined;
  /** Also finds a match, venue or player that was deleted while the app was open. */
  lastSeen: (id: string) => RecordOf<K> | undefined;
  all: () => readonly RecordOf<K>[];
  /** The records under a match or a player: the same array until one of them changes. */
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
  private loaded = false;
  private current: TableView<K> | undefined;

  constructor(private readonly kind: K) {}

  markLoaded(): void {
    this.loaded = true;
    this.current = undefined;
  }

  show(id: string, record: RecordOf<K> | undefined): void {
    const previous = this.shown.get(id);
    if (sameValue(previous, record)) return;
    if (record) this.shown.set(id, record);
    else this.shown.delete(id);
    this.current = undefined;

    const either = record ?? previous;
    const parentId = either && parentOfRecord(this.kind, either)?.id;
    if (!parentId) {
      if (previous && !record) this.gone.set(id, previous);
      return;
    }
    const siblings = this.byParent.get(parentId) ?? none;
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
      get: (id) => this.shown.get(id),
      lastSeen: (id) => this.shown.get(id) ?? this.gone.get(id),
      all: () => (all ??= [...this.shown.values()]),
      under: (parentId) => this.byParent.get(parentId) ?? none,
    });
  }
}
