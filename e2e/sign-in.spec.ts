import type { Page } from "@playwright/test";
import { newEmail, password } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function signIn(page: Page, email: string, typedPassword = password) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(typedPassword);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

test("a parent registers, is told what is wrong, and stays signed in", async ({ page, owner }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Create account" }).click();
  await field(page, "Your name").fill("Parent");
  await field(page, "Email").fill("not an address");
  await field(page, "Password").fill("short");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText([/Enter an email address/, /Use \d+ to \d+ characters/]);
  await expectAccessible(page);

  await field(page, "Email").fill(owner.email);
  await field(page, "Password").fill(password);
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(field(page, "Email")).toHaveAccessibleDescription(/already/);

  await field(page, "Email").fill(newEmail());
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
  await expect(page).toHaveURL("/teams");
  await page.reload();
  await expect(page.getByText("Create a team or enter a share code.")).toBeVisible();
});

test("a wrong password is refused, the right one works, and signing out ends it", async ({
  page,
  owner,
  team,
}) => {
  await page.goto("/stats");
  await signIn(page, owner.email, "not the password");
  await expect(page.getByRole("alert")).toHaveText("Wrong email or password");
  await page.getByRole("button", { name: "Forgot your password?" }).click();
  await expect(page.getByText("Ask whoever runs your server")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/sign-in");
  await expectAccessible(page);

  await signIn(page, ` ${owner.email.toUpperCase()} `);
  await expect(page.getByRole("button", { name: team.name })).toBeVisible();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/sign-in");
  await page.goto("/teams");
  await expect(page).toHaveURL("/sign-in");
});

test("a session that the server has ended returns to Sign-in", async ({ page, open, owner }) => {
  await open();
  await owner.post("/auth/logout");
  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  await signIn(page, owner.email);
  await expect(page.getByRole("tab", { name: "Matches" })).toBeVisible();
});

test("a call that gets no answer shows a spinner, times out and can be retried", async ({ page, owner }) => {
  await page.route("**/api/auth/login", () => {}, { times: 1 });
  await page.goto("/sign-in");
  await signIn(page, owner.email);
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toHaveAttribute(
    "aria-busy",
    "true",
  );
  await expect(page.getByRole("alert")).toContainText("took too long", { timeout: 40_000 });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("heading", { name: "Your teams" })).toBeVisible();
});

test.describe("on a Japanese device", () => {
  test.use({ locale: "ja-JP" });

  test("the app and its problems are in Japanese", async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "ログイン", exact: true }).click();
    await expect(page.getByRole("alert")).toHaveText(["入力してください", "入力してください"]);
    await expect(page.locator("html")).toHaveAttribute("lang", "ja");
  });
});
