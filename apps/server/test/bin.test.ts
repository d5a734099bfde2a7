import { expect, test } from "bun:test";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { backUp, restore } from "../src/commands/backup";
import { clientOf, keyed, newTeam, samples, times, uuid } from "./support/client";
import { days, installation, serverForFile } from "./support/server";

const server = serverForFile();

const bringBack = (team, { id }, api = team.api, headers?) =>
  api.send("POST", `${team.at}/bin/${id}/restore`, undefined, headers);
const erase = (team, { id }, api = team.api) => api.send("DELETE", `${team.at}/bin/${id}`);
const binIds = async (team) => (await team.list("bin")).map(({ id }) => id);

/** Every record of the team, less the versions, which a restore renews. */
async function contents(team) {
  const paths = ["matches", "venues", "players", "videos", "photos", "stats", "moments", "club-history"];
  const lists = await Promise.all(paths.map(team.list));
  return lists.flat().map(({ updatedAt: _at, updatedBy: _by, ...record }) => record);
}

async function playedMatch(on = server, more = {}) {
  const team = await newTeam(on, { paid: true });
  const [venue, player] = [await team.add("venues"), await team.add("players")];
  const kicks = [
    { side: "for", scored: true, playerId: player.id },
    { side: "against", scored: false },
  ];
  const result = { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 1, pkAgainst: 0, kicks };
  const match = await team.add("matches", { venueId: venue.id, ...result, ...more });
  const video = await team.add("videos", { matchId: match.id });
  const photo = (await team.upload("matches", match)).body;
  await team.putStats(match, [{ playerId: player.id, goals: 1 }]);
  return { team, venue, player, match, video, photo };
}

test("a match leaves every call with all that is under it, and any member brings it back whole", async () => {
  const { team, match, photo } = await playedMatch();
  const parent = await team.invite();
  const [before, statistics] = [await contents(team), await team.list("statistics")];
  const served = () =>
    Promise.all([photo.url, photo.thumbnailUrl].map(async (url) => (await fetch(server.url + url)).status));

  expect((await team.remove("matches", match)).status).toBe(204);
  expect(await contents(team)).toHaveLength(2);
  expect(await served()).toEqual([404, 404]);
  expect(await team.list("bin")).toMatchObject([
    { id: match.id, kind: "match", name: "Red FC", startsAt: match.startsAt, deletedBy: team.api.id },
  ]);

  // Paid rows come back on the free plan too.
  await team.billing("expire");
  const { revision } = await team.changes();
  const key = keyed();
  for (const _ of [1, 2]) expect((await bringBack(team, match, parent, key)).body.id).toBe(match.id);
  expect(await contents(team)).toEqual(before);
  expect(await team.list("statistics")).toEqual(statistics);
  expect(await served()).toEqual([200, 200]);
  expect(await team.list("bin")).toEqual([]);
  const types = (await team.changes(revision)).changes.map(({ type }) => type);
  expect(types).toEqual(["match.updated", "video.updated", "photo.updated", "stat.updated"]);
});

test("a match comes back with 500 moments, which lose a player who is gone for good", async () => {
  const { team, match, player } = await playedMatch();
  const fields = { ...samples.moments, matchId: match.id, playerId: player.id };
  const writes = await times(500, () => ({
    key: uuid(),
    kind: "moment",
    action: "create",
    id: uuid(),
    fields,
  }));
  await team.api.ok("POST", `${team.at}/writes`, { writes });
  const before = await contents(team);
  await team.remove("matches", match);
  await bringBack(team, match);
  expect(await contents(team)).toEqual(before);

  await team.remove("matches", match);
  await team.remove("players", player);
  await erase(team, player);
  await bringBack(team, match);
  expect((await team.list("moments")).map(({ playerId }) => playerId)).toEqual(Array(500).fill(null));
});

test("a venue comes back onto its matches, also one in the bin, but not onto one that has another by now", async () => {
  const { team, venue, match } = await playedMatch();
  const [binned, moved] = await times(2, () => team.add("matches", { venueId: venue.id }));
  const other = await team.add("venues", { name: "Hill Ground" });
  await team.remove("venues", venue);
  await team.remove("matches", binned);
  await team.edit("matches", await team.list(`matches/${moved.id}`), { venueId: other.id });

  await bringBack(team, venue);
  await bringBack(team, binned);
  const venueOf = async ({ id }) => (await team.list(`matches/${id}`)).venueId;
  expect(await Promise.all([match, binned, moved].map(venueOf))).toEqual([venue.id, venue.id, other.id]);
});

test("a match brings back its venue, and its player as archived", async () => {
  const { team, venue, player, match } = await playedMatch();
  const unused = await team.add("players", { name: "Ben" });
  const before = await contents(team);
  await team.putStats(match, [{ playerId: unused.id }]);
  await team.remove("matches", match);
  await team.remove("venues", venue);
  for (const one of [player, unused]) expect((await team.remove("players", one)).status).toBe(204);

  await bringBack(team, match);
  expect(await binIds(team)).toEqual([unused.id]);
  await bringBack(team, unused);
  expect(await contents(team)).toEqual(
    before.map((record) => (record.id === player.id ? { ...record, archived: true } : record)),
  );
});

test("a match comes back without a venue, a player or an author that is gone for good", async () => {
  const { team, venue, player, match } = await playedMatch();
  const parent = await team.invite();
  const theirs = await parent.ok("POST", `${team.at}/matches`, { ...match, id: uuid() });
  await parent.ok("DELETE", `${team.at}/matches/${theirs.id}`);
  await parent.ok("DELETE", "/account", { teams: {} });
  await team.remove("matches", match);
  await team.remove("venues", venue);
  await team.remove("players", player);
  for (const record of [venue, player]) await erase(team, record);

  const { body } = await bringBack(team, match);
  expect(body).toMatchObject({ venueId: null, pkFor: 1, kicks: [{ playerId: null }, { playerId: null }] });
  expect(await team.list("stats")).toEqual([]);
  expect(await team.list("bin")).toMatchObject([{ id: theirs.id, deletedBy: null }]);
  expect((await bringBack(team, theirs)).body.createdBy).toBeNull();
});

test("what was deleted before its match stays apart, brings the match back, and goes for good with it", async () => {
  const { team, match, photo, video } = await playedMatch();
  await team.remove("photos", photo);
  await team.remove("videos", video);
  await team.remove("matches", match);
  expect(await binIds(team)).toEqual([match.id, video.id, photo.id]);

  expect((await bringBack(team, photo)).status).toBe(200);
  expect(await team.list("matches")).toHaveLength(1);
  expect(await binIds(team)).toEqual([video.id]);
  await team.add("videos", { matchId: match.id });
  expect((await bringBack(team, video)).error.problems).toEqual({ url: "linkAlreadyAdded" });

  await team.remove("matches", match);
  await erase(team, match);
  expect(await binIds(team)).toEqual([]);
});

test("a player comes back with the profile, and a face photo takes the place of the newer one", async () => {
  const team = await newTeam(server, { paid: true });
  const player = await team.add("players");
  await team.add("club-history", { playerId: player.id });
  const face = (await team.upload("players", player)).body;
  const before = await contents(team);
  await team.remove("players", player);
  await bringBack(team, player);
  expect(await contents(team)).toEqual(before);

  await team.remove("photos", face);
  const newer = (await team.upload("players", player)).body;
  await bringBack(team, face);
  expect(await contents(team)).toEqual(before);
  expect(await binIds(team)).toEqual([newer.id]);
});

test("the bin takes no place of a limit, and a restore past one is 402", async () => {
  const team = await newTeam(server);
  const [venue] = await times(5, () => team.add("venues"));
  await team.remove("venues", venue);
  const sixth = await team.add("venues");
  expect((await bringBack(team, venue)).error).toMatchObject({ code: "plan_limit", limit: "venues" });
  await team.remove("venues", sixth);
  expect((await bringBack(team, venue)).status).toBe(200);
});

test("only the owner or the deleter deletes for good, and no other team reaches the entry", async () => {
  const [team, other] = [await newTeam(server), await newTeam(server)];
  const [deleter, bystander] = [await team.invite(), await team.invite()];
  const venues = await times(2, () => team.add("venues"));
  for (const { id } of venues) await deleter.ok("DELETE", `${team.at}/venues/${id}`);

  const answers = [
    await bringBack(other, venues[0]),
    await erase(other, venues[0]),
    await erase(team, venues[0], bystander),
    await erase(team, venues[0], deleter),
    await erase(team, venues[1]),
    await bringBack(team, venues[0]),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 403, 204, 204, 404]);
});

test("a deletion that names versions is refused when anything under the record is newer", async () => {
  const { team, match, video } = await playedMatch();
  const under = (await Promise.all(["videos", "photos", "stats"].map(team.list))).flat();
  const versionsUnder = Object.fromEntries(under.map(({ id, updatedAt }) => [id, updatedAt]));
  const send = async () => {
    const { id, updatedAt } = match;
    const write = { key: uuid(), kind: "match", action: "delete", id, updatedAt, versionsUnder };
    return (await team.api.send("POST", `${team.at}/writes`, { writes: [write] })).status;
  };
  const edited = await team.edit("videos", video, { memo: "Good save" });
  expect(await send()).toBe(409);
  versionsUnder[video.id] = edited.body.updatedAt;
  expect(await send()).toBe(200);
});

test.each(["for good", "after 30 days", "with the team"])("text and files are erased %s", async (how) => {
  await using site = await installation();
  const first = await site.start();
  const memo = `private ${uuid()}`;
  const { team, match } = await playedMatch(first, { memo });
  const files = () =>
    readdirSync(join(site.dataDir, "photos"), { recursive: true }).filter((name) => name.endsWith(".jpg"));
  await team.remove("matches", match);
  expect(files()).toHaveLength(2);

  if (how === "for good") await erase(team, match);
  if (how === "with the team") await team.api.ok("DELETE", team.at);
  await first.stop();
  const startAfter = (count) => site.start({ clock: () => Date.now() + days(count) });
  if (how === "after 30 days") {
    await (await startAfter(29)).stop();
    expect(files()).toHaveLength(2);
  }
  const last = await startAfter(how === "after 30 days" ? 30 : 0);
  expect(await last.parts.db.selectFrom("binRecords").selectAll().execute()).toEqual([]);
  await last.stop();

  expect(files()).toEqual([]);
  const stored = readdirSync(site.dataDir, { withFileTypes: true }).filter((entry) => entry.isFile());
  expect(stored.filter(({ name }) => readFileSync(join(site.dataDir, name)).includes(memo))).toEqual([]);
});

test("a backup carries the bin and its files", async () => {
  await using site = await installation();
  await using backup = await installation();
  await using copy = await installation();
  const original = await site.start({ databaseUrl: undefined });
  const { team, match, photo } = await playedMatch(original);
  await team.remove("matches", match);
  await backUp(original.parts.settings, backup.dataDir);
  await restore({ ...original.parts.settings, dataDir: copy.dataDir }, backup.dataDir);

  const restored = await copy.start({ databaseUrl: undefined });
  await bringBack(team, match, clientOf(restored, team.api.token));
  expect((await fetch(restored.url + photo.url)).status).toBe(200);
});
