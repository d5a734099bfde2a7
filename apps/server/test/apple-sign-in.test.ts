import { expect, test } from "bun:test";
import { generateKeyPair } from "jose";
import { appleIdForFile } from "./support/apple-id";
import { clientOf, countOf, newTeam, signInAgain, signUp, times, uuid } from "./support/client";
import { installation, serverForFile } from "./support/server";

const apple = await appleIdForFile();
const server = serverForFile(apple.settings);
const { privateKey: otherKey } = await generateKeyPair("RS256");

const send = (body) => clientOf(server).send("POST", "/auth/apple", body);
const signIn = async (claims?, signer?) => send(await apple.signInBody(server, claims, signer));

test("the first sign-in makes an account, and later ones find it and keep its name", async () => {
  const sub = uuid();
  const { body: first } = await signIn({ sub });
  expect(first.user).toMatchObject({ displayName: "Haru Sato", email: null, hasPassword: false });
  const { body: later } = await send({ ...(await apple.signInBody(server, { sub })), displayName: "Member" });
  expect(await clientOf(server, later.token).get("/account")).toEqual(first.user);
  expect((await signIn()).body.user.id).not.toBe(first.user.id);
});

test("a token with a password account's email does not open that account", async () => {
  const parent = await signUp(server);
  const { body } = await signIn({ email: parent.login.email, email_verified: "true" });
  expect(body.user.id).not.toBe(parent.id);
  expect((await (await signInAgain(server, parent)).get("/account")).id).toBe(parent.id);
});

test("a deleted account starts afresh", async () => {
  const sub = uuid();
  const { body } = await signIn({ sub });
  await clientOf(server, body.token).ok("DELETE", "/account", {});
  expect((await signIn({ sub })).body.user.id).not.toBe(body.user.id);
});

async function signInWithCode(target, sub, authorizationCode) {
  const body = { ...(await apple.signInBody(target, { sub })), authorizationCode };
  return (await clientOf(target).ok("POST", "/auth/apple", body)).token;
}

test("deleting an account revokes its grant at Apple, but a refused deletion does not", async () => {
  const sub = uuid();
  const owner = clientOf(server, await signInWithCode(server, sub, `code for ${sub}`));
  const team = await newTeam(server, { owner });
  expect((await owner.send("DELETE", "/account", {})).status).toBe(400);
  expect(apple.revoked).not.toContain(`grant of ${sub}`);
  await owner.ok("DELETE", "/account", { teams: { [team.id]: { delete: true } } });
  expect(apple.revoked).toContain(`grant of ${sub}`);
});

test.each(["expired", "code for someone else"])(
  "the code '%s' signs in, and nothing is revoked",
  async (code) => {
    const before = [...apple.revoked];
    await clientOf(server, await signInWithCode(server, uuid(), code)).ok("DELETE", "/account", {});
    expect(apple.revoked).toEqual(before);
  },
);

test("an account is deleted during an outage at Apple", async () => {
  await using site = await installation();
  const before = await site.start(apple.settings);
  const token = await signInWithCode(before, "haru", "code for haru");
  await before.stop();
  const cutOff = clientOf(await site.start({ ...apple.settings, appleAuthUrl: apple.outageUrl }), token);
  await cutOff.ok("DELETE", "/account", {});
  expect((await cutOff.send("GET", "/account")).status).toBe(401);
});

test.each([
  ["another audience", { aud: "app.other" }, {}],
  ["another issuer", { iss: "https://example.test" }, {}],
  ["a past expiry", { exp: 1 }, {}],
  ["no expiry", { exp: undefined }, {}],
  ["no subject", { sub: undefined }, {}],
  ["no nonce", { nonce: undefined }, {}],
  ["a nonce that is not ours", { nonce: `${uuid()}.9999999999999.signature` }, {}],
  ["another key's signature", {}, { key: otherKey }],
  ["an unknown key", {}, { key: otherKey, kid: "other" }],
  ["another algorithm", {}, { key: new Uint8Array(32), alg: "HS256" }],
])("a token with %s is refused", async (_, claims, signer) => {
  expect(await signIn(claims, signer)).toMatchObject({ status: 401, error: { code: "apple_token_invalid" } });
});

test("what is no token is refused", async () => {
  expect((await send({ identityToken: "text", displayName: "Haru" })).status).toBe(401);
  expect((await send({ displayName: "Haru" })).status).toBe(400);
});

test("a nonce works once, also when sent several times at once", async () => {
  const body = await apple.signInBody(server);
  const answers = await times(5, () => send(body));
  expect([countOf(answers, 200), countOf(answers, 401)]).toEqual([1, 4]);
});

test("a nonce expires", async () => {
  const body = await apple.signInBody(server);
  server.skipMs += 11 * 60_000;
  expect((await send(body)).status).toBe(401);
});

test("an outage at Apple is not blamed on the token", async () => {
  await using site = await installation();
  const cutOff = await site.start({ appleAuthUrl: apple.outageUrl });
  const answer = await clientOf(cutOff).send("POST", "/auth/apple", await apple.signInBody(cutOff));
  expect(answer).toMatchObject({ status: 503, error: { code: "apple_unreachable" } });
});
