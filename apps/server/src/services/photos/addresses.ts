import type { Photo, SignedPhoto } from "@ysr/rules";
import type { BunFile } from "bun";
import { notFound } from "../../errors";
import type { Parts } from "../../parts";
import { isSigned, sign } from "../../secret";
import { isFileInBin } from "../bin/entries";
import { photoFile, storagePathOf, thumbnailPath } from "./files";

const stepSeconds = 30 * 60;

/** Valid for 30 to 60 minutes. The expiry moves in steps, so that asking again mostly gives a cached address. */
export function signPhoto({ secret, clock }: Parts, photo: Photo): SignedPhoto {
  const expires = (Math.floor(clock() / 1000 / stepSeconds) + 2) * stepSeconds;
  const address = (path: string): string =>
    `/api/photo-files/${path}?expires=${expires}&signature=${sign(secret, "photo", `${path} ${expires}`)}`;
  return {
    ...photo,
    url: address(photo.storagePath),
    thumbnailUrl: address(thumbnailPath(photo.storagePath)),
    urlExpiresAt: new Date(1000 * expires).toISOString(),
  };
}

/** Only a path that we signed is ever opened. */
export async function openSignedFile(
  parts: Parts,
  path: string,
  { expires = "", signature = "" }: Record<string, string | undefined>,
): Promise<{ file: BunFile; secondsLeft: number }> {
  const secondsLeft = Math.ceil(Number(expires) - parts.clock() / 1000);
  if (!isSigned(parts.secret, "photo", `${path} ${expires}`, signature) || secondsLeft <= 0) throw notFound();
  const file = Bun.file(photoFile(parts, path));
  if ((await isFileInBin(parts.db, storagePathOf(path))) || !(await file.exists())) throw notFound();
  return { file, secondsLeft };
}
