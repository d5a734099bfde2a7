import { Button, EmptyState } from "@ysr/ui";
import { router } from "expo-router";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { t } from "@/locales";

export function NoPlayers(): ReactNode {
  return (
    <EmptyState icon={Shirt} title={t("players.empty")} message={t("players.emptyHint")}>
      <Button onPress={() => router.push("/player/new")}>{t("players.addFirst")}</Button>
    </EmptyState>
  );
}
