import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

function waitingFiles() {
  return new Promise((resolve) => {
    const opening = indexedDB.open("youth-soccer-record-pictures");
    opening.addEventListener("success", () => {
      const counting = opening.result.transaction("waiting").objectStore("waiting").count();
      counting.addEventListener("success", () => resolve(counting.result));
    });
  });
}

test("a photo sent from another screen shows offline, white where it was transparent", async ({
  page,
  context,
  owner,
  team,
  open,
}) => {
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open("/");
  await page.getByText("Red FC").click();
  let letUploadGo = () => {};
  const uploadMayGo = new Promise<void>((resolve) => (letUploadGo = resolve));
  await page.route("**/photos", (route) => uploadMayGo.then(() => route.continue()));
  const clear = { width: 64, height: 64, channels: 4, background: "#00000000" } as const;
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  const buffer = await sharp({ create: clear }).png().toBuffer();
  await (await chooser).setFiles({ name: "badge.png", mimeType: "image/png", buffer });
  const tile = page.getByRole("button", { name: "Photo 1 of 1", exact: true });
  await expect(tile).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(tile).toHaveCount(0);
  letUploadGo();

  const stored = () => owner.get(`/matches/${match.id}/photos`);
  await expect.poll(stored).toHaveLength(1);
  const picture = await (await page.request.get((await stored())[0].url)).body();
  expect((await sharp(picture).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  await expect.poll(() => page.evaluate(waitingFiles)).toBe(0);

  await context.setOffline(true);
  await page.getByText("Red FC").click();
  await expect(tile.locator("img")).toHaveJSProperty("naturalWidth", 64);
});

test("a new photo comes into view, and deleting one shows the next", async ({ page, team, open }) => {
  await team.buyPlan();
  await open(`/match/${(await team.addMatch()).id}`);
  await page
    .getByRole("button", { name: "Add photo" })
    .evaluate((add) => add.scrollIntoView({ block: "center" }));
  await choosePhotos(page, 4);
  await expect(page.getByRole("button", { name: "Photo 4 of 4", exact: true })).toBeInViewport({
    ratio: 0.9,
  });

  await page.getByRole("button", { name: "Photo 3 of 4", exact: true }).click();
  const viewer = page.getByRole("dialog", { name: "Photos" });
  for (const next of ["Photo 3 of 3", "Photo 2 of 2", "Photo 1 of 1", null]) {
    await viewer.getByRole("button", { name: "Delete photo" }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    if (next) await expect(viewer.getByRole("img", { name: next })).toBeInViewport({ ratio: 0.9 });
  }
  await expect(viewer).toBeHidden();
});
