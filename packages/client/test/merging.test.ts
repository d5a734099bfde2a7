import { expect, test } from "bun:test";
import { blankStat, didNotPlay, minutesPlayed } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { fixture, noAnswer } from "./support/device";

const club = clubForFile();
const starter = { start: "starter", end: "full" };
const kick = (side, scored, playerId = null) => ({ side, scored, playerId });
const level = { goalsFor: 1, goalsAgainst: 1, hasPk: true };

async function teamWithMatch(fields = {}) {
  const setting = await club.team();
  const id = await setting.coach.create("match", { ...fixture, ...fields });
  const playerId = await setting.coach.create("player", { name: "Aoi", position: "FW" });
  await setting.syncAll();
  setting.parent.isOnline = false;
  return { ...setting, id, playerId, blank: blankStat({ ...fixture, id }, playerId) };
}

test("two people's different halves for one child both count, on screen at once and on the server", async () => {
  const { coach, parent, id, blank, stored } = await teamWithMatch();
  await parent.create("stat", { ...blank, periods: [didNotPlay, starter] });
  await coach.create("stat", { ...blank, periods: [starter, didNotPlay] });
  await coach.sync();
  const shown = new Set();
  parent.intercept = (_, send) => {
    shown.add(minutesPlayed(parent.view("stat").under(id)[0].periods, fixture));
    return send();
  };
  await parent.reconnect();
  expect(minutesPlayed((await stored("stats"))[0].periods, fixture)).toBe(40);
  expect([...shown]).toEqual([20, 40]);
  expect(parent.team.notices.all()).toMatchObject([{ changed: ["periods"], replaced: [] }]);
});

test("of two entries for the same half the later wins, and its saver is told", async () => {
  const { coach, parent, blank, stored } = await teamWithMatch();
  await parent.create("stat", { ...blank, periods: [{ start: "sub", onMin: 15 }, didNotPlay] });
  await coach.create("stat", { ...blank, periods: [starter, starter] });
  await coach.sync();
  await parent.reconnect();
  expect(minutesPlayed((await stored("stats"))[0].periods, fixture)).toBe(25);
  expect(parent.team.notices.all()).toMatchObject([{ replaced: ["periods"] }]);
});

test("a half that the match has lost meanwhile is refused, not dropped", async () => {
  const { coach, parent, id, blank } = await teamWithMatch();
  await parent.create("stat", { ...blank, periods: [didNotPlay, starter] });
  await coach.create("stat", { ...blank, goals: 1 });
  await coach.edit("match", id, { format: "single" });
  await coach.sync();
  await parent.reconnect();
  expect(Object.values(parent.writes[0].refusal.problems)).toEqual(["periodCount"]);
});

test("a typed shoot-out score keeps the kicks that add up to it", async () => {
  const { coach, parent, id, playerId, stored } = await teamWithMatch();
  const kicks = [kick("for", true, playerId), kick("against", false)];
  await parent.edit("match", id, { ...level, pkFor: 1, pkAgainst: 0 });
  await coach.edit("match", id, { ...level, pkFor: 1, pkAgainst: 0, kicks });
  await coach.sync();
  await parent.reconnect();
  expect((await stored(`matches/${id}`)).kicks).toEqual(kicks);
  expect(parent.team.notices.all().flatMap((notice) => notice.replaced)).toEqual([]);
});

test("another typed score replaces the kicks, and the notice holds them", async () => {
  const { coach, parent, id, playerId, stored } = await teamWithMatch();
  const kicks = [kick("for", true, playerId), kick("against", false)];
  await parent.edit("match", id, { ...level, pkFor: 4, pkAgainst: 3 });
  await coach.edit("match", id, { ...level, pkFor: 1, pkAgainst: 0, kicks });
  await coach.sync();
  await parent.reconnect();
  expect(await stored(`matches/${id}`)).toMatchObject({ pkFor: 4, kicks: [] });
  expect(parent.team.notices.all()).toMatchObject([
    { theirs: { kicks }, replaced: expect.arrayContaining(["kicks"]) },
  ]);
});

test("kicks that the user saw and removed are removed", async () => {
  const kicks = [kick("for", true), kick("against", false)];
  const { parent, id, stored } = await teamWithMatch({ ...level, pkFor: 1, pkAgainst: 0, kicks });
  await parent.edit("match", id, { kicks: [] });
  await parent.reconnect();
  expect(await stored(`matches/${id}`)).toMatchObject({ pkFor: 1, kicks: [] });
});

test("a result switched off while the match was made official leaves a valid match, and says so", async () => {
  const { coach, parent, id, stored } = await teamWithMatch({ type: "practice" });
  await parent.edit("match", id, { recordResult: false });
  await coach.edit("match", id, { type: "official" });
  await coach.sync();
  await parent.reconnect();
  await parent.edit("match", id, { memo: "Rain" });
  await parent.sync();
  expect(await stored(`matches/${id}`)).toMatchObject({
    type: "practice",
    recordResult: false,
    memo: "Rain",
  });
  expect(parent.team.notices.all()).toMatchObject([{ theirs: { type: "official" }, replaced: ["type"] }]);
});

test("correcting a refused half tells its saver of the teammate's entry that it had covered", async () => {
  const { coach, parent, id, blank, syncAll } = await teamWithMatch();
  const rowId = await coach.create("stat", { ...blank, goals: 1 });
  parent.isOnline = true;
  await syncAll();
  parent.isOnline = false;
  const offAt = (offMin) => ({ periods: [{ start: "starter", end: "off", offMin }, didNotPlay] });
  await parent.edit("stat", rowId, offAt(15));
  await coach.edit("match", id, { periodMinutes: 10 });
  await coach.edit("stat", rowId, { periods: [starter, didNotPlay] });
  await coach.sync();
  await parent.reconnect();
  await parent.edit("stat", rowId, offAt(8));
  await parent.sync();
  expect([parent.writes, parent.team.notices.all()]).toMatchObject([[], [{ replaced: ["periods"] }]]);
});

test("a change of format that waits in the queue does not cut minutes to a length that the match has lost", async () => {
  const { coach, parent, id, blank, stored } = await teamWithMatch({ periodMinutes: 15 });
  await parent.edit("match", id, { format: "thirds" });
  await parent.create("stat", { ...blank, periods: [starter, didNotPlay, didNotPlay] });
  await coach.edit("match", id, { periodMinutes: 20 });
  await coach.create("stat", { ...blank, periods: [didNotPlay, { start: "sub", onMin: 16 }] });
  await coach.sync();
  await parent.reconnect();
  expect((await stored("stats"))[0].periods).toMatchObject([starter, { onMin: 16 }, didNotPlay]);
});

test("correcting a refused half can also clear the other half, which a teammate entered meanwhile", async () => {
  const { coach, parent, id, blank, stored, syncAll } = await teamWithMatch();
  const rowId = await coach.create("stat", { ...blank, goals: 1 });
  parent.isOnline = true;
  await syncAll();
  parent.isOnline = false;
  const offAt = (offMin) => ({ start: "starter", end: "off", offMin });
  await parent.edit("stat", rowId, { periods: [offAt(15), didNotPlay] });
  await coach.edit("match", id, { periodMinutes: 10 });
  await coach.edit("stat", rowId, { periods: [didNotPlay, starter] });
  await coach.sync();
  await parent.reconnect();
  await parent.edit("stat", rowId, { periods: [offAt(8), didNotPlay] });
  await parent.sync();
  expect((await stored("stats"))[0].periods).toMatchObject([offAt(8), didNotPlay]);
});

test("a teammate's value that an unanswered save covered is not replaced without a notice", async () => {
  const { coach, parent, id } = await teamWithMatch();
  parent.isOnline = true;
  parent.intercept = async (config, send) => {
    const answer = await send();
    if (config.method === "post") throw noAnswer(config);
    return answer;
  };
  await parent.edit("match", id, { memo: "First" });
  await parent.sync();
  await coach.sync();
  await coach.edit("match", id, { memo: "The coach's" });
  await coach.sync();
  await parent.sync();
  expect(parent.view("match").get(id).memo).toBe("First");

  await parent.edit("match", id, { memo: "Second" });
  parent.intercept = (_, send) => send();
  await parent.sync();
  expect(parent.team.notices.all()).toMatchObject([{ theirs: { memo: "The coach's" }, replaced: ["memo"] }]);
});
