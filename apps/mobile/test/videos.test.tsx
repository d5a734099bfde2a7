import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { aRecord, openApp, press } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const url = "https://www.youtube.com/watch?v=Zq3kT9_xW1c";

async function openMatch() {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
  jest.mocked(openBrowserAsync).mockReset().mockResolvedValue({ type: "opened" });
  const match = aRecord("match");
  const video = aRecord("video", {
    matchId: match.id,
    url,
    title: "Final",
    memo: "１２：３４ volley",
    sortOrder: 0,
  });
  await openApp(`/match/${match.id}`, { records: [match, video] });
}

test("a link and a time in its memo open the external player", async () => {
  await openMatch();
  await press(/^Final/);
  await press("Play from １２：３４");
  expect(jest.mocked(openURL).mock.calls).toEqual([[url], [`${url}&t=754s`]]);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test("the in-app page is the second action and the fallback, and says when it fails too", async () => {
  await openMatch();
  await press("Open Final in the app");
  expect(openURL).not.toHaveBeenCalled();

  jest.mocked(openURL).mockRejectedValue(new Error("No app"));
  await press(/^Final/);
  await waitFor(() => expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([[url], [url]]));

  jest.mocked(openBrowserAsync).mockRejectedValue(new Error("No browser"));
  await press(/^Final/);
  expect(await screen.findByText("This device could not open the video.")).toBeOnTheScreen();
});
