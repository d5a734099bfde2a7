import type { Page } from "@playwright/test";
import { joinSchema } from "@ysr/rules";
import { createAccount } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test("check 1: a new account creates a team, has no matches, and finds the share code", async ({
  page,
  owner,
}) => {
  await page.goto("/");
  await page.getByLabel("Email").fill(owner.email);
  await page.getByLabel("Password", { exact: true }).fill(owner.password);
  await press(page, "Sign in");
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
  await press(page, "Create team");
  await page.getByLabel("Team name").fill("Blue U10");
  await press(page, "Create");
  await expect(page.getByText("No matches yet")).toBeVisible();

  await page.getByRole("tab", { name: "Team" }).click();
  const [{ shareCode, shareSecret }] = await owner.get("/teams");
  await expect(page.getByText(shareCode)).toBeVisible();
  await expectAccessible(page);
  await press(page, "Copy code");
  await expect.poll(() => clipboard(page)).toBe(shareCode);
  await press(page, "Share link");
  await expect.poll(() => clipboard(page)).toMatch(new RegExp(`^Join Blue U10.* ${shareCode}$`, "s"));
  expect(joinSchema.parse({ code: await clipboard(page) }).code).toBe(shareSecret);
});

test("the owner edits the team, removes a member, renews the code and deletes the team", async ({
  page,
  open,
  owner,
  team,
  request,
}) => {
  const member = await createAccount(request, "Parent");
  await member.post("/teams/join", { code: team.shareCode });
  await open("/team");
  await press(page, "Team settings");
  await page.getByLabel("Team name").fill("Blue U11");
  await press(page, "Season start month: April");
  await page.getByRole("radio", { name: "January" }).click();
  await expect(page.getByText("regrouped into the new seasons")).toBeVisible();
  await press(page, "Time zone: UTC");
  await page.getByRole("searchbox").fill(" new york ");
  const zones = page.getByRole("dialog").getByRole("radio");
  await expect(zones).toHaveText(["America/New York"]);
  await zones.click();
  await expect(page.getByText("kick-off time in the new zone")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.getByRole("button", { name: "Parent" }).click();
  await press(page, "Remove from team");
  await press(page, "Remove");
  await expect(
    page.getByText("Parent was removed. Both invitations have a new code and link."),
  ).toBeVisible();
  await expect(page.getByText(team.shareCode)).toHaveCount(0);
  const saved = await owner.get(`/teams/${team.id}`);
  expect(saved).toMatchObject({ name: "Blue U11", seasonStartMonth: 1, timeZone: "America/New_York" });
  expect(saved.members).toHaveLength(1);
  await expect(page.getByText(saved.shareCode)).toBeVisible();
  await press(page, "Regenerate code");
  await press(page, "Make new code");
  await expect(page.getByText(saved.shareCode)).toHaveCount(0);

  await press(page, "Delete team");
  await press(page, "Delete for everyone");
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
  expect(await owner.get("/teams")).toEqual([]);
});

test("an owner who hands the team over loses the owner's actions, and can leave", async ({
  page,
  open,
  openAsMember,
  context,
}) => {
  const heir = await openAsMember("/team");
  await expect(heir.page.getByRole("button", { name: "Leave team" })).toBeVisible();
  await expect(heir.page.getByRole("button", { name: /Regenerate code|Delete team|Coach/ })).toHaveCount(0);
  await open("/team");
  await page.getByRole("button", { name: "Parent" }).click();
  await press(page, "Make owner");
  await press(page, "Hand over");
  await expect(heir.page.getByRole("button", { name: "Regenerate code" })).toBeVisible();

  await context.setOffline(true);
  await press(page, "Leave team");
  await press(page, "Leave");
  await expect(page.getByText("Cannot reach the server")).toBeVisible();
  await context.setOffline(false);
  await press(page, "Leave team");
  await press(page, "Leave");
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
  await expect(heir.page.getByText("Coach")).toHaveCount(0);
});

test("a venue is added, opened in the map, edited and deleted, and its match stays", async ({
  page,
  open,
  owner,
  team,
}) => {
  await page.addInitScript("window.open = (url) => { window.opened = url; }");
  await open("/team");
  await press(page, "Add venue");
  await page.getByLabel("Venue name").fill("Riverside");
  await page.getByLabel("Latitude").fill("３５.５");
  await press(page, "Save venue");
  await expect(page.getByText("Enter both coordinates, or neither")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Longitude").fill("-0.25");
  await press(page, "Save venue");
  await press(page, "Open in map: Riverside");
  expect(await page.evaluate("window.opened")).toMatch(/query=35.5%2C-0.25$/);

  await page.getByRole("button", { name: /^Riverside/ }).click();
  await page.getByLabel("Address").fill("1 River Road");
  await press(page, "Save venue");
  const venues = () => owner.get(`/teams/${team.id}/venues`);
  await expect.poll(venues).toMatchObject([{ name: "Riverside", address: "1 River Road", lat: 35.5 }]);
  const match = await team.addMatch({ venueId: (await venues())[0].id });

  await page.getByRole("button", { name: "1 River Road" }).click();
  await press(page, "Delete venue");
  await press(page, "Delete");
  await expect(page.getByText("No venues yet")).toBeVisible();
  await expect
    .poll(() => owner.get(`/teams/${team.id}/matches/${match.id}`))
    .toMatchObject({ venueId: null });
});
