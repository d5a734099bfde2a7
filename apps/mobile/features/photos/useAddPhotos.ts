import { PlanLimitError, useEditor, usePlan } from "@ysr/client";
import { freeLimits, inputLimits, type PhotoFields } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { useState } from "react";
import { t } from "@/locales";
import { discardPicked, photoFiles } from "@/platform/photo-files";
import { toastError } from "../common/errors";
import { type PhotoSource, pickPhotos, prepareUpload } from "./picker";

export interface PhotoAdder {
  add: (source: PhotoSource) => Promise<void>;
  busy: boolean;
  /** No plan allows another. */
  isFull: boolean;
}

/** `taken` counts a match's photos. A player has one, which a new one replaces. */
export function useAddPhotos(to: PhotoFields, taken = 0): PhotoAdder {
  const editor = useEditor();
  const isFree = usePlan() === "free";
  const [busy, setBusy] = useState(false);
  const room = (to.matchId ? inputLimits.photosPerMatch : 1) - taken;
  const roomInPlan = isFree ? freeLimits.photos - taken : room;

  async function queue(uris: readonly string[]): Promise<void> {
    let unreadable = 0;
    let added = 0;
    for (const uri of uris) {
      if (added === room) {
        toast(t("photos.leftOut", { count: uris.length - added }), {
          tone: "warning",
        });
        return;
      }
      const file = await prepareUpload(uri);
      if (!file) {
        unreadable += 1;
        continue;
      }
      await editor.save({ kind: "photo", to, file }).catch(async (error: unknown) => {
        await photoFiles.remove(file.name);
        throw error;
      });
      added += 1;
    }
    if (unreadable > 0) toast(t("photos.unreadable", { count: unreadable }), { tone: "danger" });
  }

  async function add(source: PhotoSource): Promise<void> {
    try {
      if (roomInPlan <= 0) throw new PlanLimitError("photos");
      const uris = await pickPhotos(source, roomInPlan);
      setBusy(true);
      await queue(uris).finally(() => uris.forEach(discardPicked));
    } catch (error) {
      toastError(error);
    } finally {
      setBusy(false);
    }
  }

  return { add, busy, isFull: room <= 0 };
}
