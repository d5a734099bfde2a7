import { readFile } from "node:fs/promises";
import { expect, expectAccessible, test } from "./support/fixtures";

const on = (day, opponent, goalsFor, goalsAgainst, more = {}) => ({
  startsAt: `${day}T10:00:00.000Z`,
  opponent,
  goalsFor,
  goalsAgainst,
  ...more,
});

const wonOnPenalties = { hasExtraTime: true, etFor: 1, etAgainst: 1, hasPk: true, pkFor: 4, pkAgainst: 3 };

const twoSeasons = [
  on("2025-06-01", "Red FC", 0, 3),
  on("2026-03-31", "Red FC", 1, 1, { type: "subOfficial" }),
  on("2026-04-01", "ＲＥＤ  fc", 2, 0),
  on("2026-05-10", "Red FC", 1, 1, wonOnPenalties),
  on("2026-05-17", "青葉SC", 1, 2, { type: "practice", memo: "=1+1\nrain" }),
  on("2026-05-24", "青葉SC", null, null, { type: "practice", recordResult: false, memo: "2-1" }),
];

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function expectFigures(page, figures) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(button(page, `${label}: ${value}`)).toBeVisible();
  }
}

async function choose(page, field, option) {
  await page.getByRole("button", { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

const firstColumn = (page, table) =>
  page.getByRole("table", { name: table }).getByRole("cell").getByRole("button");

test.beforeEach(async ({ team, open }) => {
  for (const match of twoSeasons) await team.addMatch(match);
  await open("/stats");
});

test("check 10: one opponent and one year count only the matching matches", async ({ page }) => {
  await expectFigures(page, { Played: 5, "Win rate": "40.0%", "Goal difference": -2 });
  await expect(button(page, "1 match without a result is not counted")).toBeVisible();
  await expectAccessible(page);

  await choose(page, "Opponent", "Red FC");
  await choose(page, "Season", "2026/27");
  await expectFigures(page, {
    Played: 2,
    Wins: 2,
    "Win rate": "100.0%",
    "Goals for": 4,
    "Goals against": 2,
    "Goal difference": "+2",
  });
  await expect(firstColumn(page, "By opponent")).toHaveText(["Red FC"]);
  await expect(page.getByRole("group", { name: "Results by month" }).getByRole("button")).toHaveCount(2);
  await expectFigures(page, { April: "Wins 1, Draws 0, Losses 0", May: "Wins 1, Draws 0, Losses 0" });
  await button(page, "Table").click();
  await expect(firstColumn(page, "Results by month")).toHaveText(["April", "May"]);

  await page.getByRole("radio", { name: "Practice" }).click();
  await expectFigures(page, { Played: 0, "Win rate": "—" });
  await button(page, "Clear filters").click();
  await expectFigures(page, { Played: 5 });
});

test("a row lists its matches, and a match shows the head-to-head record", async ({ page }) => {
  const opponents = firstColumn(page, "By opponent");
  await expect(opponents).toHaveText(["Red FC", "青葉SC"]);
  await button(page.getByRole("table", { name: "By opponent" }), "Played").click();
  await expect(opponents).toHaveText(["青葉SC", "Red FC"]);

  await opponents.last().click();
  const sheet = page.getByRole("dialog", { name: "Red FC" });
  await expect(sheet.getByText("4 matches")).toBeVisible();
  await sheet.getByText("2–2 after extra time, won 4–3 on penalties").click();
  await expect(page.getByRole("heading", { name: "Head to head" })).toBeVisible();
  await expectFigures(page, { Played: 4, Wins: 2, Draws: 1, Losses: 1 });

  await button(page, "Back").click();
  await expect(sheet).toBeVisible();
});

test("the filtered matches export as CSV that a spreadsheet reads as typed", async ({ page }) => {
  await choose(page, "Opponent", "青葉SC");
  await button(page, "Export").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^CSV file/ }).click(),
  ]);
  expect(download.suggestedFilename()).toBe("Blue-U10-matches.csv");
  const [headings, ...rows] = (await readFile(await download.path(), "utf8")).split("\r\n");
  expect(headings).toMatch(/^\uFEFFDate,Kick-off,/);
  expect(rows).toEqual([
    `2026-05-24,10:00,2026,Practice,青葉SC,,,,,,,,,,,"'2-1",,,,,,2,20`,
    `2026-05-17,10:00,2026,Practice,青葉SC,,Loss,1,2,1,2,,,,,"'=1+1\nrain",,,,,,2,20`,
  ]);
});

test("renaming an opponent changes every spelling, and asks before a merge", async ({
  page,
  owner,
  team,
}) => {
  await choose(page, "Opponent", "Red FC");
  await choose(page, "Season", "2026/27");
  await button(page, "Rename an opponent").click();
  await page.getByRole("textbox", { name: "New name" }).fill("青葉SC");
  await button(page, "Rename").click();
  await button(page, "Merge").click();

  await expect(page.getByText("Renamed in 4 matches")).toBeVisible();
  await expectFigures(page, { Opponent: "青葉SC", Played: 3 });
  await expect
    .poll(async () => (await owner.get(`/teams/${team.id}/statistics`)).opponents)
    .toMatchObject([{ opponent: "青葉SC", played: 5 }]);
});
