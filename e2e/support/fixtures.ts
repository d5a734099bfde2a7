import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";
import { type Account, createAccount, createTeam, type Team } from "./api";
import { findOnOpenScreen } from "./open-screen";

export { expect };
export { expectAccessible } from "./looks";
/** @public Called for a while from whichever test shows the screen being worked on. */
export { saveScreenshots } from "./looks";

/** Opens the app signed in, with the team selected and synced, and then goes to `path`. */
async function openApp(page: Page, account: Account, team: Team, path = "/") {
  await page.goto("/api/health");
  await page.evaluate((session) => localStorage.setItem("session", JSON.stringify(session)), {
    token: account.token,
    user: account.user,
  });
  await page.goto("/teams");
  await page.getByRole("button", { name: team.name }).click();
  await expect(page.getByRole("tab", { name: "Matches" })).toBeVisible();
  if (path !== "/") await page.goto(path);
}

interface Fixtures {
  owner: Account;
  /** "Blue U10", on the free plan, in UTC, with seasons from April. */
  team: Team;
  /** Opens the app as the owner. */
  open: (path?: string) => Promise<void>;
  /** Joins a new account to the team, by the members' code unless another is given, and opens the app on its own device. */
  openAsMember: (path?: string, code?: string) => Promise<{ page: Page; account: Account }>;
  noCrashes: void;
}

export const test = base.extend<Fixtures>({
  async page({ page }, provide) {
    findOnOpenScreen(page);
    await provide(page);
  },
  owner: async ({ request }, provide) => provide(await createAccount(request, "Coach")),
  team: async ({ owner }, provide) => provide(await createTeam(owner)),
  open: ({ page, owner, team }, provide) => provide((path) => openApp(page, owner, team, path)),

  async openAsMember({ browser, request, team }, provide) {
    const devices: BrowserContext[] = [];
    await provide(async (path, code = team.shareCode) => {
      const account = await createAccount(request, "Parent");
      await account.post("/teams/join", { code });
      const device = await browser.newContext();
      devices.push(device);
      const page = await device.newPage();
      await openApp(page, account, team, path);
      return { page, account };
    });
    await Promise.all(devices.map((device) => device.close()));
  },

  noCrashes: [
    async ({ context }, provide) => {
      const crashes: string[] = [];
      context.on("weberror", (crash) => crashes.push(String(crash.error().stack)));
      await provide();
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],
});
