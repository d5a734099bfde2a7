import { expect, test } from "bun:test";
import { clubForFile } from "./support/club";

const club = clubForFile();
const fiveMinutes = 300_000;

test("a device whose clock is five minutes out stamps taps by the server's, also offline after a restart", async () => {
  const { coach, parent } = await club.team();
  parent.intercept = async (config, send) => {
    const response = await send();
    if (!config.url.includes("/changes")) return response;
    const page = JSON.parse(response.data);
    return {
      ...response,
      data: JSON.stringify({ ...page, now: new Date(Date.parse(page.now) + fiveMinutes) }),
    };
  };
  await parent.sync();
  const { phone } = parent.team.recorder;
  parent.isOnline = false;
  await (await parent.start()).sync().catch(() => {});
  expect(Math.round((parent.team.recorder.now() - coach.team.recorder.now()) / 60_000)).toBe(5);
  expect(parent.team.recorder.phone).toBe(phone);
  expect(coach.team.recorder.phone).not.toBe(phone);
});
