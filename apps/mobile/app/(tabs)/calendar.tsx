import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

export default function CalendarRoute(): ReactNode {
  return <Screen title={t("calendar.title")} />;
}
