import { useMyChildIds, useTable } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { rosterOrder } from "../roster/useRoster";

export function useMyChildren(): Player[] {
  const players = useTable("player");
  return useMyChildIds()
    .flatMap((id) => players.get(id) ?? [])
    .sort(rosterOrder);
}
