import type { PhotoFile } from "@ysr/client";
import { confirm } from "@ysr/ui";
import { ImageManipulator } from "expo-image-manipulator";
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";
import { t } from "@/locales";
import { encodePhoto } from "@/platform/photo-encoding";
import { keepForUpload } from "@/platform/photo-files";

export type PhotoSource = "library" | "camera";

const longestSide = 2048;

async function isAllowed(source: PhotoSource): Promise<boolean> {
  const ask = source === "camera" ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  if ((await ask()).granted) return true;
  const wantsSettings = await confirm({
    title: t(`photos.denied.${source}`),
    message: t("photos.denied.message"),
    confirmLabel: t("photos.denied.openSettings"),
  });
  if (wantsSettings) await openSettings();
  return false;
}

/** None when the user cancels or has denied access. A browser may return more than `most`. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[]> {
  if (!(await isAllowed(source))) return [];
  const options: ImagePickerOptions = { mediaTypes: ["images"] };
  const { assets } = await (source === "camera"
    ? launchCameraAsync(options)
    : launchImageLibraryAsync({ ...options, allowsMultipleSelection: most > 1, selectionLimit: most }));
  return (assets ?? []).map(({ uri }) => uri);
}

/** Always re-encodes, since the picker may hand over HEIC or GPS tags. Null for what is not a picture. */
export async function prepareUpload(uri: string): Promise<PhotoFile | null> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: longestSide, maxHeight: longestSide });
  const image = await context.renderAsync().catch(() => null);
  try {
    if (!image) return null;
    const saved = await encodePhoto(image, 0.85, uri);
    return { name: await keepForUpload(saved.uri), width: saved.width, height: saved.height };
  } finally {
    image?.release();
    context.release();
  }
}
