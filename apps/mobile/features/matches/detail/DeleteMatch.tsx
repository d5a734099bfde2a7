import type { Match } from "@ysr/rules";
import { Button, confirm } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../../common/errors";
import { goBack } from "../../common/navigation";
import { useDelete } from "../../common/useDelete";

export function DeleteMatch({ match }: { match: Match }): ReactNode {
  const deleteRecord = useDelete();
  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t("matches.detail.deleteTitle"),
      message: t("matches.detail.deleteMessage", { opponent: match.opponent }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    await deleteRecord("match", match, t("matches.detail.deleted"));
    goBack();
  }
  return (
    <Button variant="danger" compact icon={Trash} onPress={() => remove().catch(toastError)}>
      {t("matches.detail.delete")}
    </Button>
  );
}
