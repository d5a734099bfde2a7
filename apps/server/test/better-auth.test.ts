// What the account services assume of better-auth beyond `auth.api`. These must pass before its version moves.
import { expect, test } from "bun:test";
import manifest from "../package.json";
import { signUp } from "./support/client";
import { days, serverForFile } from "./support/server";

const server = serverForFile();
const rowOf = (table, column, value) =>
  server.parts.db.selectFrom(table).selectAll().where(column, "=", value).executeTakeFirstOrThrow();

test("its version is pinned", () => {
  expect(manifest.dependencies["better-auth"]).toMatch(/^\d+\.\d+\.\d+$/);
});

test("a session is a row with its token as given, free of dots, and our expiry as ISO text", async () => {
  const { id, login } = await signUp(server);
  const { auth } = server.parts;
  const { internalAdapter } = await auth.$context;
  for (const { token } of [
    await auth.api.signInEmail({ body: login }),
    await internalAdapter.createSession(id),
  ]) {
    const { userId, expiresAt } = await rowOf("sessions", "token", token);
    expect(token).toMatch(/^\w{32,}$/);
    expect([userId, expiresAt]).toEqual([id, new Date(expiresAt).toISOString()]);
    expect(Date.parse(expiresAt) - Date.now()).toBeWithin(days(89), days(91));
  }
});

test("its hasher reads and writes the password of the credential row", async () => {
  const { id, login } = await signUp(server);
  const { auth, db } = server.parts;
  const { password: hasher } = await auth.$context;
  const account = await rowOf("accounts", "userId", id);
  expect(account.providerId).toBe("credential");
  expect(await hasher.verify({ hash: account.password, password: login.password })).toBe(true);

  const password = await hasher.hash("another password");
  await db.updateTable("accounts").set({ password }).where("id", "=", account.id).execute();
  expect((await auth.api.signInEmail({ body: { ...login, password: "another password" } })).user.id).toBe(id);
});

test("a reset token is a hashed verification named reset-password:TOKEN, whose value is the account", async () => {
  const { id } = await signUp(server);
  const { auth } = server.parts;
  const { internalAdapter } = await auth.$context;
  const expiresAt = new Date(Date.now() + days(1));
  await internalAdapter.createVerificationValue({
    identifier: "reset-password:my-token",
    value: id,
    expiresAt,
  });
  expect((await rowOf("verifications", "value", id)).identifier).not.toContain("my-token");
  const body = { token: "my-token", newPassword: "another password" };
  expect(await auth.api.resetPassword({ body })).toEqual({ status: true });
  await expect(auth.api.resetPassword({ body })).rejects.toMatchObject({ body: { code: "INVALID_TOKEN" } });
});

test("a wrong password and a taken email are reported as sign-in.ts expects", async () => {
  const { login } = await signUp(server);
  const { api } = server.parts.auth;
  await expect(api.signInEmail({ body: { ...login, password: "a guess" } })).rejects.toMatchObject({
    body: { code: "INVALID_EMAIL_OR_PASSWORD" },
  });
  await expect(api.signUpEmail({ body: { ...login, name: "Twice" } })).rejects.toMatchObject({
    status: "UNPROCESSABLE_ENTITY",
  });
});
