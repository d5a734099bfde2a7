import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount, useTeam } from "@ysr/client";
import { fetchImports } from "@ysr/client/imports";
import type { ImportSummary } from "@ysr/rules/import/contract";

const progressEveryMs = 1000;

export function isRunning({ state }: ImportSummary): boolean {
  return state === "saving" || state === "undoing";
}

/** The team's recent imports, asked for again and again while one runs or `isWaiting` for one to. */
export function useImports(isWaiting: boolean): UseQueryResult<ImportSummary[]> {
  const { api } = useAccount();
  const { id } = useTeam();
  return useQuery({
    queryKey: ["imports", id],
    queryFn: () => fetchImports(api, id),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (isWaiting || state.data?.some(isRunning) ? progressEveryMs : false),
  });
}
