import {
  blankStat,
  didNotPlay,
  fitPeriods,
  isWalkover,
  losesEntries,
  matchFormats,
  matchStatuses,
  withImpliedChanges,
} from "@ysr/rules";
import { fixture } from "../support/device";
import { fullTime, taps } from "./live";

const noShootOut = { hasPk: false, pkFor: null, pkAgainst: null, kicks: [] };
const noScore = { goalsFor: null, goalsAgainst: null, ...noShootOut };
const shootOut = (pkFor) => ({
  status: null,
  recordResult: true,
  goalsFor: 1,
  goalsAgainst: 1,
  hasPk: true,
  pkFor,
  pkAgainst: 1,
});

const edit = (kind, from, change) => from && { kind, from, to: { ...from, ...change } };
const remove = (kind, from) => from && { kind, from, deletes: true };
const undo = (deletion) => deletion && { kind: deletion.kind, from: deletion.from, restores: true };
const anyRemoval = ({ any, random }) => {
  const kind = random.pick(["match", "match", "video", "photo", "venue", "player"]);
  return remove(kind, any(kind));
};
const addPhoto = (match) => match && { kind: "photo", to: { matchId: match.id, playerId: null } };

function editStat({ any, view }, change) {
  const [match, player] = [any("match"), any("player")];
  if (!match || !player) return null;
  const from = view("stat").get(`${match.id}:${player.id}`);
  const blank = blankStat(match, player.id);
  const row = from ?? blank;
  return { kind: "stat", from, blank, to: { ...row, ...change(row, match) } };
}

function changeLength({ any, view }, change) {
  const save = edit("match", any("match"), change);
  if (!save) return null;
  const cut = view("stat")
    .under(save.from.id)
    .filter((row) => losesEntries(row.periods, save.to));
  return { ...save, confirmedCuts: cut.map(({ playerId, periods }) => ({ playerId, periods })) };
}

/**
 * What a user might do, by subject. Each gives a save, a deletion, a list of them, saves that go `together`, or nothing when what it needs
 * is not there. `any` picks a record that the device shows, and `n` is a number that no other edit has.
 */
export const subjects = {
  matches: [
    ({ any, n }) => edit("match", any("match"), { memo: `memo ${n}` }),
    ({ any, n }) => edit("match", any("match"), { opponent: `Team ${n}` }),
    ({ any, n, random }) =>
      random.chance(0.3)
        ? remove("match", any("match"))
        : { kind: "match", to: { ...fixture, opponent: `Team ${n}`, venueId: any("venue")?.id } },
  ],

  venues: [
    ({ n, plan }) => plan === "family" && { kind: "venue", to: { name: `Ground ${n}` } },
    ({ any, n }) => edit("venue", any("venue"), { name: `Ground ${n}` }),
    ({ any, n }) => edit("venue", any("venue"), { address: `${n} Park Road` }),
    ({ any }) => edit("match", any("match"), { venueId: any("venue")?.id }),
    ({ any }) => remove("venue", any("venue")),
  ],

  players: [
    ({ n }) => ({ kind: "player", to: { name: `Player ${n}`, position: "MF" } }),
    ({ any, n }) => edit("player", any("player"), { name: `Player ${n}` }),
    ({ any, n }) => edit("player", any("player"), { number: n }),
    ({ any }) => remove("player", any("player")),
  ],

  videos: [
    ({ any, view, n }) => {
      const match = any("match");
      const hasRoom = match && view("video").under(match.id).length < 3;
      return (
        hasRoom && { kind: "video", to: { matchId: match.id, url: `https://vimeo.com/${n}`, sortOrder: n } }
      );
    },
    ({ any, n }) => edit("video", any("video"), { title: `Clip ${n}` }),
    ({ any, n }) => edit("video", any("video"), { memo: `note ${n}` }),
    ({ any }) => remove("video", any("video")),
  ],

  photos: [
    ({ any }) => addPhoto(any("match")),
    ({ any }) => remove("photo", any("photo")),
    ({ any, view }) => {
      const old = any("photo");
      return old && [remove("photo", old), addPhoto(view("match").get(old.matchId))];
    },
    ({ any, n }) => edit("match", any("match"), { memo: `memo ${n}` }),
  ],

  // The app offers Undo for the last deletion only, and never deletes an archived player.
  bin: [
    anyRemoval,
    ({ lastDeletion }) => !lastDeletion?.from.archived && undo(lastDeletion),
    (user) => {
      const deletion = anyRemoval(user);
      return deletion && !deletion.from.archived && [{ ...deletion, undoMs: 60_000 }, undo(deletion)];
    },
    ({ random }) => ({ inBin: random.chance(0.8) ? "restore" : "erase" }),
  ],

  // Shoot-outs end 2–1 or 0–1, so that a typed score often meets the same one entered kick by kick.
  results: [
    ({ any, n }) =>
      edit("match", any("match"), {
        status: null,
        recordResult: true,
        goalsFor: n,
        goalsAgainst: 0,
        ...noShootOut,
      }),
    ({ any, random }) => {
      const [match, pkFor] = [any("match"), random.pick([0, 2])];
      return match?.pkFor !== pkFor && edit("match", match, { ...shootOut(pkFor), kicks: [] });
    },
    ({ any, random }) => {
      const pkFor = random.pick([0, 2]);
      const round = (theyScore) => [
        { side: "for", scored: pkFor > 0, playerId: any("player")?.id ?? null },
        { side: "against", scored: theyScore, playerId: null },
      ];
      return edit("match", any("match"), {
        ...shootOut(pkFor),
        kicks: random.pick([true, false])
          ? [...round(true), ...round(false)]
          : [...round(false), ...round(true)],
      });
    },
  ],

  practices: [
    ({ any, random }) =>
      edit("match", any("match"), withImpliedChanges({ type: random.pick(["official", "practice"]) })),
    ({ any }) => {
      const match = any("match");
      const offersSwitch = match?.type === "practice" && !isWalkover(match);
      return offersSwitch && edit("match", match, { recordResult: !match.recordResult, ...noScore });
    },
    ({ any, n }) => edit("match", any("match"), { memo: `memo ${n}` }),
  ],

  statuses: [
    ({ any, random }) =>
      edit("match", any("match"), { status: random.pick(matchStatuses), recordResult: true, ...noScore }),
    ({ any }) => edit("match", any("match"), { status: null }),
    ({ any, random, n }) => {
      const match = any("match");
      const startsAt = new Date(Date.parse(fixture.startsAt) + n * 86_400_000).toISOString();
      return edit("match", match, withImpliedChanges({ startsAt, hasTime: random.chance(0.5) }, match));
    },
    ({ any }) => {
      const match = any("match");
      return edit("match", match, { hasTime: !match?.hasTime });
    },
  ],

  live: [
    ...taps,
    ({ any }) => {
      const moment = any("moment");
      const isOurGoal = moment?.type === "goal" && moment.side === "for";
      return isOurGoal ? edit("moment", moment, { playerId: any("player")?.id }) : remove("moment", moment);
    },
    fullTime,
    fullTime,
  ],

  stats: [
    (user) => editStat(user, () => ({ goals: user.n })),
    ...[0, 1, 3].map(
      (index) => (user) =>
        editStat(user, (row, match) => {
          const played = {
            ...didNotPlay,
            start: "starter",
            end: "off",
            offMin: user.n % match.periodMinutes,
          };
          const periods = fitPeriods(row.periods, match);
          return { periods: periods.with(index % periods.length, played) };
        }),
    ),
  ],

  lengths: [
    (user) => changeLength(user, { format: user.random.pick(matchFormats) }),
    (user) => changeLength(user, { periodMinutes: user.random.pick([10, 15, 20, 25]) }),
  ],
};
