import { PlanLimitError, useEditor, usePlan } from "@ysr/client";
import { freeLimits, inputLimits } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { useState } from "react";
import { t } from "@/locales";
import { discardPicked, photoFiles } from "@/platform/photo-files";
import { toastError } from "../common/errors";
import { type PhotoSource, pickPhotos, prepareUpload } from "./picker";

interface PhotoAdder {
  onAdd: (source: PhotoSource) => Promise<void>;
  busy: boolean;
  /** No plan allows another. */
  isFull: boolean;
}

/** `taken` counts the photos that the match has. */
export function useAddPhotos(matchId: string, taken: number): PhotoAdder {
  const editor = useEditor();
  const isFree = usePlan() === "free";
  const [busy, setBusy] = useState(false);
  const room = inputLimits.photosPerMatch - taken;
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
      await editor
        .save({ kind: "photo", to: { matchId, playerId: null }, file })
        .catch(async (error: unknown) => {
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

  return { onAdd: add, busy, isFull: room <= 0 };
}
