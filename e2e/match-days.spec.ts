import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
const date = (page: Page) => page.getByLabel("Date", { exact: true });

async function save(page: Page) {
  await button(page, "Save").click();
  await expect(button(page, "Edit match")).toBeVisible();
}

test("a cup day: the competition is typed once, and reaches the statistics and the CSV", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.addMatch({ hasTime: false, status: "walkoverWin", competition: "city cup" });
  await open("/match/new?day=2026-06-06");
  await field(page, "Opponent").fill("Kita");
  await page.getByLabel("Kick-off", { exact: true }).fill("09:00");
  await button(page, "Increase Our goals").click();
  await radio(page, "Three periods").click();
  await chip(page, "Away").click();
  await button(page, "Add a cup or league").click();
  await field(page, "Competition").fill("City Cup");
  await chip(page, "Semi-final").click();
  await expectAccessible(page);
  await button(page, "Save and add another").click();

  await expect(field(page, "Round")).toHaveValue("");
  await expect(field(page, "Competition")).toHaveValue("City Cup");
  await field(page, "Opponent").fill("Minami");
  await button(page, "Increase Their goals").click();
  await chip(page, "Final").click();
  await chip(page, "Runners-up").click();
  await save(page);
  await expect
    .poll(() => owner.get(`/teams/${team.id}/statistics?competition=City Cup`))
    .toMatchObject({ played: 3, wins: 2, goalsFor: 1, cleanSheets: 1 });

  await page.goto("/stats");
  await button(page, "Export").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^CSV file/ }).click(),
  ]);
  const [headings, ...rows] = (await readFile(await download.path(), "utf8")).split("\r\n");
  expect(headings).toMatch(/,Memo,Competition,Round,Placing,Home or away,Status,Periods,Minutes per period$/);
  expect(rows).toEqual([
    "2026-06-06,10:10,2026,Official,Minami,,Loss,0,1,0,1,,,,,,City Cup,Final,Runners-up,,,3,20",
    "2026-06-06,09:00,2026,Official,Kita,,Win,1,0,1,0,,,,,,City Cup,Semi-final,,Away,,3,20",
    "2026-05-10,,2026,Official,Red FC,,Walkover win,,,,,,,,,,City Cup,,,,Walkover win,2,20",
  ]);
});

test("a rained-off match stops asking for its score, and a new day with no time yet makes it a fixture", async ({
  page,
  owner,
  team,
  open,
}) => {
  const match = await team.addMatch({ startsAt: new Date().toISOString() });
  const stored = () => owner.get(`/teams/${team.id}/matches/${match.id}`);
  await open(`/match/${match.id}`);
  await button(page, /^Enter score/).click();
  await button(page, "Not played").click();
  await expect(radio(page, "Postponed")).toBeChecked();
  await expectAccessible(page);
  await save(page);
  await expect(button(page, /^Enter score/)).toBeHidden();
  await expect.poll(stored).toMatchObject({ status: "postponed" });

  await page.goto("/calendar");
  await expect(button(page, /Today, 1 match called off$/)).toBeVisible();

  await page.goto(`/match/${match.id}/edit`);
  await page.getByRole("switch", { name: "Time not known" }).click();
  await expect(radio(page, "Postponed")).toBeChecked();
  await date(page).fill("2099-06-06");
  await expect(field(page, "Our goals")).toBeVisible();
  await save(page);
  await expect(page.getByText("Sat, Jun 6, 2099", { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText("12:00").filter({ visible: true })).toHaveCount(0);
  await expect.poll(stored).toMatchObject({ status: null, hasTime: false });
});
