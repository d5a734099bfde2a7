import { blankStat, losesEntries, readLiveLog, resultOfLog, rowsOfLog, settlementKey } from "@ysr/rules";
import { fixture } from "../support/device";

// Close enough for two phones' taps to be read as one goal.
const msBetweenEdits = 20_000;

function tap({ phone, n }, match, fields) {
  const at = new Date(Date.parse(fixture.startsAt) + n * msBetweenEdits).toISOString();
  return { kind: "moment", to: { matchId: match.id, phone, at, ...fields } };
}

const logOf = ({ view }, match) => readLiveLog(match, view("moment").under(match.id));

/** The live screen's keys. Each starts the match, if this device has not seen it start. */
export const taps = [
  ({ any, plan }) => ({ type: "goal", side: "for", playerId: plan === "family" ? any("player")?.id : null }),
  () => ({ type: "goal", side: "against" }),
  ({ any, plan }, { onPitch }) => {
    const id = plan === "family" && any("player")?.id;
    return id && { type: "change", [onPitch.includes(id) ? "offIds" : "onIds"]: [id] };
  },
  (_, { next }) => next && !next.extraTime && { type: "start", period: next.period },
].map((fieldsFor) => (user) => {
  const match = user.any("match");
  if (!match) return null;
  const log = logOf(user, match);
  const all = [log.periods.length === 0 && { type: "start", period: 1 }, fieldsFor(user, log)];
  return all.filter(Boolean).map((fields) => tap(user, match, fields));
});

/** Copies the log as this device has it into the result and the rows, sometimes with shorter periods. */
export function fullTime(user) {
  const { any, view, random, plan } = user;
  const from = any("match");
  if (!from) return null;
  const isPaid = plan === "family";
  const timed = isPaid && random.chance(0.2) ? { ...from, periodMinutes: 5 } : from;
  const log = logOf(user, timed);
  if (log.periods.length === 0) return null;

  const to = { ...timed, ...resultOfLog(log, timed) };
  const stored = view("stat").under(from.id);
  const cuts = stored.filter((row) => timed !== from && losesEntries(row.periods, to));
  const confirmedCuts =
    cuts.length > 0 ? cuts.map(({ playerId, periods }) => ({ playerId, periods })) : undefined;
  const rows = isPaid ? rowsOfLog(log, to, stored) : [];
  return {
    together: [
      { kind: "match", from, to, confirmedCuts },
      ...rows.map((row) => ({ kind: "stat", ...row, blank: blankStat(from, row.to.playerId) })),
      tap(user, from, { type: "fullTime", settled: settlementKey(log, to) }),
    ],
  };
}
