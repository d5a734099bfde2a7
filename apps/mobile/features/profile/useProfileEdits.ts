import { type PhotoFile, type Save, useEditor } from "@ysr/client";
import { type Photo, playerSchema } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { type Control, useController } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import type { Path } from "../photos/interrupted";
import { type PhotoSource, prepareUpload } from "../photos/picker";
import { usePhotos } from "../photos/usePhotos";
import { usePicker } from "../photos/usePicker";
import { type EntryEdits, type HistoryEdits, useHistoryEdits } from "./useHistoryEdits";

/** The unsaved face photo and history entries are values of the player form, so that its draft has them. */
export const playerFormSchema = playerSchema.extend({
  file: z.custom<PhotoFile | null>(),
  dropsFace: z.boolean(),
  clubs: z.custom<EntryEdits<"clubHistory">>(),
  selections: z.custom<EntryEdits<"trainingCentre">>(),
});

export const untouchedProfile = { file: null, dropsFace: false, clubs: {}, selections: {} };

type PlayerControl = Control<z.input<typeof playerFormSchema>, unknown, z.output<typeof playerFormSchema>>;

export interface FaceEdits {
  /** The saved photo, unless it is to be replaced or removed. */
  photo: Photo | undefined;
  picked: PhotoFile | null;
  busy: boolean;
  pick: (source: PhotoSource) => void;
  drop: () => void;
}

type PlayerSave = Save<"player"> & { id: string };

export interface ProfileEdits {
  face: FaceEdits;
  clubs: HistoryEdits<"clubHistory">;
  selections: HistoryEdits<"trainingCentre">;
  dirty: boolean;
  /** Saves the player with the profile. */
  saveWith: (player: PlayerSave) => Promise<void>;
}

/** The paid part of the player form at `path`. Nothing is stored until the form is saved. */
export function useProfileEdits(playerId: string, control: PlayerControl, path: Path): ProfileEdits {
  const editor = useEditor();
  const photos = usePhotos(playerId);
  const clubs = useHistoryEdits("clubHistory", playerId, useController({ control, name: "clubs" }).field);
  const selections = useHistoryEdits(
    "trainingCentre",
    playerId,
    useController({ control, name: "selections" }).field,
  );
  const { value: file, onChange: setFile } = useController({ control, name: "file" }).field;
  const { value: dropsFace, onChange: setDropsFace } = useController({ control, name: "dropsFace" }).field;
  const entries = [...clubs.saves, ...selections.saves];

  const { pick, busy } = usePicker(path, async ([uri]) => {
    if (!uri) return;
    const prepared = await prepareUpload(uri);
    if (prepared) setFile(prepared);
    else toast(t("common.errors.photoUnreadable"), { tone: "danger" });
  });
  function drop(): void {
    setFile(null);
    setDropsFace(photos.length > 0);
  }

  async function saveWith(player: PlayerSave): Promise<void> {
    const face: Save[] = file ? [{ kind: "photo", to: { matchId: null, playerId: player.id }, file }] : [];
    // A deleted player comes back under a new id, and their entries as new records.
    const history: Save[] =
      player.id === playerId
        ? entries
        : entries.map(({ kind, to }) => ({ kind, to: { ...to, playerId: player.id } }));
    await editor.saveAll([player, ...history, ...face]);
    for (const club of clubs.removals) await editor.remove("clubHistory", club);
    for (const selection of selections.removals) await editor.remove("trainingCentre", selection);
    if (dropsFace && !file) for (const photo of photos) await editor.remove("photo", photo);
  }

  return {
    face: {
      photo: file || dropsFace ? undefined : photos.at(-1),
      picked: file,
      busy,
      pick: (source) => void pick(source, 1),
      drop,
    },
    clubs,
    selections,
    dirty:
      file !== null || dropsFace || entries.length + clubs.removals.length + selections.removals.length > 0,
    saveWith,
  };
}
