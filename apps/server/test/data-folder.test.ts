import { afterEach, expect, mock, setDefaultTimeout, spyOn, test } from "bun:test";
import { Database } from "bun:sqlite";
import { chmodSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { open } from "node:fs/promises";
import { join } from "node:path";
import { readSettings } from "../src";
import { runCommand } from "../src/commands";
import { clientOf, newTeam, signUp, times } from "./support/client";
import { fullTeam } from "./support/full-team";
import { installation } from "./support/server";

setDefaultTimeout(60_000);
afterEach(() => mock.restore());

const onSqlite = { databaseUrl: undefined };
const operate = ({ dataDir }, ...args) =>
  runCommand(readSettings({ DATA_DIR: dataDir, LOG_LEVEL: "silent" }), args);
const openToOthers = (folder) =>
  readdirSync(folder).filter((name) => statSync(join(folder, name)).mode & 0o077);

function openToAll(folder) {
  for (const name of ["", ...readdirSync(folder)]) chmodSync(join(folder, name), 0o755);
}

/** Read by another process: closing a file here would release the server's locks on it. */
function traces({ dataDir }, ...texts) {
  const files = readdirSync(dataDir).filter((name) => name.startsWith("database.sqlite"));
  const { stdout } = Bun.spawnSync(["cat", ...files], { cwd: dataDir });
  return texts.filter((text) => stdout.includes(text));
}

/** Returns a function that runs the timers, set from now on, that fire at least twice in a minute. */
function watchTimers() {
  const { calls } = spyOn(globalThis, "setInterval").mock;
  return () => Promise.all(calls.filter(([, ms]) => ms <= 30_000).map(([task]) => task()));
}

test("other users can read nothing in folders that existed, and older files are mended", async () => {
  await using site = await installation();
  await using restored = await installation();
  await using backup = await installation();
  for (const { dataDir } of [site, restored, backup]) openToAll(dataDir);
  const server = await site.start(onSqlite);
  await fullTeam(server);
  expect(readdirSync(site.dataDir)).toEqual(expect.arrayContaining(["database.sqlite-wal", "photos"]));
  await operate(site, "backup", backup.dataDir);
  expect([openToOthers(site.dataDir), openToOthers(backup.dataDir)]).toEqual([[], []]);

  await server.stop();
  for (const { dataDir } of [site, backup]) openToAll(dataDir);
  await site.start(onSqlite);
  await operate(restored, "restore", backup.dataDir);
  expect([openToOthers(site.dataDir), openToOthers(restored.dataDir)]).toEqual([[], []]);
});

test("a deleted team and a deleted account leave no text in the files within a minute", async () => {
  await using site = await installation();
  const passHalfMinute = watchTimers();
  const server = await site.start(onSqlite);
  const owner = await signUp(server, "Coach Kobayashi");
  const teams = await times(6, (index) => newTeam(server, { owner, paid: true, name: `Team-${index}-` }));
  const kept = await fullTeam(server);
  const before = await kept.changes();
  // Rows that share pages and grow are moved between pages, which leaves copies that a delete misses.
  const memoOf = (index, length) => `Memo-${index % 6}-`.repeat(length);
  const sample = await teams[0].add("matches");
  await server.parts.commit(async (trx) => {
    const row = await trx.selectFrom("matches").selectAll().where("id", "=", sample.id).executeTakeFirst();
    for (let index = 0; index < 1500; index += 1) {
      const copy = { id: `${index}`, teamId: teams[index % 6].id, memo: memoOf(index, (index * 7) % 30) };
      await trx
        .insertInto("matches")
        .values({ ...row, ...copy })
        .execute();
    }
    for (let step = 0; step < 1000; step += 1) {
      const index = (step * 619) % 1500;
      const memo = memoOf(index, (step * 37) % 90);
      await trx.updateTable("matches").set({ memo }).where("id", "=", `${index}`).execute();
    }
  });

  for (const [index, team] of teams.entries()) {
    const texts = [`Team-${index}-`, `Memo-${index}-`];
    expect(traces(site, ...texts)).toEqual(texts);
    await owner.ok("DELETE", team.at);
    await passHalfMinute();
    expect(traces(site, ...texts)).toEqual([]);
  }
  await owner.ok("DELETE", "/account", {});
  await passHalfMinute();
  expect(traces(site, "Kobayashi", owner.login.email, kept.api.login.email)).toEqual([kept.api.login.email]);
  expect(await kept.changes()).toEqual(before);
});

test("one record can be erased too, also when a reader holds up the first try", async () => {
  await using site = await installation();
  const passHalfMinute = watchTimers();
  const server = await site.start(onSqlite);
  const team = await newTeam(server);
  const match = await team.add("matches", { memo: "Sprained ankle" });
  using reader = new Database(join(site.dataDir, "database.sqlite"), { readonly: true });
  reader.run("begin; select * from matches");
  await team.remove("matches", match);
  await team.remove("bin", match);
  await passHalfMinute();
  expect(traces(site, "Sprained ankle")).toHaveLength(1);
  reader.run("commit");
  await passHalfMinute();
  expect(traces(site, "Sprained ankle")).toEqual([]);
});

test("what an older version deleted is erased at the first start", async () => {
  await using site = await installation();
  using older = new Database(join(site.dataDir, "database.sqlite"));
  older.run(
    `create table notes (text); insert into notes values ('${"Old memo".repeat(50_000)}'); drop table notes`,
  );
  older.close();
  expect(traces(site, "Old memo")).toHaveLength(1);
  await site.start(onSqlite);
  expect(traces(site, "Old memo")).toEqual([]);
});

test("a backup holds exactly the photos that it lists, though a match is deleted while it runs", async () => {
  await using site = await installation();
  await using restored = await installation();
  const team = await newTeam(await site.start(onSqlite), { paid: true });
  const [doomed, kept] = await times(2, () => team.add("matches"));
  const { storagePath } = (await team.upload("matches", doomed)).body;
  await team.upload("matches", doomed);

  // A pipe in place of the first photo holds the backup there, after its snapshot.
  const file = join(site.dataDir, "photos", storagePath);
  const bytes = readFileSync(file);
  rmSync(file);
  Bun.spawnSync(["mkfifo", file]);
  const folder = join(site.dataDir, "backup");
  mkdirSync(folder);
  const backup = operate(site, "backup", folder);
  const pipe = await open(file, "w");
  await team.remove("matches", doomed);
  await team.remove("bin", doomed);
  await team.upload("matches", kept);
  await pipe.writeFile(bytes).finally(() => pipe.close());
  await backup;

  await operate(restored, "restore", folder);
  const server = await restored.start(onSqlite);
  const api = clientOf(server, team.api.token);
  expect(await api.get(`${team.at}/matches`)).toMatchObject([{ id: kept.id }]);
  const [photo] = await api.get(`/matches/${kept.id}/photos`);
  for (const url of [photo.url, photo.thumbnailUrl]) expect((await fetch(server.url + url)).status).toBe(200);
  expect(readdirSync(join(folder, "photos", team.id))).toHaveLength(2);
});
