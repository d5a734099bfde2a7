import { expect, test } from "bun:test";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { countOf, keyed, newTeam, photoForm, plainPicture, times, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const download = (url) => fetch(server.url + url);

function filesOf(team) {
  const folder = join(server.parts.settings.dataDir, "photos", team.id);
  return existsSync(folder) ? readdirSync(folder) : [];
}

async function teamWithMatch(paid = true) {
  const team = await newTeam(server, { paid });
  return { team, match: await team.add("matches") };
}

test("a photo is turned upright, stripped of metadata and given a thumbnail", async () => {
  const { team, match } = await teamWithMatch();
  const tagged = plainPicture(1600, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N" } });
  const { body: photo } = await team.upload("matches", match, await tagged.jpeg().toBuffer());
  expect(photo).toMatchObject({ matchId: match.id, playerId: null, width: 1200, height: 1600, sortOrder: 0 });

  const full = await sharp(await (await download(photo.url)).bytes()).metadata();
  expect(full).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect([full.exif, full.xmp, full.icc, full.orientation]).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
  ]);
  expect((await sharp(await (await download(photo.thumbnailUrl)).bytes()).metadata()).height).toBe(640);
  expect((await team.changes()).changes.at(-1).record).not.toHaveProperty("url");
});

test("a file is served only by its own signed address, which expires and is renewed on the same path", async () => {
  const { team, match } = await teamWithMatch();
  const { body: photo } = await team.upload("matches", match);
  const [path, query] = photo.url.split("?");
  expect((await download(photo.url)).headers.get("cache-control")).toStartWith("private");
  for (const url of [
    path,
    `${photo.thumbnailUrl.split("?")[0]}?${query}`,
    photo.url.replace("expires=", "expires=9"),
  ]) {
    expect((await download(url)).status).toBe(404);
  }
  server.skipMs += 3_600_000;
  expect((await download(photo.url)).status).toBe(404);
  const [renewed] = await team.api.get(`/matches/${match.id}/photos`);
  expect(renewed.url).toStartWith(`${path}?`);
  expect((await download(renewed.url)).status).toBe(200);
});

test("what is no picture, or is too large, is refused and leaves nothing", async () => {
  const { team, match } = await teamWithMatch();
  const jpeg = await plainPicture(800, 600).jpeg().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["words", "", drawing, jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await team.upload("matches", match, bytes)).toMatchObject({
      status: 400,
      error: { code: "photo_unreadable" },
    });
  }
  expect((await team.api.send("POST", `/matches/${match.id}/photos`, {})).status).toBe(400);
  for (const extra of [1, 1_000_000]) {
    const heavy = await team.upload("matches", match, new Uint8Array(15 * 1024 * 1024 + extra));
    expect(heavy).toMatchObject({ status: 413, error: { message: "A photo can be at most 15 MB" } });
  }
  const vast = await team.upload("matches", match, await plainPicture(7100, 7100).jpeg().toBuffer());
  expect(vast).toMatchObject({ status: 413, error: { message: "A photo can have at most 50 megapixels" } });
  expect(filesOf(team)).toEqual([]);
});

test("concurrent uploads stop at 1 on the free plan and at 20 on the family plan", async () => {
  const { team, match } = await teamWithMatch(false);
  const free = await times(4, () => team.upload("matches", match));
  expect([countOf(free, 201), countOf(free, 402)]).toEqual([1, 3]);
  expect((await team.upload("matches", match, "words")).error.limit).toBe("photos");

  await team.billing("purchase");
  const paid = await times(22, () => team.upload("matches", match));
  expect([countOf(paid, 201), countOf(paid, 400)]).toEqual([19, 3]);
  expect(filesOf(team)).toHaveLength(40);

  await team.billing("expire");
  const photos = await team.api.get(`/matches/${match.id}/photos`);
  expect(photos.map((photo) => photo.sortOrder)).toEqual([...Array(20).keys()]);
  expect((await team.remove("photos", photos[0])).status).toBe(204);
});

test("a repeated upload stores one photo, and a taken id replaces none", async () => {
  const { team, match } = await teamWithMatch();
  const [id, key] = [uuid(), keyed()];
  const send = async (headers?) =>
    team.api.send("POST", `/matches/${match.id}/photos`, await photoForm(undefined, id), headers);
  expect((await times(3, () => send(key))).map(({ body }) => body.id)).toEqual([id, id, id]);
  expect(await send()).toMatchObject({ status: 409, body: { current: { id } } });
  expect(filesOf(team)).toHaveLength(2);
});

test("a face photo is paid, and replaces the last one", async () => {
  const { team, match } = await teamWithMatch(false);
  const player = await team.add("players");
  expect((await team.upload("players", player)).error.limit).toBe("profile");
  await team.billing("purchase");
  await team.upload("matches", match);
  const { body: first } = await team.upload("players", player);
  const { body: second } = await team.upload("players", player);
  expect((await team.list("face-photos")).map((photo) => photo.id)).toEqual([second.id]);
  expect((await download(first.url)).status).toBe(404);
  expect((await team.upload("players", match)).status).toBe(404);
});

test("deleting a photo, a match, a player or the team for good removes the files", async () => {
  const { team, match } = await teamWithMatch();
  const player = await team.add("players");
  const { body: photo } = await team.upload("matches", match);
  await team.upload("matches", match);
  await team.upload("players", player);
  await team.upload("matches", await team.add("matches"));

  async function deleteForGood(path, record) {
    await team.remove(path, record);
    await team.remove("bin", record);
  }
  await deleteForGood("photos", photo);
  expect(filesOf(team)).toHaveLength(6);
  await deleteForGood("matches", match);
  expect(filesOf(team)).toHaveLength(4);
  await deleteForGood("players", player);
  expect(filesOf(team)).toHaveLength(2);
  await team.api.ok("DELETE", team.at);
  expect(filesOf(team)).toEqual([]);
});
