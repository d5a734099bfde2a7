import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

export default function StatsRoute(): ReactNode {
  return <Screen title={t("stats.title")} />;
}
