import { join } from "node:path";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";

const sample = (name: string) => join(test.info().project.testDir, "../apps/server/test/imports", name);

async function chooseFile(page: Page, name: string) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles(sample(name));
}

test("a file is previewed, imported and undone", async ({ page, open, team }) => {
  await team.buyPlan();
  await open();
  await page.getByRole("button", { name: /^Import/ }).click();
  await chooseFile(page, "parent-us.csv");
  await expect(page.getByText("A total")).toBeVisible();
  await expect(page.getByText(/won 4–3 on penalties/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Import 7 matches, 2 players" }).click();
  await expect(page.getByRole("button", { name: /Dunlin Bay/ })).toBeVisible();

  await page.getByRole("tab", { name: "Team" }).click();
  await page.getByRole("button", { name: /^Import/ }).click();
  await chooseFile(page, "parent-us.csv");
  await expect(page.getByText("There is nothing new to import.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Undo parent-us.csv" }).click();
  await page.getByRole("button", { name: "Undo import" }).click();
  await expect(page.getByText("The import was undone.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Matches" }).click();
  await expect(page.getByText("No matches yet")).toBeVisible();
});

test("pasted cells are imported once their question is answered", async ({ page, open, team, owner }) => {
  await open("/players");
  await page.getByRole("button", { name: "Import" }).click();
  async function paste(text: string) {
    await page.getByRole("textbox", { name: "Or paste cells" }).fill(text);
    await page.getByRole("button", { name: "Read pasted cells" }).click();
  }
  await paste("See you on Sunday");
  await expect(page.getByText(/This holds no table/)).toBeVisible();
  await page.getByRole("button", { name: "Choose another file" }).click();

  await paste(
    "Date\tOpponent\tScore\tScorers\n04/05/2025\tFoxglove\t3-2 aet\tAoi x2\n\nNo.\tName\n7\tBen Ito",
  );
  await expect(page.getByText("How is “04/05/2025” written?")).toBeVisible();
  await page.getByRole("button", { name: /May 4, 2025/ }).click();
  await expect(page.getByText(/scorers go into each match's memo/)).toBeVisible();
  await page.getByRole("button", { name: "Change what the columns mean" }).click();
  await expect(page.getByRole("heading", { name: "Columns" })).toBeVisible();
  await page.getByRole("button", { name: "Import 1 match, 1 player" }).click();
  await expect(page.getByRole("button", { name: /Foxglove/ })).toBeVisible();
  expect(await owner.get(`/teams/${team.id}/matches`)).toMatchObject([
    { startsAt: "2025-05-04T12:00:00.000Z", goalsFor: 2, etFor: 1, memo: "Scorers: Aoi x2" },
  ]);

  await page.getByRole("tab", { name: "Players" }).click();
  await page.getByRole("button", { name: /Ben Ito/ }).click();
  await page.getByRole("button", { name: "Edit player" }).click();
  await expect(page.getByRole("radio", { name: "MF" })).not.toBeChecked();
});
