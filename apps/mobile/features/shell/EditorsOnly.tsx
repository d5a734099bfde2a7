import { useCanEdit } from "@ysr/client";
import { Notice, Screen } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";

/** Keeps a viewer out of a form. One that is open when its user is demoted stays, so nothing typed is lost. */
export function EditorsOnly({ children }: { children: ReactNode }): ReactNode {
  const canEdit = useCanEdit();
  const [wasOpened, setWasOpened] = useState(canEdit);
  if (canEdit && !wasOpened) setWasOpened(true);
  if (wasOpened) return children;
  return (
    <Screen title={t("invitations.roles.viewer")} onBack={() => goBack()}>
      <Notice>{t("common.errors.readOnly")}</Notice>
    </Screen>
  );
}
