import { expect, test } from "bun:test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { clubForFile } from "./support/club";
import { addPhoto, fixture } from "./support/device";

const club = clubForFile();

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
  const backup = mkdtempSync(join(tmpdir(), "ysr-backup-"));
  expect(await server.operate("backup", backup)).toEqual({ code: 0, printed: "" });

  await coach.create("match", { ...fixture, opponent: "After the backup" });
  await coach.edit("match", id, { opponent: "Renamed after the backup" });
  await syncAll();
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Still queued" });

  expect((await server.operate("restore", backup)).printed).toContain("is not empty");
  await server.restart(async (dataDir) => {
    rmSync(dataDir, { recursive: true });
    expect((await server.operate("restore", backup)).code).toBe(0);
  });
  rmSync(backup, { recursive: true });
  expect([await stored("matches"), await stored("photos"), await download()]).toEqual(before);

  await parent.reconnect();
  await syncAll();
  for (const device of [coach, parent]) {
    expect(device.view("match").all()).toMatchObject([{ opponent: "Red FC", memo: "Still queued" }]);
  }
});

test("the operator's reset link sets a new password", async () => {
  const parent = await club.signUp("Parent");
  const { printed } = await club.server.operate("reset-password", parent.login.email.toUpperCase());
  const token = /token=(\S+)/.exec(printed)[1];
  await parent.client.api("POST", "/auth/reset-password", { token, newPassword: "another password" });
  await parent.client.signIn({ ...parent.login, password: "another password" });
  expect(await parent.account.fetchTeams()).toEqual([]);
  expect((await club.server.operate("reset-password", "nobody@example.test")).code).toBe(1);
});
