import { expect, test } from "bun:test";
import { clientOf, signUp } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile({ failedSignIns: 2 });
const logIn = (login, devicePasses?) =>
  clientOf(server).send("POST", "/auth/login", { ...login, devicePasses });

async function knownAccount() {
  const { login } = await signUp(server);
  return { login, guess: { ...login, password: "a guess" }, pass: (await logIn(login)).body.devicePass };
}

test("only the account's own pass gets past a stranger's wrong passwords", async () => {
  const [coach, stranger] = [await knownAccount(), await knownAccount()];
  await logIn(coach.guess, [stranger.pass]);
  await logIn(coach.guess, ["made up"]);
  for (const passes of [undefined, [stranger.pass], ["made up anew"]])
    expect((await logIn(coach.login, passes)).status).toBe(429);
  expect((await logIn(coach.login, [stranger.pass, coach.pass])).status).toBe(200);
});

test("a pass signs nobody in, and guessing with it is limited too", async () => {
  const { login, guess, pass } = await knownAccount();
  expect((await clientOf(server, pass).send("GET", "/account")).status).toBe(401);
  const statuses = [];
  for (const attempt of [guess, guess, guess, login]) statuses.push((await logIn(attempt, [pass])).status);
  expect(statuses).toEqual([401, 401, 429, 429]);
  expect((await logIn(login, Array(11).fill(pass))).status).toBe(400);
});
