import type { Page } from "@playwright/test";
import type { Account, Team } from "./support/api";
import { button, field } from "./support/find";
import { expect, expectAccessible, test } from "./support/fixtures";

const minuteMs = 60_000;
const timeline = (page: Page) => page.getByRole("list", { name: "Timeline" });
const line = (page: Page, text: string | RegExp) =>
  timeline(page).getByRole("listitem").filter({ hasText: text });
const chip = (page: Page, group: string, name: string) =>
  page.getByRole("group", { name: group }).getByRole("checkbox", { name });

/** A match that kicked off some minutes ago, and a way to tap at a minute of it. */
async function begunMatch(owner: Account, team: Team, minutesAgo: number, fields: object = {}) {
  const kickOff = Date.now() - minutesAgo * minuteMs;
  const match = await team.addMatch({ startsAt: new Date(kickOff).toISOString(), ...fields });
  const tap = (minute: number, type: string, more: object = {}) =>
    owner.post(`/teams/${team.id}/moments`, {
      matchId: match.id,
      phone: "coach",
      type,
      at: new Date(kickOff + minute * minuteMs).toISOString(),
      ...more,
    });
  await tap(0, "start", { period: 1 });
  return { match, tap, stored: () => owner.get(`/teams/${team.id}/matches/${match.id}`) };
}

async function squad(team: Team) {
  await team.buyPlan();
  const ids: string[] = [];
  for (const [index, name] of ["Aoi", "Ben", "Cho"].entries())
    ids.push((await team.addPlayer({ name, number: index + 7 })).id);
  return ids;
}

test("a viewer follows a match as it goes, and one left open asks to be finished", async ({
  page: ownersPage,
  open,
  owner,
  team,
  openAsMember,
}) => {
  const [aoi, ben, cho] = await squad(team);
  await begunMatch(owner, team, 26 * 60, { opponent: "Yellow SC" });
  const { tap } = await begunMatch(owner, team, 11.1, { competition: "City Cup", round: "Final" });
  await tap(-1, "change", { onIds: [aoi, ben] });
  const { page } = await openAsMember("/", team.viewerCode);
  const card = page.getByRole("button", { name: /^LIVE 1[23]′/ });
  await expect(card).toContainText("0–0");
  await tap(3.5, "goal", { side: "for", playerId: aoi, assistId: ben });
  await expect(card).toContainText(/Aoi\s*1–0/);
  await expect(page.getByText("Not finished")).toBeVisible();
  await expect(button(page, /Join in|Finish the match|Enter score/)).toHaveCount(0);

  await open();
  await expect(button(ownersPage, "Join in")).toBeVisible();
  await expect(button(ownersPage, "Finish the match")).toBeVisible();
  await expectAccessible(ownersPage);

  await card.click();
  await tap(6, "change", { onIds: [cho], offIds: [ben] });
  await tap(8.5, "goal", { side: "against" });
  await expect(timeline(page).getByRole("listitem")).toContainText([
    /9′Goal for Red FC1–1/,
    /6′On: ChoOff: Ben/,
    /4′AoiAssist: Ben1–0/,
    "Kick-off",
    "Line-upAoi, Ben",
  ]);
  await expect(timeline(page).getByRole("button")).toHaveCount(0);
  await expect(button(page, "Add a goal")).toHaveCount(0);

  await tap(10, "end", { period: 1 });
  await expect(page.getByText("Half-time 1–1")).toBeVisible();
  await tap(10.5, "kick", { side: "for", place: 1, scored: true, playerId: cho });
  await tap(11, "kick", { side: "against", place: 1, scored: false });
  await expect(page.getByRole("img", { name: "Them: Missed" })).toBeVisible();
  await expect(page.getByText("Penalties 1–0").filter({ visible: true })).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 7.5 * minuteMs);
  await page.context().setOffline(true);
  await expect(page.getByText("Last news 7 minutes ago").filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
});

test("a kick-off and a change are corrected while the match is on", async ({ page, open, owner, team }) => {
  const [aoi, ben] = await squad(team);
  const { match, tap } = await begunMatch(owner, team, 3.1);
  await tap(-1, "change", { onIds: [aoi] });
  await tap(2, "change", { onIds: [ben], offIds: [aoi] });
  await open(`/match/${match.id}`);
  await button(page, "Kick-off").click();
  await page.getByLabel("Kicked off this many minutes ago", { exact: true }).fill("8");
  await button(page, "Save").click();
  await expect(page.getByText("LIVE 9′")).toBeVisible();
  await expect(line(page, "Line-up")).toContainText("Aoi");

  await line(page, "On: Ben").getByRole("button").click();
  await chip(page, "Coming on", "8 Ben").click();
  await chip(page, "Coming on", "9 Cho").click();
  await field(page, "Minute").fill("25");
  await button(page, "Save").click();
  await expect(page.getByText(/^Enter a minute of the play so far/)).toBeVisible();
  await field(page, "Minute").fill("５");
  await button(page, "Save").click();
  await expect(line(page, "On: Cho")).toHaveText("5′On: ChoOff: Aoi");
});

test("a goal that arrives after Full time is settled with one tap, and corrections reach the record", async ({
  page,
  open,
  owner,
  team,
}) => {
  const [aoi, ben, cho] = await squad(team);
  const { match, tap, stored } = await begunMatch(owner, team, 90);
  await tap(4, "goal", { side: "for", playerId: aoi });
  await tap(4.2, "goal", { side: "for", playerId: ben, phone: "parent" });
  await tap(12, "highlight", { playerId: cho, note: "A fine save" });
  await tap(22, "end", { period: 1 });
  await tap(30, "start", { period: 2 });
  await tap(51, "end", { period: 2 });
  await tap(52, "fullTime");
  await owner.patch(`/teams/${team.id}/matches/${match.id}`, {
    updatedAt: match.updatedAt,
    goalsFor: 1,
    goalsAgainst: 0,
  });
  await owner.put(`/matches/${match.id}/stats`, { rows: [{ playerId: aoi, goals: 1 }] });
  async function expectRecord(score: string, goals: number[]) {
    await expect
      .poll(async () => {
        const { goalsFor, goalsAgainst } = await stored();
        const rows: { playerId: string; goals: number }[] = await owner.get(`/matches/${match.id}/stats`);
        return [
          `${goalsFor}–${goalsAgainst}`,
          [aoi, ben, cho].map((id) => rows.find((row) => row.playerId === id)?.goals ?? 0),
        ];
      })
      .toEqual([score, goals]);
    await expect(dispute).toHaveCount(0);
  }
  const dispute = page.getByRole("group", { name: "The timeline and the record differ" });
  await open(`/match/${match.id}`);
  await expect(line(page, "Aoi")).toContainText(/Or Ben\?\s*2 phones/);
  await expect(page.getByText("Half-time 1–0")).toBeVisible();
  await expectRecord("1–0", [1, 0, 0]);

  await tap(50.5, "goal", { side: "for", playerId: cho, phone: "parent" });
  await expect(
    dispute.getByRole("img", { name: "Score: Won 1–0 in the record, Won 2–0 on the timeline" }),
  ).toBeVisible();
  await expect(dispute.getByRole("img", { name: /^Cho · Goals: 0 .* 1 / })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Use the timeline").click();
  await expectRecord("2–0", [1, 0, 1]);

  await line(page, "Or Ben?").getByRole("button").click();
  await expectAccessible(page);
  await button(page, "They were two goals").click();
  await expectRecord("3–0", [1, 1, 1]);

  await line(page, "40+1′").getByRole("button").click();
  await chip(page, "Scorer", "Own goal").click();
  await button(page, "Save").click();
  await expectRecord("3–0", [1, 1, 0]);
  await expect(page.getByText("Aoi, Ben, Own goal").filter({ visible: true })).toBeVisible();

  await line(page, "Ben").getByRole("button").click();
  await button(page, "Remove").click();
  await expectRecord("2–0", [1, 0, 0]);
  await button(page, "Undo").click();
  await expectRecord("3–0", [1, 1, 0]);

  await button(page, "Add a goal").click();
  await page.getByRole("radio", { name: "Them" }).click();
  await field(page, "Minute").fill("20+2");
  await button(page, "Save").click();
  await expectRecord("3–1", [1, 1, 0]);
  await expect(page.getByText("Half-time 2–1")).toBeVisible();

  await tap(40, "goal", { side: "for", playerId: cho, phone: "third" });
  await button(page, "Keep the record").click();
  await expectRecord("3–1", [1, 1, 0]);
  await expect(page.getByText(/goals differ from the saved score/)).toBeVisible();
});
