import { expect, setDefaultTimeout, test } from "bun:test";
import { Database } from "bun:sqlite";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { clientOf, countOf, keyed, newTeam, readySocket, signInAgain, signUp, times } from "./support/client";
import { days, installation } from "./support/server";

setDefaultTimeout(60_000);

const rowsOf = (server, table) => server.parts.db.selectFrom(table).selectAll().execute();

async function restartAfter(site, server, ms) {
  await server.stop();
  return site.start({ clock: () => Date.now() + ms });
}

test("an account owns at most 50 teams, also concurrently, and deleting one makes room", async () => {
  await using site = await installation();
  const owner = await signUp(await site.start());
  const create = (key?) => owner.send("POST", "/teams", { name: "Blue U10" }, key);
  const key = keyed();
  const first = await create(key);
  const answers = await times(54, () => create());
  expect([countOf(answers, 201), countOf(answers, 400)]).toEqual([49, 5]);
  expect((await create()).error).toEqual({
    code: "too_many_teams",
    message: "An account can own at most 50 teams",
  });
  expect((await create(key)).body.id).toBe(first.body.id);
  await owner.ok("DELETE", `/teams/${first.body.id}`);
  expect((await create()).status).toBe(201);
});

test("making and deleting teams in turn is limited too", async () => {
  await using site = await installation();
  const server = await site.start({ newTeams: 2 });
  const owner = await signUp(server);
  for (const _ of [1, 2]) await owner.ok("DELETE", (await newTeam(server, { owner })).at);
  expect((await owner.send("POST", "/teams", { name: "Third" })).status).toBe(429);
});

test("the 101st session ends the one used longest ago, and its socket", async () => {
  await using site = await installation();
  const server = await site.start();
  const { id, api } = await newTeam(server);
  const socket = await readySocket(server, id, api.token);
  const { internalAdapter } = await server.parts.auth.$context;
  await times(98, () => internalAdapter.createSession(api.id));
  await signInAgain(server, api);
  expect((await api.send("GET", "/account")).status).toBe(200);

  const newest = await signInAgain(server, api);
  expect([(await api.send("GET", "/account")).status, await socket.closed]).toEqual([401, 4401]);
  expect((await newest.get("/account")).id).toBe(api.id);
  expect(await rowsOf(server, "sessions")).toHaveLength(100);
});

test("a session is removed once it has expired", async () => {
  await using site = await installation();
  let server = await site.start();
  await signUp(server);
  server = await restartAfter(site, server, days(89));
  expect(await rowsOf(server, "sessions")).toHaveLength(1);
  server = await restartAfter(site, server, days(91));
  expect(await rowsOf(server, "sessions")).toEqual([]);
});

test("a deleted team's keys last 30 days, and then only its own tombstone is left", async () => {
  await using site = await installation();
  let server = await site.start();
  const kept = await newTeam(server);
  await kept.tryAdd("matches", {}, keyed("kept"));
  const { id } = await kept.api.ok("POST", "/teams", { name: "Short-lived" }, keyed());
  await kept.api.ok("POST", `/teams/${id}/venues`, { name: "River Ground" }, keyed());
  await kept.api.ok("PATCH", `/teams/${id}`, { name: "Renamed" }, keyed());
  const deleteTeam = () =>
    clientOf(server, kept.api.token).send("DELETE", `/teams/${id}`, undefined, keyed("delete"));
  await deleteTeam();

  server = await restartAfter(site, server, days(29));
  expect((await deleteTeam()).status).toBe(204);
  server = await restartAfter(site, server, days(31));
  expect(await rowsOf(server, "idempotencyKeys")).toMatchObject([{ key: "kept" }]);
  const tombstones = (await rowsOf(server, "changes")).filter((row) => row.teamId === id);
  expect(tombstones).toMatchObject([{ id, deleted: 1 }]);
});

test("an account keeps its newest 100,000 keys", async () => {
  await using site = await installation();
  let server = await site.start();
  const { id } = await signUp(server);
  await sql`with recursive numbers (n) as (select 1000000 union all select n + 1 from numbers where n < 1100599)
    insert into "idempotencyKeys" ("userId", "key", "recordId", "createdAt")
    select ${sql.lit(id)}, 'key' || n, '', '2026' || n from numbers`.execute(server.parts.db);
  server = await restartAfter(site, server, 0);
  const { rows } = await sql`select count(*) as kept, min("key") as oldest from "idempotencyKeys"`.execute(
    server.parts.db,
  );
  expect(rows).toEqual([{ kept: 100_000, oldest: "key1000600" }]);
});

test("what the first release kept of a deleted team is cleared away too", async () => {
  await using site = await installation();
  cpSync(join(import.meta.dir, "../../../packages/client/test/fixtures/0.1.0/server"), site.dataDir, {
    recursive: true,
  });
  const released = new Database(join(site.dataDir, "database.sqlite"));
  released.run(
    `insert into changes values ('gone', 'gone', 'team', 1, 1), ('its-match', 'gone', 'match', 2, 1)`,
  );
  released.run(`insert into idempotencyKeys select id, 'its-key', 'its-match' from users limit 1`);
  const [keys, changes] = ["idempotencyKeys", "changes"].map((table) =>
    released.query(`select * from ${table}`).all(),
  );
  released.close();

  const server = await site.start({ databaseUrl: undefined, clock: () => Date.now() + days(31) });
  const namesOf = (rows) => rows.map((row) => row.key ?? row.id).sort();
  expect(namesOf(await rowsOf(server, "idempotencyKeys"))).toEqual(
    namesOf(keys).filter((key) => key !== "its-key"),
  );
  expect(namesOf(await rowsOf(server, "changes"))).toEqual(
    namesOf(changes).filter((id) => id !== "its-match"),
  );
});
