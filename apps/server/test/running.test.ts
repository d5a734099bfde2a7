import { describe, expect, setDefaultTimeout, test } from "bun:test";
import { mkdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { readSettings } from "../src";
import { clientOf, newTeam, readySocket, times } from "./support/client";
import { postgresUrl } from "./support/database";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

/** The real entry point in a process of its own. */
async function spawnServer({ dataDir, databaseUrl = "" }) {
  const env = { PORT: "0", DATA_DIR: dataDir, DATABASE_URL: databaseUrl, BILLING: "local" };
  const child = Bun.spawn([process.execPath, join(import.meta.dir, "../src/main.ts")], {
    env,
    stderr: "inherit",
  });
  const { value } = await child.stdout.getReader().read();
  const { url } = JSON.parse(Buffer.from(value).toString().split("\n")[0]);
  return { child, url, [Symbol.dispose]: () => child.kill("SIGKILL") };
}

test("settings have safe defaults, and a wrong one is named", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({
    port: 3000,
    host: "127.0.0.1",
    billing: "stores",
    clientAddressHeader: undefined,
  });
  expect(() => readSettings({ PORT: "many" })).toThrow("PORT");
  expect(() => readSettings({ DATABASE_URL: "mysql://localhost/db" })).toThrow("postgres://");
  expect(() => readSettings({ APPLE_KEY_ID: "KEY1234567" })).toThrow("APPLE_KEY_FILE");
});

test.if(postgresUrl !== undefined)("two processes can start at once on an empty PostgreSQL", async () => {
  await using site = await installation();
  const started = await times(2, () => spawnServer(site));
  using first = started[0];
  using second = started[1];
  const team = await newTeam(first);
  expect(await clientOf(second, team.api.token).get("/teams")).toHaveLength(1);
  expect(statSync(join(site.dataDir, "secret")).mode & 0o077).toBe(0);
});

test.if(postgresUrl === undefined)("a second server on one SQLite folder is refused", async () => {
  await using site = await installation();
  using first = await spawnServer(site);
  await expect(site.start()).rejects.toThrow(`already running on ${site.dataDir}`);
  expect(await (await newTeam(first)).list("matches")).toEqual([]);
});

test("a server stops cleanly", async () => {
  await using site = await installation();
  using server = await spawnServer(site);
  const team = await newTeam(server);
  const socket = await readySocket(server, team.id, team.api.token);
  server.child.kill("SIGTERM");
  expect([await socket.closed, await server.child.exited]).toEqual([1001, 0]);
});

test("a killed server keeps every write that it acknowledged", async () => {
  await using site = await installation();
  using doomed = await spawnServer(site);
  const target = { url: doomed.url };
  const team = await newTeam(target, { paid: true });
  const acknowledged = [];
  const keepWriting = async () => {
    while (acknowledged.push((await team.add("matches")).id) < 60);
    doomed.child.kill("SIGKILL");
  };
  await times(8, () => keepWriting().catch(() => {}));
  await doomed.child.exited;

  target.url = (await site.start()).url;
  const stored = (await team.list("matches")).map(({ id }) => id);
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect((await team.changes(2)).changes).toHaveLength(stored.length);
});

test("a database from a newer version is refused", async () => {
  await using site = await installation();
  const server = await site.start();
  await sql`insert into kysely_migration values ('29990101000000-future', '2999-01-01T00:00:00.000Z')`.execute(
    server.parts.db,
  );
  await server.stop();
  await expect(site.start()).rejects.toThrow("newer version");
});

describe("a failed write", () => {
  test("to a full database says so and saves nothing", async () => {
    await using site = await installation();
    const server = await site.start();
    const team = await newTeam(server);
    const fillDisk = postgresUrl
      ? `create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger fail before insert on changes execute function fail()`
      : "pragma max_page_count = 1";
    await sql.raw(fillDisk).execute(server.parts.db);
    expect(await team.tryAdd("matches", { memo: "満".repeat(2000) })).toMatchObject({
      status: 507,
      error: { code: "storage_full" },
    });
    expect([await team.list("matches"), (await team.changes()).latest]).toEqual([[], 1]);
  });

  test("of a photo's file says so and saves no record", async () => {
    await using site = await installation();
    const team = await newTeam(await site.start());
    writeFileSync(join(site.dataDir, "photos"), "A file in place of the folder");
    expect((await team.upload("matches", await team.add("matches"))).status).toBe(503);
    expect(await team.list("photos")).toEqual([]);
  });
});

test("the log holds no password, token, email, signature or name", async () => {
  await using site = await installation();
  let logged = "";
  const server = await site.start({ logLevel: "debug", logTo: { write: (line) => (logged += line) } });
  const team = await newTeam(server);
  const { login, token } = team.api;
  await team.add("players");
  await team.api.send("POST", "/auth/register", { ...login, displayName: "Twice" });
  await fetch(server.url + (await team.upload("matches", await team.add("matches"))).body.url);
  expect(logged).toContain("/api/photo-files/");
  for (const secret of [login.password, login.email, token, "signature", '"Aoi"'])
    expect(logged).not.toContain(secret);
});

test("the web app is served compressed and cacheable, with its screens and a security policy", async () => {
  await using site = await installation();
  const webDir = join(site.dataDir, "web");
  const script = `entry-${"0a".repeat(16)}.js`;
  mkdirSync(webDir);
  writeFileSync(join(webDir, "index.html"), "<p>App</p>");
  writeFileSync(join(webDir, script), "start()");
  writeFileSync(join(webDir, `${script}.gz`), Bun.gzipSync("start()"));
  const { url } = await site.start({ webDir });

  for (const path of ["/", "/matches/7", "/reset-password?token=a.b"]) {
    const page = await fetch(url + path);
    expect([await page.text(), page.headers.get("cache-control")]).toEqual(["<p>App</p>", "no-cache"]);
    expect(page.headers.get("content-security-policy")).toContain("default-src 'self'");
    expect(page.headers.get("referrer-policy")).toBe("no-referrer");
  }
  const asset = await fetch(`${url}/${script}`);
  expect([await asset.text(), asset.headers.get("content-encoding")]).toEqual(["start()", "gzip"]);
  expect(asset.headers.get("cache-control")).toContain("immutable");
  expect((await fetch(`${url}/gone.js`)).status).toBe(404);
  expect(await (await fetch(`${url}/..%2fsecret`)).text()).toBe("<p>App</p>");
  for (const path of ["health", "teams"])
    expect((await fetch(`${url}/api/${path}`)).headers.get("cache-control")).toBe("no-store");
});
