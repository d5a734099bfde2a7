import { expect, test } from "bun:test";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, until } from "./support/device";

const club = clubForFile();

/** Resolves to a function that takes the server back to this moment. */
async function backUp() {
  const { server } = club;
  const backup = mkdtempSync(join(tmpdir(), "ysr-backup-"));
  expect(await server.operate("backup", backup)).toEqual({ code: 0, printed: "" });
  return async () => {
    expect((await server.operate("restore", backup)).printed).toContain("is not empty");
    await server.restart(async (dataDir) => {
      rmSync(dataDir, { recursive: true });
      expect((await server.operate("restore", backup)).code).toBe(0);
    });
    rmSync(backup, { recursive: true });
  };
}

const failureOf = (device) => device.reconnect().catch((error) => error.code);

test("a backup taken while serving restores the team, and a device that was ahead keeps its queue", async () => {
  const { server } = club;
  const { coach, parent, syncAll, stored } = await club.team();
  const id = await coach.create("match", fixture);
  await addPhoto(coach, id);
  await coach.sync();
  await syncAll();
  const download = async () => {
    const [photo] = await coach.account.api("GET", `/matches/${id}/photos`);
    return (await fetch(new URL(photo.url, server.url))).bytes();
  };
  const before = [await stored("matches"), await stored("photos"), await download()];
  const restore = await backUp();

  await coach.create("match", { ...fixture, opponent: "After the backup" });
  await coach.edit("match", id, { opponent: "Renamed after the backup" });
  await syncAll();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Still queued" });

  await restore();
  expect([await stored("matches"), await stored("photos"), await download()]).toEqual(before);

  await parent.reconnect();
  await syncAll();
  for (const device of [coach, parent]) {
    expect(device.view("match").all()).toMatchObject([{ opponent: "Red FC", memo: "Still queued" }]);
  }
});

test("a photo file that the disk lost is named, and the rest is still backed up", async () => {
  const { server } = club;
  const { coach, team, stored } = await club.team();
  const photoId = await addPhoto(coach, await coach.create("match", fixture));
  await until(() => coach.writes.length === 0);
  const [{ storagePath }] = await stored("photos");
  await server.restart((dataDir) => rmSync(join(dataDir, "photos", storagePath)));

  const backup = mkdtempSync(join(tmpdir(), "ysr-backup-"));
  expect(await server.operate("backup", backup)).toEqual({
    code: 1,
    printed: expect.stringContaining(storagePath),
  });
  expect(readdirSync(backup).sort()).toEqual(["database.sqlite", "photos", "secret"]);
  rmSync(backup, { recursive: true });
  await coach.remove("photo", photoId);
  await coach.sync();
  await coach.account.api("DELETE", `/teams/${team.id}/bin/${photoId}`);
});

test("a team made since the backup stays on its devices, and is put back with everyone's edits", async () => {
  const [coach, parent] = [await club.signUp("Coach"), await club.signUp("Parent")];
  const restore = await backUp();
  const team = await coach.account.createTeam({ name: "Blue U10", seasonStartMonth: 9, timeZone: "UTC" });
  const buy = () =>
    coach.account.api("POST", `/teams/${team.id}/billing/local`, {
      action: "purchase",
      productId: "monthly",
    });
  await buy();
  await coach.sync();
  const venueId = await coach.create("venue", { name: "Riverside" });
  const playerId = await coach.create("player", { name: "Aoi", position: "FW" });
  const matchId = await coach.create("match", { ...fixture, venueId });
  await coach.create("stat", {
    matchId,
    playerId,
    goals: 2,
    periods: [{ start: "starter" }, { start: "none" }],
  });
  await coach.sync();
  await parent.account.joinTeam(team.shareCode);
  await parent.sync();
  coach.isOnline = parent.isOnline = false;
  await coach.edit("match", matchId, { goalsFor: 2, goalsAgainst: 0 });
  await parent.edit("match", matchId, { memo: "Still queued" });
  await restore();

  for (const device of [coach, parent]) {
    expect(await failureOf(device)).toBe("team_lost");
    expect(await device.account.fetchTeams()).toMatchObject([{ id: team.id }]);
    device.isOnline = false;
    await device.start();
    await device.sync().catch(() => {});
    expect([await device.account.hasLostTeam(), device.team.copy.isLost]).toEqual([true, true]);
    expect(await failureOf(device)).toBe("team_lost");
    expect([await device.account.hasLostTeam(), device.writes.length]).toEqual([true, 1]);
  }

  await coach.account.putTeamBack(coach.team.copy.team);
  await coach.sync();
  expect(coach.writes.map((write) => write.refusal.limit)).toEqual(["playerStats"]);
  await buy();
  await coach.sync();
  await until(() => coach.writes.length === 0);

  const waiting = parent.writes;
  const refusal = await parent.account.putTeamBack(parent.team.copy.team).catch((error) => error.code);
  expect([refusal, parent.writes]).toEqual(["id_taken", waiting]);
  await parent.account.joinTeam(coach.team.copy.team.shareCode);
  for (const device of [parent, coach]) {
    await device.sync();
    expect(device.team.copy.team).toMatchObject({ name: "Blue U10", seasonStartMonth: 9 });
    expect(device.view("match").all()).toMatchObject([{ venueId, goalsFor: 2, memo: "Still queued" }]);
    expect(device.view("stat").all()).toMatchObject([{ playerId, goals: 2 }]);
    expect([await device.account.hasLostTeam(), device.writes]).toEqual([false, []]);
  }
});

test.each(["removal", "deletion"])(
  "a %s after a restore still wipes a device that missed both",
  async (end) => {
    const { coach, parent, team } = await club.team();
    const restore = await backUp();
    parent.isOnline = false;
    await parent.create("match", fixture);
    await restore();
    await coach.account.api(
      "DELETE",
      `/teams/${team.id}${end === "removal" ? `/members/${parent.userId}` : ""}`,
    );
    await failureOf(parent);
    await until(() => !parent.team);
    expect(parent.account.news.departures.all()).toEqual([
      { teamId: team.id, name: "Blue U10", unsent: 1, wasDeleted: end === "deletion" },
    ]);
    expect(await parent.account.fetchTeams()).toEqual([]);
  },
);

test("the operator's reset link sets a new password", async () => {
  const parent = await club.signUp("Parent");
  const { printed } = await club.server.operate("reset-password", parent.login.email.toUpperCase());
  const token = /token=(\S+)/.exec(printed)[1];
  await parent.client.api("POST", "/auth/reset-password", { token, newPassword: "another password" });
  await parent.client.signIn({ ...parent.login, password: "another password" });
  expect(await parent.account.fetchTeams()).toEqual([]);
  expect((await club.server.operate("reset-password", "nobody@example.test")).code).toBe(1);
});

test.each(["tries again", "joins"])(
  "a copy whose first try got no answer overwrites nothing when its owner then %s",
  async (next) => {
    const { coach, syncAll, stored } = await club.team();
    const id = await coach.create("match", fixture);
    await syncAll();
    const late = await club.signUp("Late");
    const restore = await backUp();
    const { team } = coach.team.copy;
    await late.account.joinTeam(team.shareCode);
    await late.sync();
    coach.isOnline = late.isOnline = false;
    await restore();
    await coach.reconnect();
    await coach.edit("match", id, { goalsFor: 5, goalsAgainst: 0, memo: "Newer" });
    await coach.sync();

    expect(await failureOf(late)).toBe("team_lost");
    late.isOnline = false;
    await expect(late.account.putTeamBack(team)).rejects.toThrow();
    late.isOnline = true;
    if (next === "tries again") {
      expect(await late.account.putTeamBack(team).catch((error) => error.code)).toBe("id_taken");
      expect(late.writes).toEqual([]);
    }
    await late.account.joinTeam(team.shareCode);
    await late.sync();
    expect(late.writes).toEqual([]);
    expect(await stored(`matches/${id}`)).toMatchObject({ goalsFor: 5, memo: "Newer" });
  },
);
