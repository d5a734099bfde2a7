import type { Page } from "@playwright/test";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";

const tab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** How the names of the controls that write begin. */
const writing =
  /^(Add(?! to my calendar)|Edit|Enter|Delete|Remove|Archive|Restore|Rename|Move|Next game|Take|Import|Download (everything|their record)|Start|Put back|Regenerate|Team settings)\b/;

test("a viewer sees every screen and is offered nothing that writes", async ({
  page: ownersPage,
  open,
  owner,
  team,
  openAsMember,
}) => {
  await team.buyPlan();
  const venue = await team.addVenue();
  const player = await team.addPlayer();
  const archived = await team.addPlayer({ name: "Ren", archived: true });
  const match = await team.addMatch({ goalsFor: 2, goalsAgainst: 1, venueId: venue.id, memo: "Windy" });
  const fixture = await team.addMatch({ opponent: "Yellow SC", startsAt: "2026-05-17T10:00:00.000Z" });
  await owner.post(`/matches/${match.id}/videos`, { url: "https://vimeo.com/1234", title: "First half" });
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: player.id, goals: 1 }] });
  await open(`/match/${match.id}`);
  await choosePhotos(ownersPage, 1);
  await expect.poll(() => owner.get(`/matches/${match.id}/photos`)).toHaveLength(1);
  const { page } = await openAsMember("/", team.viewerCode);

  async function expectOnlyReading(text: string | RegExp) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole("button", { name: writing })).toHaveCount(0);
  }

  await expectOnlyReading("Yellow SC");
  const tabs = { Calendar: /No matches/, Stats: "By opponent", Players: "Aoi", Team: team.viewerCode };
  for (const [name, text] of Object.entries(tabs)) {
    await tab(page, name);
    await expectOnlyReading(text);
  }
  await expect(page.getByText(team.shareCode)).toHaveCount(0);
  await expect(page.getByRole("button", { name: /^Riverside/ })).toHaveCount(0);

  const details = {
    [`/match/${fixture.id}`]: "Yellow SC",
    "/day/2026-05-17": "Yellow SC",
    [`/player/${player.id}`]: "Aoi",
    [`/player/${archived.id}`]: "Ren",
    [`/match/${match.id}/edit`]: /but not change them/,
    [`/match/${match.id}`]: "Aoi",
  };
  for (const [path, text] of Object.entries(details)) {
    await page.goto(path);
    await expectOnlyReading(text);
  }
  await page.getByRole("button", { name: /^Photo 1/ }).click();
  await expect(button(page, "Close")).toBeVisible();
  await expectOnlyReading(/^Photo 1/);
});

test("a member is switched both ways live, and the edit that they had waiting is kept and then sent", async ({
  page,
  open,
  owner,
  team,
  openAsMember,
}) => {
  const { page: parent } = await openAsMember();
  await open("/team");
  async function switchTo(action: string) {
    await page.getByRole("button", { name: "Parent" }).click();
    await button(page, action).click();
    await button(page, "Switch").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  await button(parent, "Add match").click();
  await field(parent, "Opponent").fill("Red FC");
  await parent.context().setOffline(true);
  await switchTo("Let them only watch");
  await expect(page.getByText("Viewer")).toBeVisible();
  await expect(page.getByText(team.shareCode)).toHaveCount(0);
  await button(parent, "Save").click();
  await expect(button(parent, "Edit match")).toBeVisible();
  await parent.context().setOffline(false);

  await button(parent, "1 not sent: you can now only watch").click();
  await expect(parent.getByText(/are sent if you can edit again/)).toBeVisible();
  await expectAccessible(parent);
  expect(await owner.get(`/teams/${team.id}/matches`)).toEqual([]);

  await switchTo("Let them edit");
  await expect(parent.getByText("Everything is saved")).toBeVisible();
  expect(await owner.get(`/teams/${team.id}/matches`)).toMatchObject([{ opponent: "Red FC" }]);
});
