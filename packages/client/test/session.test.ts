import "fake-indexeddb/auto";
import { expect, test } from "bun:test";
import { indexedDbStore } from "../src/storage/indexeddb-store";
import { newLogin, clubForFile } from "./support/club";
import { fixture, newHardware, until } from "./support/device";

const club = clubForFile();

test("a save reaches another member by the socket, with no request", async () => {
  const { coach, parent, syncAll } = await club.team({ sockets: true });
  const id = await coach.create("match", fixture);
  await until(() => parent.view("match").get(id) && parent.team.follower.socket.isLive);
  await syncAll();
  parent.requests = [];
  await coach.edit("match", id, { memo: "Live" });
  await until(() => parent.view("match").get(id).memo === "Live");
  expect(parent.requests).toEqual([]);
});

test("with the socket blocked, polling brings it", async () => {
  const { coach, parent } = await club.team();
  const id = await coach.create("match", fixture);
  await until(() => parent.view("match").get(id));
  expect(parent.view("match").get(id).updatedBy).toBe(coach.userId);
});

test("after a 401 the queue waits for its own account, and another account sees and sends none of it", async () => {
  const { parent, team, stored } = await club.team();
  await parent.account.api("POST", "/auth/logout");
  await parent.create("match", fixture);
  await until(() => !parent.account);
  expect(parent.client.state.getState()).toEqual({ status: "signedOut", expired: true });

  await parent.client.register(newLogin("Someone else"));
  await parent.account.joinTeam(team.shareCode);
  await parent.sync();
  expect([parent.view("match").all(), parent.writes, await stored("matches")]).toEqual([[], [], []]);
  await parent.client.signOut();

  await parent.client.signIn(parent.login);
  await parent.sync();
  expect(await stored("matches")).toMatchObject([{ createdBy: parent.userId }]);
});

test("signing out leaves nothing on the device but its pass", async () => {
  const { parent } = await club.team();
  parent.isOnline = false;
  await parent.create("match", fixture);
  await parent.team.drafts.set("match", { opponent: "Half typed" });
  expect(parent.account.unsentWrites()).toHaveLength(1);
  const passes = ["device-passes", JSON.stringify([parent.account.session.devicePass])];
  await parent.client.signOut();
  parent.isOnline = true;
  await parent.client.leftovers.settle();
  expect([await parent.hardware.store.list(""), await parent.hardware.secret.read()]).toEqual([
    [passes],
    null,
  ]);
});

test("removal from a team wipes its copy at once", async () => {
  const { coach, parent, team } = await club.team({ sockets: true });
  await coach.create("player", { name: "Aoi", position: "FW" });
  await until(() => parent.view("player").all().length === 1);
  parent.hardware.files.set("face.jpg", new Blob());
  await parent.team.drafts.set("player/new", { file: { name: "face.jpg" } });
  await coach.account.api("DELETE", `/teams/${team.id}/members/${parent.userId}`);
  await until(() => !parent.team);
  expect(parent.account.news.departures.all()).toEqual([
    { teamId: team.id, name: "Blue U10", unsent: 0, wasDeleted: false },
  ]);
  expect(JSON.stringify(await parent.hardware.store.list(""))).not.toContain("Aoi");
  await until(() => parent.hardware.files.size === 0);
});

test("edits to a team that is no longer selected are still sent after a restart", async () => {
  const { coach, stored } = await club.team();
  const other = await coach.account.api("POST", "/teams", { name: "Blue U12" });
  coach.isOnline = false;
  await coach.create("match", fixture);
  await coach.account.selectTeam(other.id);
  coach.client.stop();
  coach.isOnline = true;
  await (await coach.start()).sync();
  await until(() => coach.account.unsentWrites().length === 0);
  expect(await stored("matches")).toHaveLength(1);
});

test("two tabs neither lose nor double a write", async () => {
  const { parent, team, stored } = await club.team();
  const [name, hardware] = [crypto.randomUUID(), newHardware()];
  const first = await club.device({ hardware: { ...hardware, store: indexedDbStore(name) } });
  await first.client.signIn(parent.login);
  await first.account.selectTeam(team.id);
  await first.sync();
  const second = await club.device({ hardware: { ...hardware, store: indexedDbStore(name) } });
  await second.sync();

  const tabs = [first, second];
  for (const tab of tabs) tab.isOnline = false;
  await Promise.all(tabs.flatMap((tab) => [1, 2, 3].map(() => tab.create("match", fixture))));
  await until(() => tabs.every((tab) => tab.view("match").all().length === 6));
  await Promise.all(tabs.map((tab) => tab.reconnect()));
  await until(() => tabs.every((tab) => tab.writes.length === 0));
  expect(await stored("matches")).toHaveLength(6);

  first.isOnline = false;
  await (await first.start()).sync().catch(() => {});
  expect(first.view("match").all()).toHaveLength(6);
});

test("the app says that it is signed out only once the device holds nothing", async () => {
  const { parent } = await club.team();
  const { secret, store } = parent.hardware;
  const held = Promise.withResolvers();
  parent.client.state.subscribe(({ status }) => {
    if (status === "signedOut") held.resolve(Promise.all([secret.read(), store.list(parent.userId)]));
  });
  await parent.client.signOut();
  expect(await held.promise).toEqual([null, []]);
});
