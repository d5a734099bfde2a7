import { Platform } from "react-native";
import { encodePhoto } from "@/platform/photo-encoding";
import { downloadedUri, keepForUpload, photoFiles } from "@/platform/photo-files";

jest.mock("expo-image-manipulator", () => ({ SaveFormat: { JPEG: "jpeg", WEBP: "webp" } }));

const { File, Paths } = require("expo-file-system");

test("Android saves a picture that may be transparent in a format that keeps it so", async () => {
  const image = { saveAsync: async ({ format }) => format };
  expect(await encodePhoto(image, 1, "file:///a.JPG")).toBe("jpeg");
  expect(await encodePhoto(image, 1, "file:///a.png")).toBe(Platform.OS === "android" ? "webp" : "jpeg");
});

test("a waiting file that was copied to the downloads is shown without asking the server", async () => {
  const picked = new File(Paths.cache, "picked.jpg");
  await picked.write("picture");
  const name = await keepForUpload(picked.uri);
  await photoFiles.copyToDownloads(name, "kept.jpg");
  await photoFiles.remove(name);
  const uri = await downloadedUri("kept.jpg", () => Promise.reject(new Error("Offline")));
  expect(await new File(uri).text()).toBe("picture");
});
