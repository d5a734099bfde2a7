import { expect, test } from "bun:test";
import { newTeam } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const starter = { start: "starter" };
const nextWeek = "2026-05-17T01:00:00Z";

test("a match keeps its competition and the rest, which a program that knows none of them leaves alone", async () => {
  const team = await newTeam(server);
  const fields = {
    competition: "City Cup",
    round: "Final",
    placing: "Runners-up",
    homeOrAway: "away",
    hasTime: false,
    format: "quarters",
    etMinutes: 5,
  };
  await team.edit("matches", await team.add("matches", fields), { goalsFor: 1, goalsAgainst: 2 });
  expect(await team.list("matches")).toMatchObject([{ ...fields, goalsFor: 1 }]);
  expect(await team.add("matches", { competition: " " })).toMatchObject({
    competition: null,
    homeOrAway: null,
    hasTime: true,
    status: null,
  });
});

test.each([
  { status: "abandoned" },
  { status: "cancelled", goalsFor: 1, goalsAgainst: 0 },
  { homeOrAway: "neutral" },
  { hasTime: "no" },
  { etMinutes: 31 },
  { competition: "c".repeat(101) },
])("%j is refused at its field", async (fields) => {
  const { status, error } = await (await newTeam(server)).tryAdd("matches", fields);
  expect([status, Object.keys(error.problems)]).toEqual([400, [Object.keys(fields)[0]]]);
});

test("a score ends any status, and a new date ends a postponement", async () => {
  const team = await newTeam(server);
  const after = async (status, changes) =>
    (await team.edit("matches", await team.add("matches", { status }), changes)).body.status;
  expect(await after("walkoverWin", { goalsFor: 3, goalsAgainst: 0 })).toBeNull();
  expect(await after("postponed", { startsAt: nextWeek })).toBeNull();
  expect(await after("postponed", { startsAt: nextWeek, status: "postponed" })).toBe("postponed");
  expect(await after("postponed", { startsAt: "2026-05-10T10:00:00+09:00", memo: "Rain" })).toBe("postponed");
  expect(await after("cancelled", { startsAt: nextWeek })).toBe("cancelled");
});

test("a called-off match is not among the free plan's 50 until it is on again, and a walkover is", async () => {
  const team = await newTeam(server);
  const postponed = await team.add("matches", { status: "postponed" });
  await Promise.all(Array.from({ length: 49 }, () => team.add("matches")));
  const walkover = await team.add("matches", { status: "walkoverWin" });
  expect((await team.tryAdd("matches")).error.limit).toBe("matches");
  expect((await team.tryAdd("matches", { status: "cancelled" })).status).toBe(201);
  for (const changes of [{ status: null }, { startsAt: nextWeek }, { goalsFor: 1, goalsAgainst: 0 }])
    expect((await team.edit("matches", postponed, changes)).status).toBe(402);
  await team.edit("matches", walkover, { status: "cancelled" });
  expect((await team.edit("matches", postponed, { startsAt: nextWeek })).status).toBe(200);
});

test("statistics filter by competition, count every quarter, and give a walkover no goals or appearances", async () => {
  const team = await newTeam(server, { paid: true });
  const { id: playerId } = await team.add("players");
  const cup = { competition: "City Cup", format: "quarters", periodMinutes: 10 };
  for (const fields of [
    { goalsFor: 2, goalsAgainst: 1 },
    { status: "walkoverWin" },
    { status: "cancelled" },
  ]) {
    const match = await team.add("matches", { ...cup, ...fields });
    expect((await team.putStats(match, [{ playerId, periods: Array(4).fill(starter) }])).status).toBe(200);
  }
  await team.add("matches", { goalsFor: 0, goalsAgainst: 5 });
  expect(await team.list("statistics?competition=city%20cup")).toMatchObject({
    played: 2,
    wins: 2,
    goalsFor: 2,
    goalsAgainst: 1,
    cleanSheets: 0,
    players: [{ appearances: 1, minutes: 40 }],
  });
});

test("three periods become two only once the cut is confirmed", async () => {
  const team = await newTeam(server, { paid: true });
  const match = await team.add("matches", { format: "thirds" });
  const { id: playerId } = await team.add("players");
  expect((await team.putStats(match, [{ playerId, periods: [starter, starter] }])).status).toBe(400);
  const [{ periods }] = (await team.putStats(match, [{ playerId, periods: Array(3).fill(starter) }])).body;
  expect((await team.edit("matches", match, { format: "halves" })).status).toBe(400);
  await team.edit("matches", match, { format: "halves", confirmedCuts: [{ playerId, periods }] });
  expect(await team.api.get(`/matches/${match.id}/stats`)).toMatchObject([{ minutesPlayed: 40 }]);
});
