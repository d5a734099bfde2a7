import { expect, test } from "bun:test";
import { blankStat, kindNames } from "@ysr/rules";
import { StoreError } from "../src";
import { keys } from "../src/hooks/keys";
import { clubForFile } from "./support/club";
import { carry, fixture, noAnswer, until } from "./support/device";

const club = clubForFile();

const stageOf = ({ client, team }) => client.queryClient.getQueryData(keys.status(team.id)).stage;

function expectSameRecords(device, other) {
  for (const kind of kindNames)
    expect(device.team.copy.table(kind).confirmed).toEqual(other.team.copy.table(kind).confirmed);
}

/** The feed comes in pages of four, as a large team's does in thousands. The signal goes after `latePages` of rows. */
function pageFeed(device, latePages = Infinity) {
  let served = 0;
  device.intercept = (config, send) => {
    if (!config.url.includes("/changes")) return send();
    if (config.url.includes("deferredUntil") && ++served > latePages) throw noAnswer(config);
    return carry(club.server.url, { ...config, url: `${config.url}&limit=4` });
  };
}

/** A team with a match of six rows and a goal, and a newcomer who has not joined yet. */
async function largeTeam() {
  const world = await club.team();
  const { coach } = world;
  const matchId = await coach.create("match", fixture);
  const rowIds = [];
  while (rowIds.length < 6) {
    const playerId = await coach.create("player", { name: "Aoi", position: "FW" });
    rowIds.push(
      await coach.create("stat", { ...blankStat({ ...fixture, id: matchId }, playerId), goals: 1 }),
    );
  }
  await coach.create("moment", { matchId, type: "goal", side: "for", phone: "a", place: 1 });
  await coach.sync();
  return { ...world, matchId, rowIds, newcomer: await club.signUp("Newcomer") };
}

/** The newcomer has all the matches, and four of the six rows. */
async function interrupted() {
  const world = await largeTeam();
  pageFeed(world.newcomer, 1);
  await world.newcomer.account.joinTeam(world.team.shareCode);
  await expect(world.newcomer.sync()).rejects.toThrow();
  return world;
}

test("the matches show before the rows, of which no part shows, also after a restart with no signal", async () => {
  const { newcomer, matchId } = await interrupted();
  await newcomer.restartOffline();
  expect(stageOf(newcomer)).toBe("ready");
  expect(newcomer.view("player").all()).toHaveLength(6);
  expect(newcomer.team.copy.table("stat").confirmed.size).toBe(4);
  await newcomer.team.copy.readUnder(matchId);
  expect([newcomer.view("stat").loaded, newcomer.view("stat").under(matchId)]).toEqual([false, []]);
});

test("it goes on where it stopped, and takes in what changed meanwhile", async () => {
  const { coach, newcomer, matchId, rowIds } = await interrupted();
  await coach.edit("stat", rowIds[0], { goals: 3 });
  await coach.edit("stat", rowIds[5], { goals: 4 });
  await coach.edit("match", matchId, { memo: "Later" });
  await coach.sync();

  pageFeed(newcomer);
  await newcomer.restartOffline();
  newcomer.requests = [];
  await newcomer.reconnect();
  expect(newcomer.requests.filter((request) => request.includes("since=0"))).toEqual([]);
  await newcomer.restartOffline();
  expectSameRecords(newcomer, coach);
  expect(newcomer.view("stat").under(matchId)).toHaveLength(6);
});

test("a match can be edited meanwhile, and is deleted only with all its rows in view", async () => {
  const { newcomer, stored, matchId } = await interrupted();
  await newcomer.edit("match", matchId, { memo: "Early" });
  await expect(newcomer.remove("match", matchId)).rejects.toMatchObject({ code: "offline" });
  await expect(newcomer.sync()).rejects.toThrow();
  expect(await stored("matches")).toMatchObject([{ memo: "Early" }]);

  pageFeed(newcomer);
  await newcomer.remove("match", matchId);
  await newcomer.sync();
  expect([newcomer.writes, await stored("matches")]).toEqual([[], []]);
});

test("two tabs that sync at once while the team is edited leave one whole copy", async () => {
  const { coach, newcomer, matchId, rowIds } = await interrupted();
  const otherTab = await club.device({ hardware: newcomer.hardware });
  for (const tab of [newcomer, otherTab]) pageFeed(tab);
  await coach.edit("match", matchId, { memo: "Later" });
  await coach.edit("stat", rowIds[1], { goals: 2 });
  await Promise.all([coach.sync(), newcomer.sync(), otherTab.sync()]);
  await otherTab.sync();
  await newcomer.restartOffline();
  expectSameRecords(newcomer, coach);
  expectSameRecords(otherTab, coach);
});

test("rows are not stored without the matches, when the store was cleared between them", async () => {
  const { coach, team, newcomer } = await largeTeam();
  pageFeed(newcomer, 0);
  await newcomer.account.joinTeam(team.shareCode);
  await expect(newcomer.sync()).rejects.toThrow();
  await newcomer.hardware.store.commit({ deletePrefixes: [`${newcomer.userId}/copy/`] });
  pageFeed(newcomer);
  await newcomer.sync();
  await newcomer.start();
  await newcomer.sync();
  expectSameRecords(newcomer, coach);
});

test("the first screen does not wait for the disk, and a page that it refuses is asked for again", async () => {
  const { coach, team, newcomer } = await largeTeam();
  const { store } = newcomer.hardware;
  const commit = store.commit.bind(store);
  const disk = Promise.withResolvers();
  const isPage = ({ put }) => put?.some(([key]) => key.endsWith("/cursor"));
  store.commit = (batch) => (isPage(batch) ? disk.promise : commit(batch));
  await newcomer.account.joinTeam(team.shareCode);
  await until(() => stageOf(newcomer) === "ready");

  disk.reject(new StoreError("full", null));
  await until(() => stageOf(newcomer) === "firstSync");
  store.commit = commit;
  await newcomer.sync();
  await newcomer.restartOffline();
  expectSameRecords(newcomer, coach);
});
