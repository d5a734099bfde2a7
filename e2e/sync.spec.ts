import type { Page } from "@playwright/test";
import { createAccount, password } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const card = (page: Page, opponent: string) =>
  page.getByRole("button", { name: new RegExp(`${opponent}.*\\d`) });

async function logMatch(page: Page, opponent: string) {
  await button(page, "Add match").click();
  await page.getByRole("textbox", { name: "Opponent" }).fill(opponent);
  await button(page, "Increase Our goals").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
}

async function rename(page: Page, opponent: string) {
  await button(page, "Edit match").click();
  await page.getByRole("textbox", { name: "Opponent" }).fill(opponent);
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
}

/** Once the service worker is active, the device has every screen. */
async function loseSignal(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: /^Offline/ })).toBeVisible();
}

async function signIn(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Sign in").click();
}

for (const socket of ["open", "blocked"]) {
  test(`check 2: a second account's match shows on the first device, with the socket ${socket}`, async ({
    page,
    open,
    openAsMember,
  }) => {
    if (socket === "blocked") await page.routeWebSocket(/events$/, (route) => route.close());
    await open();
    const member = await openAsMember();
    await logMatch(member.page, "Green FC");
    await card(page, "Green FC").click();
    await expect(page.getByText(/Last edited by Parent/)).toBeVisible();
  });
}

test("after a 401 the edit waits for its own account, and another account gets none of it", async ({
  page,
  open,
  owner,
  team,
  request,
}) => {
  const other = await createAccount(request, "Other");
  await other.post("/teams/join", { code: team.shareCode });
  const stored = () => other.get(`/teams/${team.id}/matches`);
  await open();
  await page.route("**/api/teams/*/writes", (route) => route.abort());
  await logMatch(page, "Green FC");
  await owner.post("/auth/logout");
  await expect(button(page, "Sign in")).toBeVisible();
  await page.unrouteAll();

  await signIn(page, other.email);
  await page.getByRole("button", { name: team.name }).click();
  await expect(page.getByText("No matches yet")).toBeVisible();
  await page.getByRole("tab", { name: "Team" }).click();
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await stored()).toEqual([]);

  await signIn(page, owner.email);
  await expect.poll(stored).toMatchObject([{ opponent: "Green FC", createdBy: owner.user.id }]);
});

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("check 11: a memo edited offline reaches another member", async ({
    page,
    open,
    openAsMember,
    team,
  }) => {
    const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
    await open();
    const member = await openAsMember(`/match/${match.id}`);
    await loseSignal(page);
    await card(page, "Red FC").click();
    await page.getByRole("button", { name: /memo/i }).click();
    await page.getByRole("textbox", { name: /memo/i }).fill("Great pressing");
    await page.getByRole("button", { name: /^Save/ }).click();
    await expect(page.getByText("Offline · 1 waiting to be sent")).toBeVisible();
    await page.context().setOffline(false);
    await expect(member.page.getByText("Great pressing")).toBeVisible();
  });

  test("edits made in two tabs survive a reload, and each arrives once", async ({
    page,
    context,
    open,
    owner,
    team,
  }) => {
    await open();
    await loseSignal(page);
    const second = await context.newPage();
    await second.goto("/");
    await logMatch(second, "Green FC");
    await logMatch(page, "White FC");
    await page.goto("/");
    for (const opponent of ["Green FC", "White FC"])
      await expect(card(page, opponent)).toContainText("Waiting");
    await context.setOffline(false);
    await expect(page.getByText("Waiting")).toHaveCount(0);
    expect(await owner.get(`/teams/${team.id}/matches`)).toHaveLength(2);
  });

  test("the second saver is told who changed the match and what was replaced", async ({
    page,
    open,
    owner,
    team,
    request,
  }) => {
    const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
    const path = `/teams/${team.id}/matches/${match.id}`;
    const parent = await createAccount(request, "Parent");
    await parent.post("/teams/join", { code: team.shareCode });
    await open();
    await loseSignal(page);
    await card(page, "Red FC").click();
    await rename(page, "Red United");
    await parent.patch(path, { updatedAt: match.updatedAt, opponent: "Red Stars", goalsFor: 3 });
    await page.context().setOffline(false);

    const notice = page.getByRole("region", { name: "Sync" });
    await expect(notice).toContainText("Match changed");
    await expect(notice).toContainText("Parent also edited “Red FC”");
    await expect(notice).toContainText("Opponent: your edit replaced “Red Stars”");
    await expect(notice).toContainText("Result: Won 3–0");
    expect(await owner.get(path)).toMatchObject({ opponent: "Red United", goalsFor: 3 });
    await expectAccessible(page);
    await button(page, "Got it").click();
    await expect(notice).toHaveCount(0);
  });

  test("an edit to a match that was deleted can restore it", async ({ page, open, owner, team }) => {
    const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
    await open();
    await loseSignal(page);
    await card(page, "Red FC").click();
    await rename(page, "Red United");
    await owner.delete(`/teams/${team.id}/matches/${match.id}`);
    await page.context().setOffline(false);

    await button(page, "1 not saved. Tap to fix.").click();
    await expect(page.getByText("Someone deleted this before your edit arrived.")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Restore with my edit").click();
    await expect
      .poll(() => owner.get(`/teams/${team.id}/matches`))
      .toMatchObject([{ id: match.id, opponent: "Red United", goalsFor: 1 }]);
  });
});

test("a change that arrives while the form is open does not disturb the typing", async ({
  page,
  open,
  owner,
  team,
}) => {
  const match = await team.addMatch();
  const path = `/teams/${team.id}/matches/${match.id}`;
  const sockets: string[] = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => sockets.push(String(payload))),
  );
  await open(`/match/${match.id}/edit`);
  const opponent = page.getByRole("textbox", { name: "Opponent" });
  await opponent.fill("Red Uni");
  await expect.poll(() => sockets.at(-1)).toContain("ready");
  await owner.patch(path, { updatedAt: match.updatedAt, goalsFor: 2, goalsAgainst: 0 });
  await expect.poll(() => sockets.join()).toContain("match.updated");
  await page.keyboard.type("ted");
  await expect(opponent).toHaveValue("Red United");
  await button(page, "Save").click();
  await expect.poll(() => owner.get(path)).toMatchObject({ opponent: "Red United", goalsFor: 2 });
});

test.describe("Fix on a refused edit", () => {
  const lateSub = [{ start: "sub", onMin: 18 }, { start: "starter" }];

  /** The other member's write arrives first, while this device's waits. */
  async function refuseThenFix(page: Page, theirWrite: () => Promise<unknown>) {
    await page.route("**/api/teams/*/writes", (route) => theirWrite().then(() => route.continue()), {
      times: 1,
    });
    await button(page, "Save").click();
    await expect(button(page, "Edit match")).toBeVisible();
    await button(page, "1 not saved. Tap to fix.").click();
    await button(page, "Fix").click();
    await button(page, "Save").click();
  }

  test("confirms cuts to minutes that were entered meanwhile", async ({ page, open, owner, team }) => {
    await team.buyPlan();
    const [match, player] = [await team.addMatch(), await team.addPlayer()];
    const path = `/teams/${team.id}/matches/${match.id}`;
    await open(`/match/${match.id}/edit`);
    await button(page, "Increase Our goals").click();
    await page.getByRole("textbox", { name: "Minutes per period" }).fill("15");
    await refuseThenFix(page, () =>
      owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, periods: lateSub }] }),
    );
    await expect(page.getByRole("dialog")).toContainText(/Aoi.*22 min played becomes 15/);
    await button(page, "Remove and save").click();
    await expect.poll(() => owner.get(path)).toMatchObject({ goalsFor: 1, periodMinutes: 15 });
  });

  test("saves a player's row as it fits the match now", async ({ page, open, owner, team }) => {
    await team.buyPlan();
    await team.addPlayer();
    const { id, updatedAt } = await team.addMatch();
    await open(`/match/${id}/stats`);
    await page.getByRole("checkbox", { name: "Aoi" }).click();
    await button(page, /^Aoi.*min/).click();
    await button(page, "Increase Goals").click();
    await refuseThenFix(page, () =>
      owner.patch(`/teams/${team.id}/matches/${id}`, { updatedAt, format: "single" }),
    );
    await expect
      .poll(() => owner.get(`/matches/${id}/stats`))
      .toMatchObject([{ goals: 1, minutesPlayed: 20 }]);
  });
});
