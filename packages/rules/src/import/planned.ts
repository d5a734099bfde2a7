import type { Fields, Kind } from "../sync/kind-rules";

/**
 * One valid record to save. With `basedOn` it fills fields into the record of that id, which must still have
 * that `updatedAt`. In a list, a record comes after those that it points to.
 */
export type PlannedRecord<Of extends Kind = Kind> = {
  [K in Of]:
    | { kind: K; id: string; fields: Fields[K]; basedOn?: undefined }
    | { kind: K; id: string; fields: Partial<Fields[K]>; basedOn: string };
}[Of];
