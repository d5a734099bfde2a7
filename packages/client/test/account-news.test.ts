import { expect, test } from "bun:test";
import { clubForFile, newLogin } from "./support/club";
import { addPhoto, fixture, noAnswer, until } from "./support/device";

const club = clubForFile();

const newsOf = (device) => device.account.news.state.getState();
const everythingOn = async (device) => JSON.stringify(await device.hardware.store.list(""));

/** The server does what the next call of this method asks, and then the signal goes. */
function loseAnswer(device, method) {
  device.intercept = async (config, send) => {
    const answer = await send();
    if (config.method !== method) return answer;
    device.intercept = (_, plain) => plain();
    device.isOnline = false;
    throw noAnswer(config);
  };
}

async function secondDevice(first, team) {
  const device = await club.device();
  await device.client.signIn(first.login);
  await device.account.selectTeam(team.id);
  await device.sync();
  return device;
}

test("an edit in a team that is not on screen is counted, and its loss is told after a restart too", async () => {
  const { coach, parent, team } = await club.team();
  const other = await parent.account.api("POST", "/teams", { name: "Blue U12" });
  parent.isOnline = false;
  await parent.create("match", fixture);
  await parent.account.selectTeam(other.id);
  await parent.start();
  await until(() => newsOf(parent).backlogs[0]?.isStuck);
  expect(newsOf(parent).backlogs).toMatchObject([
    { teamId: team.id, name: "Blue U10", waiting: 1, refused: 0 },
  ]);

  await coach.account.api("DELETE", `/teams/${team.id}/members/${parent.userId}`);
  parent.isOnline = true;
  parent.account.wake();
  await until(() => newsOf(parent).backlogs.length === 0);
  await parent.sync();
  await parent.start();
  expect(newsOf(parent).departures).toEqual([
    { teamId: team.id, name: "Blue U10", unsent: 1, wasDeleted: false },
  ]);
});

test("a deleted team that is not open is wiped at the next start, and is said to be deleted", async () => {
  const { coach, parent, team } = await club.team();
  await coach.create("player", { name: "Aoi", position: "FW" });
  await coach.sync();
  await parent.sync();
  await parent.account.createTeam({ name: "Blue U12" });
  parent.client.stop();
  await coach.account.quitTeam(team.id, "delete");
  await parent.start();
  await until(() => newsOf(parent).departures.length > 0);
  await parent.sync();
  expect(newsOf(parent).departures).toMatchObject([{ name: "Blue U10", wasDeleted: true }]);
  expect(await everythingOn(parent)).not.toContain("Aoi");
  expect(newsOf(coach).departures).toEqual([]);
});

test.each(["leave", "delete"])("to %s a team again after a lost answer succeeds", async (how) => {
  const { coach, parent, team } = await club.team();
  const device = how === "leave" ? parent : coach;
  loseAnswer(device, "delete");
  await expect(device.account.quitTeam(team.id, how)).rejects.toMatchObject({ code: "offline" });
  device.isOnline = true;
  await device.account.quitTeam(team.id, how);
  expect(device.team).toBeNull();
});

test("a new display name and team name reach the account's other device, and are stored there", async () => {
  const { coach, team } = await club.team();
  const tablet = await secondDevice(coach, team);
  await tablet.account.fetchTeams().then((teams) => tablet.client.queryClient.setQueryData(["teams"], teams));
  await coach.account.api("PATCH", "/account", { displayName: "Coach Mori" });
  await coach.account.api("PATCH", `/teams/${team.id}`, { name: "Blue U11" });
  await tablet.sync();
  await until(() => tablet.client.state.getState().user.displayName === "Coach Mori");
  tablet.isOnline = false;
  await tablet.start();
  expect(tablet.client.state.getState().user.displayName).toBe("Coach Mori");
  expect(tablet.client.queryClient.getQueryData(["teams"])).toMatchObject([{ name: "Blue U11" }]);
});

test("signing out with no signal ends the session later, and keeps nothing that signs in", async () => {
  const { parent } = await club.team();
  const { token } = parent.account.session;
  const statusWith = async (bearer) =>
    (await fetch(`${club.server.url}/api/account`, { headers: { Authorization: `Bearer ${bearer}` } }))
      .status;
  parent.isOnline = false;
  await parent.client.signOut();
  const [[, kept]] = await parent.hardware.store.list("sign-outs/");
  expect([await statusWith(token), await statusWith(kept)]).toEqual([200, 401]);

  parent.client.stop();
  parent.isOnline = true;
  await (await parent.start()).client.leftovers.settle();
  expect([await statusWith(token), await parent.hardware.store.list("sign-outs/")]).toEqual([401, []]);
});

test.each(["signed in", "whose session had ended"])("a deleted account leaves a device %s", async (state) => {
  const { parent, team } = await club.team();
  const tablet = await secondDevice(parent, team);
  tablet.isOnline = false;
  await addPhoto(tablet, await tablet.create("match", fixture));
  tablet.hardware.files.set("face.jpg", new Blob());
  await tablet.team.drafts.set("player/new", { file: { name: "face.jpg" } });
  if (state !== "signed in") {
    const passwords = { currentPassword: parent.login.password, newPassword: "another password" };
    await parent.account.api("POST", "/account/password", passwords);
    await tablet.reconnect().catch(() => {});
    await until(() => !tablet.account);
    await tablet.client.leftovers.settle();
    expect(await everythingOn(tablet)).toContain("Red FC");
  }
  tablet.client.stop();
  await parent.client.deleteAccount(parent.account, {});

  tablet.isOnline = true;
  await tablet.start();
  await until(() => tablet.client.state.getState().deleted);
  for (const device of [parent, tablet]) {
    expect(await everythingOn(device)).not.toContain(parent.userId);
    expect([device.hardware.files.size, await device.hardware.secret.read()]).toEqual([0, null]);
  }
});

test("deleting an account again after a lost answer succeeds", async () => {
  const parent = await club.signUp("Parent");
  const { account } = parent;
  loseAnswer(parent, "delete");
  await expect(parent.client.deleteAccount(account, {})).rejects.toMatchObject({ code: "offline" });
  parent.isOnline = true;
  await parent.client.deleteAccount(account, {});
  expect(parent.client.state.getState()).toEqual({ status: "signedOut", expired: false, deleted: true });
});

test("registering again after a lost answer signs in to the new account", async () => {
  const [device, login, key] = [await club.device(), newLogin("New"), crypto.randomUUID()];
  loseAnswer(device, "post");
  await expect(device.client.register(login, key)).rejects.toMatchObject({ code: "offline" });
  device.isOnline = true;
  await device.client.register(login, key);
  expect(device.account.session.user.email).toBe(login.email);
});
