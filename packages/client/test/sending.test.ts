import { expect, test } from "bun:test";
import { blankStat } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { addPhoto, carry, fixture, noAnswer } from "./support/device";

const club = clubForFile();
const passOn = (_, send) => send();
const answer = (config, status, data) => ({ status, data, headers: {}, config });
const isUpload = (config) => config.data instanceof FormData;

const forgeries = {
  "204": (config) => answer(config, 204, ""),
  "200 and other JSON": (config) => answer(config, 200, '{"ok":true}'),
  "200 and the request itself": (config) => answer(config, 200, isUpload(config) ? "{}" : config.data),
  "a 302 to the same address": (config) =>
    carry(club.server.url, { ...config, method: "get", data: undefined }),
};

test.each(Object.keys(forgeries))(
  "a write answered by a proxy with %s stays queued and arrives",
  async (name) => {
    const { parent, stored } = await club.team();
    parent.intercept = async (config, send) => (config.method === "get" ? send() : forgeries[name](config));
    const matchId = await parent.create("match", fixture);
    await parent.sync();
    expect(parent.writes.map((write) => write.refusal)).toEqual([undefined]);

    parent.intercept = async (config, send) => (isUpload(config) ? forgeries[name](config) : send());
    await addPhoto(parent, matchId);
    await parent.sync();
    expect(parent.writes.map((write) => [write.kind, write.refusal])).toEqual([["photo", undefined]]);

    parent.intercept = passOn;
    await parent.sync();
    expect([await stored("matches"), await stored("photos"), parent.writes]).toMatchObject([[{}], [{}], []]);
  },
);

test("a photo that was tried offline and then deleted never leaves the device", async () => {
  const { parent, syncAll, stored } = await club.team();
  const matchId = await parent.create("match", fixture);
  await syncAll();
  parent.isOnline = false;
  const photoId = await addPhoto(parent, matchId);
  await parent.sync().catch(() => {});
  await parent.remove("photo", photoId);
  await parent.reconnect();
  expect(parent.requests.filter((request) => request.endsWith("/photos"))).toEqual([]);
  expect([await stored("photos"), parent.writes, parent.hardware.files.size]).toEqual([[], [], 0]);
});

test("an upload that arrives after its deletion is not kept", async () => {
  const { parent, stored } = await club.team();
  const matchId = await parent.create("match", fixture);
  let late;
  parent.intercept = async (config, send) => {
    if (!isUpload(config)) return send();
    late = send;
    throw noAnswer(config);
  };
  const photoId = await addPhoto(parent, matchId);
  await parent.sync();
  await parent.remove("photo", photoId);
  await parent.sync();
  expect((await late()).status).toBe(404);
  expect(await stored("photos")).toEqual([]);
});

test("on the free plan, a photo deleted and another added offline is a replacement", async () => {
  const { parent, syncAll, stored } = await club.team({ plan: "free" });
  const matchId = await parent.create("match", fixture);
  const first = await addPhoto(parent, matchId);
  await syncAll();
  parent.isOnline = false;
  await parent.edit("match", matchId, { memo: "Sunny" });
  await parent.remove("photo", first);
  const second = await addPhoto(parent, matchId);
  await parent.reconnect();
  expect([await stored("photos"), parent.writes]).toMatchObject([[{ id: second }], []]);
});

test("200 queued edits replay in a few round trips, also when others changed every match meanwhile", async () => {
  const { coach, parent, syncAll, stored } = await club.team();
  await coach.team.editor.saveAll(Array.from({ length: 100 }, () => ({ kind: "match", to: fixture })));
  await syncAll();
  parent.isOnline = false;
  const matches = parent.view("match").all();
  for (const memo of ["first", "second"])
    for (const { id } of matches) await parent.edit("match", id, { memo });
  await coach.team.editor.saveAll(
    matches.map((from) => ({ kind: "match", from, to: { ...from, opponent: "Reds" } })),
  );
  await coach.sync();
  parent.requests.length = 0;
  await parent.reconnect();
  expect(parent.requests.filter((request) => request.startsWith("post")).length).toBeLessThanOrEqual(3);
  expect(new Set((await stored("matches")).map(({ opponent, memo }) => `${opponent} ${memo}`))).toEqual(
    new Set(["Reds second"]),
  );
  expect(parent.team.notices.all()).toHaveLength(100);
});

test("a save of several kinds travels in one request, and a refused part does not hold up the rest", async () => {
  const { coach, parent, syncAll, stored } = await club.team();
  const id = await coach.create("match", fixture);
  const [stays, goes] = [
    await coach.create("player", { name: "Aoi", position: "FW" }),
    await coach.create("player", { name: "Ben", position: "FW" }),
  ];
  await syncAll();
  parent.isOnline = false;
  const from = parent.view("match").get(id);
  await parent.team.editor.saveAll([
    { kind: "match", from, to: { ...from, goalsFor: 2, goalsAgainst: 0 } },
    ...[goes, stays].map((playerId) => ({ kind: "stat", to: { ...blankStat(from, playerId), goals: 1 } })),
  ]);
  await coach.remove("player", goes);
  await coach.sync();
  const sizes = [];
  parent.intercept = (config, send) => {
    if (config.method === "post") sizes.push(JSON.parse(config.data).writes.length);
    return send();
  };
  await parent.reconnect();
  expect(sizes).toEqual([3, 2]);
  expect([await stored("matches"), await stored("stats")]).toMatchObject([
    [{ goalsFor: 2 }],
    [{ playerId: stays }],
  ]);
  expect(parent.writes).toMatchObject([{ refusal: { code: "invalid" } }]);
});

test("long memos are split over requests that the server takes", async () => {
  const { parent, stored } = await club.team();
  const to = { ...fixture, memo: "⚽".repeat(2000) };
  await parent.team.editor.saveAll(Array.from({ length: 200 }, () => ({ kind: "match", to })));
  await parent.sync();
  expect([(await stored("matches")).length, parent.writes]).toEqual([200, []]);
});
