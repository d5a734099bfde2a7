import type { Locator, Page } from "@playwright/test";
import type { Team } from "./support/api";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const MINUTE = 60_000;
const names =
  "Aoi,Ben Carter,Ben Okafor,Maximiliana Featherstonehaugh,長谷川 虎之介,Finn,Gia,Hugo,Isla,Jude,佐藤 陽翔,Leo,Mia,Noah,Olivia,Pia".split(
    ",",
  );
const starters = ["Aoi", "Ben C", "Ben O", "Maximiliana", "長谷川", "Finn", "Gia"];

const child = (page: Page, name: string) => page.getByRole("checkbox", { name });
const group = (page: Page, name: string) => page.getByRole("group", { name }).getByRole("checkbox");
const score = (page: Page) => page.getByRole("status", { name: "Score" });
const today = (team: Team, fields = {}) => team.addMatch({ startsAt: new Date().toISOString(), ...fields });

async function addSquad(team: Team) {
  await team.buyPlan();
  const ids: Record<string, string> = {};
  for (const [index, name] of names.entries())
    ids[name] = (await team.addPlayer({ name, number: index + 1 })).id;
  return ids;
}

/** With no signal the server's clock cannot correct the test's. */
async function loseSignal(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: /^Offline/ })).toBeVisible();
}

/** Lets time pass, and then taps these in turn: each list is all that one action costs. */
async function after(page: Page, minutes: number, ...taps: (string | Locator)[]) {
  await page.clock.fastForward(Math.max(500, minutes * MINUTE));
  for (const tap of taps) await (typeof tap === "string" ? button(page, tap) : tap).tap();
}

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("each action takes its few taps, and a squad of 16 fits the smallest phone", async ({
    page,
    team,
    open,
  }) => {
    await addSquad(team);
    const match = await today(team);
    await page.clock.install();
    await open(`/match/${match.id}`);
    await loseSignal(page);
    await button(page, "Kick off").tap();
    for (const name of starters) await child(page, name).tap();
    await after(page, 0, "Kick off");

    await after(page, 2, "Their goal");
    await expect(score(page)).toContainText("0–1");
    await after(page, 1, "Our goal");
    await expect(score(page)).toContainText("1–1");
    await after(page, 1, "Our goal", child(page, "Aoi"), child(page, "Finn"));
    await expect(button(page, /^Undo/)).toContainText("Our goal · Aoi · 5′");
    await after(page, 0, button(page, /^Undo/));
    await expect(score(page)).toContainText("1–1");
    await after(page, 0, "Redo");
    await expect(score(page)).toContainText("2–1");

    await after(page, 1, child(page, "Gia"), child(page, "Hugo"));
    await expect(group(page, "On the pitch").last()).toContainText("Hugo");
    await expect(group(page, "Bench").first()).toContainText("Gia");
    await after(page, 0.1);
    await expect(group(page, "Bench").last()).toHaveText(/5′Gia/);
    await after(page, 3, ...["Aoi", "Isla", "Jude", "Ben C", "Finn", "Leo"].map((name) => child(page, name)));
    await expect(group(page, "On the pitch")).toHaveText([
      /Isla/,
      /Jude/,
      /Ben O/,
      /Maxi/,
      /長谷川/,
      /Leo/,
      /Hugo/,
    ]);
    await after(page, 1, child(page, "Ben O"));
    await after(page, 0, "Block");
    await expect(button(page, /^Undo/)).toContainText("Block · Ben O");
    await after(page, 0, child(page, "Leo"), "Highlight");
    await expect(button(page, /^Undo/)).toContainText("Highlight · Leo");
    await after(page, 0, child(page, "Leo"), "Take off");
    await expect(group(page, "On the pitch")).toHaveCount(6);
    await after(page, 0, child(page, "Mia"), "Bring on");
    await button(page, "Timeline").tap();
    await expect(page.getByRole("dialog")).toContainText("Assist: Finn");
    await button(page, "Close").tap();
    await expectAccessible(page);

    await page.setViewportSize({ width: 320, height: 568 });
    for (const one of [...(await page.getByRole("checkbox").all()), button(page, "Our goal")])
      await expect(one).toBeInViewport({ ratio: 0.98 });

    await after(page, 11.5);
    await expect(page.getByText(/^Added time \+/)).toBeVisible();
    await after(page, 0, "End half");
    await after(page, 5, "Start second half");
    await expect(page.getByRole("timer")).toHaveText(/^0:0/);
    await expect(group(page, "On the pitch")).toHaveCount(7);

    // With the clock stopped, every tap follows the last at once however slow the machine is.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
    await button(page, "Their goal").dblclick();
    await button(page, "Our goal").tap();
    await expect(score(page)).toContainText("3–2");
  });

  test("a cup tie goes through extra time and penalties, across a restart", async ({
    page,
    owner,
    team,
    open,
  }) => {
    const ids = await addSquad(team);
    const match = await today(team, { competition: "City Cup" });
    await team.addMatch({
      opponent: "Green FC",
      startsAt: new Date(Date.parse(match.startsAt) + 1).toISOString(),
    });
    await page.clock.install();
    await open(`/match/${match.id}/live`);
    await loseSignal(page);
    for (const name of starters) await child(page, name).tap();
    await after(page, 0, "Kick off");
    await after(page, 4, "Our goal", child(page, "Aoi"), child(page, "Finn"));
    await after(page, 6, child(page, "Gia"), child(page, "Hugo"));
    await after(page, 10, "End half");
    await after(page, 5, "Start second half");
    await after(page, 3, "Their goal");
    await expect(page.getByText("Offline · 15 waiting to be sent")).toBeVisible();

    await page.clock.fastForward(10 * MINUTE);
    await page.reload();
    await expect(page.getByRole("timer")).toHaveText(/^13:/);
    await expect(score(page)).toContainText("1–1");
    await after(page, 7, "End half");
    await after(page, 2, button(page, /^Extra time: /), page.getByRole("radio", { name: "ET 2 × 7′" }));
    await after(page, 0, "Extra time");
    await after(page, 2, "Our goal", child(page, "Hugo"), "No assist");
    await after(page, 3, "End half");
    await after(page, 1, "Start extra time 2");
    await after(page, 4, "Their goal");
    await after(page, 1, "End half");
    await after(page, 1, "Penalties", "They kick first");
    await after(page, 1, "They scored");
    await expect(group(page, "Takers")).toHaveCount(7);
    await after(page, 1, child(page, "Aoi"), "We scored");
    await after(page, 1, "They missed");
    await after(page, 1, child(page, "Hugo"));
    await after(page, 0, "We scored", "Full time");

    const review = page.getByRole("dialog");
    await expect(review).toContainText("2–2 after extra time, won 2–1 on penalties");
    await expect(review).toContainText("Aoi, assist by Finn5′");
    await expect(review).toContainText("8 Hugo30′");
    await button(page, "Save the match").tap();
    await expect(page.getByText("Saved to the team's record.")).toBeVisible();
    await button(page, "Next game: Green FC").tap();
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(7);
    await expect(child(page, "Aoi")).toContainText("40′");

    await page.context().setOffline(false);
    const path = `/teams/${team.id}/matches/${match.id}`;
    await expect
      .poll(() => owner.get(path))
      .toMatchObject({
        goalsFor: 1,
        goalsAgainst: 1,
        etFor: 1,
        etAgainst: 1,
        etMinutes: 7,
        pkFor: 2,
        pkAgainst: 1,
        kicks: [{ scored: true }, { playerId: ids.Aoi }, { scored: false }, { playerId: ids.Hugo }],
      });
    const rows = await owner.get(`/matches/${match.id}/stats`);
    const rowOf = (name: string) => rows.find(({ playerId }) => playerId === ids[name]);
    expect(["Aoi", "Finn", "Gia", "Hugo"].map(rowOf)).toMatchObject([
      { goals: 1, minutesPlayed: 40 },
      { assists: 1, minutesPlayed: 40 },
      { goals: 0, minutesPlayed: 10 },
      { goals: 1, minutesPlayed: 30 },
    ]);
    await expect(page.getByRole("region", { name: "Sync" })).toBeHidden();
  });
});

test("two phones on the free plan, one five minutes wrong, count a goal once", async ({
  page,
  owner,
  team,
  open,
  openAsMember,
}) => {
  await page.clock.install({ time: Date.now() - 5 * MINUTE });
  await open("/match/new");
  await field(page, "Opponent").fill("Red FC");
  await button(page, "Kick off").tap();
  await expect(page.getByRole("timer")).toHaveText("0:00");
  const matches = () => owner.get(`/teams/${team.id}/matches`);
  await expect.poll(matches).toHaveLength(1);
  const [match] = await matches();
  const { page: other } = await openAsMember(`/match/${match.id}/live`);
  await expect(other.getByRole("timer")).toHaveText("0:00");
  await button(page, "Kick off").tap();
  await expect(button(other, "Our goal")).toBeVisible();
  await expect(other.getByRole("timer")).toHaveText(/^0:/);

  await button(other, "Our goal").tap();
  await expect(score(page)).toContainText("1–0");
  await after(page, 0, "Our goal");
  await expect(page.getByText("Same goal?")).toBeVisible();
  await button(page, "Same").tap();

  await button(page, "Their goal").tap();
  await expect(score(other)).toContainText("1–1");
  await button(other, "Their goal").tap();
  await button(other, "Another").tap();
  for (const phone of [page, other]) await expect(score(phone)).toContainText("1–2");
});
