import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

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
  await expect(page.getByLabel("Venue name")).toBeHidden();
  await button(page, "Subscribe monthly").click();
  await button(page, "Done").click();
  await expect(page.getByRole("textbox", { name: /name/i })).toHaveValue("Hilltop");
  await button(page, "Save venue").click();
  await expect.poll(() => owner.get(`/teams/${team.id}/venues`)).toHaveLength(6);
});

test("Restore purchases brings back a plan that this device has not heard of", async ({
  page,
  open,
  team,
}) => {
  await page.routeWebSocket(/events$/, (socket) => socket.close());
  await open();
  let hasAsked = false;
  await page.route("**/changes?*", (route) => (hasAsked ? route.continue() : route.abort()));
  await page.route("**/billing/local", (route) => {
    hasAsked = route.request().postDataJSON().action === "restore";
    return route.continue();
  });
  await page.goto("/paywall");
  await expect(button(page, /^Offline/)).toBeVisible();
  await team.buyPlan();
  await button(page, "Restore purchases").click();
  await expect(page.getByText("Your team has the family plan")).toBeVisible();
  await expect(page.getByText(/Renews on/)).toBeVisible();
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

test("a 51st match in a season and a 21st player open the Paywall, and keep what was typed", async ({
  page,
  open,
  team,
}) => {
  const startsAt = new Date().toISOString();
  for (let count = 0; count < 50; count++) await team.addMatch({ startsAt });
  for (let count = 0; count < 20; count++) await team.addPlayer({ name: `Player ${count}` });
  await open();
  for (const [path, label, limit] of [
    ["/match/new", "Opponent", "50 matches a season"],
    ["/player/new", "Name", "20 players"],
  ]) {
    await page.goto(path);
    const field = page.getByRole("textbox", { name: label, exact: true });
    await field.fill("One too many");
    await button(page, /^Save$/).click();
    await expect(page.getByText(`The free plan holds ${limit}.`)).toBeVisible();
    await button(page, "Back").click();
    await expect(field).toHaveValue("One too many");
  }
});

test("after a downgrade, twenty photos and the stats are still there, and read-only", async ({
  page,
  open,
  owner,
  team,
}) => {
  test.slow();
  await team.buyPlan();
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  const player = await team.addPlayer();
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, goals: 1 }] });
  await open(`/match/${match.id}`);
  await choosePhotos(page, 20);
  const photos = () => owner.get(`/matches/${match.id}/photos`);
  await expect.poll(photos, { timeout: 90_000 }).toHaveLength(20);
  await expect(button(page, "Edit stats")).toBeVisible();

  await team.expirePlan();
  await expect(button(page, "Edit stats")).toBeHidden();
  await expect(button(page, "Photo 1 of 20")).toBeVisible();
  await expect(page.getByRole("table").getByText("Aoi")).toBeVisible();
  expect(await photos()).toHaveLength(20);
});
