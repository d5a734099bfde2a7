import { expect, test } from "bun:test";
import { newTeam } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const hourMs = 3_600_000;
const starter = { start: "starter" };

test("a practice's line-up counts once it has kicked off", async () => {
  const team = await newTeam(server, { paid: true });
  const startsAt = new Date(Date.now() + hourMs).toISOString();
  const match = await team.add("matches", { type: "practice", recordResult: false, startsAt });
  const { id: playerId } = await team.add("players");
  await team.putStats(match, [{ playerId, periods: [starter, starter] }]);
  expect((await team.list("statistics")).players).toEqual([]);
  server.skipMs += hourMs;
  expect((await team.list("statistics")).players).toMatchObject([{ playerId, appearances: 1 }]);
});

test("a player whose rows have nothing in them is deleted, and the rows with them", async () => {
  const team = await newTeam(server, { paid: true });
  const match = await team.add("matches");
  const player = await team.add("players");
  const [tapped] = (await team.putStats(match, [{ playerId: player.id, goals: 1 }])).body;
  await team.putStats(match, [{ ...tapped, goals: 0 }]);
  await team.remove("players", player);
  expect(await team.list("players")).toEqual([]);
  expect(await team.api.get(`/matches/${match.id}/stats`)).toEqual([]);
  expect((await team.changes()).changes).toContainEqual(
    expect.objectContaining({ type: "stat.deleted", id: tapped.id }),
  );
});
