import { PlanLimitError, useEditor, usePlan } from "@ysr/client";
import { freeLimits, inputLimits } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { t } from "@/locales";
import { photoFiles } from "@/platform/photo-files";
import { toastError } from "../common/errors";
import { type PhotoSource, prepareUpload } from "./picker";
import { usePicker } from "./usePicker";

interface PhotoAdder {
  onAdd: (source: PhotoSource) => void;
  busy: boolean;
  /** No plan allows another. */
  isFull: boolean;
}

/** `taken` counts the photos that the match has. */
export function useAddPhotos(matchId: string, taken: number): PhotoAdder {
  const editor = useEditor();
  const isFree = usePlan() === "free";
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

  const { pick, busy } = usePicker(`/match/${matchId}`, queue);
  function onAdd(source: PhotoSource): void {
    if (roomInPlan > 0) void pick(source, roomInPlan);
    else toastError(new PlanLimitError("photos"));
  }
  return { onAdd, busy, isFull: room <= 0 };
}
