import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchBin, useAccount, useOpenTeam, useRevision } from "@ysr/client";
import type { BinEntry } from "@ysr/rules";

/** Asked of the server, again after each change to the team. The device keeps none of it. */
export function useBin(filter: Parameters<typeof fetchBin>[2]): UseQueryResult<BinEntry[]> {
  const { api } = useAccount();
  const { id } = useOpenTeam();
  return useQuery({
    queryKey: ["bin", id, filter, useRevision()],
    queryFn: () => fetchBin(api, id, filter),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
