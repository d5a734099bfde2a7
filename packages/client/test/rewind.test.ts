import { expect, test } from "bun:test";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { clubForFile } from "./support/club";
import { fixture, until } from "./support/device";

const club = clubForFile();

/** Resolves to a function that puts today's database file back, with no `mark-restored`. */
async function copyDatabase() {
  const copy = (from, to) =>
    club.server.restart((folder) => copyFileSync(join(folder, from), join(folder, to)));
  await copy("database.sqlite", "copy");
  return () => copy("copy", "database.sqlite");
}

const failureOf = (device) => device.reconnect().catch((error) => error.code);
const opponentsOn = (device) =>
  device
    .view("match")
    .all()
    .map(({ opponent }) => opponent)
    .sort();

test.each([
  ["is behind the device", 0],
  ["has caught up with it", 2],
  ["has overtaken it", 5],
])("a device notices an older database that %s, and keeps its queue", async (_, laterWrites) => {
  const { coach, parent, syncAll } = await club.team();
  const id = await coach.create("match", fixture);
  await syncAll();
  coach.isOnline = false;
  const putBack = await copyDatabase();
  for (const opponent of ["Lost 1", "Lost 2"]) await parent.create("match", { ...fixture, opponent });
  await parent.sync();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Still queued" });
  await parent.start();
  await expect(parent.sync()).rejects.toThrow();
  const { epoch } = parent.team.copy.cursor;
  await putBack();

  const later = Array.from({ length: laterWrites }, (_, index) => `Later ${index}`);
  for (const opponent of later) await coach.create("match", { ...fixture, opponent });
  await coach.reconnect();
  await parent.reconnect();
  await syncAll();
  for (const device of [coach, parent]) {
    expect(opponentsOn(device)).toEqual([...later, "Red FC"]);
    expect(device.view("match").get(id).memo).toBe("Still queued");
    expect(device.team.copy.cursor.epoch).not.toBe(epoch);
  }
});

test("a team that the older database lacks is kept, and can be put back", async () => {
  const [coach, parent] = [await club.signUp("Coach"), await club.signUp("Parent")];
  const putBack = await copyDatabase();
  const team = await coach.account.createTeam({ name: "Blue U10", seasonStartMonth: 4, timeZone: "UTC" });
  await parent.account.joinTeam(team.shareCode);
  await coach.sync();
  const id = await coach.create("match", fixture);
  for (const device of [coach, parent]) await device.sync();
  coach.isOnline = parent.isOnline = false;
  await parent.edit("match", id, { memo: "Still queued" });
  await coach.create("match", { ...fixture, opponent: "Unsent FC" });
  await putBack();

  for (const device of [coach, parent]) {
    expect([await failureOf(device), device.writes.length]).toEqual(["team_lost", 1]);
  }
  await coach.account.putTeamBack(coach.team.copy.team);
  await coach.sync();
  await until(() => coach.writes.length === 0);
  await parent.account.joinTeam(coach.team.copy.team.shareCode);
  for (const device of [parent, coach]) {
    await device.sync();
    expect(opponentsOn(device)).toEqual(["Red FC", "Unsent FC"]);
    expect(device.view("match").get(id).memo).toBe("Still queued");
  }
});

test("a removal that the older database remembers does not wipe one who had joined again", async () => {
  const { coach, parent, team } = await club.team();
  parent.isOnline = false;
  await coach.account.api("DELETE", `/teams/${team.id}/members/${parent.userId}`);
  await coach.sync();
  const putBack = await copyDatabase();
  await parent.start();
  parent.isOnline = true;
  await parent.account.joinTeam(coach.team.copy.team.shareCode);
  await parent.sync();
  parent.isOnline = false;
  await parent.create("match", fixture);
  await putBack();
  expect([await failureOf(parent), opponentsOn(parent)]).toEqual(["team_lost", ["Red FC"]]);
});

test.each(["coach", "parent"])(
  "a membership that the %s ended still wipes the device, also after another new code",
  async (who) => {
    const members = await club.team();
    const { coach, parent, team } = members;
    await members[who].account.api("DELETE", `/teams/${team.id}/members/${parent.userId}`);
    await coach.account.api("POST", `/teams/${team.id}/regenerate-code`);
    expect(await failureOf(parent)).toBe("team_not_found");
    await until(() => !parent.team);
  },
);
