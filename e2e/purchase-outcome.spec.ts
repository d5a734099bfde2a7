import { expect, expectAccessible, test } from "./support/fixtures";

test.use({ viewport: { width: 375, height: 667 } });

test("a small phone shows a failed purchase, and never calls one with a lost answer failed", async ({
  page,
  open,
}) => {
  const press = (name) => page.getByRole("button", { name }).click();
  const links = {
    privacy: "https://club.example/p",
    terms: "https://club.example/t",
    support: "mailto:a@club.example",
  };
  await page.route("**/api/health", (route) =>
    route.fulfill({ json: { billing: "local", stores: [], links } }),
  );
  await page.routeWebSocket(/events$/, (socket) => socket.close());
  await open("/paywall");
  await press("Simulate a failed payment");
  await expect(page.getByRole("link", { name: "Terms of use" })).toBeVisible();
  await page.getByText("Goals, assists, blocks and minutes").scrollIntoViewIfNeeded();
  await expect(page.getByText("The payment did not go through.")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await page.route("**/changes?*", (route) => route.abort());
  await page.route("**/billing/local", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press("Subscribe monthly");
  await expect(page.getByText("may have gone through")).toBeInViewport({ ratio: 1 });
  await press("Retry");
  await expect(page.getByText("It shows here once this device is back online.")).toBeInViewport();

  await page.unroute("**/changes?*");
  await expect(page.getByText(/Renews on/)).toBeVisible();
  await press("Simulate expiry");
  await page.route("**/billing/local", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press("Subscribe monthly");
  await expect(page.getByText(/Renews on/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Simulate expiry" })).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});
