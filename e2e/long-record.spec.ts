import { dayMs } from "@ysr/rules";
import { expect, test } from "./support/fixtures";

const MATCHES = 150;

test.beforeEach(async ({ team }) => {
  await team.buyPlan();
  const matches = Array.from({ length: MATCHES }, (_, index) => ({
    opponent: `Club ${index}`,
    startsAt: new Date(Date.UTC(2024, 0, 1, 10) + index * dayMs).toISOString(),
    goalsFor: 1,
    goalsAgainst: 0,
  }));
  for (const match of matches) await team.addMatch(match);
});

const card = (page, name) => page.getByRole("button", { name: new RegExp(`${name} 1–0`) });

test("the list scrolls to its oldest match, finds it, and keeps its place under Match detail", async ({
  page,
  open,
}) => {
  await open();
  const oldest = card(page, "Club 0");
  await card(page, `Club ${MATCHES - 1}`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldest.click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(oldest).toBeInViewport();

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("club 10");
  await expect(card(page, "Club 110")).toBeInViewport();
  await expect(oldest).toBeHidden();
});

test("a tab that was covered during a change shows it on return, and the keyboard cannot reach it", async ({
  page,
  owner,
  team,
  open,
}) => {
  const aoi = await team.addPlayer();
  await open("/stats");
  await expect(page.getByRole("button", { name: `Played: ${MATCHES}` })).toBeVisible();
  await page.getByRole("tab", { name: "Matches" }).click();
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await owner.put(`/matches/${match.id}/stats`, {
    rows: [
      {
        playerId: aoi.id,
        goals: 1,
        assists: 0,
        blocks: 0,
        periods: [{ start: "starter" }, { start: "none" }],
      },
    ],
  });
  await expect(card(page, "Red FC")).toBeVisible();

  const covered = page.locator('[aria-label^="Win rate: "]');
  expect(await covered.evaluate((tile) => (tile.focus(), tile === document.activeElement))).toBe(false);

  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByRole("button", { name: `Played: ${MATCHES + 1}` })).toBeVisible();
  await page.getByRole("radio", { name: "Players" }).click();
  const totals = page.getByRole("table", { name: "Player totals" }).getByRole("cell");
  await expect(totals).toHaveText(["Aoi", "1", "1", "1", "0", "0", "20"]);
});
