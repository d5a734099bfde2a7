import { changedFields, clashingFields, type Kind, mergeEdit, type RecordOf, sameValue } from "@ysr/rules";
import { type Attempt, fieldsAfter, isSave, type Notice, type Write } from "./write";

function noticeFor<K extends Kind>(write: Write<K>, theirs: RecordOf<K>, userId: string): Notice<K> | null {
  const [isOwn, isSeenVersion] = [theirs.updatedBy === userId, theirs.updatedAt === write.seenVersion];
  if (!isSave(write) || (isOwn && isSeenVersion)) return null;
  const ours = fieldsAfter(write);
  const stillDiffers = changedFields(write.kind, ours, theirs);
  const changed = changedFields(write.kind, write.seen, theirs).filter((name) => stillDiffers.includes(name));
  const clashing = clashingFields(write.kind, write, theirs);
  const replaced = changed.filter((name) => clashing.includes(name));
  // After the user's own earlier write, only a replaced value is news. While that write awaited its answer, it
  // may also have covered a teammate's value in the very version that the user saw.
  if ((isOwn || isSeenVersion ? replaced : changed).length === 0) return null;
  const { kind, recordId, seen } = write;
  return { kind, recordId, by: theirs.updatedBy, at: theirs.updatedAt, seen, theirs, changed, replaced };
}

/** Aims the write at the newest version that the device knows, and notes what others changed on the way there. */
export function planAttempt<K extends Kind>(
  write: Write<K>,
  current: RecordOf<K> | undefined,
  userId: string,
): Attempt {
  if (!current) return { basedOn: write.seenVersion, notice: null };
  const changes = mergeEdit(write.kind, write, current);
  return {
    basedOn: current.updatedAt,
    notice: noticeFor(write, current, userId),
    ...(!sameValue(changes, write.changes) && { changes }),
  };
}

/** A record has one notice. Values that an earlier write replaced stay in it until the user has read it. */
export function joinNotices(earlier: Notice | undefined, later: Notice, userId: string): Notice {
  if (!earlier) return later;
  const kept = Object.entries(earlier.theirs).filter(
    ([name]) => earlier.replaced.includes(name) && !later.replaced.includes(name),
  );
  return {
    ...later,
    by: later.by === userId ? earlier.by : later.by,
    seen: earlier.seen,
    theirs: { ...later.theirs, ...Object.fromEntries(kept) },
    changed: [...new Set([...earlier.changed, ...later.changed])],
    replaced: [...new Set([...earlier.replaced, ...later.replaced])],
  };
}
