import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { aRecord, aTeam, openApp, press, user } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("@/platform/server-address", () => ({ serverAddress: () => "http://127.0.0.1" }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a child's record is handed to the phone's browser, once there is a signal", async () => {
  const player = aRecord("player");
  const app = await openApp(`/export?playerId=${player.id}`, { records: [player] });
  await press("Include their face photo", "switch");
  await press("Download ZIP");
  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();

  const answer = jest.fn(() => [201, { url: "/api/export-file?ticket=t", fileName: "Aoi.zip" }]);
  app.answers[`POST /teams/${aTeam().id}/exports`] = answer;
  await press("Download ZIP");
  expect(await screen.findByText(/Aoi\.zip/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith("http://127.0.0.1/api/export-file?ticket=t");
  expect(JSON.parse(answer.mock.calls[0][0].data)).toEqual({
    playerId: player.id,
    photos: false,
    language: "en",
  });
});

test("a viewer shares the matches as a workbook or as CSV, and is not offered the ZIP", async () => {
  const members = [{ userId: user.id, role: "viewer", displayName: user.displayName }];
  await openApp("/stats", {
    team: aTeam("free", { ownerId: "someone else", members, shareCode: null, shareSecret: null }),
    records: [aRecord("match", { goalsFor: 1, goalsAgainst: 0 })],
    answers: { "POST /workbooks": [200, { base64: "UEv/" }] },
  });
  await press("Export");
  await press(/^Excel workbook/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const workbook = new File(shareAsync.mock.lastCall[0]);
  expect([workbook.name, ...(await workbook.bytes())]).toEqual(["Blue-U10-matches.xlsx", 0x50, 0x4b, 0xff]);

  await press("Export");
  await press(/^CSV file/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain("Red FC");

  await press("Team", "tab");
  expect(await screen.findByText("Recently deleted")).toBeOnTheScreen();
  expect(screen.queryByText("Download everything")).toBeNull();
});
