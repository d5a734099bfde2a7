import { expect, test } from "bun:test";
import { countOf, newTeam, times } from "./support/client";
import { days, installation, serverForFile } from "./support/server";

const server = serverForFile();

test.each([
  ["matches", 50],
  ["players", 20],
  ["venues", 5],
])("concurrent creates stop at the free plan's %s, which stay editable", async (path, limit) => {
  const team = await newTeam(server);
  const answers = await times(limit + 5, () => team.tryAdd(path));
  expect([countOf(answers, 201), countOf(answers, 402)]).toEqual([limit, 5]);
  expect((await team.tryAdd(path, { name: "", opponent: "" })).error.limit).toBe(path);

  await team.billing("purchase");
  const extra = await team.add(path);
  await team.billing("expire");
  expect(await team.list(path)).toHaveLength(limit + 1);
  expect((await team.edit(path, extra, { name: "New", opponent: "New" })).status).toBe(200);
  expect((await team.remove(path, extra)).status).toBe(204);
});

test("matches count in their own season, in the team's zone, also when a date moves", async () => {
  const team = await newTeam(server, { timeZone: "Asia/Tokyo" });
  const [inSeason] = await times(50, () => team.add("matches"));
  const earlier = await team.add("matches", { startsAt: "2026-03-31T14:59:00Z" });
  const firstMinute = { startsAt: "2026-03-31T15:00:00Z" };
  expect((await team.edit("matches", earlier, firstMinute)).error.limit).toBe("matches");
  expect((await team.edit("matches", inSeason, firstMinute)).status).toBe(200);
  expect((await team.tryAdd("matches", { startsAt: "soon" })).status).toBe(400);
});

test("an archived player takes no place until restored", async () => {
  const team = await newTeam(server);
  const archived = await team.add("players", { archived: true });
  await times(20, () => team.add("players"));
  expect((await team.edit("players", archived, { archived: false })).error.limit).toBe("players");
});

test.each(["club-history", "training-centres"])(
  "%s is paid, and read-only after a downgrade",
  async (path) => {
    const team = await newTeam(server);
    const { id: playerId } = await team.add("players");
    expect((await team.tryAdd(path, { playerId })).error.limit).toBe("profile");
    await team.billing("purchase");
    const entry = await team.add(path, { playerId });
    await team.billing("expire");
    expect(await team.list(path)).toEqual([entry]);
    expect((await team.edit(path, entry, {})).status).toBe(402);
    expect((await team.remove(path, entry)).status).toBe(204);
  },
);

test("a failure changes nothing, and a cancelled trial runs until the clock ends it", async () => {
  const team = await newTeam(server);
  expect(await team.billing("fail", "monthly")).toEqual(team.entitlement);
  expect(await team.billing("purchase", "yearly")).toMatchObject({
    plan: "family",
    inTrial: true,
    renews: true,
  });
  const cancelled = await team.billing("cancel");
  expect(cancelled).toMatchObject({ plan: "family", renews: false });
  expect(await team.billing("restore")).toEqual(cancelled);

  const match = await team.add("matches");
  server.skipMs += days(6.9);
  expect((await team.putStats(match, [])).status).toBe(200);
  server.skipMs += days(0.2);
  expect((await team.putStats(match, [])).status).toBe(402);
});

test("a test purchase counts only while billing is local, and devices hear when it stops", async () => {
  await using site = await installation();
  const first = await site.start();
  const target = { url: first.url };
  const team = await newTeam(target, { paid: true });
  const match = await team.add("matches");
  const { latest } = await team.changes();
  await first.stop();

  target.url = (await site.start({ billing: "stores" })).url;
  expect((await team.api.get("/health")).billing).toBe("stores");
  expect((await team.changes(latest)).changes).toMatchObject([{ record: { entitlement: { plan: "free" } } }]);
  expect((await team.putStats(match, [])).status).toBe(402);
  expect((await team.api.send("POST", `${team.at}/billing/local`, { action: "purchase" })).status).toBe(404);
});
