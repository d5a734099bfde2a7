import { expect, test } from "bun:test";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { clubForFile } from "./support/club";
import { addPhoto, fixture, until } from "./support/device";

const club = clubForFile();

/** Keeps the answer to the device's next write from it. Resolves, once the server has answered, to its release. */
function holdNextAnswer(device) {
  const [answered, released] = [Promise.withResolvers(), Promise.withResolvers()];
  const usual = device.intercept;
  device.intercept = async (config, send) => {
    if (config.method === "get") return send();
    device.intercept = usual;
    const response = await send();
    answered.resolve(released.resolve);
    await released.promise;
    return response;
  };
  return answered.promise;
}

test("a typed shoot-out score keeps kicks that add up to it, also when it replaced other kicks", async () => {
  const { coach, parent, syncAll, stored } = await club.team();
  const kicksOf = (weScore) => [
    { side: "for", scored: weScore, playerId: null },
    { side: "against", scored: !weScore, playerId: null },
  ];
  const loss = { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 0, pkAgainst: 1, kicks: kicksOf(false) };
  const id = await coach.create("match", { ...fixture, ...loss });
  await syncAll();
  parent.isOnline = false;
  await parent.edit("match", id, { pkFor: 1, pkAgainst: 0, kicks: [] });
  await coach.edit("match", id, { pkFor: 1, pkAgainst: 0, kicks: kicksOf(true) });
  await coach.sync();
  await parent.reconnect();
  expect((await stored(`matches/${id}`)).kicks).toEqual(kicksOf(true));

  await parent.edit("match", id, { kicks: [] });
  await parent.sync();
  expect(await stored(`matches/${id}`)).toMatchObject({ pkFor: 1, kicks: [] });
});

test("a photo deleted while the server is asked whether it has it never leaves the device", async () => {
  const { coach } = await club.team();
  const matchId = await coach.create("match", fixture);
  await coach.sync();
  const held = holdNextAnswer(coach);
  const id = await addPhoto(coach, matchId);
  const releasePhoto = await held;
  // A slow write keeps the other lane from dropping the upload first.
  const alsoHeld = holdNextAnswer(coach);
  await coach.edit("match", matchId, { memo: "Windy" });
  const releaseMemo = await alsoHeld;
  await coach.remove("photo", id);
  releasePhoto();
  await until(() => !coach.writes.some((write) => write.file));
  releaseMemo();
  await coach.sync();
  expect(coach.writes).toEqual([]);
  expect(coach.requests.filter((request) => request.endsWith("/photos"))).toEqual([]);
});

test("a write that was stale before a restore is sent again after it", async () => {
  const { server } = club;
  const { coach, parent, syncAll, stored } = await club.team();
  const id = await coach.create("match", fixture);
  await syncAll();
  const backup = mkdtempSync(join(tmpdir(), "ysr-backup-"));
  await server.restart((dataDir) => cpSync(dataDir, backup, { recursive: true }));
  parent.isOnline = false;
  await parent.edit("match", id, { memo: "Windy" });
  await coach.edit("match", id, { opponent: "After the backup" });
  await coach.sync();

  const held = holdNextAnswer(parent);
  const reconnected = parent.reconnect();
  const release = await held;
  await server.restart(async (dataDir) => {
    rmSync(dataDir, { recursive: true });
    await server.operate("restore", backup);
  });
  rmSync(backup, { recursive: true });
  release();
  await reconnected;
  expect(parent.writes).toEqual([]);
  expect(await stored(`matches/${id}`)).toMatchObject({ opponent: "Red FC", memo: "Windy" });
});
