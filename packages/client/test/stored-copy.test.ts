import { expect, test } from "bun:test";
import { blankStat } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();

test("a match's stats rows share one entry, which follows each row and goes with the match", async () => {
  const { coach, parent, team, syncAll } = await club.team();
  const id = await coach.create("match", { ...fixture, memo: "Two\nlines" });
  const addRow = async (goals) => {
    const playerId = await coach.create("player", { name: "Aoi", position: "MF" });
    return coach.create("stat", { ...blankStat({ ...fixture, id }, playerId), goals });
  };
  const first = await addRow(1);
  await addRow(2);
  await syncAll();
  await coach.edit("stat", first, { goals: 4 });
  await addRow(3);
  await syncAll();

  const entries = () => parent.hardware.store.list(`${parent.userId}/copy/${team.id}/stat/`);
  expect(await entries()).toHaveLength(1);
  await parent.restartOffline();
  expect(parent.view("stat").under(id)).toMatchObject([{ goals: 4 }, { goals: 2 }, { goals: 3 }]);
  expect(parent.view("match").get(id).memo).toBe("Two\nlines");

  await parent.remove("match", id);
  await parent.reconnect();
  expect(await entries()).toEqual([]);
});

/** A match with two goals, on both devices. */
async function matchWithGoals() {
  const world = await club.team();
  const { coach, parent, team, syncAll } = world;
  const matchId = await coach.create("match", fixture);
  const addGoal = (place) =>
    coach.create("moment", { matchId, type: "goal", side: "for", phone: "a", place });
  const goalIds = [await addGoal(1), await addGoal(2)];
  await syncAll();
  const prefix = `${parent.userId}/copy/${team.id}/`;
  const keys = async () => (await parent.hardware.store.list(`${prefix}moment/`)).map(([key]) => key);
  const shownIds = () =>
    parent
      .view("moment")
      .under(matchId)
      .map(({ id }) => id)
      .sort();
  return { ...world, matchId, addGoal, goalIds, prefix, keys, shownIds };
}

test("a match's moments share one entry, also when another tab has stored some of them", async () => {
  const { coach, parent, matchId, addGoal, goalIds, prefix, keys, shownIds } = await matchWithGoals();
  const otherTab = await club.device({ hardware: parent.hardware });
  parent.isOnline = false;
  const undone = await addGoal(3);
  await coach.sync();
  await otherTab.sync();
  otherTab.client.stop();
  await coach.remove("moment", undone);
  await coach.remove("moment", goalIds[0]);
  await coach.sync();

  await parent.reconnect();
  await parent.restartOffline();
  expect([await keys(), shownIds()]).toEqual([[`${prefix}moment/${matchId}`], [goalIds[1]]]);
});

test("what a tab of 0.1.0 does to moments after the upgrade is put right from the feed", async () => {
  const { coach, parent, matchId, addGoal, goalIds, prefix, keys, shownIds } = await matchWithGoals();
  parent.client.stop();
  const added = await addGoal(3);
  await coach.remove("moment", goalIds[0]);
  await coach.sync();
  const { format: _format, ...oldCursor } = coach.team.copy.cursor;
  await parent.hardware.store.commit({
    put: [
      [`${prefix}cursor`, JSON.stringify(oldCursor)],
      [`${prefix}moment/${added}`, JSON.stringify(coach.view("moment").get(added))],
    ],
  });

  await parent.start();
  await parent.sync();
  await parent.restartOffline();
  expect([await keys(), shownIds()]).toEqual([[`${prefix}moment/${matchId}`], [goalIds[1], added].sort()]);
});

test("a tab that never saw a moment removes it, though it has drawn level with the tab that stored it", async () => {
  const { coach, parent, team, matchId, addGoal, goalIds, shownIds } = await matchWithGoals();
  const otherTab = await club.device({ hardware: parent.hardware });
  parent.isOnline = false;
  const undone = await addGoal(3);
  await coach.edit("match", matchId, { memo: "Level" });
  await coach.sync();
  await otherTab.sync();
  otherTab.client.stop();
  await coach.remove("moment", undone);
  await coach.sync();

  const { revision } = parent.team.copy.cursor;
  const page = await coach.account.api("GET", `/teams/${team.id}/changes?since=${revision}`);
  await parent.team.copy.follow(revision, {
    ...page,
    revision: revision + 2,
    changes: page.changes.slice(0, 1),
  });
  await parent.reconnect();
  await parent.restartOffline();
  expect(shownIds()).toEqual(goalIds.toSorted());
});
