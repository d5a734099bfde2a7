import { type Save, useEditor } from "@ysr/client";
import { type Photo, playerSchema } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { useEffect, useState } from "react";
import { type Control, useController } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { discardPicked, photoFiles } from "@/platform/photo-files";
import { prepareUpload } from "../photos/picker";
import { usePhotos } from "../photos/usePhotos";
import { type EntryEdits, type HistoryEdits, useHistoryEdits } from "./useHistoryEdits";

/** The unsaved history entries are values of the player form, so that its draft has them. */
export const playerFormSchema = playerSchema.extend({
  clubs: z.custom<EntryEdits<"clubHistory">>(),
  selections: z.custom<EntryEdits<"trainingCentre">>(),
});

type PlayerControl = Control<z.input<typeof playerFormSchema>, unknown, z.output<typeof playerFormSchema>>;

export interface FaceEdits {
  /** The saved photo, unless it is to be replaced or removed. */
  photo: Photo | undefined;
  picked: string | undefined;
  /** Null removes the photo. */
  choose: (uri: string | null) => void;
}

type PlayerSave = Save<"player"> & { id: string };

export interface ProfileEdits {
  face: FaceEdits;
  clubs: HistoryEdits<"clubHistory">;
  selections: HistoryEdits<"trainingCentre">;
  dirty: boolean;
  /** Saves the player with the profile. False, and nothing is saved, when the chosen file is no picture. */
  saveWith: (player: PlayerSave) => Promise<boolean>;
}

/** The paid part of the player form. Nothing is stored until the form is saved. */
export function useProfileEdits(playerId: string, control: PlayerControl): ProfileEdits {
  const editor = useEditor();
  const photos = usePhotos(playerId);
  const clubs = useHistoryEdits("clubHistory", playerId, useController({ control, name: "clubs" }).field);
  const selections = useHistoryEdits(
    "trainingCentre",
    playerId,
    useController({ control, name: "selections" }).field,
  );
  const [chosen, choose] = useState<string | null>();
  useEffect(() => (chosen ? () => discardPicked(chosen) : undefined), [chosen]);
  const entries = [...clubs.saves, ...selections.saves];

  async function saveWith(player: PlayerSave): Promise<boolean> {
    const file = chosen ? await prepareUpload(chosen) : undefined;
    if (file === null) {
      toast(t("common.errors.photoUnreadable"), { tone: "danger" });
      choose(undefined);
      return false;
    }
    const face: Save[] = file ? [{ kind: "photo", to: { matchId: null, playerId: player.id }, file }] : [];
    // A deleted player comes back under a new id, and their entries as new records.
    const history: Save[] =
      player.id === playerId
        ? entries
        : entries.map(({ kind, to }) => ({ kind, to: { ...to, playerId: player.id } }));
    await editor.saveAll([player, ...history, ...face]).catch(async (error: unknown) => {
      if (file) await photoFiles.remove(file.name);
      throw error;
    });
    for (const club of clubs.removals) await editor.remove("clubHistory", club);
    for (const selection of selections.removals) await editor.remove("trainingCentre", selection);
    if (chosen === null) for (const photo of photos) await editor.remove("photo", photo);
    return true;
  }

  return {
    face: { photo: chosen === undefined ? photos.at(-1) : undefined, picked: chosen ?? undefined, choose },
    clubs,
    selections,
    dirty: chosen !== undefined || entries.length + clubs.removals.length + selections.removals.length > 0,
    saveWith,
  };
}
