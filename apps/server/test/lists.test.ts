import { expect, test } from "bun:test";
import { newTeam, samples } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

test("a list that was read before shows each later edit, deletion and deleted author", async () => {
  const team = await newTeam(server);
  const parent = await team.invite();
  expect(await team.list("matches")).toEqual([]);
  const theirs = await parent.ok("POST", `${team.at}/matches`, samples.matches);
  const ours = await team.add("matches", { opponent: "青葉" });
  expect(await team.list("matches")).toEqual([ours, theirs]);

  const { body: edited } = await team.edit("matches", theirs, { memo: "Windy" });
  await team.remove("matches", ours);
  expect(await team.list("matches")).toEqual([edited]);
  await parent.ok("DELETE", "/account", { teams: {} });
  expect(await team.list("matches")).toEqual([{ ...edited, createdBy: null }]);
});
