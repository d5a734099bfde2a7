import { expect, test } from "bun:test";
import { countOf, keyed, newTeam, signUp, times, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const join = (api, code) => api.send("POST", "/teams/join", { code });

test("a new team has its defaults, a code, an owner and no matches", async () => {
  const team = await newTeam(server);
  expect(team).toMatchObject({
    seasonStartMonth: 4,
    timeZone: "UTC",
    shareCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
    entitlement: { plan: "free" },
    members: [{ userId: team.api.id, role: "owner", displayName: "Coach" }],
  });
  expect(await team.list("matches")).toEqual([]);
});

test("a code works however it is typed, and joining twice changes nothing", async () => {
  const { shareCode } = await newTeam(server);
  const parent = await signUp(server);
  const wide = shareCode.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  const first = await join(parent, ` ${shareCode.slice(0, 3)}-${shareCode.slice(3)} `.toLowerCase());
  expect(first.body.members).toHaveLength(2);
  expect((await join(parent, wide)).body).toEqual(first.body);
  expect(await parent.get("/teams")).toEqual([first.body]);
});

test("a new code ends the old one and keeps the members", async () => {
  const team = await newTeam(server);
  await team.invite();
  expect((await team.api.ok("POST", `${team.at}/regenerate-code`)).members).toHaveLength(2);
  expect(await join(await signUp(server), team.shareCode)).toMatchObject({
    status: 404,
    error: { message: "Code not found" },
  });
});

test("one who left can come back; one who was removed needs a new code", async () => {
  const team = await newTeam(server);
  const member = await team.invite();
  await member.ok("DELETE", `${team.at}/members/${member.id}`);
  expect((await join(member, team.shareCode)).status).toBe(200);
  await team.remove("members", member);
  expect((await member.send("GET", `${team.at}/changes`)).error.code).toBe("team_not_found");
  for (const account of [member, await signUp(server)])
    expect((await join(account, team.shareCode)).status).toBe(404);
  const { shareCode } = await team.api.get(team.at);
  expect((await join(member, shareCode)).status).toBe(200);
});

test("the owner leaves only after handing over to a member", async () => {
  const team = await newTeam(server);
  const member = await team.invite();
  expect((await team.remove("members", team.api)).error.code).toBe("owner_cannot_leave");
  expect((await team.api.send("POST", `${team.at}/owner`, { userId: uuid() })).status).toBe(400);
  await team.api.ok("POST", `${team.at}/owner`, { userId: member.id });
  await team.remove("members", team.api);
  expect((await member.get(team.at)).members).toMatchObject([{ userId: member.id, role: "owner" }]);
});

test("an edit changes only the team's settings, and is stale only if it says what it saw", async () => {
  const team = await newTeam(server, { seasonStartMonth: 9 });
  const member = await team.invite();
  const edited = await member.ok("PATCH", team.at, {
    timeZone: "asia/tokyo",
    ownerId: member.id,
    plan: "family",
  });
  expect(edited).toMatchObject({
    timeZone: "Asia/Tokyo",
    seasonStartMonth: 9,
    ownerId: team.api.id,
    entitlement: { plan: "free" },
  });
  expect(
    (await member.send("PATCH", team.at, { name: "Late", updatedAt: team.updatedAt })).body.current,
  ).toEqual(edited);
  expect((await member.send("PATCH", team.at, { timeZone: "Mars/Base" })).status).toBe(400);
});

test("every team call can be repeated with its key", async () => {
  const [owner, heir] = await times(2, () => signUp(server));
  async function twice(api, method, path, body?) {
    const key = keyed();
    const [first, second] = await times(2, () => api.ok(method, path, body, key));
    expect(second).toEqual(first);
    expect(await api.ok(method, path, body, key)).toEqual(first);
    return first;
  }
  const at = `/teams/${(await twice(owner, "POST", "/teams", { name: "Once" })).id}`;
  const { shareCode } = await twice(owner, "POST", `${at}/regenerate-code`);
  await twice(owner, "POST", `${at}/billing/local`, { action: "purchase" });
  await twice(heir, "POST", "/teams/join", { code: shareCode });
  await twice(owner, "POST", `${at}/owner`, { userId: heir.id });
  await twice(owner, "DELETE", `${at}/members/${owner.id}`);
  await twice(heir, "DELETE", at);
  expect([await owner.get("/teams"), await heir.get("/teams")]).toEqual([[], []]);
});

test("a team's id is never taken over or revived", async () => {
  const team = await newTeam(server, { id: uuid() });
  const again = { id: team.id, name: "Mine" };
  const taken = await (await signUp(server)).send("POST", "/teams", again);
  expect([taken.status, taken.body.current]).toEqual([409, undefined]);
  await team.api.ok("DELETE", team.at);
  expect((await team.api.send("POST", "/teams", again)).status).toBe(404);
});

test("concurrent joins stop at 200 members", async () => {
  const team = await newTeam(server);
  const { db } = server.parts;
  const at = new Date().toISOString();
  const users = Array.from({ length: 197 }, uuid).map((id) => ({
    id,
    name: id,
    email: id,
    emailVerified: 0,
    createdAt: at,
    updatedAt: at,
  }));
  await db.insertInto("users").values(users).execute();
  await db
    .insertInto("memberships")
    .values(users.map(({ id }) => ({ teamId: team.id, userId: id, joinedAt: at })))
    .execute();
  const answers = await times(5, async () => join(await signUp(server), team.shareCode));
  expect([countOf(answers, 200), countOf(answers, 400)]).toEqual([2, 3]);
});
