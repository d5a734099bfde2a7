import { expect, test } from "bun:test";
import { newTeam, readySocket, signInAgain, signUp, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

async function family() {
  const team = await newTeam(server);
  const viewer = await signUp(server, "Grandma");
  await viewer.ok("POST", "/teams/join", { code: team.viewerCode });
  const [aoi, ren] = [await team.add("players"), await team.add("players", { name: "Ren" })];
  const path = `/account${team.at}/children`;
  const mark = async (change, api = viewer) => (await api.ok("PATCH", path, change)).playerIds;
  const read = async (api = viewer) => (await api.get(path)).playerIds;
  const rows = () =>
    server.parts.db.selectFrom("myChildren").selectAll().where("teamId", "=", team.id).execute();
  return { team, viewer, aoi, ren, path, mark, read, rows };
}

test("a viewer marks several children, twice over, and their other device reads them", async () => {
  const { viewer, aoi, ren, mark, read } = await family();
  await mark({ add: [aoi.id] });
  expect(await mark({ add: [aoi.id, ren.id.toUpperCase(), ren.id] })).toEqual([aoi.id, ren.id].sort());
  await mark({ remove: [aoi.id] });
  expect(await read(await signInAgain(server, viewer))).toEqual([ren.id]);
});

test("a mark changes nothing that a teammate can read or hear", async () => {
  const { team, aoi, mark, read } = await family();
  const socket = await readySocket(server, team.id, team.api.token);
  const seen = () =>
    Promise.all([team.changes(), team.api.get(team.at), team.list("players"), read(team.api)]);
  const before = await seen();
  await mark({ add: [aoi.id] });
  expect(await mark({ remove: [aoi.id] }, team.api)).toEqual([]);
  expect(await seen()).toEqual(before);
  expect(await read()).toEqual([aoi.id]);

  await team.add("venues");
  expect(await socket.next()).toMatchObject({ type: "venue.updated", revision: socket.ready.revision + 1 });
});

test("what is not one of the team's players is passed over, and a bad list is refused", async () => {
  const { team, viewer, path, mark } = await family();
  const elsewhere = await (await newTeam(server, { owner: viewer })).add("players");
  const match = await team.add("matches");
  await team.remove("matches", match);
  expect(await mark({ add: [elsewhere.id, match.id, uuid()] })).toEqual([]);
  for (const add of ["Aoi", ["Aoi"], Array.from({ length: 201 }, uuid)])
    expect((await viewer.send("PATCH", path, { add })).status).toBe(400);
});

test("a mark outlasts the bin, and goes when the player is deleted for good", async () => {
  const { team, aoi, ren, mark, read } = await family();
  await mark({ add: [aoi.id] });
  for (const player of [aoi, ren]) await team.remove("players", player);
  await mark({ add: [ren.id] });
  await team.api.ok("POST", `${team.at}/bin/${ren.id}/restore`);
  expect(await read()).toHaveLength(2);
  await team.api.ok("DELETE", `${team.at}/bin/${aoi.id}`);
  expect(await mark({ add: [aoi.id] })).toEqual([ren.id]);
});

test.each([
  ["leaves", ({ team, viewer }) => viewer.ok("DELETE", `${team.at}/members/${viewer.id}`)],
  ["is removed", ({ team, viewer }) => team.api.ok("DELETE", `${team.at}/members/${viewer.id}`)],
  ["deletes their account", ({ viewer }) => viewer.ok("DELETE", "/account")],
  ["loses the team", ({ team }) => team.api.ok("DELETE", team.at)],
])("the marks go when the member %s", async (_, end) => {
  const scene = await family();
  await scene.mark({ add: [scene.aoi.id] });
  expect(await scene.rows()).toHaveLength(1);
  await end(scene);
  expect(await scene.rows()).toEqual([]);
});
