import { download, openShareSheet } from "./share-in-browser";
import type { NamedPicture, PictureAction } from "./share-picture";

// Some desktop browsers have a share sheet too, but it cannot save a file.
const sharesFiles =
  matchMedia("(pointer: coarse)").matches &&
  "canShare" in navigator &&
  navigator.canShare({ files: [new File([], "picture.png", { type: "image/png" })] });

export const pictureActions: readonly PictureAction[] = sharesFiles ? ["share", "download"] : ["download"];

export async function sendPicture(
  { uri, name, extension }: NamedPicture,
  action: PictureAction,
): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  const file = new File([blob], `${name}.${extension}`, { type: blob.type });
  if (action === "share") await openShareSheet({ files: [file] });
  else download(file);
}
