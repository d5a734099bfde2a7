import { createAccount, createTeam } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";

test.use({ timezoneId: "Asia/Tokyo" });

test("a team is created with its season and the device's time zone", async ({ page, open, owner }) => {
  await open("/teams");
  await page.getByRole("button", { name: "Create team" }).click();
  await page.getByRole("button", { name: "Create", exact: true }).click();
  await expect(page.getByRole("alert")).toHaveText("Fill this in");
  await expectAccessible(page);

  await page.getByLabel("Team name").fill("Green U12");
  await page.getByRole("button", { name: "Season start month: April" }).click();
  await page.getByRole("radio", { name: "September" }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.getByRole("button", { name: "Create", exact: true }).click();

  await expect(page.getByRole("tab", { name: "Matches" })).toHaveAttribute("aria-selected", "true");
  expect(await owner.get("/teams")).toContainEqual(
    expect.objectContaining({ name: "Green U12", seasonStartMonth: 9, timeZone: "Asia/Tokyo" }),
  );
});

test("a code joins its team however it is typed, and an unknown one is refused", async ({
  page,
  open,
  request,
}) => {
  const other = await createTeam(await createAccount(request, "Other coach"), { name: "Red U8" });
  await open("/teams");
  await page.getByRole("button", { name: "Join with code" }).click();
  await page.getByLabel("Share code").fill("ZZZZZZ");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("Code not found");

  await page.getByLabel("Share code").fill(` ${other.shareCode.toLowerCase().replace(/.../, "$&-")} `);
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await expect(page.getByRole("tab", { name: "Matches" })).toBeVisible();
  await page.goto("/teams");
  await expect(page.getByRole("button", { name: /Red U8.*Member · 2 members.*Current/ })).toBeVisible();
  await expectAccessible(page);
});

test("a removed member lands on Team select and is told why", async ({ openAsMember, owner, team }) => {
  const { page, account } = await openAsMember("/stats");
  await expect(page.getByRole("tab", { name: "Stats" })).toBeVisible();
  await owner.delete(`/teams/${team.id}/members/${account.user.id}`);
  await expect(page.getByText("You are no longer in Blue U10.")).toBeVisible();
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
});

test("every tab opens after the signal has gone", async ({ page, open, context }) => {
  await open();
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance
          .getEntriesByType("resource")
          .map(({ name }) => name)
          .join(),
      ),
    )
    .toMatch(/(?=.*\/calendar-)(?=.*\/stats-)(?=.*\/players-)(?=.*\/team-)/);
  await context.setOffline(true);
  for (const name of ["Calendar", "Stats", "Players", "Team"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await expect(page.getByRole("heading", { level: 1 })).toHaveCount(1);
  }
});
