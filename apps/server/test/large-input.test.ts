import { beforeAll, expect, test } from "bun:test";
import { newTeam, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const empties = (length) => Array.from({ length }, () => ({}));
const flood = empties(300_000);
let team, match, player;

beforeAll(async () => {
  team = await newTeam(server, { paid: true });
  [match, player] = [await team.add("matches"), await team.add("players")];
});

test("a list past its limit is refused as a whole, with its items unread", async () => {
  const problemsOf = async (call) => (await call).error.problems;
  const putRow = (fields) => team.putStats(match, [{ playerId: player.id, ...fields }]);
  expect(await problemsOf(team.putStats(match, flood))).toEqual({ rows: "tooManyRows" });
  expect(await problemsOf(team.putStats(match, empties(201)))).toEqual({ rows: "tooManyRows" });
  expect(await problemsOf(putRow({ periods: flood }))).toEqual({ "rows.0.periods": "periodCount" });
  expect(await problemsOf(putRow({ periods: [{ start: "none", returns: flood }] }))).toEqual({
    "rows.0.periods.0.returns": "tooManySpells",
  });
  expect(await problemsOf(team.tryAdd("matches", { kicks: flood }))).toEqual({ kicks: "tooManyKicks" });

  const teams = Object.fromEntries(empties(80_000).entries());
  expect(await problemsOf(team.api.send("DELETE", "/account", { teams }))).toEqual({ teams: "invalid" });
});

test("a refusal stays small, however much is wrong", async () => {
  const many = await team.putStats(match, empties(200));
  expect(Object.keys(many.error.problems)).toHaveLength(100);
  expect(many.error.fields).toHaveProperty(["rows.0.playerId"]);

  const long = await team.api.send("DELETE", "/account", { teams: { [uuid().repeat(20_000)]: {} } });
  expect(long.status).toBe(400);
  expect(JSON.stringify(long.body).length).toBeLessThan(500);
});
