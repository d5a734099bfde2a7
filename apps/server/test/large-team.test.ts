import { describe, expect, test } from "bun:test";
import { matchSchema, statId, statSchemaFor, blankStat } from "@ysr/rules";
import { sql } from "kysely";
import { transact } from "../src";
import { idsInPages, listIds } from "../src/database/records";
import { listAsJson } from "../src/services/lists";
import { clientOf, newTeam, readySocket, samples, signUp, times, uuid } from "./support/client";
import { postgresUrl } from "./support/database";
import { fullTeam } from "./support/full-team";
import { installation, serverForFile } from "./support/server";

const server = serverForFile();
const idsOf = (records) => records.map(({ id }) => id);

function writeTo(running, team, work) {
  return transact(running.parts, async (_, lockTeam) => work(await lockTeam(team.id, team.api.id)));
}

/** Won matches at one venue, in each of which two players scored. All are created in the same millisecond. */
async function largeTeam(running, count) {
  const team = await newTeam(running, { paid: true });
  const venue = await team.add("venues");
  const players = await times(2, () => team.add("players"));
  const fields = matchSchema.parse({ ...samples.matches, venueId: venue.id, goalsFor: 2, goalsAgainst: 0 });
  await writeTo(running, team, async (write) => {
    for (let index = 0; index < count; index++) {
      const match = await write.insert("match", uuid(), { ...fields, createdBy: team.api.id });
      for (const { id } of players) {
        const row = statSchemaFor(match).parse({ ...blankStat(match, id), goals: 1 });
        await write.insert("stat", statId(row), row);
      }
    }
  });
  return { ...team, venue };
}

async function rowsOf({ parts }, table, column, value) {
  return (await parts.db.selectFrom(table).selectAll().where(column, "=", value).execute()).length;
}

/** A purge may outlast the call that started it. */
async function purged({ parts }, table, id) {
  while (await rowsOf({ parts }, table, "id", id)) await Bun.sleep(10);
}

/** Lets a number of commits through, and fails the rest as a dying server would. */
function failAfter({ parts }, commits) {
  const { commit } = parts;
  parts.commit = (work) => (commits-- > 0 ? commit(work) : Promise.reject(new Error("Cut short")));
}

describe("a list longer than a page", () => {
  test("comes whole and in order, with any limit and offset", async () => {
    const team = await largeTeam(server, 501);
    for (const [kind, path, length] of [
      ["match", "matches", 501],
      ["stat", "stats", 1002],
    ]) {
      const all = await listIds(server.parts.db, kind, { teamId: team.id });
      expect(all).toHaveLength(length);
      expect(idsOf(await team.list(path))).toEqual(all);
      for (const [offset, limit] of [
        [0, 500],
        [0, 501],
        [1, 1000],
        [2, 5000],
        [1002, 600],
      ]) {
        const page = await team.list(`${path}?offset=${offset}&limit=${limit}`);
        expect(idsOf(page)).toEqual(all.slice(offset, offset + limit));
      }
    }
  });

  test("has each record once, although others move or go between its pages", async () => {
    const team = await largeTeam(server, 6);
    const matches = await team.list("matches");
    const stats = await team.list("stats");
    const seen = { match: [], stat: [] };
    const pagesOf = (kind) => idsInPages(server.parts.db, kind, { teamId: team.id }, { pageSize: 2 });
    const pages = { match: pagesOf("match"), stat: pagesOf("stat") };
    for (const kind in pages) seen[kind].push(...(await pages[kind].next()).value);

    await team.edit("matches", matches[0], { startsAt: "2020-01-01T00:00:00Z" });
    await team.edit("matches", matches[4], { startsAt: "2030-01-01T00:00:00Z" });
    await team.remove("matches", { id: stats[0].matchId });
    for (const kind in pages) for await (const ids of pages[kind]) seen[kind].push(...ids);
    expect(seen).toEqual({ match: idsOf(matches), stat: idsOf(stats) });
  });

  test("breaks off if the team is deleted meanwhile", async () => {
    const team = await largeTeam(server, 501);
    const stream = await listAsJson(server.parts.db, team.id, "stat", {});
    await team.api.ok("DELETE", team.at);
    await expect(new Response(stream).text()).rejects.toMatchObject({ status: 404 });
  });
});

test("a deleted venue leaves all its matches, and the feed and the socket tell of each", async () => {
  const team = await largeTeam(server, 120);
  const elsewhere = await team.add("matches", { venueId: (await team.add("venues")).id });
  const member = await team.invite();
  const before = new Map((await team.list("matches")).map((match) => [match.id, match]));
  const socket = await readySocket(server, team.id, team.api.token);
  const since = socket.ready.revision;

  server.skipMs -= 60_000;
  await member.ok("DELETE", `${team.at}/venues/${team.venue.id}`);
  server.skipMs += 60_000;

  const { changes, latest } = await team.changes(since);
  expect(changes.map(({ revision }) => revision - since)).toEqual(await times(121, (index) => index + 1));
  expect(changes.at(-1)).toEqual({ type: "venue.deleted", id: team.venue.id, revision: latest });
  for (const { record } of changes.slice(0, -1)) {
    const { updatedAt, ...old } = before.get(record.id);
    expect(record).toMatchObject({ ...old, venueId: null, updatedBy: member.id });
    expect(record.updatedAt > updatedAt).toBe(true);
  }
  for (const change of changes) expect(await socket.next()).toEqual(change);
  expect(await team.list(`matches/${elsewhere.id}`)).toEqual(elsewhere);
});

test("a player whose only appearance comes after many empty rows is archived", async () => {
  const team = await largeTeam(server, 60);
  const player = await team.add("players");
  const [last, ...others] = await team.list("matches");
  await writeTo(server, team, async (write) => {
    for (const match of others) {
      const row = statSchemaFor(match).parse(blankStat(match, player.id));
      await write.insert("stat", statId(row), row);
    }
  });
  await team.putStats(last, [{ playerId: player.id, goals: 1 }]);
  expect((await team.remove("players", player)).body.archived).toBe(true);
});

test("single changes before and after an edit of many keep their places in the feed", async () => {
  const team = await largeTeam(server, 2);
  const socket = await readySocket(server, team.id, team.api.token);
  const since = socket.ready.revision;
  await writeTo(server, team, async (write) => {
    await write.update("venue", team.venue, { name: "Renamed" });
    await write.updateAll("match", { teamId: team.id }, { memo: "Rain" });
    const added = await write.insert("player", uuid(), { ...samples.players, number: null, archived: false });
    await write.update("player", added, { archived: true });
  });
  const { changes, latest } = await team.changes(since);
  expect(changes.map(({ type, revision }) => `${revision - since} ${type}`)).toEqual([
    "1 venue.updated",
    "2 match.updated",
    "3 match.updated",
    "5 player.updated",
  ]);
  expect([latest - since, changes[1].record.memo, changes[1].record.recordResult]).toEqual([5, "Rain", true]);
  for (const change of changes) expect(await socket.next()).toEqual(change);
});

describe("a deletion that is cut short", () => {
  test("has shut the team, and the next start removes the rest of it and nothing else", async () => {
    await using site = await installation();
    const first = await site.start();
    const [team, other] = [await largeTeam(first, 300), await fullTeam(first)];
    const othersFeed = await other.changes();
    const stranger = await signUp(first);
    const socket = await readySocket(first, team.id, team.api.token);

    failAfter(first, 1);
    await team.api.ok("DELETE", team.at);
    expect(await rowsOf(first, "stats", "teamId", team.id)).toBe(600);
    expect(await socket.closed).toBe(4404);
    expect(await team.api.get("/teams")).toEqual([]);
    expect((await team.api.send("GET", `${team.at}/matches`)).error.code).toBe("team_not_found");
    const joining = await stranger.send("POST", "/teams/join", { code: team.shareCode });
    expect(joining.error.code).toBe("code_not_found");
    await first.stop();

    const second = await site.start();
    await purged(second, "teams", team.id);
    for (const table of ["stats", "matches", "players", "venues"]) {
      expect(await rowsOf(second, table, "teamId", team.id)).toBe(0);
    }
    expect(await rowsOf(second, "changes", "teamId", team.id)).toBe(1);
    expect(await clientOf(second, other.api.token).get(`${other.at}/changes`)).toEqual(othersFeed);
  });

  test("has ended the account, and the next start takes its id off what it wrote", async () => {
    await using site = await installation();
    const first = await site.start();
    const team = await largeTeam(first, 300);
    const heir = await team.invite();
    const second = await newTeam(first, { owner: team.api });

    failAfter(first, 1);
    const teams = { [team.id]: { handOverTo: heir.id }, [second.id]: { delete: true } };
    await team.api.ok("DELETE", "/account", { teams });
    expect(await rowsOf(first, "stats", "updatedBy", team.api.id)).toBe(600);
    expect(await rowsOf(first, "users", "email", team.api.login.email)).toBe(0);
    expect((await team.api.send("GET", "/account")).status).toBe(401);
    expect((await clientOf(first).send("POST", "/auth/login", team.api.login)).status).toBe(401);
    await first.stop();

    const restarted = await site.start();
    await purged(restarted, "users", team.api.id);
    expect(await rowsOf(restarted, "teams", "id", second.id)).toBe(0);
    const matches = await clientOf(restarted, heir.token).get(`${team.at}/matches`);
    expect(matches.filter(({ createdBy, updatedBy }) => !createdBy && !updatedBy)).toHaveLength(300);
  });
});

test("another team is served while a team is being emptied", async () => {
  const [team, other] = [await largeTeam(server, 300), await newTeam(server)];
  const { commit } = server.parts;
  const rowsLeft = new Set();
  server.parts.commit = async (work) => {
    const result = await commit(work);
    await other.list("matches");
    rowsLeft.add(await rowsOf(server, "stats", "teamId", team.id));
    return result;
  };
  await team.api.ok("DELETE", team.at);
  await purged(server, "teams", team.id);
  server.parts.commit = commit;
  expect([...rowsLeft]).toEqual([600, 350, 100, 0]);
});

test.if(!postgresUrl)("every column that refers to another table leads an index", async () => {
  const { rows } = await sql`
    select t.name, reference."from" from sqlite_master t, pragma_foreign_key_list(t.name) reference
    where t.type = 'table' and not exists (
      select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
      where c.seqno = 0 and c.name = reference."from"
    )`.execute(server.parts.db);
  expect(rows).toEqual([]);
});
