import { expect, test } from "./support/fixtures";

test("a double tap on a sheet's Save presses nothing under it, and a quick tap elsewhere counts", async ({
  page,
  open,
}) => {
  await page.clock.install();
  await open("/match/new");
  await page.getByRole("button", { name: "New venue" }).click();
  await page.getByRole("dialog").getByRole("textbox").first().fill("Hilltop");
  const save = page.getByRole("dialog").getByRole("button", { name: "Save" });
  // The form's own Save lies under this end of the button.
  await save.hover({ position: { x: 320, y: 24 } });

  // With the clock stopped, the second tap follows at once however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByRole("checkbox", { name: "Hilltop" })).toBeChecked();
  await page.mouse.down();
  await page.mouse.up();
  await page.getByRole("button", { name: "Increase Our goals" }).click({ force: true });
  await page.clock.resume();

  await expect(page.getByRole("textbox", { name: "Our goals", exact: true })).toHaveValue("1");
  const problem = page.getByText("Not saved. Check the marked fields.");
  await expect(problem).toBeHidden();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(problem).toBeVisible();
});

test("a double tap on Back leaves one screen", async ({ page, team, open }) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await page.clock.install();
  await open();
  await page.getByRole("button", { name: /Red FC/ }).click();
  await page.getByRole("button", { name: "Edit match" }).click();
  await expect(page.getByRole("heading", { name: "Edit match" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).hover();

  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByRole("button", { name: "Edit match" })).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await page.getByRole("button", { name: "Edit match" }).click();
  await expect(page.getByRole("textbox", { name: "Opponent" })).toHaveValue("Red FC");
});

test("the browser's Back withdraws an open question", async ({ page, team, open }) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open();
  await page.getByRole("button", { name: /Red FC/ }).click();
  await page.getByRole("button", { name: "Delete match" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("button", { name: /Red FC/ })).toBeVisible();
});

for (const name of ["", "Aoi"]) {
  test(`the browser's Back asks once about a filled sheet over ${name ? "a filled" : "an empty"} form`, async ({
    page,
    team,
    open,
  }) => {
    await team.buyPlan();
    await open("/players");
    await page.getByRole("button", { name: "Add player" }).click();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await page.getByRole("button", { name: "Add club" }).click();
    const club = page.getByRole("textbox", { name: "Club" });
    await club.fill("Minami SC");

    await page.goBack();
    await page.getByRole("button", { name: "Keep editing" }).click();
    await expect(page.getByRole("button", { name: "Discard" })).toBeHidden();
    await expect(club).toHaveValue("Minami SC");

    await page.goBack();
    await page.getByRole("button", { name: "Discard" }).click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue(name);
    await expect(page).toHaveURL(/player\/new/);
  });
}
