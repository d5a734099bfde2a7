import { kinds, parentOfRecord } from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { needsOf, type Refusal, type Write } from "./write";

export function isAboutDeleted({ code, problems }: Refusal): boolean {
  return code === "not_found" || Object.values(problems).includes("playerUnknown");
}

/** The deleted record that a write was refused for: its parent, its own, or the player of a stats row. */
export function missingFor(write: Write, refusal: Refusal, copy: LocalCopy): Refusal["missing"] {
  const { kind, recordId, action } = write;
  const isGone = (id: string): boolean => !copy.holds(id);
  const parent = parentOfRecord(kind, write.seen);
  if (refusal.code === "not_found") {
    if (parent && isGone(parent.id)) return parent;
    return action !== "create" && isGone(recordId) ? { kind, id: recordId } : undefined;
  }
  if (!kinds[kind].row || !isAboutDeleted(refusal)) return undefined;
  const id = needsOf(write).find((needed) => needed !== null && isGone(needed));
  return id ? { kind: "player", id } : undefined;
}

/** The refused writes whose missing record has been restored. */
export function noLongerMissing(writes: readonly Write[], copy: LocalCopy): Write[] {
  return writes.filter(
    ({ refusal }) => refusal?.missing && copy.table(refusal.missing.kind).confirmed.has(refusal.missing.id),
  );
}
