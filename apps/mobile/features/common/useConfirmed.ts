import { confirm } from "@ysr/ui";
import { useState } from "react";
import { toastError } from "./errors";

interface Confirmed {
  /** Asks, and on a yes runs `action`. Resolves to whether it was done; a failure shows as a toast. */
  run: (question: Parameters<typeof confirm>[0], action: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
}

export function useConfirmed(): Confirmed {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(question, action) {
      if (!(await confirm(question))) return false;
      setBusy(true);
      try {
        await action();
        return true;
      } catch (error) {
        toastError(error);
        return false;
      } finally {
        setBusy(false);
      }
    },
  };
}
