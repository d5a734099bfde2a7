import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { createAccount } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";

const newPassword = "another long password";

test("the name and the password are changed, and this device stays signed in", async ({
  page,
  open,
  owner,
  request,
}) => {
  await open("/team");
  await page.getByRole("button", { name: /^Account/ }).click();
  await expect(page.getByRole("heading", { name: "Account" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Your name" }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Coach Mori");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: /Your name.*Coach Mori/ })).toBeVisible();

  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByLabel("Current password").fill("a wrong guess");
  await page.getByLabel("New password").fill(newPassword);
  await page.keyboard.press("Enter");
  await expect(page.getByText("This is not your current password")).toBeVisible();
  await page.getByLabel("Current password").fill(owner.password);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Password changed")).toBeVisible();
  const login = await request.post("/api/auth/login", {
    data: { email: owner.email, password: newPassword },
  });
  expect(login.status()).toBe(200);

  await page.goto("/team");
  await expect(page.getByText("Coach Mori")).toBeVisible();
});

test("deleting an account needs a choice for its team, and hands the team over", async ({
  page,
  open,
  owner,
  team,
  request,
}) => {
  const heir = await createAccount(request, "Parent");
  await heir.post("/teams/join", { code: team.shareCode });
  await open("/account");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("Choose a new owner, or delete the team")).toBeVisible();
  await page.getByRole("button", { name: "Blue U10" }).click();
  await page.getByRole("radio", { name: "Hand over to Parent" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  await expect(page).toHaveURL("/sign-in");
  expect(await heir.get(`/teams/${team.id}`)).toMatchObject({ ownerId: heir.user.id });
  await expect(owner.get("/account")).rejects.toThrow("401");
});

test("the operator's link sets a new password, once", async ({ page, owner }) => {
  const printed = execFileSync("npm", ["run", "--silent", "serve", "--", "reset-password", owner.email], {
    env: { ...process.env, DATA_DIR: join("test-results", "data") },
    encoding: "utf8",
  });
  const [link = ""] = /\/reset-password\S+/.exec(printed) ?? [];
  async function followLink() {
    await page.goto(link);
    await page.getByLabel("New password").fill(newPassword);
    await page.keyboard.press("Enter");
  }

  await followLink();
  await page.getByLabel("Email").fill(owner.email);
  await page.getByLabel("Password", { exact: true }).fill(newPassword);
  await page.keyboard.press("Enter");
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
  await followLink();
  await expect(page.getByText("has expired or was already used")).toBeVisible();
  await expectAccessible(page);
});
