import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

export default function MatchesRoute(): ReactNode {
  return <Screen title={t("matches.title")} />;
}
