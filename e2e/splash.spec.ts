import { expect, test } from "./support/fixtures";

test("the frame shows before any script, and gives way to the app", async ({ page }) => {
  let deliver = () => {};
  const delivered = new Promise<void>((resolve) => (deliver = resolve));
  await page.route("**/*.js", (route) => delivered.then(() => route.continue()));
  await page.goto("/", { waitUntil: "commit" });
  await expect(page.locator("#splash")).toBeInViewport();
  await expect(page.locator("#splash")).toContainText("Youth Soccer Record");

  deliver();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await expect(page.locator("#splash")).toHaveCount(0);
});

test("the Matches list needs no script beyond the first download", async ({ page, team, open }) => {
  await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open();
  const html = await (await page.request.get("/")).text();
  await page.route(
    ({ pathname }) => pathname.endsWith(".js") && !html.includes(pathname),
    () => {},
  );
  await page.goto("/", { waitUntil: "commit" });
  await expect(page.getByRole("button", { name: /Red FC/ })).toBeVisible();
});
