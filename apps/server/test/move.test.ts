import { expect, test } from "bun:test";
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
    await onSqlite.stop();

    const settings = readSettings({
      DATA_DIR: site.dataDir,
      DATABASE_URL: site.databaseUrl,
      LOG_LEVEL: "silent",
    });
    await runCommand(settings, ["move-to-postgres"]);
    await expect(runCommand(settings, ["move-to-postgres"])).rejects.toThrow("already has accounts");

    const onPostgres = await site.start();
    for (const api of [clientOf(onPostgres, team.api.token), await signInAgain(onPostgres, team.api)]) {
      expect(await api.get(`${team.at}/changes?since=0`)).toEqual(before);
    }
  },
  60_000,
);
