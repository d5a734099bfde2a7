import { expect, test } from "bun:test";
import { invitationLink } from "@ysr/rules";
import { clientOf, keyed, newTeam, readySocket, signUp, times } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();

const join = (person, code, headers?) => person.send("POST", "/teams/join", { code }, headers);
const preview = (secret) => clientOf(server).send("POST", "/invitations/preview", { secret });
const roleOf = (team, person) => team.members.find(({ userId }) => userId === person.id)?.role;
const setRole = (team, person, role) => team.api.send("PATCH", `${team.at}/members/${person.id}`, { role });
const membersInvitation = ({ shareCode, shareSecret }) => [shareCode, shareSecret];
const viewersInvitation = ({ viewerCode, viewerSecret }) => [viewerCode, viewerSecret];

async function joined(code) {
  const person = await signUp(server);
  await person.ok("POST", "/teams/join", { code });
  return person;
}

async function expectDead(codes) {
  const newcomer = await signUp(server);
  for (const code of codes) expect((await join(newcomer, code)).error?.code).toBe("code_not_found");
}

test("each code and link joins in its own role, also when it is pasted with a message", async () => {
  const team = await newTeam(server);
  const pasted = `Join us! ${invitationLink("https://club.example", team.viewerSecret)}. See you`;
  const roles = [];
  for (const code of [...membersInvitation(team), ...viewersInvitation(team), pasted]) {
    const person = await joined(code);
    roles.push(roleOf(await team.api.get(team.at), person));
  }
  expect(roles).toEqual(["member", "member", "viewer", "viewer", "viewer"]);
});

test("a link tells only the team's name and the role, and a dead link or a short code nothing", async () => {
  const team = await newTeam(server);
  expect((await preview(team.shareSecret)).body).toEqual({ teamName: "Blue U10", role: "member" });
  expect((await preview(team.viewerSecret)).body).toEqual({ teamName: "Blue U10", role: "viewer" });
  const unknown = await preview("0".repeat(32));
  expect(unknown.status).toBe(404);
  for (const wrong of [team.shareCode, team.viewerCode, team.id, "", null, { a: 1 }])
    expect((await preview(wrong)).body).toEqual(unknown.body);

  await team.api.ok("DELETE", team.at);
  expect((await preview(team.viewerSecret)).body).toEqual(unknown.body);
  await expectDead([...membersInvitation(team), ...viewersInvitation(team)]);
});

test("a link works for someone whom wrong codes have locked out", async () => {
  const [team, person] = await Promise.all([newTeam(server), signUp(server)]);
  await times(10, () => join(person, "AAAAAA"));
  expect((await join(person, team.shareCode)).status).toBe(429);
  expect((await join(person, team.shareSecret)).status).toBe(200);
});

test("regenerating replaces a code with its link: those of one role, or all", async () => {
  const team = await newTeam(server);
  const renewed = await team.api.ok("POST", `${team.at}/regenerate-code`, { role: "viewer" });
  expect(membersInvitation(renewed)).toEqual(membersInvitation(team));
  await expectDead(viewersInvitation(team));
  await team.api.ok("POST", `${team.at}/regenerate-code`);
  await expectDead([...membersInvitation(renewed), ...viewersInvitation(renewed)]);
});

test("no answer, feed or socket gives a viewer the members' code or link", async () => {
  const [team, viewer] = await Promise.all([newTeam(server), signUp(server)]);
  const key = keyed();
  const heard = [await join(viewer, team.viewerCode, key), await join(viewer, team.viewerCode, key)];
  const socket = await readySocket(server, team.id, viewer.token);
  const ownersSocket = await readySocket(server, team.id, team.api.token);
  const renewed = await team.api.ok("POST", `${team.at}/regenerate-code`, { role: "member" });
  heard.push(
    await socket.next(),
    await join(viewer, team.viewerSecret),
    await viewer.get("/teams"),
    await viewer.get(team.at),
    await viewer.get(`${team.at}/changes?since=0`),
    await viewer.send("POST", "/teams", { id: team.id, name: "Mine" }),
  );
  // A write that sockets read from the feed, as they do after a write on another process.
  await server.parts.db.updateTable("teams").set({ revision: 50 }).where("id", "=", team.id).execute();
  await team.api.ok("PATCH", team.at, { name: "Green U10" });
  heard.push(await socket.next());

  for (const answer of heard.map((one) => JSON.stringify(one))) {
    expect(answer).toContain(team.viewerSecret);
    for (const hidden of [...membersInvitation(team), ...membersInvitation(renewed)])
      expect(answer).not.toContain(hidden);
  }
  expect((await ownersSocket.next()).record.shareSecret).toBe(renewed.shareSecret);
});

test("a demoted member hears it live, cannot write or get back in, and can be switched back", async () => {
  const team = await newTeam(server);
  const member = await team.invite();
  const socket = await readySocket(server, team.id, member.token);
  const addVenue = () => member.send("POST", `${team.at}/venues`, { name: "Park" });

  const { body: after } = await setRole(team, member, "viewer");
  const { record } = await socket.next();
  expect([roleOf(record, member), ...membersInvitation(record)]).toEqual(["viewer", null, null]);
  expect((await addVenue()).error.code).toBe("read_only");
  for (const known of membersInvitation(team)) expect((await join(member, known)).status).toBe(404);
  expect(viewersInvitation(after)).toEqual(viewersInvitation(team));
  expect((await setRole(team, member, "viewer")).body).toEqual(after);

  await setRole(team, member, "member");
  expect((await socket.next()).record.shareCode).toBe(after.shareCode);
  expect((await addVenue()).status).toBe(201);
});

test("the owner's role, an unknown role and a stranger's are refused", async () => {
  const team = await newTeam(server);
  expect((await setRole(team, team.api, "viewer")).error.code).toBe("owner_has_no_role");
  expect((await setRole(team, await team.invite(), "owner")).error.problems).toEqual({ role: "invalid" });
  expect((await setRole(team, await signUp(server), "member")).status).toBe(404);
});

test("an invitation can raise a role but never lowers one", async () => {
  const team = await newTeam(server);
  const person = await joined(team.viewerCode);
  expect(roleOf((await join(person, team.shareSecret)).body, person)).toBe("member");
  expect(roleOf((await join(person, team.viewerSecret)).body, person)).toBe("member");
});

test("a removal replaces the invitations that the person knew, and a viewer can leave", async () => {
  const team = await newTeam(server);
  const [viewer, leaver, member] = await Promise.all(
    [team.viewerCode, team.viewerCode, team.shareCode].map(joined),
  );
  await leaver.ok("DELETE", `${team.at}/members/${leaver.id}`);
  await team.api.ok("DELETE", `${team.at}/members/${viewer.id}`);
  const renewed = await team.api.get(team.at);
  expect(membersInvitation(renewed)).toEqual(membersInvitation(team));
  await expectDead(viewersInvitation(team));

  await team.api.ok("DELETE", `${team.at}/members/${member.id}`);
  await expectDead([...membersInvitation(renewed), ...viewersInvitation(renewed)]);
});

test.each(["handing over", "deleting the account"])(
  "a viewer who inherits by %s can edit for good",
  async (way) => {
    const team = await newTeam(server);
    const [heir, member] = await Promise.all([team.viewerCode, team.shareCode].map(joined));
    if (way === "handing over") await team.api.ok("POST", `${team.at}/owner`, { userId: heir.id });
    else await team.api.ok("DELETE", "/account", { teams: { [team.id]: { handOverTo: heir.id } } });
    expect(roleOf(await heir.ok("POST", `${team.at}/owner`, { userId: member.id }), heir)).toBe("member");
  },
);
