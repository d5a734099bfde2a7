import { Button, EmptyState, Screen } from "@ysr/ui";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { startAt } from "@/features/common/navigation";
import { t } from "@/locales";

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title={t("common.appName")}>
      <EmptyState icon={MapPinOff} title={t("common.notFound.title")} message={t("common.notFound.message")}>
        <Button onPress={() => startAt("/")}>{t("common.notFound.home")}</Button>
      </EmptyState>
    </Screen>
  );
}
