import type { Page } from "@playwright/test";
import { button } from "./support/find";
import { expect, expectAccessible, saveScreenshots, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

async function confirmDelete(page: Page, name: string) {
  await button(page, name).click();
  await button(page, "Delete").click();
}

test("a match is deleted, undone offline, deleted again, and restored on another phone", async ({
  page,
  context,
  owner,
  team,
  open,
  openAsMember,
}) => {
  const match = await team.addMatch({ goalsFor: 2, goalsAgainst: 1 });
  await owner.post(`/matches/${match.id}/videos`, {
    url: "https://vimeo.com/918273645",
    title: "First half",
  });
  await open();
  await button(page, /Red FC/).click();
  await confirmDelete(page, "Delete match");
  await expect.poll(() => owner.get(`/teams/${team.id}/matches`)).toEqual([]);
  await context.setOffline(true);
  await button(page, "Undo").click();
  await button(page, /Red FC/).click();
  await expect(page.getByText("First half")).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => owner.get(`/teams/${team.id}/videos`)).toHaveLength(1);

  await confirmDelete(page, "Delete First half");
  await button(page, "Undo").click();
  await expect(button(page, "Delete First half")).toBeVisible();
  await confirmDelete(page, "Delete match");
  await saveScreenshots(page, "bin-undo");

  const { page: parent } = await openAsMember("/team");
  await button(parent, "Recently deleted").click();
  await expect(parent.getByRole("group", { name: "Red FC" })).toContainText("Deleted by Coach");
  await expect(button(parent, "Delete for good")).toBeHidden();
  await expectAccessible(parent);
  await button(parent, "Restore").click();
  await expect(parent.getByText("Nothing was deleted recently")).toBeVisible();
  await button(page, /Red FC/).click();
  await expect(page.getByText("First half")).toBeVisible();
});

test("a restore past a free limit opens the Paywall, and the owner deletes for good", async ({
  page,
  owner,
  team,
  open,
}) => {
  const venue = await team.addVenue();
  const player = await team.addPlayer();
  await owner.delete(`/teams/${team.id}/venues/${venue.id}`);
  for (const name of "ABCDE") await team.addVenue({ name });
  await open(`/player/${player.id}`);
  await saveScreenshots(page, "bin-player");
  await confirmDelete(page, "Delete player");
  await expect(button(page, "Undo")).toBeVisible();
  await page.goto("/bin");
  await expect(page.getByRole("group")).toHaveText([/Aoi/, /Riverside/]);
  await saveScreenshots(page, "bin");

  const entry = page.getByRole("group", { name: "Riverside" });
  await entry.getByRole("button", { name: "Restore" }).click();
  await expect(page).toHaveURL(/paywall\?limit=venues/);
  await page.goBack();
  await entry.getByRole("button", { name: "Delete for good" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByRole("group")).toHaveText([/Aoi/]);
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("offline, Undo keeps an unsent photo, and a deletion after someone's score asks again", async ({
    page,
    context,
    owner,
    team,
    open,
  }) => {
    const { id, updatedAt } = await team.addMatch();
    const path = `/teams/${team.id}/matches`;
    await open(`/match/${id}`);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await context.setOffline(true);
    await choosePhotos(page, 1);
    await button(page, /^Photo 1/).click();
    await confirmDelete(page, "Delete photo");
    await button(page, "Undo").click();
    await context.setOffline(false);
    await expect.poll(() => owner.get(`/matches/${id}/photos`)).toHaveLength(1);
    await expect(page.getByText(/^Last edited by/)).toBeVisible();

    await context.setOffline(true);
    await confirmDelete(page, "Delete match");
    await owner.patch(`${path}/${id}`, { updatedAt, goalsFor: 3, goalsAgainst: 0 });
    await context.setOffline(false);
    await button(page, "1 not saved. Tap to fix.").click();
    await expect(page.getByText(/^Not deleted: someone changed it/)).toBeVisible();
    expect(await owner.get(path)).toHaveLength(1);
    await expectAccessible(page);
    await saveScreenshots(page, "bin-asks");
    await button(page, "Keep it").click();
    await expect(page.getByText("Everything is saved")).toBeVisible();
    const [kept] = await owner.get(path);

    await page.goto(`/match/${id}`);
    await expect(page.getByText("3–0")).toBeVisible();
    await context.setOffline(true);
    await confirmDelete(page, "Delete match");
    await owner.patch(`${path}/${id}`, { updatedAt: kept.updatedAt, memo: "A good day" });
    await context.setOffline(false);
    await button(page, "1 not saved. Tap to fix.").click();
    await button(page, "Delete anyway").click();
    await expect.poll(() => owner.get(path)).toEqual([]);
  });
});
