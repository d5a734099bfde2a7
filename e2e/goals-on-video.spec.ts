import type { Page } from "@playwright/test";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const first = "https://www.youtube.com/watch?v=Zq3kT9_xW1c";
const second = "https://www.youtube.com/watch?v=n4Yd0LbE-sQ";
const veo = "https://app.veo.co/matches/20260510-blue-red/";
const at = (minutes: number) => new Date(Date.UTC(2026, 4, 10, 10, minutes)).toISOString();
const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
const playButtons = (page: Page) => page.getByRole("button", { name: /^Watch / });

/** Returns a function that presses a button and answers the address that it opened. */
async function catchOpening(page: Page) {
  await page.addInitScript(() => {
    window.open = (url) => void (window.opened = url);
  });
  return async (name: string | RegExp) => {
    await button(page, name).click();
    return page.evaluate(() => window.opened);
  };
}

/** Won 2–1 after extra time, with goals 5, 8 and 2 minutes into their periods and one highlight. */
async function tappedMatch(team, owner) {
  await team.buyPlan();
  const { id: playerId } = await team.addPlayer();
  const match = await team.addMatch({
    goalsFor: 1,
    goalsAgainst: 1,
    hasExtraTime: true,
    etFor: 1,
    etAgainst: 0,
  });
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId, goals: 1 }] });
  const taps = [
    [0, { type: "start", period: 1 }],
    [5, { type: "goal", side: "for", playerId }],
    [11, { type: "highlight", playerId, note: "Aoi's <run>" }],
    [30, { type: "start", period: 2 }],
    [38, { type: "goal", side: "against" }],
    [55, { type: "start", period: 1, extraTime: true }],
    [57, { type: "goal", side: "for" }],
  ];
  for (const [minutes, tap] of taps)
    await owner.post(`/teams/${team.id}/moments`, {
      matchId: match.id,
      phone: "coach",
      at: at(minutes),
      ...tap,
    });
  return match;
}

test("a film for each half gives every goal its button, and chapters, without a word to the site", async ({
  page,
  context,
  open,
  team,
  owner,
  baseURL,
}) => {
  const hosts = new Set();
  context.on("request", (request) => hosts.add(new URL(request.url()).origin));
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const opens = await catchOpening(page);
  const match = await tappedMatch(team, owner);
  await open(`/match/${match.id}`);

  await button(page, "Add video link").click();
  await field(page, "Link").fill("https://youtu.be/Zq3kT9_xW1c?t=90");
  await button(page, "Use 1:30 for First half").click();
  await button(page, "Save").click();
  await expect(playButtons(page)).toHaveCount(2);

  await button(page, "Add video link").click();
  await field(page, "Link").fill(second);
  await field(page, "Second half").fill("1.30");
  await field(page, "Extra time 1").fill(`${first}&t=20`);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([/such as 1:30/, /another video/]);
  await field(page, "Second half").fill("４５");
  await expect(page.getByText("That is 0:45.")).toBeVisible();
  await field(page, "Extra time 1").fill("0:30");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([/after the kick-off before it, 0:45/]);
  await field(page, "Extra time 1").clear();
  await page.reload();
  await button(page, "Add video link").click();
  await expect(field(page, "Second half")).toHaveValue("４５");
  await expectAccessible(page);
  await button(page, "Use 25:45 for Extra time 1").click();
  await button(page, "Save").click();
  await expect(playButtons(page)).toHaveCount(4);

  const copied = async () => {
    await button(page, "Copy").click();
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await button(page, "Copy as chapters").first().click();
  await expect
    .poll(copied)
    .toBe("0:00 Start\n1:30 First half\n6:10 Goal for Blue U10 · 6′\n12:10 Highlight · 12′");
  await page.getByRole("switch", { name: "Include names and notes" }).click();
  await expect.poll(copied).toContain("6′ · Aoi\n12:10 Highlight · 12′ · Aoi · Aoi's ‹run›");
  await button(page, "Close").last().click();

  expect(await page.evaluate(() => window.opened)).toBeUndefined();
  expect(await opens("Watch 6′ Aoi")).toBe(`${first}&t=370s`);
  expect(await opens(/^Watch 29′/)).toBe(`${second}&t=505s`);
  expect(await opens(/^Watch 43′/)).toBe(`${second}&t=1645s`);
  expect([...hosts]).toEqual([baseURL]);

  await button(page, "Delete Video 1").click();
  await button(page, "Delete").click();
  await expect(playButtons(page)).toHaveCount(2);
  await button(page, "Undo").click();
  await expect(playButtons(page)).toHaveCount(4);
});

test("times in a memo become a goal's pin and a child's highlight, and nothing is counted twice", async ({
  page,
  open,
  team,
  owner,
}) => {
  const opens = await catchOpening(page);
  await team.buyPlan();
  const [aoi, ren] = [await team.addPlayer(), await team.addPlayer({ name: "Ren Sato", number: 1 })];
  const match = await team.addMatch({ goalsFor: 2, goalsAgainst: 1 });
  const path = `/matches/${match.id}`;
  await owner.put(`${path}/stats`, { rows: [{ playerId: aoi.id, goals: 2 }] });
  await owner.post(`${path}/videos`, {
    url: first,
    memo: "12:34 Aoi's volley\n１５：００ Great save by Ren",
  });
  await open(`/match/${match.id}`);

  await button(page, "Add a pin at 12:34").click();
  await radio(page, "Our goal 2").click();
  await expect(radio(page, "Aoi")).toBeChecked();
  await expectAccessible(page);
  await button(page, "Save").dblclick();
  await button(page, "Add a pin at 15:00").click();
  await button(page, "Save").click();
  expect(await opens("Watch Aoi")).toBe(`${first}&t=754s`);
  expect(await opens("Watch Highlight · Ren Sato")).toBe(`${first}&t=900s`);

  await expect
    .poll(async () =>
      (await owner.get(`/teams/${team.id}/moments`)).sort((a, b) => a.videoSeconds - b.videoSeconds),
    )
    .toMatchObject([
      { type: "goal", side: "for", place: 2, playerId: aoi.id },
      { type: "highlight", playerId: ren.id, note: "Great save by Ren" },
    ]);
  expect(await owner.get(`${path}/stats`)).toMatchObject([{ playerId: aoi.id, goals: 2 }]);
  expect(await owner.get(`/teams/${team.id}${path}`)).toMatchObject({ goalsFor: 2, goalsAgainst: 1 });

  await button(page, "Edit the pin at 12:34").click();
  await expect(radio(page, "Our goal 2 · Aoi")).toBeChecked();
  await button(page, "Remove pin").click();
  await expect(playButtons(page)).toHaveCount(1);
  await button(page, "Copy as chapters").click();
  await expect(page.getByText("YouTube needs three chapters")).toBeVisible();
});

test("a clip is pinned offline on the free plan, Veo says where to go, and a viewer only watches", async ({
  page,
  context,
  open,
  openAsMember,
  team,
  owner,
}) => {
  await team.addPlayer();
  const match = await team.addMatch({ goalsFor: 2, goalsAgainst: 0 });
  const path = `/matches/${match.id}`;
  await owner.post(`/teams/${team.id}/moments`, {
    matchId: match.id,
    type: "goal",
    phone: "coach",
    side: "for",
    place: 1,
    period: 2,
    minute: 4,
  });
  await owner.post(`${path}/videos`, { url: veo, title: "Veo", memo: "40:10 Aoi's pass" });
  const clip = await owner.post(`${path}/videos`, {
    url: "https://youtube.com/shorts/n4Yd0LbE-sQ",
    title: "Clip",
  });
  await open(`/match/${match.id}`);

  await expect(button(page, "Add a pin to Clip")).toBeEnabled();
  await context.setOffline(true);
  await button(page, "Add a pin to Clip").click();
  await button(page, "Save").click();
  await expect(page.getByText("Choose a goal or a highlight.")).toBeVisible();
  await radio(page, "Our goal 2").click();
  await expect(radio(page, "Aoi")).toHaveCount(0);
  await button(page, "Save").click();
  await button(page, "Add kick-off time to play goals").click();
  await field(page, "Second half").fill("1:02:03");
  await button(page, "Save").click();
  await context.setOffline(false);

  const { page: viewer } = await openAsMember("/", team.viewerCode);
  const opens = await catchOpening(viewer);
  await viewer.goto(`/match/${match.id}`);
  expect(await opens("Watch Goal")).toBe(second);
  expect(await opens("Watch 24′ Goal, at 1:04:43 in the video")).toBe(veo);
  await expect(viewer.getByText("Go to 1:04:43")).toBeVisible();
  await expect(viewer.getByRole("button", { name: /^(Add|Edit) / })).toHaveCount(0);

  await button(page, "Add a pin to Clip").click();
  await radio(page, "New highlight").click();
  await owner.delete(`/teams/${team.id}/videos/${clip.id}`);
  await expect(playButtons(viewer)).toHaveCount(1);
  await expect(page.getByText("Clip", { exact: true })).toHaveCount(0);
  await button(page, "Save").click();
  await expect(page.getByText("Someone deleted this link")).toBeVisible();
  expect(await owner.get(`${path}/log`)).toMatchObject({ regulation: { for: 2, against: 0 } });
});
