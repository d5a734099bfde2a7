import type { Page } from "@playwright/test";
import sharp from "sharp";

/** Presses "Add photo" and chooses plain pictures, each in its own colour. */
export async function choosePhotos(page: Page, count: number, { width = 320, height = 240 } = {}) {
  const files = Array.from({ length: count }, async (_, index) => ({
    name: `${index}.png`,
    mimeType: "image/png",
    buffer: await sharp({
      create: { width, height, channels: 3, background: `hsl(${120 + 40 * index}, 50%, 50%)` },
    })
      .png()
      .toBuffer(),
  }));
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  await (await chooser).setFiles(await Promise.all(files));
}
