import { expect, test } from "bun:test";
import { join } from "node:path";
import { kindNames } from "@ysr/rules";
import { readSettings } from "../src";
import { runCommand } from "../src/commands";
import { clientOf, signInAgain } from "./support/client";
import { postgresUrl } from "./support/database";
import { fullTeam } from "./support/full-team";
import { installation } from "./support/server";

// `npm run test:postgres` runs this.
test.if(postgresUrl !== undefined)(
  "a SQLite database moves to PostgreSQL whole, and only into an empty one",
  async () => {
    await using site = await installation();
    const onSqlite = await site.start({ databaseUrl: undefined });
    const team = await fullTeam(onSqlite);
    const before = await team.changes();
    expect(before.changes.map(({ type }) => type)).toEqual(
      expect.arrayContaining(kindNames.map((kind) => `${kind}.updated`)),
    );

    const settings = readSettings({
      DATA_DIR: site.dataDir,
      DATABASE_URL: site.databaseUrl,
      LOG_LEVEL: "silent",
    });
    await expect(runCommand(settings, ["move-to-postgres"])).rejects.toThrow("already running");
    await onSqlite.stop();
    await runCommand(settings, ["move-to-postgres"]);
    await expect(site.start({ databaseUrl: undefined })).rejects.toThrow("Set DATABASE_URL");
    for (const command of [["backup", join(site.dataDir, "backup")], ["mark-restored"]])
      await expect(runCommand({ ...settings, databaseUrl: undefined }, command)).rejects.toThrow(
        "Set DATABASE_URL",
      );
    await expect(runCommand(settings, ["move-to-postgres"])).rejects.toThrow("already has accounts");

    const onPostgres = await site.start();
    for (const api of [clientOf(onPostgres, team.api.token), await signInAgain(onPostgres, team.api)]) {
      expect(await api.get(`${team.at}/changes?since=0`)).toEqual(before);
    }
  },
  60_000,
);

test.if(postgresUrl !== undefined)(
  "a folder that has served accounts from PostgreSQL is not served from SQLite",
  async () => {
    await using site = await installation();
    await (await site.start()).stop();
    await (await site.start({ databaseUrl: undefined })).stop();
    await fullTeam(await site.start());
    await site.start();
    await expect(site.start({ databaseUrl: undefined })).rejects.toThrow("Set DATABASE_URL");
  },
  60_000,
);
