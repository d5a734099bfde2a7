import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { shareWorkbook } from "@/platform/share-workbook";
import { aRecord, aTeam, openApp, press, user } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("@/platform/server-address", () => ({ serverAddress: () => "http://127.0.0.1" }));
jest.mock("@/platform/share-workbook", () => ({ shareWorkbook: jest.fn() }));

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

test("a viewer shares the matches as a workbook, and is not offered the ZIP", async () => {
  const members = [{ userId: user.id, role: "viewer", displayName: user.displayName }];
  await openApp("/stats", {
    team: aTeam("free", { ownerId: "someone else", members, shareCode: null, shareSecret: null }),
    records: [aRecord("match", { goalsFor: 1, goalsAgainst: 0 })],
    answers: { "POST /workbooks": [200, { base64: "UEv/" }] },
  });
  await press("Export");
  await press(/^Excel workbook/);
  await waitFor(() => expect(shareWorkbook).toHaveBeenCalled());
  const [name, bytes] = jest.mocked(shareWorkbook).mock.calls[0];
  expect([name, ...bytes]).toEqual(["Blue-U10-matches.xlsx", 0x50, 0x4b, 0xff]);

  await press("Team", "tab");
  expect(await screen.findByText("Recently deleted")).toBeOnTheScreen();
  expect(screen.queryByText("Download everything")).toBeNull();
});
