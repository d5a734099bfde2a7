import { screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { photoFiles, waitingUri } from "@/platform/photo-files";
import { aRecord, aTeam, openApp, press } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const { Directory, File, Paths } = require("expo-file-system");
const match = aRecord("match");
const openMatch = (plan = "family") => openApp(`/match/${match.id}`, { team: aTeam(plan), records: [match] });
const chosen = (...names) => ({
  canceled: false,
  assets: names.map((name) => ({ uri: `file:///picked/${name}` })),
});

async function saveAsync({ format }) {
  const file = new File(Paths.cache, `resized.${format}`);
  file.create({ overwrite: true });
  return { uri: file.uri, width: 2048, height: 1536 };
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    release() {},
    async renderAsync() {
      if (uri.endsWith(".txt")) throw new Error("Not an image");
      return { release() {}, saveAsync };
    },
  }));
});

test.each([
  ["Add photo", "No access to your photos"],
  ["Take a picture", "No access to the camera"],
])("%s with access denied offers the settings", async (button, title) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" }),
  );
  await openMatch();
  await press(button);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await press("Open settings");
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("only Android remembers the match while the camera is open", async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const { client } = await openMatch();
  await press("Take a picture");
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  const { preferences } = client.account.state.getState().selected;
  expect(preferences.all()).toEqual(Platform.OS === "android" ? [`/match/${match.id}`] : []);
});

test("a picture taken before Android ended the app is added to its match at the next start", async () => {
  picker.getPendingResultAsync.mockResolvedValue(chosen("a.jpg"));
  const { queued, pathname } = await openApp("/", {
    records: [match],
    preferences: { "picking-for": `/match/${match.id}` },
  });
  await waitFor(() => expect(queued()).toMatchObject([{ kind: "photo", changes: { matchId: match.id } }]));
  expect(pathname()).toBe(`/match/${match.id}`);
});

test("a face taken before Android ended the app joins the player's draft, and is deleted with it", async () => {
  picker.getPendingResultAsync.mockResolvedValue(chosen("a.jpg"));
  const { client } = await openApp("/", {
    team: aTeam("family"),
    drafts: { "player/new": { name: "Aoi" } },
    preferences: { "picking-for": "/player/new" },
  });
  await screen.findByRole("button", { name: "Delete photo" });
  const { drafts, preferences } = client.account.state.getState().selected;
  const { name, file } = drafts.get("player/new");
  expect([name, preferences.all()]).toEqual(["Aoi", []]);
  await expect(waitingUri(file.name)).resolves.toContain(Paths.document.uri);

  await press(/^Discard/);
  await expect(waitingUri(file.name)).rejects.toThrow("no longer on this device");
});

test("chosen photos are resized, kept outside the cache and queued; a bad file stops none", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(chosen("a.heic", "b.txt", "c.png"));
  const { queued } = await openMatch();
  await press("Add photo");
  expect(await screen.findByText(/could not be read as pictures. Not added: 1/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Retry upload: Photo 2 of 2" })).toBeOnTheScreen();
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    selectionLimit: 20,
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///picked/a.heic", {
    maxWidth: 2048,
    maxHeight: 2048,
  });

  const { name } = queued()[0].file;
  const uri = await waitingUri(name);
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  const form = { append: jest.fn() };
  await photoFiles.attach(form, name);
  expect(form.append).toHaveBeenCalledWith("photo", { uri, name, type: "image/jpeg" });
  await photoFiles.remove(name);
  await expect(photoFiles.attach(form, name)).rejects.toThrow("no longer on this device");
});

test("a cancelled camera adds nothing, and a picture taken is queued", async () => {
  picker.launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce(chosen("a.jpg"));
  const { queued } = await openMatch("free");
  await press("Take a picture");
  expect(queued()).toEqual([]);
  await press("Take a picture");
  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  expect(queued()).toMatchObject([{ kind: "photo", changes: { matchId: match.id } }]);
});

test("the picker's own copy is deleted, and a file outside the app's cache is not", async () => {
  const files = [new File(Paths.cache, "picked.jpg"), new File(Paths.document, "original.jpg")];
  for (const file of files) file.create({ overwrite: true });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: files.map(({ uri }) => ({ uri })) });
  await openMatch();
  await press("Add photo");
  await waitFor(() => expect(files.map((file) => file.exists)).toEqual([false, true]));
});

test("a downloaded picture whose photo is gone is deleted when the team opens", async () => {
  const photo = aRecord("photo", { matchId: match.id, storagePath: "a.jpg", sortOrder: 0 });
  const folder = new Directory(Paths.cache, "photos");
  folder.create({ idempotent: true });
  const files = [photo.id, "deleted"].map((id) => new File(folder, `${match.teamId}_${id}_url.jpg`));
  for (const file of files) file.create({ overwrite: true });
  await openApp("/", { records: [match, photo] });
  await waitFor(() => expect(files.map((file) => file.exists)).toEqual([true, false]));
});
