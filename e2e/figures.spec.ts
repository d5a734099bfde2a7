import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** The figures on screen that wrap, leave the screen or their table, or come within 6 px of the next. */
function spoiltFigures(page: Page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const figures = [];
    while (walker.nextNode()) {
      const { textContent: text, parentElement } = walker.currentNode;
      if (parentElement.closest("[data-covered]")) continue;
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const [box, ...moreLines] = range.getClientRects();
      const edge =
        parentElement.closest("[role=table]")?.parentElement.getBoundingClientRect().right ?? innerWidth;
      if (box && /^[+-]?[\d.–/]+%?$/.test(text))
        figures.push({ text, box, isBroken: moreLines.length > 0 || box.right > edge });
    }
    if (figures.length === 0) return ["none drawn"];
    const touch = (a, b) =>
      a !== b && Math.abs(a.top - b.top) < 6 && b.left >= a.left && b.left - a.right < 6;
    return figures
      .filter(({ box, isBroken }) => isBroken || figures.some((other) => touch(box, other.box)))
      .map(({ text }) => text);
  });
}

test("long figures never wrap, touch or get cut on the narrowest phone", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const player = await team.addPlayer({ number: 10 });
  const periods = [{ start: "starter" }, { start: "starter" }];
  const matches = await Promise.all(
    Array.from({ length: 110 }, async (_, index) => {
      const [goalsFor, goalsAgainst] = index % 5 === 0 ? [10, 10 + (index % 2)] : [24, 10];
      const startsAt = new Date(Date.UTC(2025, 3, 1 + 3 * index)).toISOString();
      const match = await team.addMatch({ goalsFor, goalsAgainst, startsAt, periodMinutes: 60 });
      const rows = [{ playerId: player.id, goals: 10, assists: 10, blocks: 99, periods }];
      await owner.put(`/matches/${match.id}/stats`, { rows });
      return match;
    }),
  );
  await page.setViewportSize({ width: 320, height: 3000 });

  for (const [path, figure] of [
    ["/stats", "Red FC"],
    ["/stats", "13200"],
    [`/player/${player.id}`, "Career"],
    [`/match/${matches[1].id}`, "120"],
  ]) {
    await open(path);
    if (figure === "13200") await page.getByRole("radio", { name: "Players" }).click();
    if (figure === "Career") {
      await page.getByRole("button", { name: /^Figure:/ }).click();
      await page.getByRole("radio", { name: "Minutes" }).click();
      await expect(page.getByRole("dialog")).toBeHidden();
    }
    await expect(page.getByRole("table").getByText(figure, { exact: true })).toBeVisible();
    await expect.poll(() => spoiltFigures(page)).toEqual([]);
  }
  await expectAccessible(page);
});

test("a merge keeps the other opponent's spelling, and the CSV has one spelling and keeps text", async ({
  page,
  team,
  open,
}) => {
  const score = { goalsFor: 1, goalsAgainst: 0 };
  for (const opponent of ["St Mary's", "St Mary's", "St. Mary’s", "007", "Reds", "Red Stars"]) {
    await team.addMatch({ ...score, opponent, memo: "4-4-2" });
  }
  await open("/stats");
  await button(page, "Rename an opponent").click();
  const sheet = page.getByRole("dialog", { name: "Rename an opponent" });
  await sheet.getByRole("button", { name: /^Opponent/ }).click();
  await page.getByRole("radio", { name: "Red Stars" }).click();
  await expect(sheet.getByRole("checkbox")).toHaveCount(3);
  await sheet.getByRole("textbox", { name: "New name" }).fill("reds");
  await expect(sheet.getByRole("checkbox")).toHaveText(["Reds"]);
  await button(page, "Rename").click();
  await expect(page.getByText("Merge with Reds?")).toBeVisible();
  await button(page, "Merge").click();
  await expect(sheet).toBeHidden();

  await button(page, "Export").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^CSV file/ }).click(),
  ]);
  const [, ...rows] = (await readFile(await download.path(), "utf8")).split("\r\n");
  expect(rows.map((row) => row.split(",")[4]).sort()).toEqual([
    `"'007"`,
    "Reds",
    "Reds",
    ...Array(3).fill("St Mary's"),
  ]);
  for (const row of rows) expect(row).toMatch(/^2026-05-10,10:00,.*,"'4-4-2",,,,,,2,20$/);
});

test("long recent opponents leave the score in sight on the smallest phone", async ({ page, team, open }) => {
  for (const side of "ABCDE") await team.addMatch({ opponent: `Wolverhampton Wanderers Academy ${side}` });
  await page.setViewportSize({ width: 320, height: 568 });
  await open("/match/new");
  await expect(page.getByRole("checkbox", { name: /^Wolverhampton/ })).toHaveCount(5);
  await expect(page.getByRole("button", { name: "Increase Our goals" })).toBeInViewport({ ratio: 1 });
});
