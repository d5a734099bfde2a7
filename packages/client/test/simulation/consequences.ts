import { fitPeriods, losesEntries, sameValue } from "@ysr/rules";

/**
 * The only changes that may happen with nobody entering them. Each is asked about one cell that changed between
 * `before` and `after`, in a request from `device` that then changed the `following` records.
 */
const consequences = [
  function goesWithItsParent({ cell, before, after, following }) {
    const isParentGone = (step) => !step.after && [before.matchId, before.playerId].includes(step.id);
    return cell === "exists" && !after && following.some(isParentGone);
  },

  function comesBackWithWhatItBelongsTo({ cell, id, binned, preceding, following }) {
    const returning = [...preceding, ...following].filter((step) => step.before === null && step.after);
    const isRelated = (step) =>
      step.id === binned.matchId || [step.after.matchId, step.after.venueId].includes(id);
    return cell === "exists" && binned !== undefined && returning.some(isRelated);
  },

  function kicksGoWithTheirScore({ cell, before, after }) {
    const scoreChanged = before?.pkFor !== after?.pkFor || before?.pkAgainst !== after?.pkAgainst;
    return cell === "kicks" && after.kicks.length === 0 && scoreChanged;
  },

  function leavingPracticeTurnsTheResultOn({ cell, before, after }) {
    return cell === "recordResult" && before?.type === "practice" && after.type !== "practice";
  },

  function minutesFitTheMatch({ cell, before, after, device, following }, ledger) {
    if (!cell.startsWith("periods.") || !before) return false;
    const match =
      following.find(({ id }) => id === after.matchId)?.after ?? ledger.records.get(after.matchId);
    const isConfirmed = ledger.actions.some(
      (action) =>
        action.device === device &&
        action.confirmedCuts?.some((cut) => sameValue(cut.periods, before.periods)),
    );
    const isCut = losesEntries(before.periods, match);
    return isCut && isConfirmed && sameValue(after.periods, fitPeriods(before.periods, match));
  },
];

export function isConsequence(change, ledger) {
  return consequences.some((applies) => applies(change, ledger));
}
