import { expect, setDefaultTimeout, test } from "bun:test";
import { Database } from "bun:sqlite";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { openParts, readSettings } from "../src";
import { runCommand } from "../src/commands";
import { allowBetween, allowOneOf } from "../src/database/checks";
import { migrate, migrations } from "../src/database/migrate";
import { rebuildTable } from "../src/database/rebuild";
import { loadSecret } from "../src/secret";
import { signInAgain } from "./support/client";
import { postgresUrl } from "./support/database";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

const released = join(import.meta.dir, "../../../packages/client/test/fixtures/0.1.0/server");

/** What the first release stored, on the database that the suite runs on. */
async function releasedDatabase() {
  const site = await installation();
  cpSync(released, site.dataDir, { recursive: true });
  const settings = readSettings({
    DATA_DIR: site.dataDir,
    DATABASE_URL: site.databaseUrl,
    LOG_LEVEL: "silent",
  });
  // The fixture has no secret, and the move wants one.
  loadSecret(site.dataDir);
  if (postgresUrl) await runCommand(settings, ["move-to-postgres"]);
  const { db, close } = await openParts(settings);
  return {
    db,
    migrateWith: (up) => migrate(db, { ...migrations, "29990101000000-next": { up } }),
    async rows() {
      const rows = {};
      for (const { name } of await db.introspection.getTables())
        rows[name] = (await db.selectFrom(name).selectAll().execute())
          .map((row) => JSON.stringify(row))
          .sort();
      return rows;
    },
    async indexesAndTriggers() {
      const query = postgresUrl
        ? sql`select indexdef from pg_indexes where schemaname = 'public' order by 1`
        : sql`select name, sql from sqlite_schema where type <> 'table' order by 1`;
      return (await query.execute(db)).rows;
    },
    [Symbol.asyncDispose]: () => close().then(site[Symbol.asyncDispose]),
  };
}

test("widening CHECKs keeps every row, index and other rule", async () => {
  await using stored = await releasedDatabase();
  const before = [await stored.rows(), await stored.indexesAndTriggers()];
  const children = ["photos", "videos", "stats"];
  for (const table of children) expect(before[0][table]).toHaveLength(1);
  const change = (values) => stored.db.updateTable("matches").set(values).execute();
  await expect(change({ format: "sixths" })).rejects.toThrow(/check/i);

  await stored.migrateWith(async (db) => {
    await allowOneOf(db, "matches", "format", ["halves", "fifths"]);
    await allowOneOf(db, "matches", "format", ["halves", "fifths", "sixths"]);
    await allowBetween(db, "matches", "periodMinutes", 1, 90);
    await allowBetween(db, "venues", "lat", -91, 91);
    await allowOneOf(db, "teams", "plan", ["free", "family", "club"]);
  });
  expect([await stored.rows(), await stored.indexesAndTriggers()]).toEqual(before);

  await change({ format: "sixths", periodMinutes: 90 });
  for (const values of [{ format: "other" }, { periodMinutes: 91 }, { type: "other" }, { goalsFor: 100 }])
    await expect(change(values)).rejects.toThrow(/check/i);
  await expect(change({ venueId: "nowhere" })).rejects.toThrow(/foreign key/i);
  await stored.db.deleteFrom("matches").execute();
  for (const table of children) expect((await stored.rows())[table]).toEqual([]);
});

test.each([
  ["names a column without a CHECK", (db) => allowOneOf(db, "matches", "opponent", ["Red FC"]), /check/i],
  ["forbids a stored value", (db) => allowOneOf(db, "matches", "format", ["single"]), /check/i],
  ["breaks a reference", (db) => db.updateTable("videos").set({ matchId: "none" }).execute(), /videos/],
])("a migration that %s changes nothing", async (_, step, reason) => {
  await using stored = await releasedDatabase();
  const before = await stored.rows();
  const failing = stored.migrateWith(async (db) => {
    await db.deleteFrom("stats").execute();
    await step(db);
  });
  await expect(failing).rejects.toThrow(reason);
  expect(await stored.rows()).toEqual(before);
  await expect(stored.db.updateTable("videos").set({ matchId: "none" }).execute()).rejects.toThrow(
    /foreign key/i,
  );
});

test.if(postgresUrl === undefined)("a table is never rebuilt while its children would cascade", async () => {
  await using stored = await releasedDatabase();
  await expect(rebuildTable(stored.db, "matches")).rejects.toThrow("withoutForeignKeys");
});

test("a code that a removed member still knew is replaced, and devices are told", async () => {
  await using site = await installation();
  cpSync(released, site.dataDir, { recursive: true });
  using older = new Database(join(site.dataDir, "database.sqlite"));
  const { id, shareCode, revision } = older.query("select * from teams").get();
  older.run(
    `insert into users (id, name, emailVerified, createdAt, updatedAt) values ('gone', 'Gone', 0, '', '')`,
  );
  older.run("insert into removedMembers values (?, 'gone')", [id]);
  older.close();

  const api = await signInAgain(
    await site.start({ databaseUrl: undefined }),
    await Bun.file(join(released, "../expected.json")).json(),
  );
  const { changes } = await api.get(`/teams/${id}/changes?since=${revision}`);
  expect((await api.send("POST", "/teams/join", { code: shareCode })).error.code).toBe("code_not_found");
  expect(await api.ok("POST", "/teams/join", { code: changes.at(-1).record.shareCode })).toMatchObject({
    id,
  });
});
