import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { fixture } from "./support/device";

const club = clubForFile();
const at = (period, seconds, extraTime = false) => ({ period, extraTime, seconds });

test.each([
  ["different periods", [], [at(1, 30)], [at(2, 1500)], [at(1, 30), at(2, 1500)], []],
  ["extra time and a half", [], [at(1, 3000, true)], [at(2, 1500)], [at(2, 1500), at(1, 3000, true)], []],
  ["one period, clearing another", [at(1, 30)], [], [at(1, 30), at(2, 1500)], [at(2, 1500)], []],
  ["the same period", [], [at(1, 30)], [at(1, 35), at(2, 1500)], [at(1, 30), at(2, 1500)], ["kickOffs"]],
])("two people set a link's kick-offs: %s", async (_what, before, last, first, merged, replaced) => {
  const { coach, parent, syncAll, stored } = await club.team();
  const matchId = await coach.create("match", fixture);
  const link = { matchId, url: "https://vimeo.com/1", sortOrder: 0, kickOffs: before };
  const id = await coach.create("video", link);
  await syncAll();

  coach.isOnline = false;
  await coach.edit("video", id, { kickOffs: last });
  await parent.edit("video", id, { kickOffs: first });
  await parent.sync();
  await coach.reconnect();
  expect((await stored("videos"))[0].kickOffs).toEqual(merged);
  expect(coach.team.notices.get(id).replaced).toEqual(replaced);
});
