import { useEditor, type Write } from "@ysr/client";
import { Button } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useConfirmed } from "../common/useConfirmed";

export function DiscardButton({ writes }: { writes: readonly Write[] }): ReactNode {
  const editor = useEditor();
  const { run } = useConfirmed();
  const question = {
    title: t("sync.discardTitle"),
    message: t("sync.discardMessage", { total: writes.length }),
    confirmLabel: t("common.discard"),
    destructive: true,
  };
  return (
    <Button variant="ghost" compact onPress={() => run(question, () => editor.discard(writes))}>
      {t("common.discard")}
    </Button>
  );
}
