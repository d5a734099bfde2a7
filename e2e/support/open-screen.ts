import type { Page } from "@playwright/test";

const uncovered = "xpath=self::*[not(ancestor::*[@data-covered])]";
const narrowed = new WeakSet<object>();

/**
 * The app draws some screens out of sight at moments of its own choosing. As `getByRole` does already, every
 * page's `getByText` and `getByLabel` then find only what is on the open one.
 */
export function findOnOpenScreen(page: Page) {
  const pages = Object.getPrototypeOf(page);
  if (narrowed.has(pages)) return;
  narrowed.add(pages);
  for (const name of ["getByText", "getByLabel"]) {
    const findAnywhere = pages[name];
    pages[name] = function (...query: unknown[]) {
      return findAnywhere.apply(this, query).locator(uncovered);
    };
  }
}
