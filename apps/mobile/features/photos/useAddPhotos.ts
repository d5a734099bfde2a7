import { PlanLimitError, useEditor, useOpenTeam, usePlan } from "@ysr/client";
import { freeLimits, inputLimits } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { t } from "@/locales";
import { discardPicked, photoFiles } from "@/platform/photo-files";
import { toastError } from "../common/errors";
import { pickingFor } from "./interrupted";
import { pendingPhotos, type PhotoSource, pickPhotos, prepareUpload } from "./picker";

interface PhotoAdder {
  onAdd: (source: PhotoSource) => Promise<void>;
  busy: boolean;
  /** No plan allows another. */
  isFull: boolean;
}

/** `taken` counts the photos that the match has. */
export function useAddPhotos(matchId: string, taken: number): PhotoAdder {
  const editor = useEditor();
  const { preferences } = useOpenTeam();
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

  async function addFrom(picking: Promise<string[]>): Promise<void> {
    try {
      const uris = await picking;
      setBusy(true);
      await queue(uris).finally(() => uris.forEach(discardPicked));
    } catch (error) {
      toastError(error);
    } finally {
      setBusy(false);
    }
  }

  async function pickNew(source: PhotoSource): Promise<string[]> {
    if (roomInPlan <= 0) throw new PlanLimitError("photos");
    if (Platform.OS !== "android") return pickPhotos(source, roomInPlan);
    await preferences.set(pickingFor, matchId);
    return pickPhotos(source, roomInPlan).finally(() => preferences.remove(pickingFor));
  }

  const addPending = useEffectEvent(() => addFrom(pendingPhotos()));
  useEffect(() => {
    if (preferences.get(pickingFor) === matchId)
      preferences.remove(pickingFor).then(() => addPending(), toastError);
  }, [preferences, matchId]);

  return { onAdd: (source) => addFrom(pickNew(source)), busy, isFull: room <= 0 };
}
