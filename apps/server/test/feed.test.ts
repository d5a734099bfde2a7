import { expect, test } from "bun:test";
import { renewEpoch } from "../src";
import { newTeam, times } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const outline = ({ changes }) => changes.map(({ revision, type }) => `${revision} ${type}`);

test("each changed record takes the next revision, cascades included", async () => {
  const team = await newTeam(server, { paid: true });
  const [venue, player] = [await team.add("venues"), await team.add("players")];
  const match = await team.add("matches", { venueId: venue.id });
  await team.add("videos", { matchId: match.id });
  await team.putStats(match, [{ playerId: player.id }]);
  await team.upload("matches", match);
  expect((await team.changes()).latest).toBe(8);

  await team.remove("venues", venue);
  expect(outline(await team.changes(8))).toEqual(["9 match.updated", "10 venue.deleted"]);
  await team.remove("matches", match);
  expect(outline(await team.changes(10))).toEqual([
    "11 video.deleted",
    "12 photo.deleted",
    "13 stat.deleted",
    "14 match.deleted",
  ]);
  expect(outline(await team.changes()).slice(0, 3)).toEqual([
    "2 team.updated",
    "4 player.updated",
    "10 venue.deleted",
  ]);
  expect(await team.changes(99)).toMatchObject({ revision: 14, latest: 14, changes: [] });
});

test("a large first sync is paged, starts with the team, and misses nothing", async () => {
  const team = await newTeam(server, { paid: true });
  const rows = (await times(50, () => team.add("players"))).map(({ id }) => ({ playerId: id }));
  await times(41, async () => team.putStats(await team.add("matches"), rows));
  await team.api.ok("PATCH", team.at, { name: "Renamed" });

  const first = await team.changes();
  expect(first.changes).toHaveLength(2000);
  expect(first.changes[0]).toMatchObject({
    type: "team.updated",
    revision: first.latest,
    record: { name: "Renamed" },
  });
  const second = await team.changes(first.revision);
  expect(second.revision).toBe(second.latest);
  const ids = [...first.changes, ...second.changes].map(({ record }) => record.id);
  expect(new Set(ids).size).toBe(1 + 50 + 41 + 50 * 41);
});

test("the feed travels compressed", async () => {
  const team = await newTeam(server);
  const gzip = { "accept-encoding": "gzip" };
  const { headers, body } = await team.api.send("GET", `${team.at}/changes`, undefined, gzip);
  expect([headers.get("content-encoding"), outline(body)]).toEqual(["gzip", ["1 team.updated"]]);
});

test("a device that follows during concurrent writes ends equal to the server", async () => {
  const team = await newTeam(server);
  const copy = new Map();
  let since = 1;
  async function follow() {
    const page = await team.changes(since);
    for (const { id, record } of page.changes) {
      if (record) copy.set(record.id, record);
      else copy.delete(id);
    }
    since = page.revision;
  }
  const writes = times(40, async (index) => {
    const match = await team.add("matches");
    await (index % 3 ? team.edit("matches", match, { memo: "Edited" }) : team.remove("matches", match));
  });
  while (Bun.peek.status(writes) === "pending") await follow();
  await follow();
  expect(copy).toEqual(new Map((await team.list("matches")).map((match) => [match.id, match])));
});

test("a renewed epoch shows in the feed", async () => {
  const team = await newTeam(server);
  const { epoch } = await team.changes();
  await renewEpoch(server.parts.db);
  expect((await team.changes()).epoch).not.toBe(epoch);
});

test("a first sync can leave kinds for last, unless the team is small", async () => {
  const team = await newTeam(server, { paid: true });
  const rows = (await times(3, () => team.add("players"))).map(({ id }) => ({ playerId: id }));
  await team.putStats(await team.add("matches"), rows);
  await team.add("venues");
  const ask = (query) => team.api.ok("GET", `${team.at}/changes?defer=moment,stat&${query}`);
  const whole = await ask("since=0");
  expect([whole.part, whole.changes.length]).toEqual([undefined, 9]);

  expect(await ask("limit=5")).toMatchObject({ part: "first", revision: 5 });
  const first = await ask("limit=5&since=5");
  expect([first.revision, outline(first)]).toEqual([10, ["6 match.updated", "10 venue.updated"]]);

  await team.add("venues");
  const deferred = await ask("limit=2&deferredUntil=10");
  expect([deferred.part, outline(deferred)]).toEqual(["deferred", ["7 stat.updated", "8 stat.updated"]]);
  const last = await ask("limit=2&deferredUntil=10&since=8");
  expect([last.revision, last.latest, outline(last)]).toEqual([10, 11, ["9 stat.updated"]]);

  const rewound = await ask(`deferredUntil=12&epoch=${last.epoch}`);
  expect(rewound.epoch).not.toBe(last.epoch);
  for (const query of ["limit=1", "limit=2001", "deferredUntil=-1"])
    expect((await team.api.send("GET", `${team.at}/changes?${query}`)).status).toBe(400);
});
