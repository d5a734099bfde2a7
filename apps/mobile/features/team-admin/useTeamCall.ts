import { type Api, useAccount, useOpenTeam } from "@ysr/client";
import { useRepeatable } from "../common/useRepeatable";

type TeamCall = (method: Parameters<Api>[0], path: string, body?: unknown) => Promise<void>;

/** Team administration is never queued: it calls a path under the selected team, then shows the outcome. */
export function useTeamCall(): TeamCall {
  const { api } = useAccount();
  const team = useOpenTeam();
  const repeatable = useRepeatable();
  return async (method, path, body) => {
    await repeatable([method, path, body], (key) =>
      api(method, `/teams/${team.id}${path}`, body, { headers: { "Idempotency-Key": key } }),
    );
    // The change is made. If the signal goes now, the next sync brings it.
    await team.sync().catch(() => {});
  };
}
