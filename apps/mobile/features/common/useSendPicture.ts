import type { Glyph } from "@ysr/ui";
import Download from "lucide-react-native/icons/download";
import Share2 from "lucide-react-native/icons/share-2";
import { useRef } from "react";
import { type NamedPicture, type PictureAction, sendPicture } from "@/platform/share-picture";
import { toastError } from "./errors";
import { fileNameOf } from "./file-name";

export const pictureIcons: Record<PictureAction, Glyph> = { share: Share2, download: Download };

/** A second tap while the share sheet opens is ignored, since the system would refuse it with an error. */
export function useSendPicture(
  uri: string | undefined,
  title: string,
  extension: NamedPicture["extension"],
): (action: PictureAction) => Promise<void> {
  const isSending = useRef(false);
  return async (action) => {
    if (!uri || isSending.current) return;
    isSending.current = true;
    await sendPicture({ uri, name: fileNameOf(title), extension }, action).catch(toastError);
    isSending.current = false;
  };
}
