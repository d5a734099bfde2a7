import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name });

test("a failed payment changes nothing, and a trial removes the banner until it expires", async ({
  page,
  open,
}) => {
  await open();
  const banner = button(page, /Player stats and more photos/);
  await banner.click();
  await button(page, "Restore purchases").click();
  await expect(page.getByText("No active purchase was found")).toBeVisible();
  await button(page, "Simulate a failed payment").click();
  await expect(page.getByText("Your plan has not changed.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Start 7-day free trial").click();
  await expect(page.getByText(/Free trial until/)).toBeVisible();
  await button(page, "Done").click();
  await expect(page.getByText("No matches yet")).toBeVisible();
  await expect(banner).toBeHidden();

  await page.getByRole("tab", { name: "Team" }).click();
  await button(page, /Family plan/).click();
  await button(page, "Simulate cancelling").click();
  await expect(page.getByText(/Ends on/).filter({ visible: true })).toBeVisible();
  await button(page, "Simulate expiry").click();
  await expect(button(page, "Subscribe monthly")).toBeVisible();
});

test("a sixth venue opens the Paywall, and the form keeps what was typed", async ({
  page,
  open,
  team,
  owner,
}) => {
  for (const name of "ABCDE") await team.addVenue({ name });
  await open("/team");
  await button(page, "Add venue").click();
  await page.getByRole("textbox", { name: /name/i }).fill("Hilltop");
  await button(page, "Save venue").click();
  await expect(page.getByText("The free plan holds 5 venues.")).toBeVisible();
  await button(page, "Subscribe monthly").click();
  await button(page, "Done").click();
  await expect(page.getByRole("textbox", { name: /name/i })).toHaveValue("Hilltop");
  await button(page, "Save venue").click();
  await expect.poll(() => owner.get(`/teams/${team.id}/venues`)).toHaveLength(6);
});

test("a member is told to ask the owner", async ({ openAsMember }) => {
  const { page } = await openAsMember("/paywall?limit=photos");
  await expect(page.getByText("Ask the owner, Coach,")).toBeVisible();
  await expect(button(page, "Subscribe monthly")).toBeHidden();
});

test("without test billing, purchases are unavailable", async ({ page, open }) => {
  await open();
  await page.route("**/api/health", (route) => route.fulfill({ json: { status: "ok", billing: "stores" } }));
  await page.goto("/paywall");
  await expect(page.getByText("Purchases are unavailable here.")).toBeVisible();
});
