import { expect, test } from "bun:test";
import { cpSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { kindNames } from "@ysr/rules";
import { clubForFile } from "./support/club";
import { newHardware, noAnswer } from "./support/device";
import { openSqliteStore } from "./support/sqlite";

const club = clubForFile();
const fixtures = join(import.meta.dir, "fixtures");

// A `device-of-VERSION` store was filled by that older app from the newer server.
const stores = readdirSync(fixtures).flatMap((version) =>
  readdirSync(join(fixtures, version))
    .filter((name) => name.startsWith("device"))
    .map((name) => [version, name]),
);

test.each(stores)(
  "what version %s stored opens whole with %s, and its unsent edits arrive",
  async (version, storeName) => {
    const { login, teamId, records } = await Bun.file(join(fixtures, version, "expected.json")).json();
    let deviceFile;
    await club.server.restart((dataDir) => {
      rmSync(dataDir, { recursive: true });
      cpSync(join(fixtures, version, "server"), dataDir, { recursive: true });
      deviceFile = join(dataDir, "device.sqlite");
      cpSync(join(fixtures, version, storeName), deviceFile);
    });

    const fresh = await club.device();
    await fresh.client.signIn(login);
    await fresh.account.selectTeam(teamId);
    await fresh.sync();
    for (const { kind, record } of records) expect(fresh.view(kind).get(record.id)).toMatchObject(record);
    const [photo] = await fresh.account.api("GET", `/matches/${fresh.view("match").all()[0].id}/photos`);
    expect((await fetch(new URL(photo.url, club.server.url))).status).toBe(200);

    const old = await club.device({ hardware: { ...newHardware(), store: openSqliteStore(deviceFile) } });
    // With no feed, whatever the device holds came from its own store.
    old.intercept = (config, send) =>
      config.url.startsWith("/teams/") ? Promise.reject(noAnswer(config)) : send();
    await old.client.signIn(login);
    await expect(old.sync()).rejects.toThrow();
    for (const { kind, record } of records)
      expect(old.team.copy.table(kind).confirmed.get(record.id)).toMatchObject(record);

    // Fields that the old version's edit knows nothing of.
    const newer = { competition: "City Cup", homeOrAway: "away", hasTime: false };
    await fresh.edit("match", fresh.view("match").all()[0].id, newer);
    await fresh.sync();

    old.intercept = (_config, send) => send();
    await old.sync();
    await fresh.sync();
    const recordsOn = (device, kind) =>
      new Map(
        device
          .view(kind)
          .all()
          .map((record) => [record.id, record]),
      );
    for (const kind of kindNames) expect(recordsOn(old, kind)).toEqual(recordsOn(fresh, kind));
    expect(old.team.drafts.get("match/new")).toEqual({ opponent: "Half typed" });
    expect(await fresh.account.api("GET", `/teams/${teamId}/matches`)).toMatchObject([
      { opponent: "Unsent FC", hasTime: true, status: null },
      { memo: "Typed offline", ...newer },
    ]);
  },
);
