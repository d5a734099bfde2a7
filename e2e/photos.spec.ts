import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

const tile = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const patiently = { timeout: 60_000 };

test("check 6: a second photo on the free plan opens the Paywall", async ({ page, owner, team, open }) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await choosePhotos(page, 1, { width: 4096, height: 1024 });
  await expect
    .poll(() => owner.get(`/matches/${match.id}/photos`), patiently)
    .toMatchObject([{ width: 2048, height: 512 }]);

  await page.getByRole("button", { name: "Add photo" }).click();
  await expect(page).toHaveURL(/\/paywall\?limit=photos/);
});

test("check 7: twenty photos disable the button, and a photo opens and swipes", async ({
  page,
  owner,
  team,
  open,
}) => {
  test.slow();
  await team.buyPlan();
  const match = await team.addMatch();
  const stored = () => owner.get(`/matches/${match.id}/photos`);
  await open(`/match/${match.id}`);
  await choosePhotos(page, 21);
  await expect(page.getByText("Not added: 1.")).toBeVisible(patiently);
  await expect.poll(stored, patiently).toHaveLength(20);
  await expect(page.getByRole("button", { name: "Add photo" })).toBeDisabled();

  await tile(page, "Photo 1 of 20").click();
  const viewer = page.getByRole("dialog", { name: "Photos" });
  await expect(viewer.getByRole("img", { name: "Photo 1 of 20" })).toBeInViewport();
  const next = viewer.getByRole("button", { name: "Next photo" });
  // Screen readers scroll to what they read, which must not slide the viewer aside.
  await next.evaluate((button) => button.scrollIntoView({ inline: "start" }));
  await expect(viewer.getByRole("button", { name: "Close" })).toBeInViewport();
  await next.hover();
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 12 });
  await page.mouse.up();
  await expect(viewer.getByText("Photo 2 of 20")).toBeVisible();
  await expect(viewer.getByRole("img", { name: "Photo 2 of 20" })).toBeInViewport({ ratio: 0.9 });
  await next.click();
  await expect(viewer.getByRole("img", { name: "Photo 3 of 20" })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);

  const third = (await stored())[2];
  await viewer.getByRole("button", { name: "Delete photo" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByRole("button", { name: "Add photo" })).toBeEnabled();
  await expect.poll(stored).toHaveLength(19);
  expect(await stored()).not.toContainEqual(expect.objectContaining({ id: third.id }));
});

test("a failed upload survives a restart, and a photo once seen needs no server", async ({
  page,
  owner,
  team,
  open,
}) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await page.route("**/api/matches/*/photos", (route) => route.abort());
  await choosePhotos(page, 1);
  const retry = page.getByRole("button", { name: "Retry upload" });
  const picture = tile(page, "Photo 1 of 1").locator("img");
  await expect(retry).toBeVisible();
  await page.reload();
  await expect(picture).toHaveJSProperty("naturalWidth", 320);
  await retry.click();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => downloads(page)).toHaveLength(2);
  await expect(retry).toBeHidden();
  expect(await owner.get(`/matches/${match.id}/photos`)).toHaveLength(1);

  // Without the file that it uploaded, the device is like any other member's.
  await forgetDownloads(page);
  const download = page.waitForResponse("**/api/photo-files/**");
  await page.reload();
  await (await download).finished();
  await expect(picture).toHaveJSProperty("naturalWidth", 320);
  await page.reload();
  await expect(picture).toHaveJSProperty("naturalWidth", 320);

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(picture).toHaveJSProperty("naturalWidth", 320);
});

function forgetDownloads(page: Page) {
  return page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("youth-soccer-record-pictures"));
    await result(database.transaction("downloads", "readwrite").objectStore("downloads").clear());
  });
}

/** The names in the browser's store of downloaded pictures, after adding `oldNames` to it. */
function downloads(page: Page, oldNames: string[] = []) {
  return page.evaluate(async (names) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("youth-soccer-record-pictures"));
    const store = database.transaction("downloads", "readwrite").objectStore("downloads");
    names.forEach((name, savedAt) => store.put({ bytes: new ArrayBuffer(1), savedAt }, name));
    return result(store.getAllKeys());
  }, oldNames);
}

test("the browser keeps 500 pictures, and none that another member has deleted", async ({
  page,
  owner,
  team,
  open,
}) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await expect(page.getByRole("button", { name: "Add photo" })).toBeVisible();
  const old = Array.from({ length: 500 }, (_, index) => `other-team_${1000 + index}`);
  await downloads(page, old);
  await choosePhotos(page, 1);
  await expect.poll(() => downloads(page), patiently).not.toContain(old[1]);
  const [photo] = await owner.get(`/matches/${match.id}/photos`);
  const bothSizes = [expect.stringContaining(photo.id), expect.stringContaining(photo.id)];
  expect(await downloads(page)).toEqual([...bothSizes, ...old.slice(2)]);

  await owner.delete(`/teams/${team.id}/photos/${photo.id}`);
  await expect.poll(() => downloads(page)).toEqual(old.slice(2));
});
