import { expect, test } from "bun:test";
import { noteDeletedAccount } from "../src/services/deletions";
import { clientOf, newTeam, signUp, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

const isDeleted = async (id) => (await clientOf(server).send("GET", `/auth/deletions/${id}`)).body.deleted;

test("only a deleted account is said to be deleted, and a year on it is forgotten", async () => {
  const [gone, staying] = await Promise.all([signUp(server), signUp(server)]);
  await gone.ok("DELETE", "/account", {});
  expect(await Promise.all([gone.id, staying.id, uuid()].map(isDeleted))).toEqual([true, false, false]);
  await noteDeletedAccount(server.parts.db, uuid(), server.parts.clock() + 366 * 86_400_000);
  expect(await isDeleted(gone.id)).toBe(false);
});

test("a team that was deleted is told from one that the account is not in", async () => {
  const [owner, stranger] = await Promise.all([signUp(server), signUp(server)]);
  const team = await newTeam(server, { owner });
  expect((await stranger.send("GET", team.at)).error).not.toHaveProperty("deleted");
  await owner.ok("DELETE", team.at);
  expect((await owner.send("GET", team.at)).error).toMatchObject({ code: "team_not_found", deleted: true });
});
