import assert from "node:assert/strict";

const namedIn = ({ recordId, seen, changes }, ids) => {
  const text = JSON.stringify([recordId, seen, changes]);
  return [...ids].some((id) => text.includes(id));
};
const isAbout = ({ refusal }, pattern) => Object.keys(refusal.problems).some((field) => pattern.test(field));

/** The only reasons for which a write may end up refused. */
const fairReasons = [
  function recordIsGone({ recordId, seen }, _device, ledger) {
    return [recordId, seen.matchId, seen.playerId].some((id) => ledger.isDeleted(id));
  },

  function undoHasNothingToBringBack({ action, recordId }, _device, ledger) {
    return action === "restore" && !ledger.records.get(recordId);
  },

  function deletionMetUnseenWork({ action, recordId, contents }, device, ledger) {
    const seen = JSON.stringify(contents);
    const touchesIt = (other) => {
      const isTheirs = other.device !== device && (other.to ?? other.from).matchId === recordId;
      // Restoring a venue or a player changes the matches that name it, whoever does it.
      const isNamed = other.restores && ["venue", "player"].includes(other.kind);
      return isTheirs || isNamed || (other.device !== device && seen.includes(other.id));
    };
    return action === "delete" && (ledger.wasRestored || ledger.actions.some(touchesIt));
  },

  function restoreLostWhatItNeeds(write, _device, ledger) {
    return namedIn(write, ledger.undone);
  },

  function minutesMetAnotherLength(write, _device, ledger) {
    const matchId = write.seen.matchId ?? write.recordId;
    const changesLength = ({ id, cell }) => id === matchId && ["format", "periodMinutes"].includes(cell);
    return (
      isAbout(write, /period/) && ledger.entries.some((entry) => entry.action.from && changesLength(entry))
    );
  },

  function placeWasTakenByAnotherPhoto({ refusal, recordId, seen }, device, ledger) {
    const own = ledger.actions.filter((action) => action.device === device);
    const earlier = own.slice(
      0,
      own.findIndex(({ id }) => id === recordId),
    );
    const wasDeletedFirst = (id) =>
      earlier.some((action) => action.deletes && action.id === id) &&
      !ledger.actions.some((action) => action.restores && action.id === id);
    const rivals = ledger.actions.filter(
      ({ kind, id, to }) => kind === "photo" && id !== recordId && to?.matchId === seen.matchId,
    );
    return (
      refusal.limit === "photos" && rivals.some(({ id }) => ledger.everStored.has(id) && !wasDeletedFirst(id))
    );
  },
];

/** Once the network has healed, a queue holds only fair refusals and the writes that need them. */
export function checkQueue(device, ledger) {
  const stuck = new Set();
  for (const write of device.writes) {
    const { kind, refusal } = write;
    if (refusal) {
      const isFair = fairReasons.some((applies) => applies(write, device, ledger));
      assert(isFair, `a ${kind} was refused for no fair reason: ${refusal.message}`);
    } else assert(namedIn(write, stuck), `a write to a ${kind} is still waiting`);
    stuck.add(write.recordId);
  }
}
