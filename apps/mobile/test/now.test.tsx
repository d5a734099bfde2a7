import { act, render, screen } from "@testing-library/react-native";
import { PauseWhile } from "@ysr/client";
import { Text } from "react-native";
import { useNow } from "@/features/common/useNow";

function Clock() {
  return <Text>{new Date(useNow()).toISOString().slice(11, 16)}</Text>;
}

test("a covered screen lets the minutes pass, and catches up when it is shown", async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 4, 10, 9, 0) });
  const clock = <Clock />;
  const pass = (minutes) => act(() => jest.advanceTimersByTime(minutes * 60_000));
  await render(<PauseWhile paused={false}>{clock}</PauseWhile>);
  await pass(1);
  expect(screen.getByText("09:01")).toBeOnTheScreen();

  await screen.rerender(<PauseWhile paused>{clock}</PauseWhile>);
  await pass(5);
  expect(screen.getByText("09:01")).toBeOnTheScreen();

  await screen.rerender(<PauseWhile paused={false}>{clock}</PauseWhile>);
  expect(screen.getByText("09:06")).toBeOnTheScreen();
});
