import { inputLimits } from "@ysr/rules";
import type Sharp from "sharp";
import { Refusal, refusal } from "../../errors";

export interface Picture {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const longestSide = { full: 4096, thumbnail: 640 };
const readers = ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}Buffer`);

/** Loaded on first use, which keeps start-up quick and an idle server small. */
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // Only the readers for photos ever see an upload: not SVG, PDF or TIFF.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: readers });
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;

function unreadable(): Refusal {
  const message = "This file is not a picture that we can read. Use a JPEG, PNG, WebP or GIF";
  return new Refusal(400, { error: { code: "photo_unreadable", message, fields: { photo: message } } });
}

/** Upright JPEGs with no metadata, or why not. The refusal is not thrown, since a plan limit outranks it. */
export async function readPicture(upload: unknown): Promise<Picture | Refusal> {
  if (!(upload instanceof Blob)) return unreadable();
  const sharp = await (loading ??= loadSharp());
  const inside = { fit: "inside", withoutEnlargement: true } as const;
  try {
    const source = sharp(await upload.bytes(), { limitInputPixels: false, failOn: "error" });
    const { width, height } = await source.metadata();
    if (width * height > inputLimits.photoPixels) {
      return refusal(
        413,
        "too_large",
        `A photo can have at most ${inputLimits.photoPixels / 1e6} megapixels`,
      );
    }
    const { data: full, info } = await source
      .autoOrient()
      .resize(longestSide.full, longestSide.full, inside)
      .flatten({ background: "white" })
      .jpeg({ quality: 88 })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await sharp(full)
      .resize(longestSide.thumbnail, longestSide.thumbnail, inside)
      .jpeg()
      .toBuffer();
    return { full, thumbnail, width: info.width, height: info.height };
  } catch {
    return unreadable();
  }
}
