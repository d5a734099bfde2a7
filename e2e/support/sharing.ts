import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** Presses a button, and returns the file that the browser then saves. */
export async function download(page: Page, name: string) {
  const saved = page.waitForEvent("download");
  await button(page, name).click();
  const file = await saved;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
