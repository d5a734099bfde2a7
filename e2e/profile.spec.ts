import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

async function enter(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page.getByRole("dialog").getByLabel(label, { exact: true }).fill(value);
  await button(page, "Done").click();
}

test("the profile is entered with the player, hidden on the free plan, and read-only after a downgrade", async ({
  page,
  owner,
  team,
  open,
}) => {
  await open("/players");
  await button(page, "Add player").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Aoi");
  await page.getByRole("textbox", { name: "Number" }).fill("7");
  await expect(page.getByRole("heading", { name: "Club history" })).toBeHidden();

  await team.buyPlan();
  await choosePhotos(page, 1);
  await button(page, "Add club").click();
  await enter(page, { Club: "Minami SC", From: "2024-04-01", To: "2023-04-01" });
  await expect(page.getByLabel("To", { exact: true })).toHaveAttribute("aria-invalid", "true");
  await enter(page, { To: "" });
  await button(page, "Add selection").click();
  await enter(page, { Year: "２０２５", Level: "District" });
  await button(page, "2025 · District").click();
  await enter(page, { Level: "Regional" });
  await expectAccessible(page);
  await page.reload();
  await expect(page.locator("img")).toHaveJSProperty("naturalWidth", 320);
  await button(page, "Save").click();

  await expect.poll(() => owner.get(`/teams/${team.id}/face-photos`)).toHaveLength(1);
  await expect
    .poll(() => owner.get(`/teams/${team.id}/training-centres`))
    .toMatchObject([{ level: "Regional" }]);
  const row = button(page, /^7 ?Aoi/);
  await expect(row.locator("img")).toHaveJSProperty("naturalWidth", 320);
  await row.click();
  await team.expirePlan();
  await expect(page.getByText("history need the family plan")).toBeVisible();
  await expect(page.getByText("Since Apr 1, 2024")).toBeVisible();
  await expect(page.getByText("2025 · Regional")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Face photo 7").click();
  await expect(page.getByRole("img", { name: "Face photo" })).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Edit player").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Aoi");
  await expect(button(page, /Minami SC|Regional|Replace|Add club/)).toHaveCount(0);
});

test("changes to a profile are dropped on Discard, and stored on Save", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const { id: playerId } = await team.addPlayer();
  const clubs = `/teams/${team.id}/club-history`;
  for (const club of ["Kita", "Nishi"]) await owner.post(clubs, { playerId, club, fromDate: "2024-04-01" });
  await open(`/player/${playerId}`);
  await button(page, "Edit player").click();
  await choosePhotos(page, 1);
  await button(page, "Save").click();
  await expect.poll(() => owner.get(`/teams/${team.id}/face-photos`)).toHaveLength(1);

  for (const ending of [["Back", "Discard"], ["Save"]]) {
    await button(page, "Edit player").click();
    await button(page, "Delete photo").click();
    await button(page, "Delete Kita").click();
    await button(page, /^Nishi/).click();
    await enter(page, { Club: "Nishi FC" });
    for (const name of ending) await button(page, name).click();
  }
  await expect.poll(() => owner.get(clubs)).toMatchObject([{ club: "Nishi FC" }]);
  await expect.poll(() => owner.get(`/teams/${team.id}/face-photos`)).toEqual([]);
});
