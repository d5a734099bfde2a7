import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, saveScreenshots, test } from "./support/fixtures";

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();

async function saved(page: Page, button: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test("the record is downloaded, and read into a team that starts from the same roster", async ({
  page,
  open,
  team,
  owner,
}) => {
  await team.buyPlan();
  const player = await team.addPlayer({ name: "青葉" });
  const match = await team.addMatch({ opponent: "Foxglove", goalsFor: 2, goalsAgainst: 0 });
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, goals: 2 }] });

  await open(`/player/${player.id}`);
  await press(page, "Download their record");
  await saveScreenshots(page, "export-child");
  expect((await saved(page, "Download ZIP")).name).toMatch(/^\d{4}-\d\d-\d\d 青葉\.zip$/);

  await page.goto("/team");
  await press(page, "Download everything");
  const zip = await saved(page, "Download ZIP");
  await expect(page.getByText(zip.name)).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, "export-team");

  await page.goto("/teams");
  await press(page, "Create team");
  await page.getByRole("textbox", { name: "Team name" }).fill("Blue U11");
  await press(page, /^Start with the players of/);
  await page.getByRole("radio", { name: "Blue U10" }).click();
  await saveScreenshots(page, "export-roster");
  await press(page, "Create");
  await page.getByRole("tab", { name: "Players" }).click();
  await expect(page.getByRole("button", { name: /青葉/ })).toBeVisible();

  await page.goto("/import");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose a file")]);
  await chooser.setFiles({ ...zip, mimeType: "application/zip" });
  await expect(page.getByText(/Players' figures need the family plan/)).toBeVisible();
  await saveScreenshots(page, "export-import");
  await press(page, "Import what fits");
  await expect(page.getByRole("button", { name: /Foxglove/ })).toBeVisible();
});

test("Stats exports a workbook with a connection, and says so without one", async ({ page, open, team }) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open("/stats");
  await press(page, "Export");
  await page.route("**/api/workbooks", (route) => route.abort(), { times: 1 });
  await press(page, /^Excel workbook/);
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await saveScreenshots(page, "export-stats");
  const { name, buffer } = await saved(page, /^Excel workbook/);
  expect(name).toBe("Blue-U10-matches.xlsx");
  expect(buffer.includes("xl/workbook.xml")).toBe(true);
  await expect(page.getByRole("dialog")).toBeHidden();
});
