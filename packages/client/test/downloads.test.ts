import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, until } from "./support/device";

const club = clubForFile();

const download = (device, photoId, arrival = Promise.resolve()) =>
  device.team.downloads.keep(photoId, "url", async (name) => {
    await arrival;
    device.hardware.downloads.add(name);
  });

async function teamWithPhotos() {
  const team = await club.team();
  const matchId = await team.coach.create("match", fixture);
  const photos = [await addPhoto(team.coach, matchId), await addPhoto(team.coach, matchId)];
  await until(() => team.coach.writes.length === 0);
  await team.syncAll();
  return { ...team, matchId, photos };
}

test("an uploaded photo stays on its sender's device in both sizes, and its waiting file goes", async () => {
  const { coach, team, photos } = await teamWithPhotos();
  const names = photos.flatMap((id) => ["url", "thumbnailUrl"].map((size) => `${team.id}_${id}_${size}.jpg`));
  expect(coach.hardware.downloads).toEqual(new Set(names));
  expect(coach.hardware.files.size).toBe(0);
});

test("a deleted photo leaves every device, as do those of a deleted match", async () => {
  const { coach, parent, syncAll, matchId, photos } = await teamWithPhotos();
  const held = () => [coach, parent].map((device) => [...device.hardware.downloads]);
  for (const device of [coach, parent]) for (const id of photos) await download(device, id);
  await coach.remove("photo", photos[0]);
  await syncAll();
  const kept = expect.stringContaining(photos[1]);
  expect(held()).toEqual([[kept, kept], [kept]]);

  await parent.start();
  await parent.sync();
  expect(parent.hardware.downloads.size).toBe(1);
  await coach.remove("match", matchId);
  await syncAll();
  expect(held()).toEqual([[], []]);
});

test.each(["its deletion", "signing out"])("a picture that arrives after %s does not stay", async (end) => {
  const { parent, photos } = await teamWithPhotos();
  const arrival = Promise.withResolvers();
  const downloading = download(parent, photos[0], arrival.promise);
  await (end === "signing out" ? parent.client.signOut() : parent.remove("photo", photos[0]));
  arrival.resolve();
  await downloading;
  expect(parent.hardware.downloads.size).toBe(0);
});

test("leaving a team removes its pictures and no other team's", async () => {
  const { parent, team, photos } = await teamWithPhotos();
  await download(parent, photos[0]);
  parent.hardware.downloads.add("another-team_photo_url.jpg");
  await parent.account.forgetTeam(team.id);
  expect([...parent.hardware.downloads]).toEqual(["another-team_photo_url.jpg"]);
});
