import type { Page } from "@playwright/test";
import { createAccount, createTeam, newEmail, password } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const bar = (page: Page) => page.getByRole("region", { name: "Sync" });

async function saveMatch(page: Page, opponent: string) {
  await button(page, "Add match").click();
  await page.getByRole("textbox", { name: "Opponent" }).fill(opponent);
  await button(page, "Save").click();
}

/** The server does what the next such call asks, and the page never hears. */
function loseAnswer(page: Page, path: string) {
  return page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test("saving goes on after the browser closes its databases, and a cleared or full one says so", async ({
  page,
  open,
  owner,
  team,
}) => {
  await page.addInitScript(() => {
    const opened: IDBDatabase[] = [];
    const plain = indexedDB.open.bind(indexedDB);
    indexedDB.open = (...args) => {
      const request = plain(...args);
      request.addEventListener("success", () => opened.push(request.result));
      return request;
    };
    addEventListener("pocketed", () => opened.forEach((database) => database.close()));
  });
  const pocket = () => page.evaluate(() => dispatchEvent(new Event("pocketed")));
  const stored = (path: string) => () => owner.get(`/teams/${team.id}/${path}`);
  await team.buyPlan();
  await open();
  await pocket();
  await saveMatch(page, "Green FC");
  for (const count of [1, 2]) {
    await choosePhotos(page, 1);
    await expect.poll(stored("photos")).toHaveLength(count);
    await pocket();
  }

  await page.route("**/api/teams/*/writes", (route) => route.abort());
  await button(page, "Back").click();
  await saveMatch(page, "Grey FC");
  await expect(bar(page)).toContainText("1 waiting");
  const browser = await page.context().newCDPSession(page);
  await browser.send("Storage.clearDataForOrigin", {
    origin: new URL(page.url()).origin,
    storageTypes: "indexeddb",
  });
  await expect(bar(page)).toContainText("storage was cleared");
  await button(page, "Got it").click();
  await page.goto("/");
  await expect(page.getByRole("button", { name: /Grey FC.*Waiting/ })).toBeVisible();
  await page.unrouteAll();
  await expect.poll(stored("matches")).toHaveLength(2);

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("No room", "QuotaExceededError");
    };
  });
  await saveMatch(page, "Black FC");
  await expect(bar(page)).toContainText("storage is full");
  await expect(page.getByRole("textbox", { name: "Opponent" })).toHaveValue("Black FC");
});

test("an edit held up by the server says why, is marked from another team, and its loss is told", async ({
  page,
  open,
  owner,
  team,
}) => {
  await createTeam(owner, { name: "Blue U12" });
  await open();
  const full = { error: { code: "storage_full", message: "The server's disk is full" } };
  await page.route("**/api/teams/*/writes", (route) => route.fulfill({ status: 507, json: full }));
  await saveMatch(page, "Green FC");
  await button(page, /^1 waiting · The server's disk is full/).click();
  await expect(page.getByText("Match added · Green FC")).toBeVisible();

  await page.goto("/teams");
  await expect(page.getByRole("button", { name: /Blue U10.*Waiting/ })).toBeVisible();
  await page.getByRole("button", { name: /Blue U12/ }).click();
  await button(page, "Blue U10: 1 waiting to be sent").click();
  await expect(page.getByRole("button", { name: /Blue U10.*Unsent edits: 1/ })).toBeVisible();
  await expect(page.getByText("Everything is saved")).toBeHidden();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Blue U10.*Unsent edits: 1/ }).click();
  await expect(page.getByText("Match added · Green FC")).toBeVisible();

  await page.goto("/teams");
  await page.getByRole("button", { name: /Blue U12/ }).click();
  await owner.delete(`/teams/${team.id}`);
  await expect(bar(page)).toContainText(/Blue U10 was deleted.*1 unsent edit/);
  await button(page, "Got it").click();
  await expect(bar(page)).toBeHidden();
});

test("a photo refused for the limit shows in Sync, where Retry opens the Paywall", async ({
  page,
  open,
  team,
}) => {
  await team.buyPlan();
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await page.route("**/api/matches/*/photos", (route) => route.abort());
  await choosePhotos(page, 2);
  await expect(bar(page)).toContainText("2 waiting");
  await team.expirePlan();
  await page.unrouteAll();
  await button(page, "1 not saved. Tap to fix.").click();
  await expect(page.getByRole("img", { name: "Photo", exact: true })).toBeVisible();
  await button(page, "Retry").click();
  await expect(page).toHaveURL(/\/paywall\?limit=photos/);
});

test("a member's sheet closes when they leave", async ({ page, open, team, request }) => {
  const member = await createAccount(request, "Parent");
  await member.post("/teams/join", { code: team.shareCode });
  await open("/team");
  await page.getByRole("button", { name: "Parent" }).click();
  await expect(page.getByRole("dialog", { name: "Parent" })).toBeVisible();
  await member.delete(`/teams/${team.id}/members/${member.user.id}`);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("with the answer lost, making an account, changing its password and deleting it end as done", async ({
  page,
}) => {
  await page.goto("/register");
  await page.getByLabel("Your name").fill("Coach");
  await page.getByRole("textbox", { name: "Email" }).fill(newEmail());
  await page.getByLabel("Password", { exact: true }).fill(password);
  await loseAnswer(page, "/auth/register");
  await page.keyboard.press("Enter");
  await button(page, "Retry").click();

  await button(page, "Account").click();
  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill(password);
  await page.getByLabel("New password").fill("another long password");
  await loseAnswer(page, "/account/password");
  await page.keyboard.press("Enter");
  await button(page, "Retry").click();
  await expect(page.getByText("Password changed")).toBeVisible();

  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await loseAnswer(page, "/account");
  await button(page, "Delete").click();
  await expect(page.getByText("Your account was deleted.")).toBeVisible();
});
