import { useOpenTeam } from "@ysr/client";
import { router } from "expo-router";
import { useEffect } from "react";

/** Android may end the app while the camera or the picker is open, so the match is remembered under this preference. */
export const pickingFor = "picking-for";

/** After such an ending, goes back to that match, whose photos then take in what was picked. */
export function useReturnToPicking(): void {
  const { preferences, copy } = useOpenTeam();
  useEffect(() => {
    const matchId = preferences.get(pickingFor);
    if (typeof matchId === "string" && copy.table("match").view().get(matchId))
      router.push(`/match/${matchId}`);
  }, [preferences, copy]);
}
