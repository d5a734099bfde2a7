import { button } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const on = (day, fields) => ({ startsAt: `${day}T10:00:00.000Z`, ...fields });
const score = (goalsFor, goalsAgainst) => ({ goalsFor, goalsAgainst });
const cup = { competition: "City Cup" };

async function expectSheet(page, opener, title, count) {
  await opener.click();
  const sheet = page.getByRole("dialog", { name: title, exact: true });
  await expect(sheet.getByText(count, { exact: true })).toBeVisible();
  await button(page, "Close").click();
  await expect(sheet).toBeHidden();
}

test("a coach reviews the seasons, the cup and the away record, and finds the filter kept", async ({
  page,
  team,
  open,
}) => {
  for (const match of [
    on("2025-01-11", { competition: "League", homeOrAway: "home", ...score(1, 1) }),
    on("2026-01-10", { ...cup, homeOrAway: "home", ...score(3, 0) }),
    on("2026-01-17", { ...cup, homeOrAway: "away", status: "walkoverWin" }),
    on("2026-01-24", { ...cup, homeOrAway: "away", status: "cancelled" }),
    on("2026-02-07", { ...cup, round: "Final", placing: "Runners-up", ...score(1, 2) }),
  ])
    await team.addMatch(match);
  await open("/stats");

  await expect(button(page, "Played: 4")).toBeVisible();
  await expect(button(page, "Clean sheets: 1")).toBeVisible();
  await expect(page.getByText("without a result")).toBeHidden();
  await expect(button(page, /^W W\/O, Walkover win/)).toBeVisible();
  const sides = page.getByRole("table", { name: "Home and away" }).getByRole("row");
  await expect(sides.nth(1).getByRole("cell")).toHaveText(["Home", "2", "1", "1", "0", "50.0%", "+3"]);
  await expect(sides.nth(2).getByRole("cell")).toHaveText(["Away", "1", "1", "0", "0", "100.0%", "0"]);
  await expectAccessible(page);

  await expectSheet(page, button(page, "Win rate: 50.0%"), "Win rate", "4 matches");
  await expectSheet(page, button(page, "Goal difference: +2"), "Goal difference", "3 matches");
  await expectSheet(page, button(page, "2024/25: Wins 0, Draws 1, Losses 0"), "2024/25", "1 match");
  const cupLine = button(page, "City Cup Runners-up 2025/26 Won 2, drew 0, lost 1");
  await expectSheet(page, cupLine, "City Cup · 2025/26", "3 matches");
  await expectSheet(page, button(page, /^Postponed or cancelled/), "Postponed or cancelled", "1 match");

  await button(page, "Competition: All competitions").click();
  await radio(page, "City Cup").click();
  await expectSheet(page, button(page, "January: Wins 2, Draws 0, Losses 0"), "January", "2 matches");
  await page.reload();
  await expect(button(page, "Competition: City Cup")).toBeVisible();
  await expect(button(page, "Played: 3")).toBeVisible();
});

async function addGoals(owner, team, player, fields, goals) {
  const match = await team.addMatch({ ...score(goals, 0), ...fields });
  const periods = [{ start: "starter" }, { start: "none" }];
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, goals, periods }] });
}

test("the Players list has this season's figures, and Stats has all seasons and their leaders", async ({
  page,
  owner,
  team,
  open,
}) => {
  const aoi = await team.addPlayer({ number: 7 });
  const ben = await team.addPlayer({ name: "Ben", number: 9 });
  await open("/players");
  await expect(button(page, "7 Aoi Forward")).toBeVisible();

  await team.buyPlan();
  await addGoals(owner, team, aoi, { startsAt: new Date().toISOString() }, 2);
  await addGoals(owner, team, ben, on("2020-05-01"), 2);
  await expect(button(page, "7 Aoi Forward 1 Apps 2 Goals 20 Min")).toBeVisible();
  await expect(button(page, "9 Ben Forward 0 Apps 0 Goals 0 Min")).toBeVisible();

  await page.getByRole("tab", { name: "Stats" }).click();
  await radio(page, "Players").click();
  await expect(page.getByRole("group", { name: "Most goals: 2, Aoi, Ben" })).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole("table", { name: "Player totals" })).toBeInViewport();
});

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" });

  test("seasons, headings and time zones are Japanese", async ({ page, owner, team }) => {
    await team.buyPlan();
    await addGoals(owner, team, await team.addPlayer(), {}, 1);
    await page.goto("/api/health");
    await page.evaluate(
      (session) => localStorage.setItem("session", session),
      JSON.stringify({ token: owner.token, user: owner.user }),
    );
    await page.goto("/teams");
    await page.getByRole("button", { name: team.name }).click();

    await page.getByRole("tab", { name: "成績" }).click();
    await radio(page, "個人").click();
    await button(page, /^年度:/).click();
    await radio(page, "2026年度").click();
    await expect(page.getByRole("columnheader")).toHaveText([
      "選手",
      "出場",
      "先発",
      "得点",
      "アシスト",
      "ブロック",
      "時間",
    ]);

    await page.getByRole("tab", { name: "チーム" }).click();
    await button(page, "チームの設定").click();
    await button(page, /^タイムゾーン/).click();
    await page.getByRole("searchbox").fill("東京");
    await expect(page.getByRole("radiogroup", { name: "タイムゾーン" }).getByRole("radio")).toHaveText([
      "東京（日本標準時） Asia/Tokyo",
    ]);
  });
});
