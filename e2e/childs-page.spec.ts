import type { Page } from "@playwright/test";
import { button } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const group = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
const reel = (page: Page) =>
  group(page, "Goals and highlights").getByRole("button", { name: /^(?!Watch).* vs / });
const myChild = (page: Page) => page.getByRole("checkbox", { name: "My child" });
const opened = (page: Page) => page.evaluate(() => window.opened);
const periods = [{ start: "starter" }, { start: "starter" }];
const film = "https://www.youtube.com/watch?v=abcdefghijk";

async function onWednesday(page: Page) {
  await page.clock.setFixedTime("2026-05-13T08:00:00Z");
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
}

/** A win on the day, with the players' rows and any moments, which a film shows from 1:40. */
function recorder(owner, team) {
  return async (day: string, fields: object, rows: object[], moments: object[] = []) => {
    const match = await team.addMatch({
      startsAt: `${day}T10:00:00Z`,
      goalsFor: 4,
      goalsAgainst: 1,
      ...fields,
    });
    await owner.put(`/matches/${match.id}/stats`, { rows: rows.map((row) => ({ periods, ...row })) });
    if (moments.length > 0)
      await owner.post(`/matches/${match.id}/videos`, { url: film, kickOffs: [{ period: 1, seconds: 100 }] });
    for (const moment of moments) {
      const tap = { matchId: match.id, phone: "coach", type: "goal", side: "for", period: 1, ...moment };
      await owner.post(`/teams/${team.id}/moments`, tap);
    }
    return match;
  };
}

test("a child's page has the season, matches, every goal once and milestones, also after a downgrade", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const record = recorder(owner, team);
  const { id: playerId } = await team.addPlayer({ number: 7 });
  const keeper = await team.addPlayer({ name: "Ren", number: 1, position: "GK" });
  await record("2026-03-01", { opponent: "Green SC" }, [{ playerId }]);
  for (let day = 10; day < 15; day += 1)
    await record(`2026-03-${day}`, { opponent: `Club ${day}` }, [{ playerId, goals: 1 }]);
  await record("2026-05-02", { opponent: "Kita", type: "practice" }, [{ playerId, goals: 2 }]);
  await record(
    "2026-05-10",
    {},
    [
      { playerId, goals: 3, assists: 1 },
      { playerId: keeper.id, goals: 1, blocks: 6 },
    ],
    [
      { playerId, minute: 4 },
      { playerId, minute: 12 },
      { playerId, minute: 8, type: "highlight", note: "Nutmeg" },
    ],
  );
  await onWednesday(page);
  await open(`/player/${playerId}`);

  await expect(group(page, "This season").getByRole("button", { name: "Goals: 5" })).toBeInViewport();
  await expect(group(page, "Career").getByRole("button", { name: "Goals: 10" })).toBeInViewport();
  await expect(button(page, /^Red FC/)).toHaveText(/May 10, 2026 · 40 min3 goals1 assistHat-trick/);
  await expect(reel(page)).toHaveText([
    /^12′ Goal/,
    /^8′ Nutmeg/,
    /^4′ Goal/,
    /^GoalMay 10/,
    /^2 goals.*Kita/,
    /Club 14/,
  ]);
  await expectAccessible(page);
  await button(group(page, "Goals and highlights"), "Show more").click();
  await expect(reel(page)).toHaveCount(10);

  await page.getByRole("radio", { name: "Practice" }).click();
  await expect(reel(page)).toHaveText([/Kita/]);
  await button(page, /^Season:/).click();
  await page.getByRole("radio", { name: "2025/26" }).click();
  await expect(page.getByText("No goals or highlights fit")).toBeVisible();
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await expect(reel(page)).toHaveCount(5);

  await team.expirePlan();
  await page.reload();
  await expect(page.getByText(/family plan/i).first()).toBeVisible();
  await page.getByRole("checkbox", { name: "On video" }).click();
  await expect(reel(page)).toHaveCount(3);
  await button(page, /^Watch 12′ Goal/).click();
  expect(await opened(page)).toEqual([`${film}&t=740s`]);

  await expect(button(page, /^(Hat-trick|First goal|First appearance)/)).toHaveText([
    /Red FC/,
    /Club 10/,
    /Green SC/,
  ]);
  await button(page, /^Hat-trick/).click();
  await expect(button(page, "7 Aoi Hat-trick")).toBeVisible();
  await button(page, "1 Ren First goal First appearance").click();
  await expect(button(page, "Figure: Blocks")).toBeVisible();
  await expect(button(page, "Blocks, Career, Total: 6")).toBeVisible();
});

test("a viewer's children come first, two taps from a goal, offline too, and the coach sees nothing", async ({
  page: coach,
  owner,
  team,
  open,
  openAsMember,
}) => {
  await team.buyPlan();
  const record = recorder(owner, team);
  await team.addPlayer({ name: "Ben", number: 2 });
  const { id: playerId } = await team.addPlayer({ number: 7 });
  await team.addPlayer({ name: "Maximilian Featherstonehaugh-Okonkwo", number: 11 });
  const league = { competition: "City League", homeOrAway: "home" };
  for (const day of ["02", "03", "09", "10"])
    await record(
      `2026-05-${day}`,
      { opponent: `Club ${day}`, ...league },
      [{ playerId, goals: 1 }],
      [{ playerId, minute: 4 }],
    );
  const venueId = (await team.addVenue()).id;
  await team.addMatch({ opponent: "Nishi", startsAt: "2026-05-16T09:30:00Z", venueId, ...league });
  const { page, account } = await openAsMember("/", team.viewerCode);
  await onWednesday(page);
  await page.goto("/players");
  const marked = async () => (await account.get(`/account/teams/${team.id}/children`)).playerIds;

  await button(page, /Aoi/).click();
  await expect(myChild(page)).toBeVisible();
  await page.context().setOffline(true);
  await myChild(page).click();
  await expect(myChild(page)).toBeChecked();
  await page.goBack();
  await expect(button(page, /Forward/)).toHaveText([/Aoi/, /Ben/, /Maximilian/]);
  await page.context().setOffline(false);
  await expect.poll(marked).toEqual([playerId]);
  await page.goto("/");
  await expect(button(page, /Aoi 4 goals this season/)).toBeVisible();
  await page.goto("/players");
  await button(page, /Maximilian/).click();
  await myChild(page).click();
  await expect.poll(marked).toHaveLength(2);
  await page.goto("/players");
  await expect(button(page, /Forward/)).toHaveText([/Aoi/, /Maximilian/, /Ben/]);

  await page.goto("/");
  const aoi = button(page, /Aoi 4 goals$/);
  await expect(aoi).toBeVisible();
  await expect(button(page, /Maximilian/)).toBeInViewport({ ratio: 0.99 });
  const tabBar = await page.getByRole("tablist").boundingBox();
  const fourth = await button(page, /^Club 02/).boundingBox();
  expect(fourth.y + fourth.height).toBeLessThanOrEqual(tabBar.y);
  await expect(button(page, /Nishi/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await aoi.click();
  const latest = button(page, /^Watch Latest on video/);
  await expect(latest).toBeInViewport({ ratio: 1 });
  await latest.click();
  expect(await opened(page)).toEqual([`${film}&t=260s`]);

  await myChild(page).click();
  await expect.poll(marked).toHaveLength(1);
  await open("/players");
  await expect(button(coach, /Forward/)).toHaveText([/Ben/, /Aoi/, /Maximilian/]);
});
