import { expect, test } from "./support/fixtures";

test("digits typed straight after the tap all count, on a device too busy to run its timers", async ({
  page,
  team,
  open,
}) => {
  const match = await team.addMatch({ goalsFor: 3, goalsAgainst: 1 });
  await page.clock.install();
  await open(`/match/${match.id}/edit`);
  const goals = page.getByRole("textbox", { name: "Our goals", exact: true });
  await expect(goals).toHaveValue("3");

  await page.clock.pauseAt(Date.now() + 3_600_000);
  await goals.click();
  await page.keyboard.type("1");
  await page.clock.runFor(50);
  await page.keyboard.type("2");
  await expect(goals).toHaveValue("12");
});

test("the keyboard reaches the add button before the rows, and returns to a sheet's opener", async ({
  page,
  team,
  open,
}) => {
  await team.addMatch({ goalsFor: 3, goalsAgainst: 1 });
  await open();
  await page.getByRole("button", { name: "Filters" }).press("Enter");
  await page.getByRole("checkbox", { name: "With videos" }).focus();
  await page.keyboard.press("Tab");
  await expect(page.getByRole("button", { name: "Add match" })).toBeFocused();

  await page.keyboard.press("Enter");
  const newVenue = page.getByRole("button", { name: "New venue" });
  await newVenue.press("Enter");
  await expect(page.getByRole("dialog").getByRole("textbox").first()).toBeFocused();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).press("Enter");
  await expect(newVenue).toBeFocused();
});
