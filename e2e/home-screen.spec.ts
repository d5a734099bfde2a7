import { expect, test } from "./support/fixtures";

test.use({ serviceWorkers: "allow" });

test("the web app has a manifest that the browser accepts, and keeps it and its icons offline", async ({
  page,
  open,
}) => {
  await open();
  const browser = await page.context().newCDPSession(page);
  const { errors, data = "{}" } = await browser.send("Page.getAppManifest");
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Youth Soccer Record", display: "standalone" });

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const kept = await page.evaluate(async () => {
    const read = async (path: string) => (await caches.match(path, { ignoreSearch: true }))!;
    const { icons } = await (await read("/manifest.webmanifest")).json();
    const pictures = await Promise.all(
      icons.map(async ({ src }: { src: string }) => createImageBitmap(await (await read(src)).blob())),
    );
    return pictures.map(({ width, height }) => `${width}x${height}`);
  });
  expect(kept).toEqual(["192x192", "512x512"]);
});

test("an app first opened by a link to a match opens again with no signal", async ({ page, team, open }) => {
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open(`/match/${match.id}`);
  await expect(page.getByRole("heading", { name: "Red FC", exact: true })).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Red FC", exact: true })).toBeVisible();
});

test.describe("on an iPhone", () => {
  test.use({
    userAgent:
      "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Mobile Safari/604.1",
  });

  test("the app stays clear of the status and home bars, offers the home screen once, and hides Paste without a clipboard", async ({
    page,
    open,
    team,
  }) => {
    const match = await team.addMatch();
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 59, bottom: 34 } });
    await page.addInitScript(() => delete Navigator.prototype.clipboard);
    await open();
    await expect(page.getByText(/In Safari, tap Share/)).toBeVisible();
    await expect
      .poll(async () => (await page.getByRole("heading", { name: "Matches" }).boundingBox())!.y)
      .toBeGreaterThanOrEqual(59);
    const tab = (await page.getByRole("tab", { name: "Team" }).boundingBox())!;
    expect(tab.y + tab.height).toBeLessThanOrEqual(844 - 34);

    await page.getByRole("button", { name: "Got it" }).click();
    await page.reload();
    await expect(page.getByText("Red FC").first()).toBeVisible();
    await expect(page.getByText(/In Safari, tap Share/)).toHaveCount(0);

    await page.goto(`/match/${match.id}`);
    await expect
      .poll(async () => (await page.getByRole("button", { name: "Back" }).boundingBox())!.y)
      .toBeGreaterThanOrEqual(59);
    await page.getByRole("button", { name: "Add video link" }).click();
    await expect(page.getByRole("dialog").getByRole("textbox").first()).toBeVisible();
    await expect(page.getByRole("button", { name: "Paste" })).toHaveCount(0);
  });
});
