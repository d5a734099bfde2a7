import { ListRow } from "@ysr/ui";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { t } from "@/locales";

export function ImportRow(): ReactNode {
  return (
    <ListRow
      icon={FileUp}
      title={t("common.import")}
      subtitle={t("common.importHint")}
      onPress={() => router.push("/import")}
    />
  );
}
