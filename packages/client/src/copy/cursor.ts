import { type ChangePage, kindNames, kinds } from "@ysr/rules";

export const firstScreenKinds = kindNames.filter((kind) => !kinds[kind].loadsLate);
export const lateKinds = kindNames.filter((kind) => kinds[kind].loadsLate);

export const storeFormat = 2;

/** How far a copy has followed the change feed. */
export interface Cursor {
  epoch: string;
  /** Every kind has been followed this far. */
  revision: number;
  /** False until the first sync has reached the end. */
  complete: boolean;
  /** A large team's first sync leaves the late kinds for last. This is how far the others have got. */
  ahead?: { revision: number; complete: boolean } | undefined;
  /** The newest record that was sent. By it the server can tell that its database has gone back in time. */
  seen?: { revision: number; at: string } | undefined;
  /** Version 0.1.0 has none, and drops it from any cursor that it stores. */
  format?: typeof storeFormat;
}

/** Whether the copy has all that the first screen needs. */
export function canShow(cursor: Cursor | undefined): boolean {
  return Boolean(cursor?.complete || cursor?.ahead?.complete);
}

export function firstScreenRevision(cursor: Cursor | undefined): number {
  return Math.max(cursor?.revision ?? 0, cursor?.ahead?.revision ?? 0);
}

export function cursorAfter(page: ChangePage, before: Cursor | undefined): Cursor {
  const earlier = before?.epoch === page.epoch ? before : undefined;
  const newest = page.changes.findLast((change) => "record" in change);
  const isNewer = newest && newest.revision > (earlier?.seen?.revision ?? 0);
  const seen = isNewer ? { revision: newest.revision, at: newest.record.updatedAt } : earlier?.seen;
  const isAtEnd = page.revision >= page.latest;
  const { revision = 0, complete = false, ahead } = earlier ?? {};
  const reached =
    page.part === "first"
      ? { revision, complete, ahead: { revision: page.revision, complete: ahead?.complete || isAtEnd } }
      : { revision: page.revision, complete: complete || isAtEnd, ahead };
  return { epoch: page.epoch, ...reached, seen, format: storeFormat };
}

/** The parameters of the change feed that choose a page. */
export interface FeedQuery {
  since: number;
  defer?: string;
  deferredUntil?: number;
}

export function queryAfter(cursor: Cursor | undefined): FeedQuery {
  const defer = lateKinds.join();
  if (!cursor) return { since: 0, defer };
  const { revision, ahead } = cursor;
  if (!ahead || revision >= ahead.revision) return { since: revision };
  if (!ahead.complete) return { since: ahead.revision, defer };
  return { since: revision, defer, deferredUntil: ahead.revision };
}
