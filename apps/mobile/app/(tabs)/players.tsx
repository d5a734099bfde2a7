import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

export default function PlayersRoute(): ReactNode {
  return <Screen title={t("players.title")} />;
}
