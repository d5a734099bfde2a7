import type { Page } from "@playwright/test";
import { createAccount, createTeam, newEmail, password } from "./support/api";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const passwordField = (page: Page) => page.getByLabel("Password", { exact: true });

/** Counts the presses that reach the page from now on. */
async function countTaps(page: Page) {
  let taps = 0;
  await page.exposeFunction("noteTap", () => (taps += 1));
  await page.addInitScript("addEventListener('pointerdown', () => noteTap(), true)");
  return () => taps;
}

test("a new team leads on to its invitations, and a newcomer follows the link in three taps", async ({
  page,
  open,
  owner,
  team,
  browser,
}) => {
  await open();
  await expect(button(page, "Add the first match")).toBeVisible();
  await button(page, "Add the roster").click();
  await expect(page).toHaveURL("/player/new");
  await page.goBack();
  await button(page, "Invite the others").click();
  await page.getByRole("radio", { name: "Can watch" }).click();
  await expect(page.getByText(team.viewerCode)).toBeVisible();
  await button(page, "QR code").click();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Copy link").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(new URL(team.links.viewer, page.url()).href);
  await team.addMatch();

  await using device = await browser.newContext();
  const guest = await device.newPage();
  const taps = await countTaps(guest);
  const logged: string[] = [];
  device.on("request", (request) =>
    logged.push(request.url().split("#")[0]!, request.headers().referer ?? ""),
  );
  await guest.goto(link);
  await expect(guest.getByRole("heading", { name: "Join Blue U10" })).toBeVisible();
  await guest.keyboard.type("Grandma");
  await field(guest, "Email").click();
  await guest.keyboard.type(newEmail());
  await passwordField(guest).click();
  await guest.keyboard.type(password);
  logged.push(guest.url().split("#")[0]!);
  await button(guest, "Create account and join").click();
  await expect(guest.getByText("Red FC")).toBeVisible();
  expect(taps()).toBe(3);
  expect([...logged, guest.url()].join()).not.toContain(link.split("#")[1]);
  expect((await owner.get(`/teams/${team.id}`)).members[1]).toMatchObject({
    displayName: "Grandma",
    role: "viewer",
  });
});

test("someone with an account signs in on the way, and then joins another team in one tap", async ({
  page,
  owner,
  team,
  request,
}) => {
  const parent = await createAccount(request, "Parent");
  const taps = await countTaps(page);
  await page.goto(team.links.member);
  await button(page, "I already have an account").click();
  await page.keyboard.type(parent.email);
  await passwordField(page).click();
  await page.keyboard.type(password);
  await button(page, "Sign in and join").click();
  await expect(button(page, "Add match")).toBeVisible();
  expect(taps()).toBe(3);

  const other = await createTeam(owner, { name: "Green U12" });
  await other.addMatch({ opponent: "Yellow SC" });
  await page.goto(other.links.member);
  await expect(page.getByRole("heading", { name: "Join Green U12" })).toBeVisible();
  await button(page, "Join").click();
  await expect(page.getByText("Yellow SC")).toBeVisible();
  expect(taps()).toBe(4);
});

test("a link that dies while its form is open, or before, says so and names no team", async ({
  page,
  owner,
  team,
}) => {
  await page.goto(team.links.member);
  await field(page, "Your name").fill("Parent");
  await field(page, "Email").fill(newEmail());
  await passwordField(page).fill(password);
  await expectAccessible(page);
  await owner.post(`/teams/${team.id}/regenerate-code`);
  await button(page, "Create account and join").click();
  await expect(page.getByText("This link no longer works")).toBeVisible();
  await page.reload();
  await expect(page.getByText("This link no longer works")).toBeVisible();
  await expect(page.getByText("Blue U10")).toHaveCount(0);
  await button(page, "Open the app").click();
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
});
