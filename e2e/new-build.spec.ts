import type { Page } from "@playwright/test";
import { startDeployment } from "./support/deployment";
import { test as base, expect } from "./support/fixtures";

const test = base.extend<{ deployment: Awaited<ReturnType<typeof startDeployment>> }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async deployment({}, provide) {
    const deployment = await startDeployment();
    await provide(deployment);
    await deployment.stop();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.url),
});

const expectBuild = (page: Page, number: number) =>
  expect(page.locator("html")).toHaveAttribute("data-build", String(number));

/** A headless page is never hidden, so this says that it is. */
const setHidden = (page: Page, value: boolean) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, "hidden", { value: hidden, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);

/** Comes back to the app, and waits until it has seen which build a reload would get. */
async function comeBack(page: Page) {
  const compared = page.waitForEvent("requestfinished", (request) => request.url().endsWith("/index.html"));
  await setHidden(page, false);
  await compared;
}

test.describe("with a service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a new build waits for what is being typed, and is then taken with the unsent edits", async ({
    page,
    open,
    owner,
    team,
    deployment,
  }) => {
    await deployment.writeServiceWorker();
    await open();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const oldPart = await page.evaluate(async () => {
      const kept = await (await caches.open((await caches.keys())[0])).keys();
      return kept.find(({ url }) => url.includes("PhotoViewer"))!.url;
    });
    await page.context().route("**/writes", (route) => route.abort());
    await page.getByRole("tab", { name: "Team" }).click();
    await page.getByRole("button", { name: "Add venue" }).click();
    await page.getByLabel("Venue name").fill("Hilltop");

    deployment.replaceBuild(2);
    await deployment.writeServiceWorker();
    await comeBack(page);
    await setHidden(page, true);
    await comeBack(page);
    await expectBuild(page, 1);
    // The server no longer has it.
    expect(await page.evaluate((url) => fetch(url).then(({ ok }) => ok), oldPart)).toBe(true);

    // A request that is under way as the page unloads gets past the route.
    const turnedBack = page.context().waitForEvent("requestfailed", (sent) => sent.url().endsWith("/writes"));
    await page.getByRole("button", { name: "Save venue" }).click();
    await turnedBack;
    await expect(page.getByLabel("Venue name")).toBeHidden();
    await setHidden(page, true);
    await expectBuild(page, 2);
    await expect(page.getByText("Hilltop")).toBeVisible();
    expect(await owner.get(`/teams/${team.id}/venues`)).toEqual([]);
    await page.context().unroute("**/writes");
    await expect.poll(() => owner.get(`/teams/${team.id}/venues`)).toMatchObject([{ name: "Hilltop" }]);
  });
});

test("without one, a part that has gone brings the new build, and so does a change of tab", async ({
  page,
  open,
  team,
  deployment,
}) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open("/stats");
  await page.waitForLoadState("networkidle");
  deployment.replaceBuild(2);
  await page.getByRole("button", { name: /Export/ }).click();
  await page.getByRole("button", { name: /^CSV file/ }).click();
  await expectBuild(page, 2);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /Export/ }).click();
  await page.getByRole("button", { name: /^CSV file/ }).click();
  await download;

  await page.waitForLoadState("networkidle");
  deployment.replaceBuild(3);
  await comeBack(page);
  await page.getByRole("tab", { name: "Calendar" }).click();
  await expectBuild(page, 3);
  await expect(page).toHaveURL(/calendar$/);
});

test("a form that was only drawn early does not hold back a new build", async ({
  page,
  open,
  deployment,
}) => {
  await open();
  await expect(page.locator("[data-covered]", { hasText: "No players yet" })).toBeAttached();
  deployment.replaceBuild(2);
  await comeBack(page);
  await page.getByRole("button", { name: "Add match" }).last().hover();
  await page.mouse.down();
  await expect(page.locator("[data-waiting] input[type=date]")).toBeAttached();
  await setHidden(page, true);
  await expectBuild(page, 2);
});
