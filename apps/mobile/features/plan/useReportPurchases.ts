import { useQuery } from "@tanstack/react-query";
import { useAccount, useOpenTeam } from "@ysr/client";
import { nativeStore } from "@/platform/store-billing";
import { reportHeldPurchases } from "./store-billing";

const REPORT_AGAIN_MS = 60_000;

/**
 * Tells the server of renewals and late payments when a team is opened, and when the app or its signal
 * comes back. It shows nothing: a failure is tried again the next time.
 */
export function useReportPurchases(): void {
  const { api } = useAccount();
  const team = useOpenTeam();
  useQuery({
    queryKey: ["heldPurchases", team.id],
    staleTime: REPORT_AGAIN_MS,
    async queryFn(): Promise<null> {
      const native = nativeStore();
      if (native) await reportHeldPurchases(native, api);
      return null;
    },
  });
}
