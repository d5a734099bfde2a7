import assert from "node:assert/strict";
import { isAppearance } from "@ysr/rules";
import { cellsOf } from "./cells";

/** Throws if a deletion took a value of someone else's that the deleter had not been shown. */
export function checkDeleterSaw({ kind, id, before, device }, ledger) {
  const goesWithItsPlayer = kind === "stat" && !isAppearance(before);
  if (ledger.wasRestored || goesWithItsPlayer) return;
  const shown = ledger.actions
    .filter((action) => action.device === device && action.deletes)
    .flatMap((action) => action.shown.filter((record) => record.id === id));
  for (const [cell, value] of Object.entries(cellsOf(kind, before))) {
    const author = ledger.authors.get(`${id}/${cell}`) ?? device;
    const wasSeen = shown.some((record) => ledger.isSame(cellsOf(kind, record)[cell], value));
    // An edit that travels with the deletion may leave no version of its own.
    const wasReplaced = ledger.entries.some(
      (entry) =>
        entry.device === device && entry.id === id && entry.cell === cell && !ledger.spent.has(entry),
    );
    assert(
      author === device || wasSeen || (wasReplaced && cell !== "exists"),
      `a deletion took ${kind}.${cell}, which its user had not seen`,
    );
  }
}

/** Throws unless all that went to the bin with this record follows it out. A row needs its player. */
export function checkCameBackWhole({ id, following }, ledger) {
  for (const { record, wentWith } of ledger.bin.values()) {
    if (wentWith !== id) continue;
    const mayStay = record.periods && (ledger.erased.has(record.playerId) || !isAppearance(record));
    const isBack = following.some((step) => step.id === record.id && step.after);
    assert(isBack || mayStay, "a record came back without all that was deleted with it");
    if (!isBack) ledger.bin.delete(record.id);
  }
}
