import { useOpenTeam } from "@ysr/client";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { discardPicked } from "@/platform/photo-files";
import { toastError } from "../common/errors";
import { type Path, pickingFor, wasInterrupted } from "./interrupted";
import { pendingPhotos, type PhotoSource, pickPhotos } from "./picker";

interface Picker {
  pick: (source: PhotoSource, most: number) => Promise<void>;
  busy: boolean;
}

/** Hands `take` what is picked on the screen at `path`, also when Android ended the app meanwhile. */
export function usePicker(path: Path, take: (uris: readonly string[]) => Promise<void>): Picker {
  const { preferences } = useOpenTeam();
  const [busy, setBusy] = useState(false);

  async function takeIn(uris: string[]): Promise<void> {
    setBusy(true);
    await take(uris).catch(toastError);
    setBusy(false);
    uris.forEach(discardPicked);
  }

  async function pickNew(source: PhotoSource, most: number): Promise<string[]> {
    if (Platform.OS !== "android") return pickPhotos(source, most);
    await preferences.set(pickingFor, path);
    return pickPhotos(source, most).finally(() => preferences.remove(pickingFor));
  }

  const takePending = useEffectEvent(takeIn);
  useEffect(() => {
    if (wasInterrupted(path))
      pendingPhotos()
        .then((uris) => takePending(uris))
        .catch(toastError);
  }, [path]);

  return { pick: (source, most) => pickNew(source, most).then(takeIn).catch(toastError), busy };
}
