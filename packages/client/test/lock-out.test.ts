import { expect, test } from "bun:test";
import { clubForFile, newLogin } from "./support/club";

const club = clubForFile();
const statusOf = (signingIn) =>
  signingIn.then(
    () => 200,
    (error) => error.status,
  );

test("a stranger's wrong passwords do not lock out a phone that has signed in before", async () => {
  const [coach, stranger] = [await club.signUp("Coach"), await club.device()];
  await coach.client.signOut();
  await coach.client.register(newLogin("Another parent on the same phone"));
  await coach.client.signOut();

  const guess = { email: coach.login.email, password: "a guess" };
  await Promise.all(Array.from({ length: 10 }, () => statusOf(stranger.client.signIn(guess))));
  expect(await statusOf(stranger.client.signIn(coach.login))).toBe(429);
  expect(await statusOf(coach.client.signIn(coach.login))).toBe(200);
});
