import { expect, test } from "bun:test";
import { changeRole } from "../src";
import { clubForFile } from "./support/club";
import { noAnswer, until } from "./support/device";

const club = clubForFile();

async function family() {
  const scene = await club.team();
  const { coach, team, syncAll } = scene;
  const aoi = await coach.create("player", { name: "Aoi", position: "FW" });
  const ren = await coach.create("player", { name: "Ren", position: "GK" });
  await syncAll();
  const onServer = async (device) =>
    (await device.account.api("GET", `/account/teams/${team.id}/children`)).playerIds;
  return { ...scene, aoi, ren, onServer };
}

const isMarking = (config) => config.method === "patch" && config.url.endsWith("/children");

test("a viewer's offline mark outlasts a restart, and joins the one from their other device", async () => {
  const { coach, parent, team, aoi, ren } = await family();
  await changeRole(
    { api: coach.account.api, teamId: team.id, key: crypto.randomUUID() },
    parent.userId,
    "viewer",
  );
  const tablet = await club.device();
  await tablet.client.signIn(parent.login);
  await tablet.account.selectTeam(team.id);
  await tablet.sync();

  parent.isOnline = false;
  await parent.team.myChildren.mark(aoi, true);
  await tablet.team.myChildren.mark(ren, true);
  await tablet.team.myChildren.sync();
  await parent.start();
  await parent.sync().catch(() => {});
  expect(parent.team.myChildren.ids()).toEqual([aoi]);

  await parent.reconnect();
  await until(() => parent.team.myChildren.ids().length === 2);
  await parent.team.myChildren.mark(ren, false);
  await parent.team.myChildren.sync();
  tablet.account.wake();
  await until(() => tablet.team.myChildren.ids().join() === aoi);
  await coach.team.myChildren.sync();
  expect(coach.team.myChildren.ids()).toEqual([]);
});

test("a mark waits for a player who was added offline", async () => {
  const { parent, onServer } = await family();
  parent.intercept = (config, send) => (config.method === "post" ? Promise.reject(noAnswer(config)) : send());
  const kai = await parent.create("player", { name: "Kai", position: "DF" });
  await parent.team.myChildren.mark(kai, true);
  await parent.team.myChildren.sync();
  expect(parent.team.myChildren.ids()).toEqual([kai]);

  parent.intercept = (_, send) => send();
  await parent.sync();
  await until(() => parent.requests.some((request) => request.startsWith("patch")));
  await parent.team.myChildren.sync();
  expect(await onServer(parent)).toEqual([kai]);
});

test("a proxy's answer loses no mark, and a change of mind on the way stands", async () => {
  const { parent, aoi, onServer } = await family();
  const { myChildren } = parent.team;
  parent.intercept = (config, send) =>
    isMarking(config) ? { status: 200, data: "{}", headers: {}, config } : send();
  await myChildren.mark(aoi, true);
  await myChildren.sync();
  expect(myChildren.ids()).toEqual([aoi]);

  parent.intercept = async (config, send) => {
    if (isMarking(config) && JSON.parse(config.data).add.length > 0) await myChildren.mark(aoi, false);
    return send();
  };
  await myChildren.sync();
  expect(myChildren.ids()).toEqual([]);
  await myChildren.sync();
  expect(await onServer(parent)).toEqual([]);
});

test("leaving the team wipes the marks from the device", async () => {
  const { parent, team, aoi } = await family();
  await parent.team.myChildren.mark(aoi, true);
  await parent.account.quitTeam(team.id, "leave");
  expect(JSON.stringify(await parent.hardware.store.list(""))).not.toContain(aoi);
});
