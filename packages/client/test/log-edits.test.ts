import { expect, test } from "bun:test";
import { disagreementOf, goalAddition, goalRemoval, readLiveLog, reversed, tapsCorrected } from "@ysr/rules";
import { editLog, settleLog } from "../src/queue/log-edit";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();
const at = (minute) => new Date(Date.parse(fixture.startsAt) + minute * 60_000).toISOString();

/** A 2–0 that was tapped live and confirmed, with both goals by Aoi. */
async function finishedMatch() {
  const both = await club.team();
  const { coach, syncAll } = both;
  const aoi = await coach.create("player", { name: "Aoi", position: "FW" });
  const ben = await coach.create("player", { name: "Ben", position: "FW" });
  const matchId = await coach.create("match", fixture);
  const goal = (minute, playerId) => ({ type: "goal", side: "for", at: at(minute), playerId });
  const taps = [{ type: "start", period: 1, at: at(0) }, goal(3, aoi), goal(9, aoi), { type: "fullTime" }];
  await editLog(coach.team, matchId, { add: taps });
  await settleLog(coach.team, matchId, "log");
  await syncAll();

  const logOn = (device) =>
    readLiveLog(device.view("match").get(matchId), device.view("moment").under(matchId));
  function record(device = coach) {
    const match = device.view("match").get(matchId);
    const rows = device.view("stat").under(matchId);
    const goalsOf = (id) => rows.find(({ playerId }) => playerId === id)?.goals ?? 0;
    const isDisputed = disagreementOf(logOn(device), match, rows) !== null;
    return { score: match.goalsFor, aoi: goalsOf(aoi), ben: goalsOf(ben), isDisputed };
  }
  const edit = (change, device = coach) => editLog(device.team, matchId, change);
  const lateGoal = () => both.parent.create("moment", { ...goal(15, ben), matchId, phone: "late" });
  return { ...both, matchId, ben, logOn, record, edit, lateGoal };
}

test("a goal that is corrected and removed offline changes the log, the result and the rows in one request", async () => {
  const { coach, parent, ben, logOn, record, edit, syncAll, stored } = await finishedMatch();
  coach.isOnline = false;
  await edit(tapsCorrected(logOn(coach).goals[0].taps, { playerId: ben }));
  expect(record()).toEqual({ score: 2, aoi: 1, ben: 1, isDisputed: false });
  const removal = goalRemoval(logOn(coach), logOn(coach).goals[0]);
  await edit(removal);
  const sent = [];
  coach.intercept = (config, send) => {
    if (config.url.endsWith("/writes")) sent.push(JSON.parse(config.data).writes);
    return send();
  };
  await coach.reconnect();
  await syncAll();
  expect(
    sent
      .at(-1)
      .slice(-4)
      .map(({ action, kind }) => `${action} ${kind}`),
  ).toEqual(["delete moment", "edit match", "edit stat", "edit moment"]);
  expect(coach.writes).toEqual([]);
  expect(record(parent)).toEqual({ score: 1, aoi: 1, ben: 0, isDisputed: false });
  expect(await stored("bin")).toEqual([]);

  await edit(reversed(removal));
  await syncAll();
  expect(record(parent)).toEqual({ score: 2, aoi: 1, ben: 1, isDisputed: false });
});

test("two people who add the same missed goal, or remove the same goal, change the score once", async () => {
  const { coach, parent, ben, logOn, record, edit, syncAll } = await finishedMatch();
  async function onBothOffline(editFor) {
    for (const device of [coach, parent]) device.isOnline = false;
    for (const device of [coach, parent]) await edit(editFor(logOn(device)), device);
    for (const device of [coach, parent]) await device.reconnect();
    await syncAll();
    expect([...coach.writes, ...parent.writes]).toEqual([]);
  }
  await onBothOffline((log) => goalAddition(log, "for", { playerId: ben }, Date.now()));
  expect(record()).toEqual({ score: 3, aoi: 2, ben: 1, isDisputed: false });
  await onBothOffline((log) => goalRemoval(log, log.goals[0]));
  expect(record()).toEqual({ score: 2, aoi: 1, ben: 1, isDisputed: false });
});

test.each([
  ["log", { score: 3, aoi: 2, ben: 1 }],
  ["record", { score: 2, aoi: 2, ben: 0 }],
])(
  "a late goal stays in dispute through a correction, until it is settled for the %s",
  async (winner, settled) => {
    const { coach, parent, matchId, logOn, record, edit, lateGoal, syncAll } = await finishedMatch();
    await lateGoal();
    await syncAll();
    await edit(tapsCorrected(logOn(coach).goals[0].taps, { period: 1, minute: 2 }));
    expect(record()).toEqual({ score: 2, aoi: 2, ben: 0, isDisputed: true });
    await settleLog(coach.team, matchId, winner);
    await syncAll();
    expect(record(parent)).toEqual({ ...settled, isDisputed: false });
  },
);

test("a goal that would undo a typed shoot-out is left for a person to settle", async () => {
  const { coach, matchId, logOn, record, edit } = await finishedMatch();
  const concede = () => edit(goalAddition(logOn(coach), "against", {}, Date.now()));
  await concede();
  await concede();
  await coach.edit("match", matchId, { hasPk: true, pkFor: 4, pkAgainst: 3 });
  await concede();
  expect(coach.view("match").get(matchId)).toMatchObject({ goalsAgainst: 2, pkFor: 4 });
  expect(record().isDisputed).toBe(true);
});

test("after the plan has ended, removing a goal changes the score and leaves the rows", async () => {
  const { coach, bill, logOn, record, edit, syncAll } = await finishedMatch();
  await bill("expire");
  await syncAll();
  await edit(goalRemoval(logOn(coach), logOn(coach).goals[0]));
  await syncAll();
  expect(coach.writes).toEqual([]);
  expect(record()).toMatchObject({ score: 1, aoi: 2 });
});

test("a moment that the bin does not list can still be restored by Undo", async () => {
  const { coach, logOn, syncAll } = await finishedMatch();
  const deletion = await coach.remove("moment", logOn(coach).goals[0].taps[0].id);
  await syncAll();
  await coach.team.editor.undo(deletion);
  await syncAll();
  expect([coach.writes, logOn(coach).goals.length]).toEqual([[], 2]);
});
