import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const names = "Aoi Ben Chika Dai Emi Finn Gen Hana Ito Jun Kai Leo".split(" ");
const chip = (within, name) => within.getByRole("checkbox", { name, exact: true });
const group = (page, name) => page.getByRole("group", { name, exact: true });
const period = (page, name) => page.getByRole("radio", { name, exact: true });

async function addSquad(team, size = names.length) {
  await team.buyPlan();
  return Promise.all(names.slice(0, size).map((name) => team.addPlayer({ name })));
}

const minutesOf = (players, rows) =>
  players.map(({ id }) => rows.reduce((sum, row) => sum + (row.playerId === id ? row.minutesPlayed : 0), 0));

test("a practice day of six games, with scores and a new line-up for each, takes at most 70 taps", async ({
  page,
  owner,
  team,
  open,
}) => {
  const players = await addSquad(team);
  for (const opponent of ["Red FC", "Minami"])
    await team.addMatch({ opponent, format: "single", periodMinutes: 15 });
  await page.clock.setFixedTime("2026-11-07T09:00:00Z");
  await open();
  let taps = 0;
  await page.exposeFunction("countTap", () => (taps += 1));
  await page.evaluate(() => {
    for (const kind of ["pointerdown", "keydown"]) addEventListener(kind, () => window.countTap(), true);
  });

  const scores = [
    [2, 1],
    [0, 1],
    [1, 1],
    [3, 0],
    [1, 0],
    [0, 2],
  ];
  await button(page, "Add match").click();
  await period(page, "Practice").click();
  for (const [game, [ours, theirs]] of scores.entries()) {
    await expect(field(page, "Opponent")).toHaveValue("");
    await chip(page, game % 2 ? "Minami" : "Red FC").click();
    for (let goal = 0; goal < ours; goal++) await button(page, "Increase Our goals").click();
    for (let goal = 0; goal < theirs; goal++) await button(page, "Increase Their goals").click();
    await button(page, game < 5 ? "Save and add another" : "Save").click();
  }

  // Eight of the twelve start, and a different four rest each time.
  await button(page, "Edit stats").click();
  for (const game of scores.keys()) {
    await expect(page.getByText("Tap the starters (0)")).toBeVisible();
    await button(page, "Everyone").click();
    for (const name of names.slice((game % 3) * 4).slice(0, 4)) await chip(page, name).click();
    await button(page, game < 5 ? "Save and next game" : "Save").click();
  }

  async function rows() {
    const matches = await owner.get(`/teams/${team.id}/matches`);
    return (await Promise.all(matches.map(({ id }) => owner.get(`/matches/${id}/stats`)))).flat();
  }
  await expect.poll(async () => minutesOf(players, await rows())).toEqual(Array(12).fill(60));
  expect(new Set((await rows()).map((row) => row.matchId)).size).toBe(6);
  expect(await owner.get(`/teams/${team.id}/statistics`)).toMatchObject({ played: 6, goalsFor: 7 });
  test.info().annotations.push({ type: "taps", description: String(taps) });
  expect(taps).toBeLessThanOrEqual(70);
});

test("in three periods, substitutions are entered, corrected and removed in any order", async ({
  page,
  owner,
  team,
  open,
}) => {
  const players = await addSquad(team, 6);
  const { id } = await team.addMatch({ format: "thirds", periodMinutes: 12, goalsFor: 0, goalsAgainst: 0 });
  await open(`/match/${id}/stats`);
  async function fillSheet(minute, off, on) {
    await field(page, "Minute").fill(minute);
    for (const name of off) await chip(group(page, "Going off"), name).click();
    for (const name of on) await chip(group(page, "Coming on"), name).click();
  }
  async function substitute(...change) {
    await button(page, "Add a substitution").click();
    await fillSheet(...change);
    await button(page, "Substitute").click();
  }
  const listed = button(page, /^\d+′/);

  for (const name of ["Aoi", "Ben", "Chika"]) await chip(page, name).click();
  await period(page, "Period 2").click();
  await button(page, "Those who sat out").click();
  await period(page, "Period 3").click();
  await button(page, "Carry over those who finished").click();
  await period(page, "Period 1").click();
  await substitute("9", ["Chika"], ["Finn"]);
  await substitute("４", ["Aoi", "Ben"], ["Dai", "Emi"]);
  await substitute("10", ["Dai"], ["Aoi"]);
  await expect(listed).toHaveText([
    "4′On: Dai, EmiOff: Aoi, Ben",
    "9′On: FinnOff: Chika",
    "10′On: AoiOff: Dai",
  ]);

  await listed.last().click();
  await fillSheet("3", [], []);
  await button(page, "Correct").click();
  await expect(page.getByText("Not on the pitch at minute 3: Dai")).toBeVisible();
  await expectAccessible(page);
  await fillSheet("11", [], []);
  await button(page, "Correct").click();

  await listed.first().click();
  await fillSheet("4", [], ["Dai"]);
  await button(page, "Correct").click();
  await expect(page.getByText("Dai going off at minute 11")).toBeVisible();
  await button(page, "Change").click();
  await expect(
    page.getByText("Period 1 · At minute 4 the number on the pitch goes from 3 to 2."),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, "Remove the substitution at minute 9").click();
  await button(page, "Remove").click();
  await expect(listed).toHaveText(["4′On: EmiOff: Aoi, Ben", "11′On: AoiOff: nobody"]);
  await button(page, "Save").click();
  const rows = () => owner.get(`/matches/${id}/stats`);
  await expect.poll(async () => minutesOf(players, await rows())).toEqual([5, 4, 12, 24, 32, 24]);

  await page.goto(`/match/${id}/stats`);
  await expect(period(page, "Period 1")).toBeChecked();
  await expect(listed).toHaveCount(2);
});

test("a refused save opens the row in error, and a teammate's newer entries are shown first", async ({
  page,
  owner,
  team,
  open,
}) => {
  const leo = (await addSquad(team)).at(-1);
  const { id } = await team.addMatch({ goalsFor: 3, goalsAgainst: 0 });
  await open(`/match/${id}/stats`);
  const row = group(page, "Leo");
  await button(page, /^Leo.*min/).click();
  for (const count of ["Goals", "Blocks"]) await button(page, `Increase ${count}`).click();
  await period(group(row, "First half"), "Sub").click();
  await button(page, /^Leo.*Check/).click();
  await button(page, "Everyone").scrollIntoViewIfNeeded();
  await button(page, "Save").click();
  await expect(field(page, "Minute on")).toBeInViewport();
  await field(page, "Minute on").fill("5");

  const periods = [{ start: "starter" }, { start: "none" }];
  await owner.put(`/matches/${id}/stats`, { rows: [{ playerId: leo.id, goals: 2, periods }] });
  await expect(page.getByText("Saving replaces the team's newer entries for Leo.")).toBeVisible();
  await expect(row.getByRole("status")).toContainText("Goals: 2 First half: Starter · 20 min");
  await button(page, "Keep the team's").click();
  await expect(row.getByRole("status")).toBeHidden();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.get(`/matches/${id}/stats`))
    .toMatchObject([{ goals: 2, blocks: 1, minutesPlayed: 20 }]);
});
