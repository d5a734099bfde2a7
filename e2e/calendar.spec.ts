import { expect, expectAccessible, test } from "./support/fixtures";

test.beforeEach(({ page }) => page.clock.setFixedTime("2026-04-15T09:00:00Z"));

test("check 9: a month with two match days shows two dots, and a day lists its match", async ({
  page,
  open,
  team,
}) => {
  await team.addMatch({ opponent: "Red FC", startsAt: "2026-05-10T10:00:00Z", goalsFor: 2, goalsAgainst: 1 });
  await team.addMatch({ opponent: "Green FC", startsAt: "2026-05-24T10:00:00Z" });
  await team.addMatch({ opponent: "White FC", startsAt: "2026-05-24T13:00:00Z" });
  await open("/calendar");
  await expect(page.getByRole("button", { name: "Wednesday, April 15, 2026, Today" })).toBeVisible();
  await expect(page.getByText("No matches in this month")).toBeVisible();
  await expect(page.getByTestId("match-dot")).toHaveCount(0);

  await page.getByRole("button", { name: "Next month" }).click();
  await expect(page.getByTestId("match-dot")).toHaveCount(2);
  await expect(page.getByRole("button", { name: "May 24, 2026, 2 matches" })).toBeVisible();
  await expect(page.getByRole("button", { name: /FC/ })).toHaveText([/Red FC/, /Green FC/, /White FC/]);

  await page.getByRole("button", { name: "May 10, 2026, 1 match" }).click();
  await expect(page.getByRole("button", { name: /FC/ })).toHaveText([/Red FC/]);
  await expectAccessible(page);
  await page.getByRole("button", { name: /Red FC/ }).click();
  await expect(page).toHaveURL(/\/match\//);
});

test("check 5: a practice without a result is in the calendar, on its day in the team's zone", async ({
  page,
  open,
  owner,
  team,
}) => {
  await owner.patch(`/teams/${team.id}`, { timeZone: "Asia/Tokyo" });
  await team.addMatch({ type: "practice", recordResult: false, startsAt: "2026-03-31T23:00:00Z" });
  await open("/calendar");
  await expect(page.getByText("Days in Asia/Tokyo")).toBeVisible();
  await page.getByRole("button", { name: "April 1, 2026, 1 match" }).click();
  await expect(page.getByRole("button", { name: /Red FC/ })).toContainText(/no result/i);

  await page.getByRole("button", { name: "Previous month" }).click();
  await expect(page.getByTestId("match-dot")).toHaveCount(0);
  await page.getByRole("button", { name: "Today", exact: true }).click();
  await expect(page.getByRole("heading", { name: "April 2026" })).toBeVisible();
});

for (const [locale, week] of [
  ["en-US", "SunMonTueWedThuFriSat"],
  ["en-GB", "MonTueWedThuFriSatSun"],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });
    test("the week starts as the locale has it", async ({ page, open }) => {
      await open("/calendar");
      await expect(page.getByText(week)).toBeVisible();
      const heading = await page.getByText("Wed", { exact: true }).boundingBox();
      const first = await page.getByRole("button", { name: "Wednesday" }).first().boundingBox();
      expect(first.x).toBeCloseTo(heading.x, 0);
    });
  });
}

test("Add to my calendar gives a viewer an address that can be replaced", async ({
  team,
  openAsMember,
  request,
}) => {
  await team.addMatch({ opponent: "Green FC", startsAt: "2099-05-24T10:00:00Z" });
  const { page } = await openAsMember("/calendar", team.viewerCode);
  await page.getByRole("button", { name: "Add to my calendar" }).click();
  const address = page.getByText(/calendar\.ics\?key=/);
  const first = await address.innerText();
  expect(await (await request.get(first)).text()).toContain("SUMMARY:Blue U10 v Green FC");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Replace the address" }).click();
  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await expect(address).not.toHaveText(first);
  expect([
    (await request.get(first)).status(),
    (await request.get(await address.innerText())).status(),
  ]).toEqual([404, 200]);
});
