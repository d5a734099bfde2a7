import type { PhotoFile } from "@ysr/client";
import { confirm } from "@ysr/ui";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";
import { t } from "@/locales";
import { encodePhoto } from "@/platform/photo-encoding";
import { keepForUpload } from "@/platform/photo-files";

export type PhotoSource = "library" | "camera";

const longestSide = 2048;

async function offerSettings(source: PhotoSource): Promise<never[]> {
  const wantsSettings = await confirm({
    title: t(`photos.denied.${source}`),
    message: t("photos.denied.message"),
    confirmLabel: t("photos.denied.openSettings"),
  });
  if (wantsSettings) await openSettings();
  return [];
}

const urisOf = ({ assets }: ImagePickerResult): string[] => (assets ?? []).map(({ uri }) => uri);

/** None when the user cancels or has denied access. A browser may return more than `most`. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[]> {
  // The system's picker hands over only what is chosen, so the library is never asked for.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return offerSettings(source);
  const options: ImagePickerOptions = { mediaTypes: ["images"] };
  try {
    return urisOf(
      await (source === "camera"
        ? launchCameraAsync(options)
        : launchImageLibraryAsync({ ...options, allowsMultipleSelection: most > 1, selectionLimit: most })),
    );
  } catch (error) {
    if (Reflect.get(Object(error), "code") === "ERR_USER_REJECTED_PERMISSIONS") return offerSettings(source);
    throw error;
  }
}

/** What was picked before Android ended the app. */
export async function pendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? urisOf(result) : [];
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
