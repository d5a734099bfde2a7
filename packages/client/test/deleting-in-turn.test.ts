import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { addPhoto, fixture } from "./support/device";

const club = clubForFile();

const addUnder = {
  video: (coach, matchId) => coach.create("video", { matchId, url: "https://vimeo.com/1", sortOrder: 0 }),
  moment: (coach, matchId) => coach.create("moment", { matchId, type: "highlight", phone: "coach" }),
  photo: addPhoto,
};

test.each(Object.keys(addUnder))("a %s and then its match can be deleted with no signal", async (kind) => {
  const { coach, syncAll, stored } = await club.team();
  const matchId = await coach.create("match", fixture);
  const id = await addUnder[kind](coach, matchId);
  await syncAll();

  coach.isOnline = false;
  await coach.remove(kind, id);
  await coach.remove("match", matchId);
  await coach.reconnect();
  expect(coach.writes).toEqual([]);
  expect(await stored("matches")).toEqual([]);
});
