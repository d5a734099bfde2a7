import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (within, name) => within.getByRole("button", { name, exact: typeof name === "string" });
const radio = (within, name) => within.getByRole("radio", { name, exact: true });
const field = (within, name) => within.getByRole("textbox", { name, exact: true });
const group = (within, name) => within.getByRole("group", { name, exact: true });
const cells = (page: Page, table, row) =>
  page.getByRole("table", { name: table }).getByRole("row").filter({ hasText: row }).getByRole("cell");

async function openRow(page: Page, name) {
  await button(group(page, name), new RegExp(name)).click();
  return group(page, name);
}

const starter = { start: "starter" };

test("check 8: on at 5 in a 15-minute match is 10 minutes, also in Stats", async ({ page, team, open }) => {
  await team.buyPlan();
  await team.addPlayer({ number: 7 });
  const match = await team.addMatch({ format: "single", periodMinutes: 15, goalsFor: 0, goalsAgainst: 0 });
  await open(`/match/${match.id}`);
  await button(page, "Edit stats").click();
  const aoi = await openRow(page, "Aoi");
  await radio(aoi, "Sub").click();
  await field(aoi, "Minute on").fill("16");
  await expect(aoi.getByRole("alert")).toHaveText("Enter a minute within the period");
  await button(page, "Save").click();
  await expect(page.getByText("Check the entries of Aoi")).toBeVisible();
  await field(aoi, "Minute on").fill("５");
  await expect(aoi.getByText("10 min")).toBeVisible();
  await button(aoi, "Increase Goals").click();
  await expect(page.getByText("Goals entered: 1, but the team scored 0.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(cells(page, "Player stats", "Aoi")).toHaveText(["7 Aoi", "1", "", "", "10"]);

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Stats" }).click();
  await radio(page, "Players").click();
  await expect(cells(page, "Player totals", "Aoi")).toHaveText(["7 Aoi", "1", "0", "1", "0", "0", "10"]);
});

test("16 players, 8 starters, 4 substitutions and 3 goals take at most 50 taps", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  const names = "Aoi Ben Chika Dai Emi Finn Gen Hana Ito Jun Kai Leo Mei Nao Oli Ren".split(" ");
  const players = await Promise.all(names.map((name, at) => team.addPlayer({ name, number: at + 1 })));
  const label = (number) => `${number} ${names[number - 1]}`;
  const match = await team.addMatch({ goalsFor: 3, goalsAgainst: 1 });
  await open(`/match/${match.id}`);

  let taps = 0;
  async function tap(target) {
    taps += 1;
    await target.click();
  }
  async function substitute(off, on, minute) {
    await tap(button(page, "Add a substitution"));
    await tap(group(page, "Going off").getByRole("checkbox", { name: label(off), exact: true }));
    await tap(group(page, "Coming on").getByRole("checkbox", { name: label(on), exact: true }));
    await tap(field(page, "Minute"));
    await page.keyboard.type(minute);
    taps += minute.length;
    await tap(button(page, "Substitute"));
  }

  await tap(button(page, "Edit stats"));
  for (let number = 1; number <= 8; number++) {
    await tap(page.getByRole("checkbox", { name: label(number), exact: true }));
  }
  await substitute(1, 9, "12");
  await substitute(2, 10, "15");
  await tap(radio(page, "Second half"));
  await tap(button(page, "Carry over from the first half"));
  await substitute(3, 11, "10");
  await substitute(9, 1, "14");
  for (const name of ["Aoi", "Dai", "Kai"]) {
    await tap(button(group(page, name), new RegExp(name)));
    await tap(button(group(page, name), "Increase Goals"));
  }
  await expect(page.getByText("Goals entered: 3 of 3")).toBeVisible();
  await tap(button(page, "Save"));
  expect(taps).toBeLessThanOrEqual(50);

  const minutes = async () => {
    const rows = await owner.get(`/matches/${match.id}/stats`);
    return players.map(({ id }) => rows.find((row) => row.playerId === id)?.minutesPlayed ?? null);
  };
  await expect.poll(minutes).toEqual([18, 15, 30, 40, 40, 40, 40, 40, 22, 25, 10, ...Array(5).fill(null)]);
});

test("a coach's minutes and a parent's goal for one child both survive", async ({
  page,
  owner,
  team,
  open,
  openAsMember,
}) => {
  await team.buyPlan();
  const { id: playerId } = await team.addPlayer();
  const earlier = await team.addMatch({ startsAt: "2026-05-01T10:00:00Z" });
  await owner.put(`/matches/${earlier.id}/stats`, { rows: [{ playerId, periods: [starter, starter] }] });
  const match = await team.addMatch({ goalsFor: 1, goalsAgainst: 0 });
  await open(`/match/${match.id}/stats`);
  const parent = (await openAsMember(`/match/${match.id}/stats`)).page;

  await button(page, "Copy the last line-up").click();
  const half = group(await openRow(page, "Aoi"), "First half");
  await radio(half, "Subbed off").click();
  await field(half, "Minute off").fill("5");
  await button(half, "Came back on").click();
  await field(half, "Back on at").fill("12");
  await button(await openRow(parent, "Aoi"), "Increase Goals").click();
  await button(parent, "Save").click();
  await button(page, "Save").click();
  for (const device of [page, parent]) {
    await expect(cells(device, "Player stats", "Aoi")).toHaveText(["Aoi", "1", "", "", "13"]);
  }
});

test("the roster sorts by number, warns of a shared one, and deletes a player without stats", async ({
  page,
  open,
}) => {
  await open("/players");
  await button(page, "Add the first player").click();
  await field(page, "Name").fill("Ben");
  await field(page, "Number").fill("10");
  await button(page, "Save and add another").click();
  await expect(field(page, "Name")).toHaveValue("");
  await field(page, "Name").fill("Chika");
  await field(page, "Number").fill("１０");
  await expect(page.getByText("Ben also wears 10.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Number").fill("0");
  await button(page, "Save").click();
  await expect(button(page, /Midfielder/)).toHaveText([/^0Chika/, /^10Ben/]);
  await expectAccessible(page);
  await button(page, /Ben/).click();
  await button(page, "Delete player").click();
  await button(page, "Delete").click();
  await expect(button(page, /Midfielder/)).toHaveText([/Chika/]);
});

test("totals by season and type outlast archiving and a downgrade", async ({ page, owner, team, open }) => {
  await team.buyPlan();
  const { id: playerId } = await team.addPlayer({ number: 7 });
  await team.addPlayer({ name: "Ben", number: 9 });
  const kicks = [{ side: "for", scored: true, playerId }];
  for (const [goals, fields] of [
    [1, { startsAt: "2026-03-31T10:00:00Z", opponent: "Green SC" }],
    [2, { type: "practice" }],
    [3, { hasPk: true, pkFor: 1, pkAgainst: 0, kicks }],
  ]) {
    const match = await team.addMatch({ goalsFor: 3, goalsAgainst: 3, ...fields });
    const periods = [starter, { start: "sub", onMin: 10 }];
    await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId, goals, periods }] });
  }
  await team.expirePlan();
  await open("/players");
  await button(page, /Aoi/).click();
  await expect(cells(page, "By season and type", "2026/27")).toHaveText(["2026/27", "3", "0", "2", "5"]);
  await expect(cells(page, "By season and type", "Career")).toHaveText(["Career", "4", "0", "2", "6"]);
  await expect(button(page, "Scored: 1")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Goals, 2025/26, Official: 1").click();
  await expect(page.getByRole("dialog").getByText("Green SC")).toBeVisible();
  await button(page, "Close").click();

  await button(page, "Archive player").click();
  await button(page, "Archive").click();
  await page.getByRole("tab", { name: "Stats" }).click();
  await radio(page, "Players").click();
  await expect(cells(page, "Player totals", "Aoi")).toHaveText(["7 Aoi", "3", "3", "6", "0", "0", "90"]);
  const download = page.waitForEvent("download");
  await button(page, "Export player totals").click();
  await page.getByRole("button", { name: /^CSV file/ }).click();
  expect(await readFile(await (await download).path(), "utf8")).toContain("7,Aoi,FW,3,3,6,0,0,90");
  await radio(page, "Playing time").click();
  const shares = page.getByRole("list", { name: "Playing time" }).getByRole("listitem");
  await expect(shares).toHaveText(["9 Ben0 min · 0.0%", "7 Aoi90 min · 75.0%"]);
  await radio(page, "Practice").click();
  await expect(shares.last()).toHaveText("7 Aoi30 min · 75.0%");

  await page.getByRole("tab", { name: "Players" }).click();
  await button(page, "Show archived (1)").click();
  await button(page, /Aoi/).click();
  await button(page, "Restore").click();
  await expect(button(page, "Archive player")).toBeVisible();
});
