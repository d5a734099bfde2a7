import { expect, setDefaultTimeout, test } from "bun:test";
import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { openParts } from "../src";
import { removeDiscardedFiles, storeFiles } from "../src/services/photos/files";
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
  /** As another process does it. Only PostgreSQL would let a whole second server start. */
  async function sweep(skipMs = 0) {
    const other = await openParts(server.parts.settings, { clock: () => Date.now() + skipMs });
    await removeDiscardedFiles(other).finally(other.close);
  }
  return { team, files, settled, resume, sweep };
}

test("another server's sweep leaves an upload that is on its way", async () => {
  await using site = await installation();
  const { files, resume, sweep } = await stalledUpload(site);
  await sweep();
  expect((await resume()).status).toBe(201);
  await sweep(days(1));
  expect(files()).toHaveLength(4);
});

test("the files of an upload that never finished are swept, and it cannot finish afterwards", async () => {
  await using site = await installation();
  const { team, files, settled, resume, sweep } = await stalledUpload(site);
  expect(files()).toHaveLength(4);
  await sweep(days(1));
  expect(files()).toEqual(settled);
  expect((await resume()).status).toBe(503);
  expect(await team.list("photos")).toHaveLength(1);
});

test("a start sweeps the files that a crash left", async () => {
  await using site = await installation();
  const server = await site.start();
  await storeFiles(server.parts, "team/cut-off.jpg", Buffer.from("full"), Buffer.from("small"));
  await server.stop();
  await site.start({ clock: () => Date.now() + days(1) });
  expect(readdirSync(join(site.dataDir, "photos", "team"))).toEqual([]);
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
