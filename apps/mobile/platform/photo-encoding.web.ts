import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from "expo-image-manipulator";

/** A browser's JPEG encoder turns transparent parts black, so the picture is laid on white first. */
export async function encodePhoto(image: ImageRef, compress: number): Promise<ImageResult> {
  const { width, height } = image;
  const context = ImageManipulator.manipulate(image).extent({ width, height, backgroundColor: "white" });
  const opaque = await context.renderAsync().finally(() => context.release());
  return opaque.saveAsync({ format: SaveFormat.JPEG, compress }).finally(() => opaque.release());
}
