import { expect, test } from "bun:test";
import { blankStat } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { fixture, until } from "./support/device";

const club = clubForFile();

/** A match with two goals and a row, and the coach's app restarted with its first page of moments read but held up. */
async function slowStart() {
  const world = await club.team();
  const { coach, syncAll } = world;
  const matchId = await coach.create("match", fixture);
  const playerId = await coach.create("player", { name: "Aoi", position: "FW" });
  const addGoal = (place) =>
    coach.create("moment", { matchId, type: "goal", side: "for", phone: "a", place });
  const goalIds = [await addGoal(1), await addGoal(2)];
  await coach.create("stat", { ...blankStat({ ...fixture, id: matchId }, playerId), goals: 2 });
  await syncAll();

  const { promise, resolve: finishReading } = Promise.withResolvers();
  const { store } = coach.hardware;
  const list = store.list.bind(store);
  let readsOfMoments = 0;
  store.list = async (prefix, options) => {
    const entries = await list(prefix, options);
    if (prefix.includes("moment") && ++readsOfMoments === 1) await promise;
    return entries;
  };
  await coach.start();
  await until(() => coach.view("match").loaded);
  return { ...world, matchId, playerId, goalIds, finishReading };
}

test("a save reaches the server while the moments are still being read", async () => {
  const { coach, stored, matchId, finishReading } = await slowStart();
  await coach.edit("match", matchId, { memo: "Early" });
  await until(() => coach.writes.length === 0);
  expect(await stored("matches")).toMatchObject([{ memo: "Early" }]);
  expect(coach.view("moment").loaded).toBe(false);
  finishReading();
});

test("what the feed brings meanwhile is not undone by an older page of the store", async () => {
  const { coach, parent, matchId, playerId, goalIds, finishReading } = await slowStart();
  await parent.edit("moment", goalIds[0], { playerId });
  await parent.remove("moment", goalIds[1]);
  await parent.sync();
  coach.team.wake();
  await until(() => coach.team.copy.cursor.revision === parent.team.copy.cursor.revision);
  finishReading();
  await coach.sync();
  expect(coach.view("moment").under(matchId)).toMatchObject([{ id: goalIds[0], playerId }]);
});

test("a match that is deleted meanwhile goes with its moments and rows, and nobody is asked again", async () => {
  const { coach, stored, matchId, finishReading } = await slowStart();
  const deleting = coach.remove("match", matchId);
  finishReading();
  await deleting;
  await coach.sync();
  expect([coach.writes, await stored("matches")]).toEqual([[], []]);
});

test("a match that is asked for is read ahead, whole and with what is queued, while the others show none", async () => {
  const { coach, matchId, goalIds, finishReading } = await slowStart();
  const queuedId = await coach.create("moment", {
    matchId,
    type: "highlight",
    phone: "a",
    period: 1,
    minute: 3,
  });
  expect(coach.view("moment").under(matchId)).toEqual([]);

  await coach.team.loadUnder(matchId);
  const ids = coach
    .view("moment")
    .under(matchId)
    .map(({ id }) => id);
  expect(ids.sort()).toEqual([...goalIds, queuedId].sort());
  expect(coach.view("stat").under(matchId)).toMatchObject([{ goals: 2 }]);
  expect([coach.view("stat").loaded, coach.view("stat").isWholeUnder("another")]).toEqual([false, false]);
  finishReading();
});

test("a moment that is deleted meanwhile leaves its match's entry", async () => {
  const { coach, parent, matchId, goalIds, finishReading } = await slowStart();
  await parent.remove("moment", goalIds[1]);
  await parent.sync();
  coach.team.wake();
  await until(() => coach.team.copy.cursor.revision === parent.team.copy.cursor.revision);
  finishReading();
  await coach.restartOffline();
  expect(coach.view("moment").under(matchId)).toMatchObject([{ id: goalIds[0] }]);
});
