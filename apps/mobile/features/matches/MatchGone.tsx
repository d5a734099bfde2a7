import { Button, EmptyState, Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack, startAt } from "../common/navigation";

export function MatchGone(): ReactNode {
  return (
    <Screen title={t("matches.detail.title")} onBack={() => goBack()}>
      <EmptyState title={t("matches.detail.gone")} message={t("matches.detail.goneHint")}>
        <Button variant="secondary" onPress={() => startAt("/")}>
          {t("common.notFound.home")}
        </Button>
      </EmptyState>
    </Screen>
  );
}
