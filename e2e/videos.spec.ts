import { expect, expectAccessible, test } from "./support/fixtures";

const watch = "https://www.youtube.com/watch?v=Zq3kT9_xW1c";
const button = (page, name) => page.getByRole("button", { name, exact: true });
const cards = (page) => page.getByRole("button", { name: /YouTube|Vimeo/ });

async function addLink(page, url, title = "") {
  await button(page, "Add video link").click();
  await page.getByLabel("Link", { exact: true }).fill(url);
  await page.getByLabel("Title (optional)").fill(title);
  await button(page, "Save").click();
}

test("check 12: a non-video link shows Invalid link and saves nothing", async ({
  page,
  open,
  team,
  owner,
}) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await addLink(page, "https://example.com/match-report");
  await expect(page.getByText("Invalid link")).toBeVisible();
  await expect(page.getByRole("dialog").getByText("YouTube, Vimeo, Veo or Hudl")).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await button(page, "Add video link").click();
  await expect(page.getByLabel("Link", { exact: true })).toHaveValue(/match-report/);
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await expect(page.getByText("Link a video on")).toBeVisible();
  expect(await owner.get(`/matches/${match.id}/videos`)).toEqual([]);
});

test("text with two links is refused with the cause", async ({ page, open, team }) => {
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await addLink(page, `First half ${watch} second half https://vimeo.com/918273645`);
  await expect(page.getByText("Invalid link: add one link at a time")).toBeVisible();
});

test("a pasted link plays from a time in its memo, and is edited, moved and deleted", async ({
  page,
  context,
  open,
  team,
  owner,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await page.evaluate(() =>
    navigator.clipboard.writeText("Cup final https://youtu.be/Zq3kT9_xW1c?si=Ab1&t=90"),
  );
  await button(page, "Add video link").click();
  await button(page, "Paste").click();
  await expect(page.getByText("YouTube · from 1:30")).toBeVisible();
  await page.getByLabel("Memo (optional)").fill("12:34 Aoi's volley");
  await button(page, "Save").click();
  await cards(page).click();
  await button(page, "Play from 12:34").click();
  expect(await page.evaluate(() => window.opened)).toEqual([`${watch}&t=90s`, `${watch}&t=754s`]);

  await addLink(page, `${watch}&t=1m30s`, "Second half");
  await expect(page.getByText("This link is already added")).toBeVisible();
  await page.getByLabel("Link", { exact: true }).fill(watch);
  await button(page, "Save").click();
  await button(page, "Edit Video 1").click();
  await page.getByLabel("Title (optional)").fill("Goals");
  await button(page, "Save").click();
  await button(page, "Move Second half up").click();
  await expect(cards(page)).toHaveText([/Second half/, /Goals/]);
  await expectAccessible(page);

  const titles = async () => (await owner.get(`/matches/${match.id}/videos`)).map(({ title }) => title);
  await expect.poll(titles).toEqual(["Second half", "Goals"]);
  await button(page, "Delete Goals").click();
  await button(page, "Delete").click();
  await expect.poll(titles).toEqual(["Second half"]);
});

test("two people adding links at once keep both, and ten is the limit", async ({
  page,
  context,
  open,
  team,
  owner,
}) => {
  const match = await team.addMatch();
  const post = (id) => owner.post(`/matches/${match.id}/videos`, { url: `https://vimeo.com/${id}` });
  for (let id = 1; id <= 8; id += 1) await post(id);
  await open(`/match/${match.id}`);
  await expect(cards(page)).toHaveCount(8);
  await context.setOffline(true);
  await addLink(page, watch);
  await post(9);
  await context.setOffline(false);
  await expect.poll(() => owner.get(`/matches/${match.id}/videos`)).toHaveLength(10);
  await expect(cards(page)).toHaveCount(10);
  await expect(button(page, "Add video link")).toBeDisabled();
  await expect(page.getByText("A match can have at most 10 links")).toBeVisible();
});

test("a memo's draft survives a restart, and its markup stays text", async ({ page, open, team, owner }) => {
  const memo = "<b>Windy</b>\nGood pressing";
  const match = await team.addMatch();
  await open(`/match/${match.id}`);
  await button(page, "Add memo").click();
  await page.getByLabel("Match memo").fill(memo);
  await expect(page.getByText("26 / 2000")).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByLabel("Match memo")).toHaveValue(memo);
  await button(page, "Save memo").click();
  await expect(button(page, "Edit memo")).toBeVisible();
  expect(await page.getByText("<b>Windy</b>").innerText()).toBe(memo);
  await expect.poll(() => owner.get(`/teams/${team.id}/matches/${match.id}`)).toMatchObject({ memo });
  await page.reload();
  await expect(button(page, "Edit memo")).toBeVisible();
});

test("the list marks, filters and searches memos and video titles", async ({ page, open, team, owner }) => {
  await team.addMatch({ opponent: "Minami", memo: "雨\nナイスシュート" });
  const filmed = await team.addMatch({ opponent: "Kita" });
  await owner.post(`/matches/${filmed.id}/videos`, { url: watch, title: "Cup final" });
  await open();
  const matches = page.getByRole("button", { name: /(Minami|Kita).*Official/ });
  await expect(matches).toHaveText([/Kita/, /Minami/]);
  await expect(matches.first()).toHaveAccessibleName(/1 video/);
  await expect(matches.last()).toHaveAccessibleName(/Memo/);
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("しゅーと");
  await expect(matches).toHaveText([/Minami.*ナイスシュート/]);
  await page.getByRole("searchbox").fill("FINAL");
  await expect(matches).toHaveText([/Kita.*Cup final/]);
  await page.getByRole("searchbox").clear();
  await expect(matches).toHaveCount(2);
  await button(page, "Filters").click();
  await page.getByRole("checkbox", { name: "With videos" }).click();
  await expect(matches).toHaveText([/Kita/]);
});
