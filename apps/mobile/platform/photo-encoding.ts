import { type ImageRef, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

/** Saves the picture from `uri` as a file whose transparent parts will end up white. */
export function encodePhoto(image: ImageRef, compress: number, uri: string): Promise<ImageResult> {
  // Android's JPEG encoder turns them black. WebP keeps them, and the server lays them on white.
  const isWebp = Platform.OS === "android" && !/\.(?:jpe?g|hei[cf])$/i.test(uri);
  return image.saveAsync({ format: isWebp ? SaveFormat.WEBP : SaveFormat.JPEG, compress });
}
