import { type TeamRequest, useAccount, useOpenTeam } from "@ysr/client";
import { useRepeatable } from "../common/useRepeatable";

type TeamCall = <Input extends unknown[]>(
  call: (request: TeamRequest, ...input: Input) => Promise<unknown>,
  ...input: Input
) => Promise<void>;

/** Team administration is never queued: it makes a call for the selected team, then shows the outcome. */
export function useTeamCall(): TeamCall {
  const { api } = useAccount();
  const team = useOpenTeam();
  const repeatable = useRepeatable();
  return async (call, ...input) => {
    await repeatable([call, input], (key) => call({ api, teamId: team.id, key }, ...input));
    // The change is made. If the signal goes now, the next sync brings it.
    await team.sync().catch(() => {});
  };
}
