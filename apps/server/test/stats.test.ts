import { expect, test } from "bun:test";
import { statId } from "@ysr/rules";
import { newTeam, times, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const starter = { start: "starter" };
const sub = (onMin) => ({ start: "sub", onMin });

async function lineUp(fields = {}) {
  const team = await newTeam(server, { paid: true });
  const match = await team.add("matches", { goalsFor: 2, goalsAgainst: 1, ...fields });
  const [aoi, ren] = (await times(2, () => team.add("players"))).map(({ id }) => id);
  const rowOf = async (playerId) =>
    (await team.api.get(`/matches/${match.id}/stats`)).find((row) => row.playerId === playerId);
  return { team, match, aoi, ren, rowOf, put: (...rows) => team.putStats(match, rows) };
}

test("a substitute on at 5 of a single 15 plays 10 minutes, which the feed leaves out", async () => {
  const { team, match, aoi, put } = await lineUp({ format: "single", periodMinutes: 15 });
  const [row] = (await put({ playerId: aoi, periods: [sub(5)] })).body;
  expect(row).toMatchObject({
    id: statId({ matchId: match.id, playerId: aoi }),
    goals: 0,
    minutesPlayed: 10,
  });
  expect((await team.list("statistics")).players).toMatchObject([{ playerId: aoi, minutes: 10 }]);
  expect((await team.changes()).changes.at(-1).record).not.toHaveProperty("minutesPlayed");
});

test("a parent's goal and a coach's minutes for one child both survive", async () => {
  const { aoi, put, rowOf } = await lineUp();
  await put({ playerId: aoi, goals: 1 });
  const minutes = { playerId: aoi, periods: [starter, sub(12)] };
  const { status, body } = await put(minutes);
  expect(status).toBe(409);
  await put({ ...minutes, updatedAt: body.current.updatedAt });
  expect(await rowOf(aoi)).toMatchObject({ goals: 1, minutesPlayed: 28 });
});

test("rows are saved all or none", async () => {
  const { aoi, ren, put, rowOf } = await lineUp();
  const good = { playerId: aoi, goals: 1 };
  const problemsWith = async (row) => (await put(good, row)).error.problems;
  expect(await problemsWith({ playerId: ren, periods: [sub(21), starter] })).toEqual({
    "rows.1.periods.0.onMin": "minuteRange",
  });
  expect(await problemsWith({ playerId: ren, goals: 100 })).toEqual({ "rows.1.goals": "countRange" });
  expect(await problemsWith({ playerId: uuid() })).toEqual({ "rows.1.playerId": "playerUnknown" });
  expect(await problemsWith(good)).toEqual({ "rows.1.playerId": "invalid" });
  await put({ playerId: ren });
  expect((await put(good, { playerId: ren, goals: 1 })).status).toBe(409);
  expect(await rowOf(aoi)).toBeUndefined();
});

test("a shorter match cuts minutes only as they were confirmed", async () => {
  const { team, match, aoi, ren, put, rowOf } = await lineUp();
  await put({ playerId: aoi, periods: [sub(18), starter] }, { playerId: ren, periods: [starter, starter] });
  const [late, whole] = [await rowOf(aoi), await rowOf(ren)];
  const shorten = (confirmedCuts) => team.edit("matches", match, { periodMinutes: 15, confirmedCuts });

  for (const cuts of [undefined, [whole], [{ playerId: aoi, periods: [sub(17), starter] }]]) {
    expect((await shorten(cuts)).error.problems).toEqual({ periodMinutes: "cutsUnconfirmed" });
  }
  const outdated = await team.edit(
    "matches",
    { ...match, updatedAt: "old" },
    { periodMinutes: 15, confirmedCuts: [late] },
  );
  expect([outdated.status, await rowOf(aoi)]).toEqual([409, late]);

  expect((await shorten([late])).status).toBe(200);
  expect(await rowOf(aoi)).toMatchObject({ periods: [{ start: "none" }, starter], minutesPlayed: 15 });
  expect(await rowOf(ren)).toEqual({ ...whole, minutesPlayed: 30 });
});

test("after a downgrade stats are read-only and cannot be cut, but a harmless change fits them", async () => {
  const { team, match, aoi, put, rowOf } = await lineUp({ format: "single" });
  await put({ playerId: aoi, periods: [sub(18)] });
  await team.billing("expire");
  const row = await rowOf(aoi);
  expect((await put({ ...row, goals: 1 })).error.limit).toBe("playerStats");
  expect((await team.edit("matches", match, { periodMinutes: 15, confirmedCuts: [row] })).error.limit).toBe(
    "playerStats",
  );
  expect((await team.edit("matches", match, { format: "halves" })).status).toBe(200);
  expect((await rowOf(aoi)).periods).toMatchObject([sub(18), { start: "none" }]);
});

test("statistics follow the team's zone, season and spellings, and leave out matches with no result", async () => {
  const team = await newTeam(server, { timeZone: "Asia/Tokyo" });
  const level = { goalsFor: 1, goalsAgainst: 1, hasExtraTime: true, etFor: 1, etAgainst: 1 };
  await team.add("matches", {
    ...level,
    hasPk: true,
    pkFor: 4,
    pkAgainst: 3,
    startsAt: "2026-03-31T15:00:00Z",
  });
  await team.add("matches", {
    goalsFor: 0,
    goalsAgainst: 3,
    opponent: "ＲＥＤ  fc",
    startsAt: "2026-03-31T14:59:00Z",
  });
  await team.add("matches", { type: "practice", recordResult: false });
  await team.add("matches");
  expect(await team.list("statistics?type=&opponent=red%20fc&year=")).toMatchObject({
    played: 2,
    winRate: 50,
    opponents: [{ opponent: "Red FC", played: 2 }],
  });
  expect(await team.list("statistics?year=2026")).toMatchObject({
    played: 1,
    pkWins: 1,
    goalsFor: 2,
    goalsAgainst: 2,
  });
  expect((await team.list("statistics?type=practice")).winRate).toBeNull();
  await team.api.ok("PATCH", team.at, { seasonStartMonth: 1 });
  expect((await team.list("statistics?year=2026")).played).toBe(2);
});

test("a long log is counted whole, and from one moment although matches are being deleted", async () => {
  const { team, match, aoi } = await lineUp();
  const matches = [match, ...(await times(299, () => team.add("matches", { goalsFor: 2, goalsAgainst: 1 })))];
  await times(300, (index) =>
    team.putStats(matches[index], [{ playerId: aoi, goals: 2, periods: [starter, sub(5)] }]),
  );
  expect((await team.list("statistics")).players).toMatchObject([{ goals: 600, minutes: 300 * 35 }]);
  for (const doomed of matches.slice(0, 10)) {
    const [{ goalsFor, players }] = await Promise.all([
      team.list("statistics"),
      team.remove("matches", doomed),
    ]);
    expect(players[0].goals).toBe(goalsFor);
  }
});
