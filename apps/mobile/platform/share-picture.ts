import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type PictureAction = "share" | "download";

/** The ways out that this device has, the usual one first. A phone's share sheet also saves. */
export const pictureActions: readonly [PictureAction, ...PictureAction[]] = ["share"];

const types = {
  png: { mimeType: "image/png", UTI: "public.png" },
  jpg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
};

export interface NamedPicture {
  uri: string;
  /** Without its extension. */
  name: string;
  extension: keyof typeof types;
}

export async function sendPicture(
  { uri, name, extension }: NamedPicture,
  _action: PictureAction,
): Promise<void> {
  // The receiving app may read the copy after the sheet has closed, so it stays until the next one is made.
  const folder = new Directory(Paths.cache, "shared-picture");
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, `${name}.${extension}`);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, types[extension]);
}
