import { useClient, useOpenTeam, type Write } from "@ysr/client";
import type { Kind, RecordOf } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { t } from "@/locales";
import { toastError } from "./errors";

/** A little longer than the toast stays. */
const undoMs = 12_000;

/** Returns a function that deletes a record, says so with `message`, and offers Undo. */
export function useDelete(): <K extends Kind>(
  kind: K,
  record: RecordOf<K>,
  message: string,
) => Promise<void> {
  const client = useClient();
  const team = useOpenTeam();

  function undo(deletion: Write): void {
    // The toast outlasts a change of team and signing out.
    if (client.account?.state.getState().selected === team) team.editor.undo(deletion).catch(toastError);
    else toast(t("bin.tooLateToUndo"), { tone: "warning" });
  }

  return async (kind, record, message) => {
    const deletion = await team.editor.remove(kind, record, undoMs);
    toast(message, { action: { label: t("bin.undo"), onPress: () => undo(deletion) } });
  };
}
