import { afterAll, beforeAll, expect, test } from "bun:test";
import { runSchedule } from "./simulation/schedule";
import { registerMembers } from "./simulation/team";
import { startTestServer } from "./support/server";

const schedules = Number(process.env.SCHEDULES ?? 300);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const noTimeLimit = 0;
const world = {};

beforeAll(async () => {
  world.server = await startTestServer();
  world.sessions = await registerMembers(world.server);
}, 30_000);
afterAll(() => world.server.stop());

test(
  `${schedules} schedules of edits, lost messages and restarts lose nothing`,
  async () => {
    let edits = 0;
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++)
      edits += (await runSchedule(seed, world)).edits;
    expect(edits).toBeGreaterThan(10 * schedules);
  },
  noTimeLimit,
);

test(
  "the simulation fails when idempotency is taken out",
  async () => {
    const search = async () => {
      for (let seed = 1; seed <= 100; seed++) await runSchedule(seed, { ...world, withoutIdempotency: true });
    };
    expect(await search().catch((error) => error.message)).toMatch(/not asked for|own edit|no fair reason/);
  },
  noTimeLimit,
);
