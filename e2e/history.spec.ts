import type { Page } from "@playwright/test";
import { createAccount } from "./support/api";
import { expect, expectAccessible, saveScreenshots, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const starter = { start: "starter" };

async function putBack(page: Page, field: string, question: string) {
  await button(page, `Put back: ${field}`).first().click();
  await expect(page.getByText(question)).toBeVisible();
  await button(page, "Put back").click();
}

test("the history tells who replaced what, and earlier values are put back", async ({
  page,
  open,
  owner,
  team,
  request,
  context,
}) => {
  await team.buyPlan();
  const parent = await createAccount(request, "Parent");
  await parent.post("/teams/join", { code: team.shareCode });
  const aoi = await team.addPlayer();
  const kicks = [
    { side: "for", scored: true, playerId: aoi.id },
    { side: "against", scored: false },
  ];
  const shootOut = { goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 1, pkAgainst: 0, kicks };
  const match = await team.addMatch({ ...shootOut, memo: "Windy" });
  const at = `/teams/${team.id}/matches/${match.id}`;
  const stats = `/matches/${match.id}/stats`;
  const link = await owner.post(`/matches/${match.id}/videos`, {
    url: "https://vimeo.com/1234",
    title: "Goals",
  });
  const [row] = await owner.put(stats, {
    rows: [{ playerId: aoi.id, goals: 1, periods: [starter, starter] }],
  });
  const periods = [
    { start: "sub", onMin: 5 },
    { ...starter, end: "off", offMin: 12 },
  ];
  await parent.put(stats, { rows: [{ playerId: aoi.id, updatedAt: row.updatedAt, periods }] });
  await parent.patch(`/teams/${team.id}/videos/${link.id}`, { updatedAt: link.updatedAt, title: "Saves" });
  const noShootOut = { goalsFor: 2, hasPk: false, pkFor: null, pkAgainst: null, kicks: [] };
  await parent.patch(at, { updatedAt: match.updatedAt, ...noShootOut, memo: "Calm" });

  await open(`/match/${match.id}`);
  await button(page, /^Last edited by Parent/).click();
  await expect(page.getByText("Result: Won 2–1")).toBeVisible();
  await expect(page.getByText("Was: Us: Aoi scored. Them: missed")).toBeVisible();
  await expect(page.getByText("Second half: Started, off at 12 min")).toBeVisible();
  await expect(page.getByRole("heading", { name: /^Coach · / })).toHaveCount(3);
  await expect(page.getByText("Earlier changes to this match were not kept.")).toBeHidden();
  await expectAccessible(page);
  await saveScreenshots(page, "history");

  await putBack(page, "Result", "“Won 2–1” becomes “1–1, won 1–0 on penalties”");
  await expect.poll(() => owner.get(at)).toMatchObject({ ...shootOut, memo: "Calm" });
  await expect(page.getByText("Was: Won 2–1")).toBeVisible();
  await putBack(page, "Second half", "“Started, off at 12 min” becomes “Started”");
  await expect.poll(() => owner.get(stats)).toMatchObject([{ goals: 1, minutesPlayed: 35 }]);
  await putBack(page, "Title", "“Saves” becomes “Goals”");
  await expect.poll(() => owner.get(`/matches/${match.id}/videos`)).toMatchObject([{ title: "Goals" }]);

  await parent.delete("/account");
  await expect(page.getByRole("heading", { name: /^A former member · / })).toHaveCount(3);
  await button(page, "Back").click();
  await context.setOffline(true);
  await button(page, /^Last edited by Coach/).click();
  await expect(page.getByText("it needs a connection")).toBeVisible();
});

test("a viewer pages through a long history, and is told where the kept part ends", async ({
  page,
  open,
  owner,
  team,
  request,
}) => {
  const match = await team.addMatch();
  const writes = Array.from({ length: 260 }, (_, index) => ({
    key: `${match.id} ${index}`,
    kind: "match",
    action: "edit",
    id: match.id,
    updatedAt: match.updatedAt,
    fields: { memo: `Take ${index}` },
  }));
  await owner.post(`/teams/${team.id}/writes`, { writes });
  const heir = await createAccount(request, "Parent");
  await heir.post("/teams/join", { code: team.shareCode });
  await owner.post(`/teams/${team.id}/owner`, { userId: heir.user.id });
  await heir.patch(`/teams/${team.id}/members/${owner.user.id}`, { role: "viewer" });

  await open(`/match/${match.id}/history`);
  for (const oldest of [220, 180, 140, 100]) {
    await expect(page.getByText(`Memo: Take ${oldest}`)).toBeVisible();
    await button(page, "Show earlier changes").click();
  }
  await expect(page.getByText("Earlier changes to this match were not kept.")).toBeVisible();
  await expect(button(page, /^Put back/)).toHaveCount(0);
});
