// Android may end the app while the camera or the picker is open. The next start goes back to the screen that asked.
import { useOpenTeam } from "@ysr/client";
import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { toastError } from "../common/errors";

export type Path = Extract<Href, string>;

/** The preference that holds that screen's path meanwhile. */
export const pickingFor = "picking-for";

let returnedTo: Path | undefined;

export function useReturnToPicking(): void {
  const { preferences } = useOpenTeam();
  useEffect(() => {
    const path = preferences.get(pickingFor) as Path | undefined;
    if (!path) return;
    preferences.remove(pickingFor).catch(toastError);
    returnedTo = path;
    router.push(path);
  }, [preferences]);
}

/** True once, for the screen that the app went back to. */
export function wasInterrupted(path: Path): boolean {
  if (returnedTo !== path) return false;
  returnedTo = undefined;
  return true;
}
