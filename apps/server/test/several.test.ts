import { expect, test } from "bun:test";
import { keyed, newTeam, samples, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

const create = (kind, fields, id = uuid()) => ({ key: uuid(), kind, action: "create", id, fields });
const edit = (kind, { id, updatedAt }, fields) => ({
  key: uuid(),
  kind,
  action: "edit",
  id,
  updatedAt,
  fields,
});
const remove = (kind, id) => ({ key: uuid(), kind, action: "delete", id });
const save = (team, writes) => team.api.send("POST", `${team.at}/writes`, { writes });

test("later writes build on earlier ones, and the receipt names the revision that shows them all", async () => {
  const team = await newTeam(server, { paid: true });
  const [venue, player] = [create("venue", samples.venues), create("player", samples.players)];
  const match = create("match", { ...samples.matches, venueId: venue.id });
  const writes = [
    venue,
    player,
    match,
    edit("match", match, { memo: "Windy" }),
    create("stat", { goals: 2 }, `${match.id}:${player.id}`),
    remove("venue", venue.id),
    edit("match", match, { goalsFor: 2, goalsAgainst: 0 }),
  ];
  const { body } = await save(team, writes);
  const { epoch, latest } = await team.changes();
  expect(body).toEqual({ epoch, revision: latest, saved: writes.map(({ key }) => key) });
  expect(await team.list("matches")).toMatchObject([{ memo: "Windy", goalsFor: 2, venueId: null }]);
  expect(await team.list("stats")).toMatchObject([{ goals: 2 }]);
  expect((await save(team, writes)).body).toEqual(body);
});

test("one refused write saves none of them, and is named", async () => {
  const team = await newTeam(server);
  const match = await team.add("matches");
  await team.edit("matches", match, { memo: "Theirs" });
  const venue = create("venue", samples.venues);
  const refusals = [
    [edit("match", match, { memo: "Ours" }), 409, "stale"],
    [create("match", { ...samples.matches, goalsFor: 1 }), 400, "invalid"],
    [create("clubHistory", { ...samples["club-history"], playerId: uuid() }), 404, "not_found"],
    [create("stat", { goals: 1 }, `${match.id}:${uuid()}`), 402, "plan_limit"],
    [remove("stat", `${match.id}:${uuid()}`), 400, "invalid"],
    [create("match", { ...samples.matches, weather: "rain" }), 400, "server_outdated"],
    [create("trophy", {}), 400, "server_outdated"],
    [{ ...remove("match", match.id), unless: "soon" }, 400, "server_outdated"],
  ];
  for (const [write, status, code] of refusals) {
    expect(await save(team, [venue, write])).toMatchObject({ status, error: { code, key: write.key } });
  }
  expect(await team.list("venues")).toEqual([]);
});

test("a plan limit counts the earlier writes of the request", async () => {
  const team = await newTeam(server);
  const writes = Array.from({ length: 6 }, () => create("venue", samples.venues));
  expect(await save(team, writes)).toMatchObject({ status: 402, error: { key: writes[5].key } });
});

test("a key that a single call used is a repeat here", async () => {
  const team = await newTeam(server);
  const write = create("venue", samples.venues);
  await team.tryAdd("venues", { id: write.id }, keyed(write.key));
  expect((await save(team, [write])).body.saved).toEqual([write.key]);
  expect(await team.list("venues")).toHaveLength(1);
});

test("another team's records are neither changed nor shown", async () => {
  const [team, other] = [await newTeam(server), await newTeam(server)];
  const match = await other.add("matches");
  const { body: photo } = await other.upload("matches", match);
  expect((await save(team, [edit("match", match, { memo: "Mine" })])).status).toBe(404);
  expect((await save(team, [create("match", samples.matches, match.id)])).body).toEqual({
    error: { code: "id_taken", message: expect.any(String), key: expect.any(String) },
  });
  await save(team, [remove("match", match.id), remove("photo", photo.id)]);
  expect([await other.list("matches"), await other.list("photos")]).toMatchObject([
    [match],
    [{ id: photo.id }],
  ]);
});

test("more than 500 writes are refused", async () => {
  const team = await newTeam(server);
  const writes = Array.from({ length: 501 }, () => remove("match", uuid()));
  expect((await save(team, writes)).error.problems).toEqual({ writes: "tooManyWrites" });
});
