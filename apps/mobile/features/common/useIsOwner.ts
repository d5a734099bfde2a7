import { useTeam, useUser } from "@ysr/client";

export function useIsOwner(): boolean {
  return useTeam().ownerId === useUser().id;
}
