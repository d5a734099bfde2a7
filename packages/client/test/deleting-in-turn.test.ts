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

/** With no signal the coach deletes a venue, edits its match and deletes that. */
async function deleteVenueAndItsMatch(meanwhile) {
  const world = await club.team();
  const { coach, syncAll } = world;
  const venueId = await coach.create("venue", { name: "Riverside" });
  const matchId = await coach.create("match", { ...fixture, venueId });
  await syncAll();

  coach.isOnline = false;
  await coach.remove("venue", venueId);
  await coach.edit("match", matchId, { memo: "Moved" });
  await coach.sync().catch(() => {});
  await coach.remove("match", matchId);
  await meanwhile?.(world, matchId);
  await coach.reconnect();
  return world;
}

test("a match that only lost its deleted venue is deleted without a question", async () => {
  const { coach, stored } = await deleteVenueAndItsMatch();
  expect([coach.writes, coach.team.notices.all(), await stored("matches")]).toEqual([[], [], []]);
});

test("but not one that a teammate gave another venue", async () => {
  const { coach, stored } = await deleteVenueAndItsMatch(async ({ parent }, matchId) => {
    await parent.edit("match", matchId, { venueId: await parent.create("venue", { name: "Hilltop" }) });
    await parent.sync();
  });
  expect(coach.writes).toMatchObject([{ action: "delete", refusal: { code: "changed_since_seen" } }]);
  expect(await stored("matches")).toHaveLength(1);
});
