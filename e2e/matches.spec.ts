import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const card = (page: Page, opponent: string) => button(page, new RegExp(`^${opponent}.*(Official|Practice)`));
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function saveAndReturn(page: Page) {
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
  await button(page, "Back").click();
}

async function expectStats(page: Page, figures: Record<string, string | number>) {
  await page.getByRole("tab", { name: "Stats" }).click();
  for (const [label, value] of Object.entries(figures))
    await expect(button(page, `${label}: ${value}`)).toBeVisible();
}

test("check 3: a 2–1 against a known opponent takes six taps and shows a W", async ({
  page,
  owner,
  team,
  open,
}) => {
  const venue = await team.addVenue();
  await team.addMatch({
    format: "single",
    periodMinutes: 15,
    venueId: venue.id,
  });
  await open();
  const inputs: string[] = [];
  await page.exposeFunction("noteInput", (kind: string) => inputs.push(kind));
  await page.evaluate(() => {
    for (const kind of ["pointerdown", "keydown"]) addEventListener(kind, () => window.noteInput(kind), true);
  });
  const taps = [
    button(page, "Add match"),
    page.getByRole("checkbox", { name: "Red FC" }),
    button(page, "Increase Our goals"),
    button(page, "Increase Our goals"),
    button(page, "Increase Their goals"),
    button(page, "Save"),
  ];
  for (const target of taps) await target.click();

  await expect(shown(page, "1 period of 15 min")).toBeVisible();
  await expect(shown(page, "Riverside")).toBeVisible();
  await expect(page.getByRole("img", { name: "Won 2–1" })).toBeVisible();
  expect(inputs).toEqual(Array(6).fill("pointerdown"));
  await button(page, "Back").click();
  await expect(card(page, "Red FC").filter({ hasText: "2–1" }).getByText("W", { exact: true })).toBeVisible();
  await expectStats(page, { Played: 1, "Win rate": "100.0%", "Goal difference": "+1" });
  await expect.poll(() => owner.get(`/teams/${team.id}/statistics`)).toMatchObject({ played: 1, wins: 1 });
});

test("check 4: 1–1, extra time 1–1 and 4–3 on penalties is a PK win with two goals each", async ({
  page,
  owner,
  team,
  open,
}) => {
  await open("/match/new");
  await fill(page, { Opponent: "Minami", "Our goals": "１", "Their goals": "1" });
  await page.getByRole("switch", { name: "Extra time" }).click();
  await fill(page, { "Our goals in extra time": "1", "Their goals in extra time": "1" });
  await page.getByRole("switch", { name: "Penalty shoot-out" }).click();
  await fill(page, { "Our penalties": "4", "Their penalties": "3" });
  const words = "2–2 after extra time, won 4–3 on penalties";
  await expect(shown(page, words)).toBeVisible();
  await expectAccessible(page);

  await button(page, "Save").click();
  await expect(shown(page, "PK win")).toBeVisible();
  await expect(page.getByRole("group", { name: "Extra time: 1–1" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await expect(card(page, "Minami")).toHaveText(new RegExp(`2–2PK W.*${words}`));
  await expectStats(page, { Wins: 1, Draws: 0, "Goals for": 2, "Goals against": 2 });
  await expect
    .poll(() => owner.get(`/teams/${team.id}/statistics`))
    .toMatchObject({ wins: 1, goalsFor: 2, goalsAgainst: 2 });
});

test("check 5: a practice without a result is listed and not counted", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.addMatch({ goalsFor: 3, goalsAgainst: 1 });
  const totals = { Played: 1, "Win rate": "100.0%", "Goals for": 3, "Goals against": 1 };
  await open();
  await expectStats(page, totals);
  await page.getByRole("tab", { name: "Matches" }).click();
  await button(page, "Add match").click();
  // Typing first waits for the form: the list has a "Practice" too.
  await fill(page, { Opponent: "Kita" });
  await page.getByRole("radio", { name: "Practice" }).click();
  await page.getByRole("switch", { name: "Record result" }).click();
  await saveAndReturn(page);
  await expect(card(page, "Kita")).toContainText("No result");
  await page.getByRole("tab", { name: "Calendar" }).click();
  await expect(page.getByRole("heading", { name: "Calendar" })).toBeVisible();
  await expect(card(page, "Kita")).toContainText("No result");
  await expectStats(page, totals);
  await expect(button(page, "1 match without a result is not counted")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await owner.get(`/teams/${team.id}/matches`)))
    .toContain('"recordResult":false');
  expect(await owner.get(`/teams/${team.id}/statistics`)).toMatchObject({ played: 1 });
});

test("the list sets fixtures apart, filters, searches, and leads to entering a score and deleting", async ({
  page,
  team,
  open,
}) => {
  await team.addMatch({ opponent: "Minami", goalsFor: 1, goalsAgainst: 0 });
  await team.addMatch({ opponent: "Kita", type: "practice", startsAt: "2025-06-01T10:00:00Z" });
  await team.addMatch({ opponent: "Nishi", startsAt: "2099-05-01T10:00:00Z" });
  await open();
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Next match", "May 2026", "June 2025"]);
  await expectAccessible(page);

  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("ＭＩＮＡ");
  await expect(card(page, "")).toHaveText([/Minami/]);
  await page.getByRole("radio", { name: "Practice" }).click();
  await button(page, "Clear filters").click();
  await button(page, "Filters").click();
  await button(page, "Season: All seasons").click();
  await page.getByRole("radio", { name: "2025/26" }).click();
  await expect(card(page, "")).toHaveText([/Kita.*No result/]);

  await button(page, "Enter score: Kita").click();
  await button(page, "Decrease Our goals").click();
  await saveAndReturn(page);
  await expect(card(page, "Kita")).toContainText("0–0D");
  await card(page, "Kita").click();
  await button(page, "Delete match").click();
  await button(page, "Delete").click();
  await expect(shown(page, "No matches fit")).toBeVisible();
});

test("a festival: a new venue, Save and add another, and a draft that survives a reload", async ({
  page,
  open,
}) => {
  await open();
  await button(page, "Add match").click();
  await fill(page, { Opponent: "Minami" });
  await page.getByLabel("Date", { exact: true }).fill("2026-05-09");
  await page.getByLabel("Kick-off").fill("09:00");
  await button(page, "New venue").click();
  await page.getByRole("dialog").getByRole("textbox").first().fill("Hilltop");
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();
  await button(page, "Increase Their goals").click();
  await button(page, "Save and add another").click();

  await expect(page.getByLabel("Kick-off")).toHaveValue("09:50");
  await expect(field(page, "Their goals")).toHaveValue("");
  await fill(page, { Opponent: "Kita" });
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await page.reload();
  await expect(field(page, "Opponent")).toHaveValue("Kita");
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2026-05-09");
  await expect(page.getByRole("checkbox", { name: "Hilltop" })).toBeChecked();
  await saveAndReturn(page);
  await expect(card(page, "")).toHaveText([/Kita.*9:50/, /Minami0–1L9:00/]);
});

test("kicks fill in the shoot-out, and a corrected score asks before dropping it", async ({
  page,
  team,
  open,
}) => {
  await team.addPlayer();
  const match = await team.addMatch({ goalsFor: 0, goalsAgainst: 0 });
  await open(`/match/${match.id}`);
  await button(page, "Edit match").click();
  await page.getByRole("switch", { name: "Penalty shoot-out" }).click();
  await button(page, "Kick by kick").click();
  await page.getByRole("radio", { name: "Them" }).click();
  for (const name of ["Scored", "Scored", "Scored", "Undo", "Missed", "Scored"])
    await button(page, name).click();
  await button(page, /^Our kick 2/).click();
  await page.getByRole("radio", { name: "Aoi" }).click();
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(shown(page, "2. Aoi · Scored")).toBeVisible();
  await expect(page.getByRole("img", { name: "0–0, won 2–1 on penalties" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Them: Scored, Missed" })).toBeVisible();

  await button(page, "Edit match").click();
  await button(page, "Increase Their goals").click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("The shoot-out, 2–1");
  await button(page, "Remove and save").click();
  await expect(shown(page, "Loss")).toBeVisible();
});

test("a shorter match asks before it cuts a player's minutes", async ({ page, owner, team, open }) => {
  await team.buyPlan();
  const player = await team.addPlayer();
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  const periods = [{ start: "starter" }, { start: "sub", onMin: 5 }];
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, periods }] });
  await open(`/match/${match.id}/edit`);
  await page.getByRole("radio", { name: "Single period" }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText(/Aoi.*35 min played becomes 20/);
  await button(page, "Remove and save").click();
  await expect
    .poll(async () => JSON.stringify(await owner.get(`/matches/${match.id}/stats`)))
    .toContain('"minutesPlayed":20');
});

test("a covered list draws no more rows, and is found where it was left", async ({ page, team, open }) => {
  const days = Array.from({ length: 50 }, (_, day) => day);
  const startsAt = (day: number) => new Date(Date.UTC(2026, 4, 1 + day)).toISOString();
  await Promise.all(
    days.map((day) =>
      team.addMatch({ opponent: `Club ${day}.`, startsAt: startsAt(day), goalsFor: 1, goalsAgainst: 0 }),
    ),
  );
  await open();
  await card(page, "Club 49").hover();
  await page.mouse.wheel(0, 900);
  await card(page, "Club 39").click();
  await button(page, "Edit match").click();
  await expect(field(page, "Opponent")).toHaveValue("Club 39.");
  expect(await page.getByText(/^Club \d+\.$/).count()).toBeLessThan(35);
  await fill(page, { Opponent: "Kita" });
  await saveAndReturn(page);
  await expect(card(page, "Kita")).toBeInViewport();
  await expect(card(page, "Club 38")).toBeInViewport();
});
