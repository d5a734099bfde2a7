import { screen, waitFor } from "@testing-library/react-native";
import { teamRecord } from "@ysr/rules";
import { getDocumentAsync } from "expo-document-picker";
import { discardPicked } from "@/platform/photo-files";
import { aTeam, openApp, press, refusal } from "./support/app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("@/platform/photo-files", () => ({
  ...jest.requireActual("@/platform/photo-files"),
  discardPicked: jest.fn(),
}));

const imports = `/teams/${aTeam().id}/imports`;
const file = { uri: "file:///cache/roster.csv", name: "名簿.csv", mimeType: "text/csv", size: 66 };
const picks = (asset) =>
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: !asset, assets: asset && [asset] });

const preview = {
  questions: [],
  settings: [],
  columns: [{ key: "column1.1.3", sheet: null, heading: "Phone", example: "123", meaning: "ignored" }],
  matches: [],
  venues: [],
  skipped: [],
  pastLimits: [],
  players: [{ name: "Ben Ito", number: 7, position: null, fate: "added", notes: [] }],
  otherTeams: 0,
  record: teamRecord([]),
};

test("a picked file is sent by its address, and the picker's copy is discarded afterwards", async () => {
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  const app = await openApp("/import", {
    answers: {
      [`GET ${imports}`]: [200, []],
      [`POST ${imports}/preview`]: [200, preview],
      [`POST ${imports}`]: [201, { added: { player: 1 }, filled: 0 }],
    },
  });
  picks(null);
  await press("Choose a file");
  expect(append).not.toHaveBeenCalled();

  picks(file);
  await press("Choose a file");
  expect(await screen.findByText("Ben Ito")).toBeOnTheScreen();
  expect(screen.getByText("Columns that are not imported: Phone")).toBeOnTheScreen();
  expect(append).toHaveBeenCalledWith("file", { uri: file.uri, name: file.name, type: "text/csv" });
  expect(discardPicked).not.toHaveBeenCalled();
  await press("Import 1 player");
  await waitFor(() => expect(app.pathname()).toBe("/players"));
  expect(discardPicked).toHaveBeenCalledWith(file.uri);
});

test("a long import shows how far it has got", async () => {
  const running = {
    id: "first",
    state: "saving",
    percent: 40,
    createdAt: new Date().toISOString(),
    added: {},
  };
  await openApp("/import", { answers: { [`GET ${imports}`]: [200, [running]] } });
  expect(await screen.findByText(/Importing… 40%/)).toBeOnTheScreen();
});

test("a file that is too large or has a password says so", async () => {
  await openApp("/import", {
    answers: {
      [`GET ${imports}`]: [200, []],
      [`POST ${imports}/preview`]: refusal(400, "file_has_password"),
    },
  });
  picks({ ...file, size: 11_000_000 });
  await press("Choose a file");
  expect(await screen.findByText("A file can be at most 10 MB.")).toBeOnTheScreen();
  picks(file);
  await press("Choose a file");
  expect(await screen.findByText(/This file has a password/)).toBeOnTheScreen();
});
