import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

test("the player form's draft survives a reload, and its club sheet the plan's end", async ({
  page,
  open,
  owner,
  team,
}) => {
  await team.buyPlan();
  await open("/player/new");
  await field(page, "Name").fill("Aoi");
  await field(page, "Number").fill("0");
  await button(page, "Add club").click();
  await field(page, "Club").fill("Minami SC");
  await team.expirePlan();
  await team.addPlayer({ name: "Ben", number: 0 });
  // The feed is in order, so the device has now heard of the plan's end too.
  await expect(page.getByText("Ben also wears 0")).toBeAttached();
  await page.getByLabel("From", { exact: true }).fill("2024-04-01");
  await button(page, "Done").click();
  await team.buyPlan();
  await page.reload();
  await expect(field(page, "Name")).toHaveValue("Aoi");
  await expect(page.getByText("Minami SC")).toBeVisible();
  await team.addPlayer({ name: "Chika", number: 1 });
  await field(page, "Number").fill("1");
  await expect(page.getByText("Chika also wears 1")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(() => owner.get(`/teams/${team.id}/club-history`)).toMatchObject([{ club: "Minami SC" }]);
  await page.goto("/player/new");
  await expect(field(page, "Name")).toHaveValue("");
});

test("a memo's draft shows a teammate's newer memo, and outlasts its match", async ({
  page,
  open,
  owner,
  team,
}) => {
  const { id, updatedAt } = await team.addMatch();
  await open(`/match/${id}`);
  await button(page, "Add memo").click();
  await field(page, "Match memo").fill("Mine");
  await page.reload();
  await expect(field(page, "Match memo")).toHaveValue("Mine");
  await owner.patch(`/teams/${team.id}/matches/${id}`, { updatedAt, memo: "Theirs" });
  await expect(page.getByText(/Saving replaces it/)).toContainText("Memo: Theirs");

  await owner.delete(`/teams/${team.id}/matches/${id}`);
  await owner.delete(`/teams/${team.id}/bin/${id}`);
  await expect(page.getByText("Someone deleted this match.")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("unsaved entries for something that was deleted")).toBeVisible();
  await button(page, "Open").click();
  await button(page, "Save memo").click();
  await button(page, /not saved/).click();
  await button(page, "Save as a new match").click();
  await expect.poll(() => owner.get(`/teams/${team.id}/matches`)).toMatchObject([{ memo: "Mine" }]);
});

test("an open form asks before it drops a shoot-out that was saved meanwhile", async ({
  page,
  open,
  owner,
  team,
}) => {
  const { id, updatedAt } = await team.addMatch({ goalsFor: 1, goalsAgainst: 1 });
  await open(`/match/${id}/edit`);
  await button(page, "Increase Our goals").click();
  await owner.patch(`/teams/${team.id}/matches/${id}`, { updatedAt, hasPk: true, pkFor: 4, pkAgainst: 3 });
  await expect(page.getByText(/Saving replaces it/)).toContainText("won 4–3 on penalties");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("The shoot-out, 4–3");
  await button(page, "Keep editing").click();
  await button(page, "Discard my entries").click();
  await expect(field(page, "Our penalties")).toHaveValue("4");
});

test("the stats editor follows a half that someone else saves, and keeps a deleted player's entries", async ({
  page,
  open,
  owner,
  team,
}) => {
  await team.buyPlan();
  const [aoi, ben] = [await team.addPlayer(), await team.addPlayer({ name: "Ben" })];
  const { id } = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open(`/match/${id}/stats`);
  for (const name of ["Aoi", "Ben"]) await page.getByRole("checkbox", { name }).click();
  const periods = [{ start: "none" }, { start: "sub", onMin: 5 }];
  await owner.put(`/matches/${id}/stats`, { rows: [{ playerId: aoi.id, periods }] });
  await expect(button(page, /Aoi.*35 min/)).toBeVisible();
  await owner.delete(`/teams/${team.id}/players/${ben.id}`);
  await expect(page.getByText("Someone deleted Ben")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add Ben again").click();
  await expect(button(page, /Ben.*20 min/)).toBeVisible();
  await button(page, "Save").click();
  const minutes = async () =>
    (await owner.get(`/matches/${id}/stats`)).map((row) => row.minutesPlayed).sort();
  await expect.poll(minutes).toEqual([20, 35]);
});

test("Fix opens the notes on a link that was deleted meanwhile, and saves them as a new link", async ({
  page,
  open,
  owner,
  team,
}) => {
  const { id } = await team.addMatch();
  const link = await owner.post(`/matches/${id}/videos`, {
    url: "https://vimeo.com/918273645",
    title: "Final",
  });
  await open(`/match/${id}`);
  await button(page, "Edit Final").click();
  await field(page, "Memo (optional)").fill("1:20 the goal");
  const path = `/teams/${team.id}/videos/${link.id}`;
  await page.route("**/api/teams/*/writes", (route) => owner.delete(path).then(() => route.continue()), {
    times: 1,
  });
  await button(page, "Save").click();
  await button(page, /not saved/).click();
  await button(page, "Fix").click();
  await expect(page.getByRole("dialog")).toContainText("Someone deleted this link.");
  await button(page, "Save").click();
  await expect
    .poll(() => owner.get(`/matches/${id}/videos`))
    .toMatchObject([{ title: "Final", memo: "1:20 the goal" }]);
  await expect(button(page, /not saved/)).toBeHidden();
});
