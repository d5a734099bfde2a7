import { useEditor } from "@ysr/client";
import type { Kind } from "@ysr/rules";
import { Button } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { RestoreButton } from "../bin/RestoreButton";
import { useBin } from "../bin/useBin";
import { toastError } from "../common/errors";

interface WaysBackProps {
  deleted: { kind: Kind; id: string };
  /** The unsent writes hold enough to make the record again. */
  canBeRemade: boolean;
}

/** For edits to a deleted record. Restoring it sends them. With no signal to ask the bin, they can be saved as new. */
export function WaysBack({ deleted: { kind, id }, canBeRemade }: WaysBackProps): ReactNode {
  const editor = useEditor();
  const { data: entries, isPending, refetch } = useBin({ id });

  async function saveAsNew(): Promise<void> {
    const newId = await editor.saveAsNew(id);
    if (newId && kind === "match") router.replace(`/match/${newId}`);
  }

  if (entries?.length) return <RestoreButton id={id} label={t("bin.restoreWithEdit")} onTried={refetch} />;
  if (isPending || !canBeRemade) return null;
  return (
    <Button compact onPress={() => saveAsNew().catch(toastError)}>
      {t(kind === "match" ? "sync.saveAsNew" : "bin.saveAsNew")}
    </Button>
  );
}
