import { expect, setDefaultTimeout, test } from "bun:test";
import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { newTeam } from "./support/client";
import { days, installation } from "./support/server";

setDefaultTimeout(60_000);

/** A team with one photo, and a second upload that stands still between writing its files and its record. */
async function stalledUpload(site) {
  const server = await site.start();
  const team = await newTeam(server, { paid: true });
  const match = await team.add("matches");
  await team.upload("matches", match);
  const files = () => readdirSync(join(site.dataDir, "photos", team.id));
  const settled = files();

  const [reached, resumed] = [Promise.withResolvers(), Promise.withResolvers()];
  const { commit } = server.parts;
  server.parts.commit = async (work) => {
    if (files().length > settled.length) {
      reached.resolve();
      await resumed.promise;
    }
    return commit(work);
  };
  const answer = team.upload("matches", match);
  await reached.promise;
  function resume() {
    resumed.resolve();
    return answer;
  }
  return { team, files, settled, resume };
}

test("another server's sweep leaves an upload that is on its way", async () => {
  await using site = await installation();
  const { files, resume } = await stalledUpload(site);
  await site.start();
  expect((await resume()).status).toBe(201);
  await site.start({ clock: () => Date.now() + days(1) });
  expect(files()).toHaveLength(4);
});

test("the files of an upload that never finished are swept, and it cannot finish afterwards", async () => {
  await using site = await installation();
  const { team, files, settled, resume } = await stalledUpload(site);
  expect(files()).toHaveLength(4);
  await site.start({ clock: () => Date.now() + days(1) });
  expect(files()).toEqual(settled);
  expect((await resume()).status).toBe(503);
  expect(await team.list("photos")).toHaveLength(1);
});

test("a server on the wrong database removes no photo", async () => {
  await using site = await installation();
  await using other = await installation();
  const team = await newTeam(await site.start());
  await team.upload("matches", await team.add("matches"));
  cpSync(join(site.dataDir, "photos"), join(other.dataDir, "photos"), { recursive: true });
  await other.start({ clock: () => Date.now() + days(30) });
  expect(readdirSync(join(other.dataDir, "photos", team.id))).toHaveLength(2);
});
