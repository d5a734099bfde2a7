import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

test("an old draft shows the score that was saved since, and can give way to it", async ({
  page,
  open,
  owner,
  team,
}) => {
  const { id, updatedAt } = await team.addMatch();
  await open(`/match/${id}/edit`);
  await button(page, "Increase Our goals").click();
  await page.goto(`/match/${id}`);
  await owner.patch(`/teams/${team.id}/matches/${id}`, { updatedAt, goalsFor: 3, goalsAgainst: 2 });
  await expect(page.getByRole("img", { name: "Won 3–2" })).toBeVisible();

  await button(page, "Edit match").click();
  await expect(page.getByText(/Saving replaces it/)).toContainText(/replaces it\.\s*Result: Won 3–2/);
  await expect(field(page, "Our goals")).toHaveValue("1");
  await expectAccessible(page);
  await button(page, "Discard my entries").click();
  await expect(field(page, "Our goals")).toHaveValue("3");
  await page.reload();
  await expect(field(page, "Our goals")).toHaveValue("3");
});

test("a row that the coach has touched still shows the goals that a parent saves", async ({
  page,
  open,
  owner,
  team,
}) => {
  await team.buyPlan();
  const { id: playerId } = await team.addPlayer();
  const { id } = await team.addMatch({ goalsFor: 3, goalsAgainst: 0 });
  await open(`/match/${id}/stats`);
  await page.getByRole("checkbox", { name: "Aoi" }).click();
  await owner.put(`/matches/${id}/stats`, { rows: [{ playerId, goals: 2 }] });
  await expect(page.getByText("Goals entered: 2 of 3")).toBeVisible();
  await button(page, /^Aoi.*min/).click();
  await button(page, "Increase Goals").click();
  await button(page, "Save").click();
  await expect.poll(() => owner.get(`/matches/${id}/stats`)).toMatchObject([{ goals: 3, minutesPlayed: 20 }]);
});

test("the stats editor asks before it drops a half that the match has lost", async ({
  page,
  open,
  owner,
  team,
}) => {
  await team.buyPlan();
  await team.addPlayer();
  const { id, updatedAt } = await team.addMatch();
  await open(`/match/${id}/stats`);
  const secondHalf = page.getByRole("radio", { name: "Second half" });
  await secondHalf.click();
  await page.getByRole("checkbox", { name: "Aoi" }).click();
  await owner.patch(`/teams/${team.id}/matches/${id}`, { updatedAt, format: "single" });
  await expect(secondHalf).toBeHidden();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Aoi's minutes that no longer fit");
});

test("a new time zone does not move the kick-off in an open form", async ({ page, open, owner, team }) => {
  const { id, startsAt } = await team.addMatch();
  await open(`/match/${id}/edit`);
  await button(page, "Increase Our goals").click();
  await owner.patch(`/teams/${team.id}`, { timeZone: "Asia/Tokyo" });
  await team.addVenue({ name: "Made after the new zone" });
  await expect(page.getByText("Made after the new zone")).toBeAttached();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.get(`/teams/${team.id}/matches/${id}`))
    .toMatchObject({ goalsFor: 1, startsAt });
});

test.describe("a match deleted under what is being typed becomes a new match", () => {
  test("with its memo", async ({ page, open, owner, team }) => {
    const { id } = await team.addMatch();
    await open(`/match/${id}`);
    await button(page, "Add memo").click();
    await field(page, "Match memo").fill("Worth keeping");
    await owner.delete(`/teams/${team.id}/matches/${id}`);
    await owner.delete(`/teams/${team.id}/bin/${id}`);
    await expect(page.getByText("Someone deleted this match.")).toBeVisible();
    await button(page, "Save memo").click();
    await button(page, "1 not saved. Tap to fix.").click();
    await button(page, "Save as a new match").click();
    await expect
      .poll(() => owner.get(`/teams/${team.id}/matches`))
      .toMatchObject([{ memo: "Worth keeping" }]);
  });

  test("with its new video link", async ({ page, open, owner, team }) => {
    const { id } = await team.addMatch();
    await open(`/match/${id}`);
    await button(page, "Add video link").click();
    await field(page, "Link").fill("https://vimeo.com/918273645");
    await field(page, "Title (optional)").fill("First half");
    await owner.delete(`/teams/${team.id}/matches/${id}`);
    await owner.delete(`/teams/${team.id}/bin/${id}`);
    await expect(page.getByRole("dialog")).toContainText("Someone deleted this match.");
    await button(page, "Save").click();
    await button(page, "1 not saved. Tap to fix.").click();
    await button(page, "Save as a new match").click();
    await expect.poll(() => owner.get(`/teams/${team.id}/matches`)).toHaveLength(1);
    const [match] = await owner.get(`/teams/${team.id}/matches`);
    await expect
      .poll(() => owner.get(`/matches/${match.id}/videos`))
      .toMatchObject([{ title: "First half" }]);
  });

  test("with its line-up", async ({ page, open, owner, team }) => {
    await team.buyPlan();
    for (const name of ["Aoi", "Ben"]) await team.addPlayer({ name });
    const { id } = await team.addMatch();
    await open(`/match/${id}/stats`);
    for (const name of ["Aoi", "Ben"]) await page.getByRole("checkbox", { name }).click();
    await owner.delete(`/teams/${team.id}/matches/${id}`);
    await owner.delete(`/teams/${team.id}/bin/${id}`);
    await expect(page.getByText("Someone deleted this match.")).toBeVisible();
    await button(page, "Save").click();
    await button(page, "2 not saved. Tap to fix.").click();
    await expect(page.getByText("Playing time: 20 min")).toHaveText([/Aoi/, /Ben/]);
    await expectAccessible(page);
    await button(page, "Save as a new match").click();
    await expect.poll(() => owner.get(`/teams/${team.id}/stats`)).toHaveLength(2);
  });
});

test("a player deleted under an open form is added again with what was typed", async ({
  page,
  open,
  owner,
  team,
}) => {
  await team.buyPlan();
  const { id } = await team.addPlayer();
  await open("/players");
  await button(page, /Aoi/).click();
  await button(page, "Edit player").click();
  await field(page, "Number").fill("9");
  await button(page, "Add club").click();
  await field(page, "Club").fill("Minami SC");
  await page.getByLabel("From", { exact: true }).fill("2024-04-01");
  await button(page, "Done").click();
  await owner.delete(`/teams/${team.id}/players/${id}`);
  await expect(page.getByText("Someone deleted this player.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();

  await expect(button(page, /^9 ?Aoi/)).toBeVisible();
  await expect.poll(() => owner.get(`/teams/${team.id}/players`)).toMatchObject([{ name: "Aoi", number: 9 }]);
  const [player] = await owner.get(`/teams/${team.id}/players`);
  await expect
    .poll(() => owner.get(`/teams/${team.id}/club-history`))
    .toMatchObject([{ playerId: player.id, club: "Minami SC" }]);
});

test("a match saves without the venue that was refused and discarded", async ({
  page,
  open,
  owner,
  team,
}) => {
  for (const name of "ABCD") await team.addVenue({ name });
  await open("/match/new");
  await page.route("**/api/teams/*/writes", (route) => team.addVenue().then(() => route.continue()), {
    times: 1,
  });
  await field(page, "Opponent").fill("Kita");
  await button(page, "New venue").click();
  await field(page, "Venue name").fill("One too many");
  await button(page, "Save venue").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
  await button(page, "1 not saved. Tap to fix.").click();
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await button(page, "Fix").click();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.get(`/teams/${team.id}/matches`))
    .toMatchObject([{ opponent: "Kita", venueId: null }]);
});

test("a half-typed venue survives a reload, and signing out asks about it", async ({ page, open }) => {
  await open("/team");
  await button(page, "Add venue").click();
  await field(page, "Venue name").fill("Hilltop");
  await page.reload();
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("never saved");
  await button(page, "Cancel").click();
  await button(page, "Add venue").click();
  await expect(field(page, "Venue name")).toHaveValue("Hilltop");
});
