import { expect, test } from "bun:test";
import { newTeam, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const at = (minutes) => new Date(Date.UTC(2026, 4, 10, 1) + 60_000 * minutes).toISOString();

async function teamWithMatch(options?) {
  const team = await newTeam(server, options);
  const [match, player] = [await team.add("matches"), await team.add("players")];
  const tap = (type, minutes, fields = {}) =>
    team.tryAdd("moments", { matchId: match.id, phone: "coach", type, at: at(minutes), ...fields });
  return { team, match, player, tap };
}

test("the log reads a match's moments, which count nowhere and go with the match", async () => {
  const { team, match, player, tap } = await teamWithMatch({ paid: true });
  await team.add("videos", { matchId: match.id, kickOffs: [{ period: 1, seconds: 30 }] });
  await tap("goal", 21.5, { side: "for", playerId: player.id });
  await tap("start", 0, { period: 1 });
  await tap("change", 8, { onIds: [player.id] });
  expect(await team.api.get(`/matches/${match.id}/log`)).toEqual({
    regulation: { for: 1, against: 0 },
    extraTime: null,
    goals: [
      {
        side: "for",
        minute: 20,
        added: 2,
        ownGoal: false,
        playerId: player.id,
        assistId: null,
        videoUrl: "https://www.youtube.com/watch?v=abcdefghijk&t=1300s",
      },
    ],
    players: [{ playerId: player.id, goals: 1, assists: 0, blocks: 0, minutes: 12 }],
  });
  expect(await team.list("statistics")).toMatchObject({ played: 0, players: [] });
  await team.remove("matches", match);
  expect(await team.list("moments")).toEqual([]);
});

test("on the free plan the clock and the score work, without players", async () => {
  const { player, tap } = await teamWithMatch();
  const statuses = [
    await tap("start", 0, { period: 1 }),
    await tap("goal", 1, { side: "for", ownGoal: true }),
    await tap("highlight", 2, { note: "Great save" }),
    await tap("goal", 3, { side: "for", assistId: player.id }),
    await tap("change", 4, { onIds: [player.id] }),
    await tap("block", 5, { playerId: player.id }),
  ].map(({ status }) => status);
  expect(statuses).toEqual([201, 201, 201, 402, 402, 402]);
});

test("a moment needs the fields of its type, and players of its own team", async () => {
  const { tap } = await teamWithMatch({ paid: true });
  const stranger = await (await newTeam(server)).add("players");
  expect((await tap("start", 0)).error.problems).toEqual({ period: "required" });
  expect((await tap("goal", 0)).error.problems).toEqual({ side: "required" });
  expect((await tap("change", 0, { onIds: [stranger.id] })).error.problems).toEqual({
    playerId: "playerUnknown",
  });
});

test("a player whom a moment names is archived, not deleted", async () => {
  const { team, player, tap } = await teamWithMatch({ paid: true });
  await tap("change", 0, { onIds: [player.id] });
  expect((await team.remove("players", player)).body).toMatchObject({ archived: true });
});

test("a match holds 500 moments", async () => {
  const { team, match, tap } = await teamWithMatch();
  const fields = { matchId: match.id, phone: "coach", type: "highlight", at: at(1) };
  const writes = Array.from({ length: 500 }, () => ({
    key: uuid(),
    id: uuid(),
    kind: "moment",
    action: "create",
    fields,
  }));
  await team.api.ok("POST", `${team.at}/writes`, { writes });
  expect((await tap("highlight", 2)).error.problems).toEqual({ matchId: "tooManyMoments" });
  const [first] = await team.list("moments");
  expect((await team.edit("moments", first, { note: "Still editable" })).status).toBe(200);
});
