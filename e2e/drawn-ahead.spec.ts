import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

const outOfSight = (page: Page, heading: string) =>
  page.locator("[data-covered] h1, [data-covered] [aria-level='1']", { hasText: heading });

async function pressAndSlideOff(page: Page, target: Locator, heading: string) {
  await target.hover();
  await page.mouse.down();
  await expect(outOfSight(page, heading)).toBeAttached();
  await page.mouse.move(195, 20);
  await page.mouse.up();
}

test("a tab drawn ahead opens with what has changed since, and leaves the address and Back alone", async ({
  page,
  team,
  open,
}) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open();
  const visits = await page.evaluate(() => history.length);
  await expect(outOfSight(page, "Players")).toBeAttached();
  await expect(page).toHaveURL("/");
  expect(await page.evaluate(() => history.length)).toBe(visits);

  await team.addMatch({ opponent: "Green FC", goalsFor: 0, goalsAgainst: 2 });
  await expect(page.getByRole("button", { name: /Green FC/ })).toBeVisible();
  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByRole("table", { name: "By opponent" })).toContainText("Green FC");
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Matches" })).toBeVisible();
});

test("a form drawn under a finger that slid off lends nothing to the next one", async ({
  page,
  team,
  open,
}) => {
  await open();
  await team.addMatch({ opponent: "Green FC", startsAt: new Date(Date.now() - 86_400_000).toISOString() });
  await team.addMatch({ opponent: "Gold FC", startsAt: new Date(Date.now() - 2 * 86_400_000).toISOString() });
  await expect(outOfSight(page, "Players")).toBeAttached();
  const enterScore = page.getByRole("button", { name: /^Enter score/ });

  await pressAndSlideOff(page, enterScore.first(), "Edit match");
  await expect(page).toHaveURL("/");
  // The keyboard opens a screen with no early drawing of its own.
  await enterScore.last().press("Enter");
  await expect(page.getByRole("textbox", { name: "Opponent" })).toHaveValue("Gold FC");
});

test("a save opens the match that was saved, and not the one drawn ahead", async ({ page, team, open }) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open();
  await expect(outOfSight(page, "Players")).toBeAttached();
  await page.getByRole("button", { name: "Add match" }).click();
  await page.getByRole("textbox", { name: "Opponent" }).fill("Green FC");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("button", { name: "Edit match" })).toBeVisible();
  await expect(page.getByText("Green FC").first()).toBeVisible();
  await expect(page.getByText("Red FC")).toHaveCount(0);
});

test("on a slow phone, taps among the early drawings lose neither input nor the way back", async ({
  page,
  team,
  open,
}) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  const visits = await page.evaluate(() => history.length);
  for (let round = 0; round < 4; round++) {
    await page.getByRole("tab", { name: "Stats" }).click();
    await page.getByRole("tab", { name: "Matches" }).click();
    await page.getByRole("button", { name: "Add match" }).click();
    await page.getByRole("textbox", { name: "Opponent" }).fill("Green FC");
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Discard" }).click();
    await expect(page).toHaveURL("/");
  }
  expect(await page.evaluate(() => history.length)).toBe(visits + 1);
});
