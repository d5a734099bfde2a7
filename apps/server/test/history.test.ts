import { expect, test } from "bun:test";
import { changesKeptPerRecord } from "@ysr/rules";
import { keyed, newTeam, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

const historyOf = (team, match, query = "") => team.api.get(`/matches/${match.id}/history${query}`);
const summaryOf = async (team, match) =>
  (await historyOf(team, match)).map(({ kind, action }) => `${kind} ${action}`);

async function storedFor({ id }) {
  const tables = ["history", "statHistory"].map((table) =>
    server.parts.db.selectFrom(table).selectAll().where("matchId", "=", id).execute(),
  );
  return (await Promise.all(tables)).flat();
}

test("tells who changed which fields of a match, its links and its rows, from what and when", async () => {
  const team = await newTeam(server, { paid: true });
  const parent = await team.invite();
  const [match, other] = [await team.add("matches", { memo: "Windy" }), await team.add("matches")];
  const player = await team.add("players");
  const edit = { updatedAt: match.updatedAt, memo: "Calm", goalsFor: 2, goalsAgainst: 1 };
  const key = keyed();
  const edited = await parent.ok("PATCH", `${team.at}/matches/${match.id}`, edit, key);
  // A repeat, a stale write and one that changes nothing add nothing.
  await parent.ok("PATCH", `${team.at}/matches/${match.id}`, edit, key);
  expect((await team.edit("matches", match, { memo: "Stale" })).status).toBe(409);
  await team.edit("matches", edited, { memo: "Calm" });
  const video = await team.add("videos", { matchId: match.id });
  await team.edit("videos", video, { title: "Goals" });
  const [row] = (await team.putStats(match, [{ playerId: player.id, goals: 1 }])).body;
  await team.putStats(match, [{ playerId: player.id, goals: 2, updatedAt: row.updatedAt }]);

  const history = await historyOf(team, match);
  expect(history).toMatchObject([
    { kind: "stat", action: "edit", recordId: row.id, before: { goals: 1 }, after: { goals: 2 } },
    { kind: "stat", action: "create", after: { playerId: player.id, goals: 1 } },
    { kind: "video", action: "edit", before: { title: null }, after: { title: "Goals" } },
    { kind: "video", action: "create", after: { url: video.url } },
    {
      kind: "match",
      changedBy: parent.id,
      changedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      before: { memo: "Windy", goalsFor: null, kicks: [] },
      after: { memo: "Calm", goalsFor: 2, goalsAgainst: 1 },
    },
    { kind: "match", action: "create", changedBy: team.api.id, after: { opponent: "Red FC", memo: "Windy" } },
  ]);
  expect(history[4].after).not.toHaveProperty("opponent");
  expect(await historyOf(team, match, `?limit=2&before=${history[0].revision}`)).toEqual(history.slice(1, 3));
  expect(await historyOf(team, match, "?before=99999999999")).toEqual(history);
  expect(await summaryOf(team, other)).toEqual(["match create"]);

  await parent.ok("DELETE", "/account", {});
  expect((await historyOf(team, match))[4]).toEqual({ ...history[4], changedBy: null });
});

test("a write to many matches at once is in the history of each", async () => {
  const team = await newTeam(server);
  const venue = await team.add("venues");
  const played = [
    await team.add("matches", { venueId: venue.id }),
    await team.add("matches", { venueId: venue.id }),
  ];
  const elsewhere = await team.add("matches");
  await team.remove("venues", venue);
  await team.api.ok("POST", `${team.at}/bin/${venue.id}/restore`);
  for (const match of played) {
    expect(await historyOf(team, match, "?limit=2")).toMatchObject([
      { recordId: match.id, changedBy: team.api.id, before: { venueId: null }, after: { venueId: venue.id } },
      { before: { venueId: venue.id }, after: { venueId: null } },
    ]);
  }
  expect(await summaryOf(team, elsewhere)).toEqual(["match create"]);
});

test("survives the bin, hides what lies there, and goes with what is deleted for good", async () => {
  const team = await newTeam(server, { paid: true });
  const match = await team.add("matches");
  const video = await team.add("videos", { matchId: match.id, memo: "Private words" });
  await team.putStats(match, [{ playerId: (await team.add("players")).id, goals: 1 }]);
  const restore = ({ id }) => team.api.ok("POST", `${team.at}/bin/${id}/restore`);
  const erase = ({ id }) => team.api.ok("DELETE", `${team.at}/bin/${id}`);

  await team.remove("matches", match);
  expect((await team.api.send("GET", `/matches/${match.id}/history`)).status).toBe(404);
  await restore(match);
  const whole = ["match restore", "match delete", "stat create", "video create", "match create"];
  expect(await summaryOf(team, match)).toEqual(whole);

  await team.remove("videos", video);
  expect(JSON.stringify(await historyOf(team, match))).not.toContain("Private");
  await restore(video);
  expect(await summaryOf(team, match)).toEqual(["video restore", "video delete", ...whole]);
  await team.remove("videos", video);
  await erase(video);
  expect(JSON.stringify(await storedFor(match))).not.toContain("Private");
  expect((await summaryOf(team, match))[0]).toBe("video delete");

  await team.remove("matches", match);
  await erase(match);
  expect(await storedFor(match)).toEqual([]);

  const last = await team.add("matches");
  await team.api.ok("DELETE", team.at);
  expect(await storedFor(last)).toEqual([]);
});

test("keeps each record's newest changes, and one record does not push out another's", async () => {
  const team = await newTeam(server);
  const match = await team.add("matches");
  const { id, updatedAt } = await team.add("videos", { matchId: match.id });
  const writes = Array.from({ length: 400 }, (_, index) => ({
    key: uuid(),
    kind: "video",
    action: "edit",
    id,
    updatedAt,
    fields: { title: `Take ${index}` },
  }));
  await team.api.ok("POST", `${team.at}/writes`, { writes });
  const history = await historyOf(team, match);
  expect(history).toHaveLength(changesKeptPerRecord + 1);
  expect(history[0].after).toEqual({ title: "Take 399" });
  expect(history.at(-1)).toMatchObject({ kind: "match", action: "create" });
});
