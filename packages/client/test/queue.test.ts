import { expect, test } from "bun:test";
import { PlanLimitError } from "../src";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, noAnswer, until } from "./support/device";

const club = clubForFile();

async function fillVenues(device) {
  for (const name of "ABCDE") await device.create("venue", { name });
  await device.sync();
}

test("offline edits show at once, survive a restart and arrive in order", async () => {
  const { parent, stored } = await club.team();
  parent.isOnline = false;
  const venueId = await parent.create("venue", { name: "Riverside" });
  const id = await parent.create("match", { ...fixture, venueId });
  for (const memo of ["one", "two", "three"]) await parent.edit("match", id, { memo });
  await parent.start();
  await parent.sync().catch(() => {});
  expect(parent.view("match").all()).toMatchObject([{ id, venueId, memo: "three" }]);
  await parent.reconnect();
  expect(await stored("matches")).toMatchObject([{ id, venueId, memo: "three" }]);
  expect([parent.writes, parent.team.notices.all()]).toEqual([[], []]);
});

test("a thousand queued edits all go through", async () => {
  const { parent, stored } = await club.team();
  parent.isOnline = false;
  await parent.team.editor.saveAll(Array.from({ length: 1000 }, () => ({ kind: "match", to: fixture })));
  await parent.reconnect();
  expect(await stored("matches")).toHaveLength(1000);
  expect(parent.writes).toEqual([]);
}, 120_000);

test("a limit that the device can foresee is refused before it is queued", async () => {
  const { coach } = await club.team({ plan: "free" });
  await fillVenues(coach);
  expect(await coach.create("venue", { name: "F" }).catch((error) => error)).toEqual(
    new PlanLimitError("venues"),
  );
  expect(coach.writes).toEqual([]);
});

test("a write over a limit is kept, holds up only what needs it, and goes through after an upgrade", async () => {
  const { coach, parent, bill, stored } = await club.team({ plan: "free" });
  parent.isOnline = false;
  const venueId = await parent.create("venue", { name: "Sixth" });
  await parent.create("match", { ...fixture, opponent: "Held", venueId });
  await parent.create("match", { ...fixture, opponent: "Free to go" });
  await fillVenues(coach);
  await parent.reconnect();
  expect(await stored("matches")).toMatchObject([{ opponent: "Free to go" }]);
  expect(parent.writes.map((write) => write.refusal?.limit)).toEqual(["venues", undefined]);

  await bill("purchase");
  await parent.sync();
  await until(() => parent.writes.length === 0);
  expect(await stored("matches")).toHaveLength(2);
});

test("a refused write is fixed by editing its record, or discarded", async () => {
  const { coach, parent, syncAll, stored } = await club.team();
  const matchId = await coach.create("match", fixture);
  await syncAll();
  const link = { matchId, url: "https://vimeo.com/1001", sortOrder: 1 };
  parent.isOnline = false;
  const fixed = await parent.create("video", { ...link, memo: "Kept" });
  const dropped = await parent.create("video", link);
  await coach.create("video", link);
  await coach.sync();
  await parent.reconnect();
  expect(parent.writes.map((write) => write.refusal.problems.url)).toEqual([
    "linkAlreadyAdded",
    "linkAlreadyAdded",
  ]);

  await parent.edit("video", fixed, { url: "https://vimeo.com/1002" });
  await parent.team.editor.discard(parent.team.editor.writesWithin(dropped));
  await parent.sync();
  expect(await stored(`videos/${fixed}`)).toMatchObject({ url: "https://vimeo.com/1002", memo: "Kept" });
  expect([parent.writes, parent.view("video").get(dropped)]).toEqual([[], undefined]);
});

test.each([200, 401, 404])("a Wi-Fi login page that answers %d loses nothing", async (status) => {
  const { parent, stored } = await club.team();
  parent.intercept = async (config) => ({
    status,
    data: "<html>Sign in to the Wi-Fi</html>",
    headers: {},
    config,
  });
  await parent.create("match", fixture);
  expect(await parent.sync().catch((error) => error.code)).toBe("offline");
  parent.intercept = (_, send) => send();
  await parent.sync();
  expect(await stored("matches")).toHaveLength(1);
});

test("a write that the server keeps failing on is set aside for the user", async () => {
  const { parent, stored } = await club.team();
  const fault = JSON.stringify({ error: { code: "internal", message: "Something went wrong" } });
  parent.intercept = async (config, send) =>
    config.data?.includes("Cursed") ? { status: 500, data: fault, headers: {}, config } : send();
  await parent.create("match", { ...fixture, opponent: "Cursed" });
  await parent.create("match", fixture);
  while (!parent.writes[0].refusal) await parent.sync();
  await parent.sync();
  expect(await stored("matches")).toMatchObject([{ opponent: "Red FC" }]);
  parent.intercept = (_, send) => send();
  await parent.team.editor.retry(parent.writes);
  await parent.sync();
  expect(await stored("matches")).toHaveLength(2);
});

test("a failing upload holds up no score, and its file goes once it is through", async () => {
  const { parent, stored } = await club.team();
  parent.intercept = async (config, send) => {
    if (config.data instanceof FormData) throw noAnswer(config);
    return send();
  };
  const matchId = await parent.create("match", fixture);
  const photoId = await addPhoto(parent, matchId);
  await parent.edit("match", matchId, { goalsFor: 1, goalsAgainst: 0 });
  await parent.sync();
  expect(await stored("matches")).toMatchObject([{ goalsFor: 1 }]);
  expect(parent.hardware.files.size).toBe(1);
  parent.intercept = (_, send) => send();
  await parent.sync();
  expect(await stored("photos")).toMatchObject([{ id: photoId, width: 8, height: 6 }]);
  expect(parent.hardware.files.size).toBe(0);
});

test("a photo deleted before its upload began never leaves the device", async () => {
  const { parent } = await club.team();
  parent.isOnline = false;
  const matchId = await parent.create("match", fixture);
  await parent.remove("photo", await addPhoto(parent, matchId));
  await parent.reconnect();
  expect(parent.requests.filter((request) => request.startsWith("post /matches"))).toEqual([]);
  expect([parent.writes, parent.hardware.files.size]).toEqual([[], 0]);
});
