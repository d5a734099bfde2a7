import type { Page } from "@playwright/test";
import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";
import { button, download } from "./support/sharing";

/** Drags a finger down the screen. Few steps make a flick whose speed the browser cannot tell. */
async function dragDown(page: Page, distance: number, steps: number) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: 200, y: 350 });
  for (let step = 1; step <= steps; step += 1)
    await touch("touchMove", { x: 200 + (6 * step) / steps, y: 350 + (distance * step) / steps });
  await touch("touchEnd");
}

/** Spreads two fingers to three times their distance. */
async function spread(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    browser.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gap ? [195 - gap, 195 + gap].map((x, id) => ({ id, x, y: 420 })) : [],
    });
  await touch("touchStart", 40);
  for (let gap = 50; gap <= 120; gap += 10) await touch("touchMove", gap);
  await touch("touchEnd", 0);
}

test("a photo zooms on a double tap or a pinch, closes on a swipe down, and is saved whole", async ({
  page,
  team,
  open,
}) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await choosePhotos(page, 1, { width: 1200, height: 900 });
  const viewer = page.getByRole("dialog", { name: "Photos" });
  const width = expect.poll(async () => Math.round((await viewer.getByRole("img").boundingBox()).width));
  const doubleTap = () => Promise.all([page.touchscreen.tap(200, 420), page.touchscreen.tap(200, 420)]);
  async function view() {
    await button(page, "Photo 1 of 1").click();
    await width.toBe(390);
    await button(page, "Download photo").click({ trial: true });
  }

  await view();
  const saved = await download(page, "Download photo");
  expect(saved.name).toBe("2026-05-10-1-Blue-U10.jpg");
  expect(await sharp(saved.bytes).metadata()).toMatchObject({ format: "jpeg", width: 1200 });

  await doubleTap();
  await width.toBe(4 * 390);
  await dragDown(page, 200, 4);
  await expect(viewer).toBeVisible();
  await doubleTap();
  await width.toBe(390);

  await dragDown(page, 250, 4);
  await expect(viewer).toBeHidden();
  await view();
  await dragDown(page, 200, 60);
  await expect(viewer).toBeHidden();

  await view();
  await spread(page);
  await width.toBeGreaterThan(1.5 * 390);
});
