import { expect, test } from "bun:test";
import { createResetLink } from "../src";
import { clientOf, countOf, keyed, signUp, times, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const path = "/account/recovery-code";

const makeCode = async (user, headers?) =>
  (await user.ok("POST", path, { currentPassword: user.login.password }, headers)).code;
const recover = ({ login }, code, newPassword = uuid(), headers?) =>
  clientOf(server).send("POST", "/auth/recover", { email: login.email, code, newPassword }, headers);
const signIn = async ({ login }, password) =>
  (await clientOf(server).send("POST", "/auth/login", { email: login.email, password })).status;

test("a code, however it is typed, sets a password once and ends the other sessions", async () => {
  const user = await signUp(server);
  expect(await user.get(path)).toEqual({ hasCode: false, wasDeclined: false });
  expect((await user.send("POST", path, { currentPassword: "a guess" })).error.code).toBe("wrong_password");
  const code = await makeCode(user);
  expect(code).toMatch(/^(\w{4}-){4}\w{4}$/);
  expect((await user.get(path)).hasCode).toBe(true);
  const stored = await server.parts.db.selectFrom("accounts").selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(code.replaceAll("-", ""));

  expect((await recover(user, code, "short")).error.fields).toHaveProperty("newPassword");
  const typed = [...code.toLowerCase().replaceAll("-", "").replaceAll("0", "o").replaceAll("1", "l")]
    .map((letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0))
    .join(" ");
  const { body: session } = await recover(user, typed, "a new password");
  expect(await clientOf(server, session.token).get(path)).toEqual({ hasCode: false, wasDeclined: false });
  expect((await user.send("GET", "/account")).status).toBe(401);
  expect([await signIn(user, user.login.password), await signIn(user, "a new password")]).toEqual([401, 200]);
  expect((await recover(user, code, "a new password")).error.code).toBe("recovery_code_invalid");
});

test("of several uses at once, one works", async () => {
  const user = await signUp(server);
  const code = await makeCode(user);
  expect(countOf(await times(3, () => recover(user, code)), 200)).toBe(1);
});

test("a repeat after a lost answer gives the same code, or signs in", async () => {
  const user = await signUp(server);
  const [making, using] = [keyed(), keyed()];
  const code = await makeCode(user, making);
  expect(await makeCode(user, making)).toBe(code);
  await recover(user, code, "a new password", using);
  expect((await recover(user, code, "a new password", using)).body.user.id).toBe(user.id);
  expect((await recover(user, code, "another password", using)).status).toBe(401);

  const { body } = await clientOf(server).send("POST", "/auth/login", {
    ...user.login,
    password: "a new password",
  });
  const again = { ...clientOf(server, body.token), login: { password: "a new password" } };
  expect(await makeCode(again, making)).not.toBe(code);
});

test("a new code, a changed password and the operator's link each end a code", async () => {
  const user = await signUp(server);
  const { email, password } = user.login;
  const token = async () => (await createResetLink(server.parts, email)).split("=")[1];
  for (const end of [
    () => makeCode(user),
    () => user.ok("POST", "/account/password", { currentPassword: password, newPassword: password }),
    async () => user.ok("POST", "/auth/reset-password", { token: await token(), newPassword: password }),
  ]) {
    const code = await makeCode(user);
    await end();
    expect((await recover(user, code)).status).toBe(400);
  }
});

test("wrong codes are limited like passwords, but wrong passwords do not use up their tries", async () => {
  const [guessed, forgetful] = await times(2, () => signUp(server));
  const [code, ownCode] = [await makeCode(guessed), await makeCode(forgetful)];
  const wrong = await times(10, () => recover(guessed, ownCode));
  expect(countOf(wrong, 400)).toBe(10);
  expect((await recover(guessed, code)).status).toBe(429);
  const stranger = { login: { email: "nobody@example.test" } };
  expect((await recover(stranger, code)).body).toEqual(wrong[0].body);

  await times(10, () => signIn(forgetful, "a wrong guess"));
  expect(await signIn(forgetful, forgetful.login.password)).toBe(429);
  expect((await recover(forgetful, ownCode)).status).toBe(200);
});
