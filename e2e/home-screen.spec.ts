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
