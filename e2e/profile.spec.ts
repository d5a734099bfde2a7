import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

test("the profile is hidden on the free plan, and read-only after a downgrade", async ({
  page,
  owner,
  team,
  open,
}) => {
  const player = await team.addPlayer();
  await open(`/player/${player.id}`);
  await expect(page.getByRole("heading", { name: "Aoi" }).first()).toBeVisible();
  await expect(page.getByRole("heading", { name: "Club history" })).toBeHidden();

  await team.buyPlan();
  await choosePhotos(page, 1);
  await page.getByRole("button", { name: "Add club" }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByLabel("Club", { exact: true }).fill("Minami SC");
  await sheet.getByLabel("From", { exact: true }).fill("2024-04-01");
  await sheet.getByLabel("To", { exact: true }).fill("2023-04-01");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(sheet.getByLabel("To", { exact: true })).toHaveAttribute("aria-invalid", "true");
  await sheet.getByLabel("To", { exact: true }).fill("");
  await sheet.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Add selection" }).click();
  await sheet.getByLabel("Year").fill("２０２５");
  await sheet.getByLabel("Level").fill("District");
  await sheet.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: /^2025 · District/ }).click();
  await sheet.getByLabel("Level").fill("Regional");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect.poll(() => owner.get(`/teams/${team.id}/face-photos`)).toHaveLength(1);
  await expect
    .poll(async () => JSON.stringify(await owner.get(`/teams/${team.id}/changes?since=0`)))
    .toContain("Regional");
  await expectAccessible(page);

  await team.expirePlan();
  await expect(page.getByRole("button", { name: "Add club" })).toBeHidden();
  await expect(page.getByText("Since Apr 1, 2024")).toBeVisible();
  await expect(page.getByText("2025 · Regional")).toBeVisible();
  await expect(page.getByRole("button", { name: "Face photo" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Minami SC|Regional|Replace/ })).toHaveCount(0);
});
