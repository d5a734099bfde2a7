import type { Page } from "@playwright/test";
import { button, field } from "./support/find";
import { expect, expectAccessible, saveScreenshots, test } from "./support/fixtures";

const names = ["Noah", "Aoi", "Leo", "Mia", "Haruto", "Ivy", "Omar", "Sora", "Finn", "Yui", "Mateo", "Zara"];
const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
const goal = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

test("a 3–1 with three scorers takes ten taps, and can be changed later without counting a goal twice", async ({
  page,
  owner,
  team,
  open,
}) => {
  await team.buyPlan();
  await team.addMatch();
  const nameOf = new Map<string, string>();
  for (const [index, name] of names.entries())
    nameOf.set((await team.addPlayer({ name, number: index + 1 })).id, name);
  const totals = async () => {
    const { players } = await owner.get(`/teams/${team.id}/statistics`);
    const involved = players.filter((one) => one.goals + one.assists > 0);
    return involved.map((one) => `${nameOf.get(one.playerId)} ${one.goals}+${one.assists}`).sort();
  };
  await open();
  let taps = 0;
  await page.exposeFunction("noteTap", () => taps++);
  await page.evaluate(() => addEventListener("pointerdown", () => window.noteTap(), true));
  const targets = [
    button(page, "Add match"),
    chip(page, "Red FC"),
    ...Array(3).fill(button(page, "Increase Our goals")),
    button(page, "Increase Their goals"),
    ...["2 Aoi", "3 Leo", "2 Aoi"].map((name) => chip(page, name)),
    button(page, "Save"),
  ];
  for (const target of targets) await target.click();
  await expect(page.getByRole("img", { name: "Won 3–1" })).toBeVisible();
  expect(taps).toBe(10);
  await expect.poll(totals).toEqual(["Aoi 2+0", "Leo 1+0"]);

  await button(page, "Edit match").click();
  await goal(page, "Goal 2").getByRole("button", { name: "Leo" }).click();
  await page.getByRole("button", { name: /^Assist/ }).click();
  await page.getByRole("radio", { name: "4 Mia" }).click();
  await field(page, "Minute").fill("45");
  await button(page, "Save").click();
  await expect(page.getByText("Enter 1 to 40, or 40+2 for added time.")).toBeVisible();
  await saveScreenshots(page, "scorers-error");
  await field(page, "Minute").fill("20+1");
  await expectAccessible(page);

  page.on("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(goal(page, "Goal 2")).toContainText("20+1′ · Assist: Mia");
  await button(page, "Decrease Our goals").click();
  await page.getByRole("switch", { name: "Extra time" }).click();
  await button(page, "Increase Our goals in extra time").click();
  await button(page, "Increase Minutes per half of extra time").click();
  await goal(page, "Goal 3, extra time").getByRole("button", { name: "Aoi" }).click();
  await saveScreenshots(page, "scorers-extra");
  await chip(page, "Own goal").click();
  await button(page, "Save").click();
  await expect.poll(totals).toEqual(["Aoi 1+0", "Leo 1+0", "Mia 0+1"]);
  expect(await owner.get(`/teams/${team.id}/matches`)).toContainEqual(
    expect.objectContaining({ goalsFor: 2, etFor: 1, etMinutes: 6 }),
  );

  await button(page, "Edit match").click();
  await button(page, "Decrease Our goals").click();
  await button(page, "Save").click();
  await expect(page.getByText("A goal by Leo")).toBeVisible();
  await button(page, "Remove and save").click();
  await expect.poll(totals).toEqual(["Aoi 1+0"]);
});

test("on the free plan the form names nobody", async ({ page, team, open }) => {
  await team.addPlayer();
  await open("/match/new");
  await button(page, "Increase Our goals").click();
  await expect(page.getByRole("switch", { name: "Extra time" })).toBeVisible();
  await expect(goal(page, "Goal 1")).toHaveCount(0);
});
