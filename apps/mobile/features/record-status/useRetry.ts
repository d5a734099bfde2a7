import { useOpenTeam, type Write } from "@ysr/client";
import { useNavigation } from "expo-router";
import { toastError } from "../common/errors";
import { openPaywall } from "../common/paywall";

/** Sends a refused write again, and opens the Paywall if it is still past a limit of the free plan. */
export function useRetry(): (write: Write) => void {
  const team = useOpenTeam();
  const screen = useNavigation();

  async function retry(write: Write): Promise<void> {
    await team.editor.retry([write]);
    // With no signal the write waits, and the bar says so.
    await team.sync().catch(() => {});
    const limit = team.queue.writes.find(({ id }) => id === write.id)?.refusal?.limit;
    if (limit && screen.isFocused()) openPaywall(limit);
  }

  return (write) => void retry(write).catch(toastError);
}
