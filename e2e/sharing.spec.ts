import type { Page } from "@playwright/test";
import sharp from "sharp";
import type { Account, Team } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";
import { choosePhotos } from "./support/photos";
import { button, download } from "./support/sharing";

const chatText = (page: Page) => page.getByTestId("chat-text");
const poster = (page: Page) => page.getByTestId("poster");
const names = (page: Page) => page.getByRole("switch", { name: "Children's names" });
const picture = (page: Page) => download(page, "Download picture");
const starter = { start: "starter" };

/** A cup day: a walkover, then a final won on penalties in which Aoi scores three. */
async function playCup(owner: Account, team: Team) {
  await team.buyPlan();
  const aoi = await team.addPlayer();
  const cup = { competition: "City Cup" };
  await team.addMatch({
    ...cup,
    opponent: "Green SC",
    status: "walkoverWin",
    startsAt: "2026-05-10T08:00:00Z",
  });
  const final = await team.addMatch({
    ...cup,
    round: "Final",
    placing: "Winners",
    memo: "Aoi had a cold",
    goalsFor: 2,
    goalsAgainst: 2,
    hasExtraTime: true,
    etFor: 1,
    etAgainst: 1,
    hasPk: true,
    pkFor: 4,
    pkAgainst: 3,
  });
  await owner.put(`/matches/${final.id}/stats`, {
    rows: [{ playerId: aoi.id, goals: 3, periods: [starter, starter] }],
  });
  return { aoi, final };
}

function previewBytes(page: Page) {
  const image = page.getByRole("img", { name: "The picture to be shared" }).first();
  return image.evaluate(async (frame) => {
    const { src } = frame.querySelector("img") ?? frame;
    return [...new Uint8Array(await (await fetch(src)).arrayBuffer())];
  });
}

/** Whether the top of a picture is the green of the first photo that `choosePhotos` makes. */
async function showsPhoto(bytes: Buffer) {
  const [red, green] = await sharp(bytes)
    .extract({ left: 500, top: 30, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return green > 170 && red < 90;
}

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("a match is shared with no signal, and names and photos stay out until turned on", async ({
    page,
    owner,
    team,
    open,
  }) => {
    const { final } = await playCup(owner, team);
    await open(`/match/${final.id}`);
    await choosePhotos(page, 1);
    await expect.poll(() => owner.get(`/matches/${final.id}/photos`)).toHaveLength(1);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await page.context().setOffline(true);
    await page.reload();
    const hasLibrary = () =>
      page.evaluate(() =>
        performance.getEntriesByType("resource").some(({ name }) => /html2canvas/.test(name)),
      );
    await expect(button(page, "Share")).toBeVisible();
    expect(await hasLibrary()).toBe(false);

    await button(page, "Share").click();
    await expect(names(page)).not.toBeChecked();
    await expect(chatText(page)).toContainText(
      "Blue U10 3–3 Red FC PK win · After extra time (2–2 in regulation) · Penalties 4–3 City Cup · Final",
    );
    const plain = await picture(page);
    expect(await hasLibrary()).toBe(true);
    expect(plain.name).toBe("2026-05-10-Blue-U10-Red-FC.png");
    expect(await sharp(plain.bytes).metadata()).toMatchObject({ format: "png", width: 1080 });
    expect(plain.bytes.equals(Buffer.from(await previewBytes(page)))).toBe(true);
    expect(await showsPhoto(plain.bytes)).toBe(false);
    for (const part of [chatText(page), poster(page)]) await expect(part).not.toContainText("Aoi");
    await expectAccessible(page);

    await names(page).click();
    await page.getByRole("switch", { name: "A photo" }).click();
    for (const part of [chatText(page), poster(page)]) await expect(part).toContainText("Aoi ×3");
    await expect(chatText(page)).not.toContainText("cold");
    expect(await showsPhoto((await picture(page)).bytes)).toBe(true);

    await names(page).click();
    await page.getByRole("switch", { name: "A photo" }).click();
    expect((await picture(page)).bytes.equals(plain.bytes)).toBe(true);

    await names(page).click();
    await button(page, "Back").click();
    await button(page, "Share").click();
    await expect(names(page)).not.toBeChecked();
  });
});

test("a viewer sends a day and a competition to the phone's share sheet", async ({
  owner,
  team,
  openAsMember,
}) => {
  await playCup(owner, team);
  const { page } = await openAsMember("/", team.viewerCode);
  await page.addInitScript(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ text, files }) =>
      void shared.push(text ?? `${files[0].name} ${files[0].type}`);
  });
  const lastShared = expect.poll(() => page.evaluate(() => shared.at(-1)));

  await page.goto("/day/2026-05-10");
  await button(page, "Share").click();
  await button(page, "Share picture").click();
  await lastShared.toBe("2026-05-10-Blue-U10.png image/png");
  await button(page, "Share text").click();
  await lastShared.toBe(
    [
      "⚽ Blue U10\nCity Cup\nSun, May 10, 2026\n🏅 Winners\nWins 2 · Draws 0 · Losses 0 · Goals 3–3\n",
      "Games\nvs Green SC: Walkover win",
      "vs Red FC: 3–3 PK win (Final · After extra time (2–2 in regulation) · Penalties 4–3)",
    ].join("\n"),
  );

  await page.goto("/stats");
  await button(page, "Share City Cup 2026/27").click();
  await expect(chatText(page)).toContainText("City Cup Blue U10 2026/27 🏅 Winners");
  await expect(poster(page)).not.toContainText("Aoi");
  await names(page).click();
  await expect(chatText(page)).toContainText("Scorers Aoi ×3");
  await button(page, "Share picture").click();
  await lastShared.toBe("2026-27-City-Cup-Blue-U10.png image/png");
});

test("the team's and a child's season review equal Stats, and outlast the family plan", async ({
  page,
  owner,
  team,
  open,
}) => {
  const { aoi, final } = await playCup(owner, team);
  await team.expirePlan();
  await open("/stats");
  const figures = ["Played: 2", "Wins: 2", "Win rate: 100.0%", "Goals for: 3", "Clean sheets: 0"];
  for (const name of figures) await expect(button(page, name)).toBeVisible();
  await button(page, "2026/27 in review").click();
  for (const name of figures) await expect(page.getByRole("group", { name })).toBeVisible();
  await expect(page.getByRole("button", { name: /Hat-tricks.*Aoi/ })).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole("button", { name: /Longest winning run/ })
    .last()
    .click();
  await expect(page.getByRole("dialog")).toContainText("2 matches");
  await button(page, "Close").click();

  await button(page, "Share the review").click();
  await expect(chatText(page)).toContainText("City Cup: Winners");
  await expect(chatText(page)).toContainText("vs Red FC: PK win 4–3");
  await expect(chatText(page)).toContainText("Hat-tricks: 1");
  for (const part of [chatText(page), poster(page)]) await expect(part).not.toContainText("Aoi");
  await names(page).click();
  await expect(chatText(page)).toContainText("Most goals: 3 (Aoi)");

  await page.goto(`/player/${aoi.id}`);
  await button(page, "2026/27 in review").click();
  await expect(page.getByRole("group", { name: "Minutes: 40" })).toBeVisible();
  await button(page, "Share the review").click();
  await expect(chatText(page)).toContainText("Appearances 1 · Starts 1 · Goals 3 · Minutes 40");
  for (const part of [chatText(page), poster(page)]) await expect(part).not.toContainText("Aoi");
  expect((await picture(page)).name).toBe("2026-27-Player-Blue-U10.png");
  await names(page).click();
  expect((await picture(page)).name).toBe("2026-27-Aoi-Blue-U10.png");

  await owner.delete(`/teams/${team.id}/matches/${final.id}`);
  await expect(page.getByText("There is nothing here to share")).toBeVisible();
});
