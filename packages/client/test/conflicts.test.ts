import { expect, test } from "bun:test";
import { blankStat, minutesPlayed } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { fixture, noAnswer } from "./support/device";

const club = clubForFile();
const starter = { start: "starter", end: "full" };

async function teamWithMatch() {
  const setting = await club.team();
  const id = await setting.coach.create("match", fixture);
  await setting.syncAll();
  return { ...setting, id };
}

function loseNextAnswer(device) {
  device.intercept = async (config, send) => {
    const response = await send();
    if (config.method === "get") return response;
    device.intercept = (_, next) => next();
    device.isOnline = false;
    throw noAnswer(config);
  };
}

test("a memo typed offline never erases a score entered meanwhile", async () => {
  const { coach, parent, id, stored } = await teamWithMatch();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Great pressing" });
  await coach.edit("match", id, { goalsFor: 2, goalsAgainst: 1 });
  await coach.sync();
  await parent.reconnect();
  expect(await stored(`matches/${id}`)).toMatchObject({ memo: "Great pressing", goalsFor: 2 });
  expect(parent.team.notices.all()).toMatchObject([
    { by: coach.userId, replaced: [], theirs: { goalsFor: 2 } },
  ]);
  expect(coach.team.notices.all()).toEqual([]);
});

test("the last result wins whole, and its saver is told what it replaced, even after a restart", async () => {
  const { coach, parent, id, stored } = await teamWithMatch();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "First" });
  await parent.edit("match", id, { goalsFor: 3, goalsAgainst: 1 });
  await coach.edit("match", id, { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 3, pkAgainst: 2 });
  await coach.sync();
  await parent.reconnect();
  await (await parent.start()).sync();
  expect(await stored(`matches/${id}`)).toMatchObject({ goalsFor: 3, hasPk: false, pkFor: null });
  const [notice, ...others] = parent.team.notices.all();
  expect(others).toEqual([]);
  expect(notice).toMatchObject({
    by: coach.userId,
    theirs: { pkFor: 3 },
    replaced: expect.arrayContaining(["goalsFor"]),
  });
});

test("a change that arrives while a form is open is kept when the form is saved", async () => {
  const { coach, parent, id, syncAll } = await teamWithMatch();
  const opened = parent.view("match").get(id);
  await coach.edit("match", id, { memo: "Bring bibs" });
  await syncAll();
  await parent.team.editor.save({ kind: "match", from: opened, to: { ...opened, opponent: "Green FC" } });
  await syncAll();
  expect(coach.view("match").get(id)).toMatchObject({ memo: "Bring bibs", opponent: "Green FC" });
  expect(parent.team.notices.all()).toMatchObject([{ changed: ["memo"] }]);
});

test("a lost answer neither undoes a later edit nor raises a notice", async () => {
  const { coach, parent, id, stored } = await teamWithMatch();
  loseNextAnswer(parent);
  await parent.edit("match", id, { memo: "Parent's" });
  await parent.sync().catch(() => {});
  await coach.sync();
  await coach.edit("match", id, { memo: "Coach's" });
  await coach.sync();
  await parent.reconnect();
  expect((await stored(`matches/${id}`)).memo).toBe("Coach's");
  expect(parent.view("match").get(id).memo).toBe("Coach's");
  expect([...parent.team.notices.all(), ...coach.team.notices.all()]).toEqual([]);
});

test("a coach's minutes and a parent's goal for one child both survive", async () => {
  const { coach, parent, id, syncAll } = await teamWithMatch();
  const playerId = await coach.create("player", { name: "Aoi", position: "FW" });
  await syncAll();
  const match = coach.view("match").get(id);
  parent.isOnline = false;
  await parent.create("stat", { ...blankStat(match, playerId), goals: 1 });
  await coach.create("stat", { ...blankStat(match, playerId), periods: [starter, starter] });
  await coach.sync();
  await parent.reconnect();
  const [row] = parent.view("stat").under(id);
  expect([row.goals, minutesPlayed(row.periods, match)]).toEqual([1, 40]);
});

test("two people adding links at once both keep theirs, until the match is deleted", async () => {
  const { coach, parent, id, syncAll } = await teamWithMatch();
  await coach.create("video", { matchId: id, url: "https://vimeo.com/1001", sortOrder: 1 });
  await parent.create("video", { matchId: id, url: "https://vimeo.com/1002", sortOrder: 1 });
  await syncAll();
  expect(coach.view("video").under(id)).toHaveLength(2);
  await coach.remove("match", id);
  await syncAll();
  expect(parent.view("video").all()).toEqual([]);
});

test("a deletion stands, and the edits made meanwhile can become a new match", async () => {
  const { coach, parent, id, stored } = await teamWithMatch();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Worth keeping" });
  await parent.edit("match", id, { goalsFor: 4, goalsAgainst: 0 });
  await parent.create("video", { matchId: id, url: "https://vimeo.com/1001", sortOrder: 1 });
  await coach.remove("match", id);
  await coach.sync();
  await parent.reconnect();
  expect(await stored("matches")).toEqual([]);
  expect(parent.writes.map((write) => write.refusal?.code)).toEqual(["not_found", "not_found", "not_found"]);

  const newId = await parent.team.editor.saveAsNew(id);
  await parent.sync();
  expect(await stored("matches")).toMatchObject([
    { id: newId, opponent: "Red FC", memo: "Worth keeping", goalsFor: 4 },
  ]);
  expect(await stored("videos")).toMatchObject([{ matchId: newId }]);
  expect(parent.writes).toEqual([]);
});

test("a line-up entered for a match that was deleted meanwhile can become a new match, once", async () => {
  const { coach, parent, id, stored } = await teamWithMatch();
  parent.isOnline = false;
  const playerId = await parent.create("player", { name: "Aoi", position: "FW" });
  await parent.create("stat", { ...blankStat({ ...fixture, id }, playerId), goals: 2 });
  await coach.remove("match", id);
  await coach.sync();
  await parent.reconnect();

  const { editor } = parent.team;
  const [newId, again] = await Promise.all([editor.saveAsNew(id), editor.saveAsNew(id)]);
  await parent.sync();
  expect(await stored("matches")).toMatchObject([{ id: newId, opponent: "Red FC" }]);
  expect(await stored("stats")).toMatchObject([{ matchId: newId, goals: 2 }]);
  expect([again, parent.writes]).toEqual([null, []]);
});

test("making a practice without a result official keeps a score entered meanwhile", async () => {
  const { coach, parent, syncAll, stored } = await club.team();
  const id = await coach.create("match", { ...fixture, type: "practice", recordResult: false });
  await syncAll();
  parent.isOnline = false;
  await parent.edit("match", id, { type: "official", recordResult: true });
  await coach.edit("match", id, { recordResult: true, goalsFor: 2, goalsAgainst: 0 });
  await coach.sync();
  await parent.reconnect();
  expect(await stored(`matches/${id}`)).toMatchObject({ type: "official", goalsFor: 2, goalsAgainst: 0 });
});

test("cuts that wait in the queue show in the rows, so a further change builds on them", async () => {
  const { coach, id } = await teamWithMatch();
  const playerId = await coach.create("player", { name: "Aoi", position: "FW" });
  const periods = [{ start: "starter", end: "off", offMin: 18 }, starter];
  const rowId = await coach.create("stat", { matchId: id, playerId, periods });
  await coach.sync();
  const row = () => coach.view("stat").get(rowId);
  const minutes = () => minutesPlayed(row().periods, coach.view("match").get(id));

  coach.isOnline = false;
  for (const changes of [{ format: "single" }, { periodMinutes: 15 }, { format: "halves" }])
    await coach.edit("match", id, changes, { confirmedCuts: [row()] });
  expect(minutes()).toBe(15);
  await coach.start();
  await coach.sync().catch(() => {});
  expect(minutes()).toBe(15);
  await coach.reconnect();
  expect([minutes(), coach.writes]).toEqual([15, []]);
});
