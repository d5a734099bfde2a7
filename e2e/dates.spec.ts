import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

test("a match added from the calendar is on the month or day that was chosen", async ({
  page,
  open,
  team,
}) => {
  await page.clock.setFixedTime("2026-04-15T09:00:00Z");
  await team.addMatch({ startsAt: "2026-04-18T10:00:00Z" });
  await open("/calendar");
  await button(page, "Previous month").click();
  await button(page, "Add match").click();
  await expect(field(page, "Date")).toHaveValue("2026-03-01");
  await field(page, "Opponent").fill("Kita");
  await field(page, "Date").fill("2026-03-08");
  await page.reload();
  await expect(field(page, "Date")).toHaveValue("2026-03-08");

  await page.goto("/calendar");
  await button(page, /April 18/).click();
  await button(page, "Add match").click();
  await expect(field(page, "Opponent")).toHaveValue("Kita");
  await expect(field(page, "Date")).toHaveValue("2026-04-18");
});

test("weekly practices keep their kick-off and stay without a result, also with double taps", async ({
  page,
  open,
  owner,
  team,
}) => {
  await open("/match/new");
  await page.getByRole("radio", { name: "Practice" }).click();
  await page.getByRole("switch", { name: "Record result" }).click();
  await field(page, "Kick-off").fill("10:00");
  for (const day of ["02", "09", "16"]) {
    await field(page, "Opponent").fill(`Week ${day}`);
    await field(page, "Date").fill(`2026-05-${day}`);
    await button(page, "Save and add another").dblclick({ delay: 120 });
    await expect(field(page, "Kick-off")).toHaveValue("10:50");
    await expect(page.getByText("Not saved")).toBeHidden();
  }
  const saved = async () =>
    (await owner.get(`/teams/${team.id}/matches`))
      .map((match) => `${match.startsAt} ${match.recordResult}`)
      .sort();
  await expect.poll(saved).toEqual(["02", "09", "16"].map((day) => `2026-05-${day}T10:00:00.000Z false`));
});

test("saving scrolls to a date in error", async ({ page, open }) => {
  await page.setViewportSize({ width: 375, height: 560 });
  await open("/match/new");
  await field(page, "Date").fill("");
  await field(page, "Opponent").fill("Kita");
  await page.getByRole("radio", { name: "Practice" }).click();
  await expect(field(page, "Date")).not.toBeInViewport();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
