import { fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { didNotPlay } from "@ysr/rules";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { aRecord, aTeam, openApp, press } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const { Directory, File, Paths } = require("expo-file-system");

const final = aRecord("match", {
  competition: "City Cup",
  round: "Final",
  placing: "Winners",
  memo: "Aoi had a cold",
  goalsFor: 1,
  goalsAgainst: 1,
  hasExtraTime: true,
  etFor: 1,
  etAgainst: 1,
  hasPk: true,
  pkFor: 4,
  pkAgainst: 3,
});
const aoi = aRecord("player");
const starter = { ...didNotPlay, start: "starter" };
const row = aRecord("stat", { matchId: final.id, playerId: aoi.id, goals: 2, periods: [starter, starter] });
const photo = aRecord("photo", {
  matchId: final.id,
  storagePath: "a.jpg",
  width: 400,
  height: 300,
  sortOrder: 0,
});
const open = (url, records = [final, aoi, row]) => openApp(url, { team: aTeam("family"), records });

const hidden = { includeHiddenElements: true };
const poster = () => screen.findByTestId("poster", hidden);
const layOut = async () => fireEvent(await poster(), "layout", { nativeEvent: { layout: { height: 400 } } });
const pictureButton = () => screen.getByRole("button", { name: "Share picture" });

async function sharePicture() {
  await screen.findByRole("img", { name: "The picture to be shared" });
  const before = shareAsync.mock.calls.length;
  await press("Share picture");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(before + 1));
  return new File(shareAsync.mock.lastCall[0]);
}

function keepPhotoOnDevice() {
  const folder = new Directory(Paths.cache, "photos");
  folder.create({ idempotent: true });
  const file = new File(folder, `${photo.teamId}_${photo.id}_url.jpg`);
  file.create({ overwrite: true });
  return file.write("the whole photo");
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  // The stand-in's picture holds the words that the poster shows.
  captureRef.mockImplementation(async () => {
    const words = within(screen.getByTestId("poster", hidden)).getAllByText(/./, hidden);
    const file = new File(Paths.cache, `capture-${captureRef.mock.calls.length}.png`);
    file.create({ overwrite: true });
    await file.write(words.map((word) => word.children.join("")).join("|"));
    return file.uri;
  });
});

test("a match goes to the share sheet as a picture and as text, with nobody named", async () => {
  await open(`/share?match=${final.id}`);
  await screen.findByRole("switch", { name: "Children's names" });
  await layOut();
  const file = await sharePicture();
  expect(file.name).toBe("2026-05-10-Blue-U10-Red-FC.png");
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "image/png", UTI: "public.png" });
  expect(await file.text()).toContain(
    "Blue U10|2|Red FC|2|After extra time (1–1 in regulation)|Penalties 4–3",
  );
  expect(await file.text()).not.toContain("Aoi");

  await press("Share text");
  expect(Share.share).toHaveBeenCalledWith({
    message: [
      "⚽ Blue U10 2–2 Red FC",
      "PK win · After extra time (1–1 in regulation) · Penalties 4–3",
      "City Cup · Final",
      "Sun, May 10, 2026",
      "🏅 Winners",
    ].join("\n"),
  });
});

test("once a child's name is turned off again, the picture that had it cannot be sent", async () => {
  await open(`/share?season=2026&player=${aoi.id}`);
  await press("Children's names", "switch");
  await layOut();
  const named = await sharePicture();
  expect(named.name).toBe("2026-27-Aoi-Blue-U10.png");
  expect(await named.text()).toContain("Aoi");
  const captured = await captureRef.mock.results[0].value;

  await press("Children's names", "switch");
  expect(pictureButton()).toBeDisabled();
  await waitFor(() => expect(releaseCapture).toHaveBeenCalledWith(captured));
  await layOut();
  const unnamed = await sharePicture();
  expect(unnamed.name + (await unnamed.text())).not.toContain("Aoi");
  expect(named.exists).toBe(false);
});

test("a picture that fails says so and can be tried again, and a share sheet that fails is reported", async () => {
  captureRef.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await open("/share?day=2026-05-10", [final]);
  await layOut();
  expect(await screen.findByText(/The picture could not be made/)).toBeOnTheScreen();
  expect(pictureButton()).toBeDisabled();
  await press("Retry");
  await layOut();
  shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));
  await sharePicture();
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test("a long competition shows its latest games, and counts them all", async () => {
  const games = Array.from({ length: 30 }, (_, n) =>
    aRecord("match", {
      competition: "League",
      opponent: `Club ${n + 1}`,
      startsAt: new Date(Date.UTC(2026, 4, n + 1)).toISOString(),
      ...(n === 29 ? { status: "walkoverWin" } : { goalsFor: 1, goalsAgainst: 0 }),
    }),
  );
  await open("/share?season=2026&competition=league", games);
  await press("Share text");
  const { message } = Share.share.mock.lastCall[0];
  expect(message).toContain("Wins 30 · Draws 0 · Losses 0 · Goals 29–0");
  expect(message).toContain("Earlier, not shown: 6\nvs Club 7: 1–0 Win");
  expect(message).toMatch(/vs Club 30: Walkover win \(Sat, May 30\)$/);
});

test("the viewer hands the whole photo to the share sheet, once for a double tap", async () => {
  await keepPhotoOnDevice();
  await open(`/match/${final.id}`, [final, photo]);
  await press("Photo 1 of 1");
  const button = await screen.findByRole("button", { name: "Save or share photo", disabled: false });
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await userEvent.press(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await userEvent.press(button);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: "image/jpeg", UTI: "public.jpeg" });
  expect(new File(uri).name).toBe("2026-05-10-1-Blue-U10.jpg");
  expect(await new File(uri).text()).toBe("the whole photo");
});
