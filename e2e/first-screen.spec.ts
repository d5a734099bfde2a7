import type { Page } from "@playwright/test";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const rows = (page: Page) => button(page, /Official|Practice/);
const row = (page: Page, opponent: string) => rows(page).filter({ hasText: opponent });
const won = { goalsFor: 2, goalsAgainst: 1 };
const starter = { start: "starter" };

const wednesday = "2026-05-13T08:00:00Z";

test("the first screen has the next match and four results, and asks for a score from the match's day", async ({
  page,
  owner,
  team,
  open,
}) => {
  await owner.patch(`/account/teams/${team.id}/children`, { add: [(await team.addPlayer()).id] });
  const venue = await team.addVenue();
  const league = { competition: "City League", homeOrAway: "home" };
  for (const day of [2, 3, 9, 10])
    await team.addMatch({
      opponent: `Club ${day}`,
      startsAt: new Date(Date.UTC(2026, 4, day, 10)),
      ...league,
      ...won,
    });
  await team.addMatch({ opponent: "Nishi", startsAt: "2026-05-16T09:30:00Z", venueId: venue.id, ...league });
  await team.addMatch({
    opponent: "Kita",
    startsAt: "2026-05-23T12:00:00Z",
    hasTime: false,
    competition: "Spring Cup",
  });
  await page.clock.setFixedTime(wednesday);
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await open();

  await expect(row(page, "Nishi")).toHaveText(/May16SatNishiIn 3 days · 9:30.AM/);
  await expect(button(page, /Aoi/)).toBeVisible();
  for (const day of [2, 3, 9, 10]) await expect(row(page, `Club ${day}`)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Enter score/)).toBeHidden();
  await button(page, "Riverside Open in map").click();
  expect(await page.evaluate(() => window.opened)).toContain("1%20River%20Road");
  await expectAccessible(page);

  await button(page, "Show all 2 upcoming").click();
  await expect(row(page, "Kita")).toContainText("Sat, May 23Official");
  await button(page, "Show fewer").click();
  await expect(row(page, "Kita")).toBeHidden();

  await team.addMatch({ opponent: "Higashi", startsAt: "2026-05-14T17:00:00Z", status: "cancelled" });
  await expect(row(page, "Higashi")).toContainText("Cancelled");

  await button(page, "Filters").click();
  await button(page, /^Competition/).click();
  await page.getByRole("radio", { name: "Spring Cup" }).click();
  await button(page, "Filters: 1 on").click();
  await expect(button(page, /^Season/)).toBeHidden();
  await expect(button(page, "Competition: Spring Cup")).toBeVisible();
  await expect(rows(page)).toHaveText([/Kita.*Kick-off not known/]);

  await page.clock.setFixedTime("2026-05-16T09:45:00Z");
  await page.reload();
  await expect(row(page, "Nishi")).toContainText("Today");
  await expect(button(page, /^Enter score/)).toHaveCount(1);
  await button(page, "Enter score: Nishi").click();
  await expect(field(page, "Opponent")).toHaveValue("Nishi");
});

test("a day's games share a card, which leads to each child's minutes and to the next game", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const [aoi, ben] = [await team.addPlayer(), await team.addPlayer({ name: "Ben" })];
  await team.addPlayer({ name: "Kai" });
  async function addGame(time, fields, lineUp) {
    const game = { format: "single", periodMinutes: 15, competition: "May Festival", ...fields };
    const { id } = await team.addMatch({ startsAt: `2026-05-09T${time}:00Z`, ...game });
    await owner.put(`/matches/${id}/stats`, { rows: lineUp });
  }
  await addGame("09:00", { opponent: "Minami", ...won }, [
    { playerId: aoi.id, goals: 2, periods: [starter] },
    { playerId: ben.id, periods: [{ start: "sub", onMin: 10 }] },
  ]);
  await addGame("09:30", { opponent: "Kita", goalsFor: 0, goalsAgainst: 0 }, [
    { playerId: aoi.id, periods: [starter] },
  ]);
  await addGame("10:00", { opponent: "Nishi" }, [{ playerId: ben.id, periods: [starter] }]);
  await open();

  await expect(row(page, "Minami")).toContainText("Aoi ×2");
  await button(page, "Sat, May 9 3 games · 1W 1D 0L").click();
  const minutes = page.getByRole("table", { name: "Minutes over the day" });
  await expect(minutes.getByRole("rowheader")).toHaveText(["Kai", "Ben", "Aoi"]);
  await expect(minutes.getByRole("row", { name: "Ben" }).getByRole("cell")).toHaveText([
    "5",
    "",
    "15",
    "5+15",
  ]);
  await expectAccessible(page);

  await button(page, /^Next game/).click();
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2026-05-09");
  await expect(page.getByLabel("Kick-off", { exact: true })).toHaveValue("10:25");
  await field(page, "Opponent").fill("Higashi");
  await button(page, "Increase Their goals").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("group", { name: "Losses: 1" })).toBeVisible();
  await expect(row(page, "Higashi")).toContainText("Game 4");

  await page.goto("/day/someday");
  await expect(page.getByText("No games on this day")).toBeVisible();
});

test("Match detail tells a cup final once, names who did not play, and keeps Delete at its foot", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const aoi = await team.addPlayer();
  await team.addPlayer({ name: "Ben", number: 9 });
  const cup = { competition: "Spring Cup", round: "Final", placing: "Winners", homeOrAway: "away" };
  const final = await team.addMatch({ ...cup, ...won, format: "thirds", periodMinutes: 15 });
  await owner.put(`/matches/${final.id}/stats`, {
    rows: [{ playerId: aoi.id, goals: 2, periods: [starter, starter, starter] }],
  });
  await team.addPlayer({ name: "Newcomer" });
  const walkover = await team.addMatch({ status: "walkoverWin", startsAt: "2026-05-03T10:00:00Z" });
  await open(`/match/${final.id}`);

  for (const text of ["Spring Cup · Final", "Winners", "Away", "2–1", "Aoi ×2"])
    await expect(page.getByText(text, { exact: true })).toBeInViewport();
  await expect(page.getByText(/2–1/)).toHaveCount(1);
  await expect(page.getByRole("heading", { level: 2 })).toContainText([
    "Red FC",
    "Photos",
    "Videos",
    "Player stats",
  ]);
  await expect(page.getByRole("table").getByRole("cell")).toHaveText(["Aoi", "2", "", "", "45"]);
  await expect(page.getByText("Did not play").locator("..")).toHaveText("Did not play9 Ben");
  await expect(page.getByText("3 periods of 15 min")).toBeVisible();
  await expect(button(page, "Delete match")).not.toBeInViewport();
  await expectAccessible(page);

  await page.goto(`/match/${walkover.id}`);
  await expect(page.getByRole("img", { name: "Walkover win" })).toHaveText("W/O");
  await expect(button(page, "Enter score")).toBeHidden();
});
