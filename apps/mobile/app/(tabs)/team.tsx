import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

export default function TeamRoute(): ReactNode {
  return <Screen title={t("team.title")} />;
}
