import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const standards = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function inBothThemes(page: Page, visit: (scheme: string) => Promise<void>) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveClass(new RegExp(`t_${colorScheme}`));
    await visit(colorScheme);
  }
}

/** Runs axe on what the page shows now, in dark and in light. */
export function expectAccessible(page: Page) {
  return inBothThemes(page, async (scheme) => {
    const { violations } = await new AxeBuilder({ page }).withTags(standards).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect(found, `axe, ${scheme} theme`).toEqual([]);
  });
}

/**
 * Saves screenshots/NAME-{320,390}-{dark,light}.png. A greater height shows more of a long screen.
 * @public
 */
export async function saveScreenshots(page: Page, name: string, height = 844) {
  for (const width of [320, 390]) {
    await page.setViewportSize({ width, height });
    await inBothThemes(page, async (scheme) => {
      await page.screenshot({ path: `screenshots/${name}-${width}-${scheme}.png` });
    });
  }
}
