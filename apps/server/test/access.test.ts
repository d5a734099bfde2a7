import { beforeAll, beforeEach, expect, test } from "bun:test";
import { createApp } from "../src/app";
import { createResetLink } from "../src";
import { appleIdForFile } from "./support/apple-id";
import { clientOf, newTeam, photoForm, samples, signInAgain, signUp, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const appleId = await appleIdForFile();
const server = serverForFile(appleId.settings);

/** What a signed-out caller, a stranger, a viewer, a member and the owner get. 200 stands for any success. */
const anyone = [200, 200, 200, 200, 200];
const signedIn = [401, 200, 200, 200, 200];
const readers = [401, 404, 200, 200, 200];
const members = [401, 404, 403, 200, 200];
const ownerOnly = [401, 404, 403, 403, 200];

const team = "/teams/:teamId";
const editable = Object.keys(samples);

async function resetToken() {
  const link = await createResetLink(server.parts, people.bystander.login.email);
  return link.split("=")[1];
}

async function recovery() {
  const { ok, login } = await signUp(server);
  const { code } = await ok("POST", "/account/recovery-code", { currentPassword: login.password });
  return { email: login.email, code, newPassword: uuid() };
}

function rosterForm() {
  const form = new FormData();
  form.set("file", "Name\nBen");
  return form;
}

/** Route → who may call it, and a body that is right for them. */
const table = {
  "GET /health": [anyone],
  "GET /app-version": [anyone],
  "POST /auth/register": [
    anyone,
    () => ({ email: `${uuid()}@example.test`, password: uuid(), displayName: "New" }),
  ],
  "POST /auth/login": [anyone, () => people.owner.login],
  "POST /auth/reset-password": [anyone, async () => ({ token: await resetToken(), newPassword: uuid() })],
  "POST /auth/recover": [anyone, recovery],
  "POST /auth/apple/nonce": [anyone],
  "POST /auth/apple": [anyone, () => appleId.signInBody(server)],
  "POST /auth/logout": [signedIn],
  "GET /auth/deletions/:userId": [anyone],
  "GET /account": [signedIn],
  "PATCH /account": [signedIn, () => ({ displayName: "Renamed" })],
  "POST /account/password": [
    signedIn,
    ({ caller }) => ({ currentPassword: caller.login?.password, newPassword: caller.login?.password }),
  ],
  "GET /account/recovery-code": [signedIn],
  "POST /account/recovery-code": [signedIn, ({ caller }) => ({ currentPassword: caller.login?.password })],
  "POST /account/recovery-code/decline": [signedIn],
  [`GET /account${team}/children`]: [readers],
  [`PATCH /account${team}/children`]: [readers, ({ parents }) => ({ add: [parents.playerId] })],
  "DELETE /account": [signedIn, ({ id }) => ({ teams: { [id]: { delete: true } } })],
  "POST /account/calendars/:teamId": [readers],
  "GET /calendar.ics": [[404, 404, 404, 404, 404]],
  "GET /photo-files/:folder/:name": [[404, 404, 404, 404, 404]],
  "POST /invitations/preview": [anyone, ({ viewerSecret }) => ({ secret: viewerSecret })],
  "GET /teams": [signedIn],
  "POST /teams": [signedIn, () => ({ name: "Another" })],
  "POST /teams/join": [signedIn, ({ shareCode }) => ({ code: shareCode })],
  [`GET ${team}/events`]: [[426, 426, 426, 426, 426]],
  [`GET ${team}`]: [readers],
  [`PATCH ${team}`]: [members, () => ({ name: "Renamed" })],
  [`DELETE ${team}`]: [ownerOnly],
  [`DELETE ${team}/members/:userId`]: [ownerOnly],
  [`PATCH ${team}/members/:userId`]: [ownerOnly, () => ({ role: "viewer" })],
  [`POST ${team}/regenerate-code`]: [ownerOnly],
  [`POST ${team}/owner`]: [ownerOnly, () => ({ userId: people.bystander.id })],
  [`POST ${team}/billing/local`]: [ownerOnly, () => ({ action: "purchase" })],
  // This server has no store set up; store-billing.test.ts has the purchases.
  [`POST ${team}/billing/apple`]: [[401, 404, 403, 403, 404], () => ({})],
  [`POST ${team}/billing/google`]: [[401, 404, 403, 403, 404], () => ({})],
  "POST /billing/apple/notifications": [[404, 404, 404, 404, 404], () => ({})],
  [`GET ${team}/changes`]: [readers],
  [`POST ${team}/writes`]: [members, () => ({ writes: [] })],
  [`GET ${team}/statistics`]: [readers],
  [`GET ${team}/bin`]: [readers],
  [`POST ${team}/bin/:id/restore`]: [members],
  [`DELETE ${team}/bin/:id`]: [ownerOnly],
  [`GET ${team}/imports`]: [readers],
  [`POST ${team}/imports`]: [members, rosterForm],
  [`POST ${team}/imports/preview`]: [members, rosterForm],
  [`DELETE ${team}/imports/:id`]: [ownerOnly],
  [`POST ${team}/exports`]: [members, () => ({})],
  "GET /export-file": [[404, 404, 404, 404, 404]],
  "POST /workbooks": [signedIn, () => ({ rows: [["Date"]] })],
  [`GET ${team}/face-photos`]: [readers],
  [`DELETE ${team}/photos/:id`]: [members],
  "GET /matches/:id/videos": [readers],
  "POST /matches/:id/videos": [members, () => ({ url: "https://vimeo.com/1234" })],
  "GET /matches/:id/history": [readers],
  "GET /matches/:id/log": [readers],
  "GET /matches/:id/stats": [readers],
  "PUT /matches/:id/stats": [members, () => ({ rows: [] })],
  "GET /matches/:id/photos": [readers],
  "POST /matches/:id/photos": [members, () => photoForm()],
  "GET /players/:id/photos": [readers],
  "POST /players/:id/photos": [members, () => photoForm()],
};
for (const path of [...editable, "photos", "stats"]) {
  table[`GET ${team}/${path}`] = [readers];
  table[`GET ${team}/${path}/:id`] = [readers];
}
for (const path of editable) {
  table[`POST ${team}/${path}`] = [
    members,
    ({ parents }) => ({ ...samples[path], ...parents, url: "https://vimeo.com/99" }),
  ];
  table[`PATCH ${team}/${path}/:id`] = [members, ({ record }) => ({ updatedAt: record.updatedAt })];
  table[`DELETE ${team}/${path}/:id`] = [members];
}

let people;

async function newPeople() {
  const [stranger, viewer, member, owner, bystander] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => signUp(server)),
  );
  return { stranger, viewer, member, owner, bystander };
}

beforeAll(async () => (people = await newPeople()));

// An account can own 50 teams, and a test makes up to six.
beforeEach(async () => {
  if ((await people.owner.get("/teams")).length > 40) people.owner = await signUp(server);
});

/** A fresh team with a record of the kind that the route names. */
async function stage(route, { viewer, member, owner, bystander }) {
  const made = await newTeam(server, { owner, paid: true });
  for (const joiner of [member, bystander]) await joiner.ok("POST", "/teams/join", { code: made.shareCode });
  await viewer.ok("POST", "/teams/join", { code: made.viewerCode });
  const [match, player] = [await made.add("matches"), await made.add("players")];
  const parents = { matchId: match.id, playerId: player.id };
  const path = /([\w-]+)\/:id/.exec(route)?.[1];
  let record = path === "players" ? player : match;
  if (path === "photos") record = (await made.upload("matches", match)).body;
  else if (path === "stats") [record] = (await made.putStats(match, [{ playerId: player.id }])).body;
  else if (path === "bin") await made.remove("matches", match);
  else if (path === "imports") record = await owner.ok("POST", `${made.at}/imports`, rosterForm());
  else if (path) record = await made.add(path, parents);
  return { ...made, parents, record };
}

test("the table has every route of the server", () => {
  const routes = createApp(server.parts).routes.filter(
    ({ method, path }) => method !== "ALL" && path.startsWith("/api"),
  );
  const served = new Set(routes.map(({ method, path }) => `${method} ${path.slice("/api".length)}`));
  expect([...served].sort()).toEqual(Object.keys(table).sort());
});

test.each(Object.keys(table))("%s", async (route) => {
  const [expected, makeBody] = table[route];
  const [method, pattern] = route.split(" ");
  const statuses = [];
  for (const role of ["nobody", "stranger", "viewer", "member", "owner"]) {
    const cast = route === "DELETE /account" ? await newPeople() : people;
    const scene = await stage(route, cast);
    const caller = cast[role] ?? clientOf(server);
    const api = route === "POST /auth/logout" && caller.login ? await signInAgain(server, caller) : caller;
    const path = pattern
      .replace(":teamId", scene.id)
      .replace(":id", scene.record.id)
      .replace(":userId", cast.bystander.id);
    const { status } = await api.send(method, path, await makeBody?.({ ...scene, caller }));
    statuses.push(status < 300 ? 200 : status);
    // A reset signs the bystander out.
    if (route === "POST /auth/reset-password") people.bystander = await signUp(server);
  }
  expect(statuses).toEqual(expected);
});

test("a path that does not exist says so only to someone signed in", async () => {
  expect((await clientOf(server).send("GET", "/nothing")).error.code).toBe("signed_out");
  expect((await people.owner.send("GET", "/nothing")).error.code).toBe("not_found");
});

test("another team's record is not found through one's own team", async () => {
  const mine = await newTeam(server, { owner: people.stranger, paid: true });
  for (const path of editable) {
    const theirs = await stage(`${path}/:id`, people);
    const answers = [
      await mine.api.send("GET", `${mine.at}/${path}/${theirs.record.id}`),
      await mine.edit(path, theirs.record, {}),
      await mine.remove(path, theirs.record),
    ];
    if (theirs.record.matchId ?? theirs.record.playerId)
      answers.push(await mine.tryAdd(path, theirs.parents));
    expect(new Set(answers.map(({ error }) => error?.code))).toEqual(new Set(["not_found"]));
    expect((await mine.api.send("GET", `${theirs.at}/${path}`)).error.code).toBe("team_not_found");
  }
});
