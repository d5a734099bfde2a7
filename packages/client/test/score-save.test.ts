import { expect, test } from "bun:test";
import { disagreementOf, matchSchema, readLiveLog, shownGoals, withEntry } from "@ysr/rules";
import { planScoreSave } from "../src";
import { editLog, settleLog } from "../src/queue/log-edit";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();

async function teamOfThree() {
  const world = await club.team();
  const ids = [];
  for (const name of ["Aoi", "Ben", "Chi"])
    ids.push(await world.coach.create("player", { name, position: "FW" }));
  await world.syncAll();
  const goalsOf = async () => {
    const rows = await world.stored("stats");
    return ids.map((id) => rows.find(({ playerId }) => playerId === id)?.goals ?? 0);
  };
  return { ...world, ids, goalsOf, id: crypto.randomUUID() };
}

const logOf = (device, id) => readLiveLog(device.view("match").get(id), device.view("moment").under(id));
const disputeOn = (device, id) =>
  disagreementOf(logOf(device, id), device.view("match").get(id), device.view("stat").under(id));

async function saveScore(device, id, score, scorerIds = []) {
  const from = device.view("match").get(id);
  const to = matchSchema.parse({ ...(from ?? fixture), goalsAgainst: 0, ...score });
  const known = {
    score: from ?? to,
    goals: from ? logOf(device, id).goals : [],
    rows: device.view("stat").under(id),
  };
  let entered = null;
  for (const [index, playerId] of scorerIds.entries())
    entered = withEntry(entered, known, shownGoals(known, to, entered)[index], { playerId });
  await (await planScoreSave(device.team, { kind: "match", id, from, to }, to, entered)).run();
}

test("a new match goes with its scorers in one request, and a lower score takes them off again", async () => {
  const { coach, ids, id, goalsOf, stored } = await teamOfThree();
  coach.requests.length = 0;
  await saveScore(coach, id, { goalsFor: 2, hasExtraTime: true, etFor: 1, etAgainst: 0 }, [
    ids[0],
    ids[0],
    ids[1],
  ]);
  await coach.sync();
  expect(coach.requests.filter((request) => !request.startsWith("get"))).toHaveLength(1);
  expect(await goalsOf()).toEqual([2, 1, 0]);

  await saveScore(coach, id, { goalsFor: 1, format: "single" });
  await coach.sync();
  expect([coach.writes, await goalsOf()]).toEqual([[], [1, 1, 0]]);
  expect((await stored("moments")).map(({ place }) => place).sort()).toEqual([1, 2]);
});

test("two people name the same goals offline, and settle the one on which they differ", async () => {
  const { coach, parent, syncAll, ids, id, goalsOf } = await teamOfThree();
  const [aoi, ben, chi] = ids;
  await saveScore(coach, id, { goalsFor: 3 });
  await syncAll();
  coach.isOnline = parent.isOnline = false;
  await saveScore(coach, id, {}, [aoi, aoi, ben]);
  await saveScore(parent, id, {}, [aoi, aoi, chi]);
  await coach.reconnect();
  await parent.reconnect();
  expect(logOf(parent, id).goals).toMatchObject([{}, {}, { playerId: ben, rivals: [{ playerId: chi }] }]);
  expect(disputeOn(parent, id).rows).toMatchObject([{ to: { playerId: chi, goals: 0 } }]);
  await settleLog(parent.team, id, "log");
  await syncAll();
  expect([await goalsOf(), disputeOn(coach, id)]).toEqual([[2, 1, 0], null]);
});

test("naming a goal that was tapped live leaves a settled match settled", async () => {
  const { coach, ids, id, goalsOf } = await teamOfThree();
  await coach.create("match", fixture, { id });
  const at = (minutes) => new Date(Date.parse(fixture.startsAt) + 60_000 * minutes).toISOString();
  const taps = [
    { type: "change", onIds: ids, at: at(-1) },
    { type: "start", period: 1, at: at(0) },
    { type: "goal", side: "for", at: at(5) },
  ];
  await editLog(coach.team, id, { add: taps });
  await saveScore(coach, id, { goalsFor: 1 });
  await settleLog(coach.team, id, "record");
  await saveScore(coach, id, {}, [ids[1]]);
  await coach.sync();
  expect([await goalsOf(), disputeOn(coach, id)]).toEqual([[0, 1, 0], null]);
  expect(logOf(coach, id).goals).toMatchObject([{ playerId: ids[1], time: { minute: 6 } }]);
});
