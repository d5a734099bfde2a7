import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { aRecord, aTeam, openApp, press, refusal } from "./support/app";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

test("an app that the server finds too old stays readable, says so, and leads to its store", async () => {
  const { client, answers } = await openApp("/players", { records: [aRecord("player", { name: "Aoi" })] });
  answers[`GET /teams/${aTeam().id}/changes`] = refusal(426, "app_outdated");
  client.account.wake();
  await screen.findByText(/Update the app to go on syncing/);
  expect(screen.getByText("Aoi")).toBeOnTheScreen();
  await press(/Update the app to go on syncing/);
  await press("Update");
  const store = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining(store)));
});
