import { useMemo } from "react";
import { type Notice, parentOf, type Write } from "../queue/write";
import { keys } from "./keys";
import { useLocal } from "./team";

export type SyncMark = "waiting" | "refused";

/** The unsent writes in order. Those with a `refusal` wait for the user. */
export function useWrites(): readonly Write[] {
  return useLocal(keys.writes);
}

/** By record id. A match or a player also carries the marks of the records under it. */
export function useSyncMarks(): ReadonlyMap<string, SyncMark> {
  const writes = useWrites();
  return useMemo(() => {
    const marks = new Map<string, SyncMark>();
    for (const write of writes) {
      for (const id of [write.recordId, parentOf(write)]) {
        if (id && marks.get(id) !== "refused") marks.set(id, write.refusal ? "refused" : "waiting");
      }
    }
    return marks;
  }, [writes]);
}

/** They stay, across restarts, until `useOpenTeam().notices.remove(notice.recordId)`. */
export function useNotices(): readonly Notice[] {
  return useLocal(keys.notices);
}
