import type { Kind } from "./kind-rules";

export const writeActions = ["create", "edit", "delete", "restore"] as const;
export type WriteAction = (typeof writeActions)[number];

/** One write of a request that saves several, all or none. */
export interface SentWrite {
  /** Its idempotency key. */
  key: string;
  kind: Kind;
  action: WriteAction;
  id: string;
  fields?: object;
  /** The record's version as the request finds it, which the request's own writes do not change. */
  updatedAt?: string | undefined;
  /** Makes a deletion conditional: the version of each record under this one, as the deleter knows them. */
  versionsUnder?: Record<string, string> | undefined;
  confirmedCuts?: unknown;
}

/** The change feed of this epoch holds the effect of the `saved` keys once it has reached this revision. */
export interface Receipt {
  epoch: string;
  revision: number;
  saved: string[];
}
