import { act, screen } from "@testing-library/react-native";
import { openApp, press } from "./support/app";

const drawnCalendar = () => screen.queryByText("All matches of the month", { includeHiddenElements: true });

async function letASecondPass() {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(200));
}

test("the other tabs are drawn out of sight, but not under a form", async () => {
  const app = await openApp();
  await press("Add match");
  await letASecondPass();
  expect(drawnCalendar()).toBeNull();

  await press("Back");
  await letASecondPass();
  expect(drawnCalendar()).not.toBeNull();
  expect(drawnCalendar()).not.toBeVisible();
  expect(app.pathname()).toBe("/");

  await press("Calendar", "tab");
  expect(drawnCalendar()).toBeVisible();
});
