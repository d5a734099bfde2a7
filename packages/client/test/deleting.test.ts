import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, noAnswer, until } from "./support/device";

const club = clubForFile();

async function teamWithMatch(options?) {
  const scene = await club.team(options);
  const matchId = await scene.coach.create("match", fixture);
  const videoId = await scene.coach.create("video", { matchId, url: "https://vimeo.com/1", sortOrder: 0 });
  await scene.syncAll();
  return { ...scene, matchId, videoId };
}

const uploads = (device) => device.requests.filter((call) => /^post .*photos$/.test(call));

test.each(["before it was sent", "after its answer was lost", "after it was saved"])(
  "Undo works offline %s, and an edit can follow it",
  async (when) => {
    const { coach, parent, matchId, videoId, syncAll, stored } = await teamWithMatch();
    coach.isOnline = when !== "before it was sent";
    if (when === "after its answer was lost")
      coach.intercept = (config, send) => send().then(() => Promise.reject(noAnswer(config)));
    const deletion = await coach.remove("match", matchId);
    await coach.sync().catch(() => {});
    Object.assign(coach, { isOnline: false, intercept: (_config, send) => send() });
    expect(coach.view("match").all()).toEqual([]);

    await coach.team.editor.undo(deletion);
    await coach.start();
    await coach.sync().catch(() => {});
    expect(coach.view("match").get(matchId).opponent).toBe("Red FC");
    await coach.edit("video", videoId, { title: "First half" });

    await coach.reconnect();
    await syncAll();
    expect(coach.writes).toEqual([]);
    expect(parent.view("video").under(matchId)).toMatchObject([{ id: videoId, title: "First half" }]);
    expect(await stored("bin")).toEqual([]);
  },
);

test("Undo keeps a photo that was never uploaded, and without it the photo never leaves", async () => {
  const { coach, matchId, stored } = await teamWithMatch();
  const { editor } = coach.team;
  coach.isOnline = false;
  const [kept, dropped] = [await addPhoto(coach, matchId), await addPhoto(coach, matchId)];
  const deletion = await editor.remove("match", coach.view("match").get(matchId), 60_000);
  await coach.reconnect();
  expect(uploads(coach)).toEqual([]);

  coach.isOnline = false;
  await editor.undo(deletion);
  await editor.remove("photo", coach.view("photo").get(dropped), 50);
  await coach.reconnect();
  await until(() => coach.writes.length === 0 && coach.hardware.files.size === 0);
  expect(await stored("photos")).toMatchObject([{ id: kept }]);
  expect(uploads(coach)).toHaveLength(1);
});

test.each([
  ["a score", (parent, id) => parent.edit("match", id, { goalsFor: 2, goalsAgainst: 0 })],
  ["a photo", (parent, id) => addPhoto(parent, id)],
  ["a link's memo", (parent, _id, videoId) => parent.edit("video", videoId, { memo: "Good save" })],
])("a deletion that arrives after %s asks again, even behind the deleter's own edit", async (_what, work) => {
  const { coach, parent, matchId, videoId, stored } = await teamWithMatch();
  coach.isOnline = false;
  await coach.edit("match", matchId, { memo: "Entered twice" });
  await coach.remove("match", matchId);
  await work(parent, matchId, videoId);
  await parent.sync();

  await coach.reconnect();
  expect(coach.writes).toMatchObject([{ action: "delete", refusal: { code: "changed_since_seen" } }]);
  expect(await stored("matches")).toHaveLength(1);

  await coach.remove("match", matchId);
  await coach.sync();
  expect(coach.writes).toEqual([]);
  expect(await stored("bin")).toMatchObject([{ id: matchId }]);
});

test("an edit to a deleted match waits, and is sent once anyone restores the match", async () => {
  const { coach, parent, team, matchId, videoId, stored } = await teamWithMatch();
  parent.isOnline = false;
  await parent.edit("video", videoId, { title: "First half" });
  await coach.remove("match", matchId);
  await coach.sync();
  await parent.reconnect();
  expect(parent.writes).toMatchObject([{ refusal: { missing: { kind: "match", id: matchId } } }]);

  await coach.account.api("POST", `/teams/${team.id}/bin/${matchId}/restore`);
  await parent.sync();
  await until(() => parent.writes.length === 0);
  expect(await stored("videos")).toMatchObject([{ title: "First half" }]);
});

test("an edit to a link that is gone can be saved as a new link", async () => {
  const { coach, parent, matchId, videoId, stored } = await teamWithMatch();
  await coach.remove("video", videoId);
  await coach.sync();
  await parent.edit("video", videoId, { title: "First half" });
  await parent.sync();
  const id = await parent.team.editor.saveAsNew(videoId);
  await parent.sync();
  expect(await stored("videos")).toMatchObject([{ id, matchId, title: "First half" }]);
  expect(await stored("matches")).toHaveLength(1);
});

test("Undo also takes back the archiving of a player who got stats meanwhile", async () => {
  const { coach, parent, matchId, syncAll, stored } = await teamWithMatch();
  const playerId = await coach.create("player", { name: "Aoi", position: "MF" });
  await syncAll();
  await parent.account.api("PUT", `/matches/${matchId}/stats`, { rows: [{ playerId, goals: 1 }] });
  const deletion = await coach.remove("player", playerId);
  await coach.sync();
  expect(await stored("players")).toMatchObject([{ archived: true }]);
  await coach.team.editor.undo(deletion);
  await coach.sync();
  expect(await stored("players")).toMatchObject([{ archived: false }]);
});
