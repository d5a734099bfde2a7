import { inputLimits } from "@ysr/rules";
import type { Metadata, default as Sharp } from "sharp";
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

/** A decoder holds many whole rows at once, so a very wide picture costs more than its pixels suggest. */
const longestSideSent = 20_000;
const mostBytesHeld = 200e6;
const collectFirstFromPixels = 20e6;

/** An interlaced picture is held whole while it is decoded. A JPEG's samples then take two bytes each. */
function interlacedBytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  if (format !== "jpeg") return channels * (depth === "ushort" ? 2 : 1);
  // "4:2:0" stands for every kind of subsampling, and 4:2:2 keeps the most.
  return 2 * (chromaSubsampling === "4:2:0" ? 2 : channels);
}

function requireDecodable(header: Metadata): void {
  const { width, height, isProgressive } = header;
  const pixels = isProgressive
    ? Math.min(inputLimits.photoPixels, mostBytesHeld / interlacedBytesPerPixel(header))
    : inputLimits.photoPixels;
  if (width * height > pixels) {
    const what = pixels < inputLimits.photoPixels ? "An interlaced photo of this kind" : "A photo";
    throw refusal(413, "too_large", `${what} can have at most ${Math.floor(pixels / 1e6)} megapixels`);
  }
  if (Math.max(width, height) > longestSideSent)
    throw refusal(413, "too_large", `A photo can have at most ${longestSideSent} pixels a side`);
}

/** Upright JPEGs with no metadata. */
export async function readPicture(upload: unknown): Promise<Picture> {
  if (!(upload instanceof Blob)) throw unreadable();
  const sharp = await (loading ??= loadSharp());
  const inside = { fit: "inside", withoutEnlargement: true } as const;
  try {
    const source = sharp(await upload.bytes(), { limitInputPixels: false, failOn: "error" });
    const header = await source.metadata();
    requireDecodable(header);
    // The collector cannot see the decoder's memory, so it would leave earlier uploads' bytes lying beside it.
    if (header.width * header.height > collectFirstFromPixels) Bun.gc(true);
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
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
