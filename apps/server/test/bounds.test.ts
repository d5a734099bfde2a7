import { expect, test } from "bun:test";
import { inputLimits, venueSchema } from "@ysr/rules";
import { inGroups } from "../src/database/record-writes";
import { eraseSurplusEntries } from "../src/services/bin/erase";
import { transact } from "../src/services/write-path";
import { newTeam, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

test("a team with the most venues takes no more, by hand, from the bin or from a file", async () => {
  const team = await newTeam(server, { paid: true });
  const deleted = await team.add("venues");
  await team.remove("venues", deleted);
  const fields = venueSchema.parse({ name: "Field" });
  await transact(server.parts, async (_trx, lockTeam) => {
    const all = Array.from({ length: inputLimits.venues - 1 }, () => ({ id: uuid(), fields }));
    await (await lockTeam(team.id, null)).insertAll("venue", all);
  });
  const last = await team.add("venues");

  for (const path of ["venues", `bin/${deleted.id}/restore`]) {
    const { body } = await team.api.send("POST", `${team.at}/${path}`, { name: "One more" });
    expect(body.error.problems).toEqual({ name: "tooManyVenues" });
  }
  expect((await team.edit("venues", last, { name: "Renamed" })).status).toBe(200);
  const form = new FormData();
  form.set("file", "Date,Opponent,Score,Venue\n2026-05-10,Red FC,2-1,Quay Walk");
  await team.api.ok("POST", `${team.at}/imports`, form);
  expect(await team.list("matches")).toMatchObject([{ venueId: null, memo: "Venue: Quay Walk" }]);
});

test("the bin keeps a person's last 10,000 deletions, and a teammate's earlier ones", async () => {
  const team = await newTeam(server);
  const parent = await team.invite();
  const [theirs, oldest, next] = [
    await team.add("matches"),
    await team.add("matches"),
    await team.add("matches"),
  ];
  await parent.ok("DELETE", `${team.at}/matches/${theirs.id}`);
  for (const match of [oldest, next]) await team.remove("matches", match);
  const { db } = server.parts;
  const entry = await db.selectFrom("binEntries").selectAll().where("id", "=", next.id).executeTakeFirst();
  const later = Array.from({ length: 9999 }, (_, index) => ({
    ...entry,
    id: uuid(),
    kind: "moment",
    revision: 100 + index,
  }));
  for (const rows of inGroups(later)) await db.insertInto("binEntries").values(rows).execute();

  await eraseSurplusEntries(server.parts);
  expect((await team.list("bin")).map(({ id }) => id)).toEqual([next.id, theirs.id]);
});
