import { useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchRecoveryStatus, useAccount } from "@ysr/client";
import type { RecoveryStatus } from "@ysr/rules";

const queryKey = ["recoveryStatus"];

/** Undefined until the server has answered. */
export function useRecoveryStatus(): RecoveryStatus | undefined {
  const { api } = useAccount();
  return useQuery({ queryKey, queryFn: () => fetchRecoveryStatus(api) }).data;
}

/** Returns a function to call after anything that makes, declines or ends a code. */
export function useRefreshRecoveryStatus(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey });
}
