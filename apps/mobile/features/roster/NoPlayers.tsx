import { useCanEdit } from "@ysr/client";
import { Button, EmptyState } from "@ysr/ui";
import { router } from "expo-router";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";

export function NoPlayers(): ReactNode {
  const canEdit = useCanEdit();
  return (
    <EmptyState
      icon={Shirt}
      title={t("players.empty")}
      message={canEdit ? t("players.emptyHint") : undefined}
    >
      {canEdit && <Button onPress={opens("/player/new")}>{t("players.addFirst")}</Button>}
      {canEdit && (
        <Button variant="ghost" onPress={() => router.push("/import")}>
          {t("common.import")}
        </Button>
      )}
    </EmptyState>
  );
}
