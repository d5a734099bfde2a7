import type { Page } from "@playwright/test";
import { expect, expectAccessible, saveScreenshots, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

/** The server does what the next such call asks, and the page never hears. */
function loseAnswer(page: Page, path: string) {
  return page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test("an owner is offered a recovery code, which sets a forgotten password once despite lost answers", async ({
  page,
  open,
  owner,
}) => {
  await open("/team");
  await expect(page.getByText("Don't get locked out")).toBeVisible();
  await saveScreenshots(page, "recovery-offer");
  await button(page, "Make a code").click();
  const sheet = page.getByRole("dialog");
  await page.getByLabel("Current password").fill("a wrong guess");
  await page.keyboard.press("Enter");
  await expect(sheet).toContainText("This is not your current password");
  await page.getByLabel("Current password").fill(owner.password);
  await loseAnswer(page, "/account/recovery-code");
  await page.keyboard.press("Enter");
  await button(page, "Retry").click();
  const code = await sheet.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  await expectAccessible(page);
  await saveScreenshots(page, "recovery-code");
  await button(page, "I have saved it").click();
  await expect(page.getByText("Don't get locked out")).toBeHidden();
  await button(page, /^Account/).click();
  await expect(button(page, /^Recovery code/)).toContainText("You have one");
  await button(page, "Back").click();
  await button(page, "Sign out").click();

  await page.getByRole("textbox", { name: "Email" }).fill(owner.email);
  await button(page, "Forgot your password?").click();
  // Sign-in has an Email field too, and stays until the next screen has been downloaded.
  await expect(button(page, "Set password")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(owner.email);
  await page.getByRole("textbox", { name: "Recovery code" }).fill("AAAA-AAAA");
  await page.getByLabel("New password").fill("another long password");
  await button(page, "Set password").click();
  await expect(page.getByText("Wrong email or code")).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, "recovery-form");
  await page.getByRole("textbox", { name: "Recovery code" }).fill(code.toLowerCase());
  await loseAnswer(page, "/auth/recover");
  await button(page, "Set password").click();
  await button(page, "Retry").click();
  await expect(page.getByText("Password changed.")).toBeVisible();

  await button(page, "Blue U10").click();
  await page.getByRole("tab", { name: "Team" }).click();
  await button(page, "No thanks").click();
  await expect(page.getByText("Don't get locked out")).toBeHidden();
  const asked = page.waitForResponse("**/api/account/recovery-code");
  await page.reload();
  expect(await (await asked).json()).toEqual({ hasCode: false, wasDeclined: true });
});
