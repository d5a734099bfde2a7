import type { Fields, Kind, RecordOf } from "@ysr/rules";
import type { TeamWrite } from "../team-write";
import type { Input } from "./candidate";

export interface Saving<K extends Kind> {
  id: string;
  fields: Fields[K];
  /** Undefined in a create. */
  before: RecordOf<K> | undefined;
  input: Input;
}

/** What a kind of record adds to the shared create, edit and delete. */
export interface Behaviour<K extends Kind> {
  /** Fills in what the request implies, before it is validated. */
  complete?: (write: TeamWrite, input: Input, before: RecordOf<K> | undefined) => Promise<Input> | Input;
  /** Checks it against other records, changes those that follow from it, and answers what to store. */
  settle?: (write: TeamWrite, saving: Saving<K>) => Promise<Fields[K]>;
  /** Deals with what depends on it, other than the records under it. Answering a record keeps it in place of deleting it. */
  release?: (write: TeamWrite, record: RecordOf<K>) => Promise<RecordOf<K> | void>;
  /** Other records point to it, so undoing an import leaves it. */
  isInUse?: (write: TeamWrite, id: string) => Promise<boolean>;
  /** The records that `release` takes it off. The bin remembers them. */
  usedBy?: (write: TeamWrite, id: string) => Promise<string[]>;
  /** Puts a restored record back on some of those. */
  rejoin?: (write: TeamWrite, id: string, usedBy: string[]) => Promise<void>;
  /** The fields of a record that is kept only because others need it, or of one that is in use again. */
  setAside?: (isAside: boolean) => Partial<Fields[K]>;
  /** It holds nothing, so it is no reason to restore a record that it points to. */
  isBlank?: (record: RecordOf<K>) => boolean;
}
