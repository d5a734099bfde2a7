import { useTable } from "@ysr/client";
import { Button, EmptyState, Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack, startAt } from "../common/navigation";
import { UnsavedMemo } from "../memo/MemoSection";

export function MatchGone({ id }: { id: string }): ReactNode {
  const deleted = useTable("match").lastSeen(id);
  return (
    <Screen title={t("matches.detail.title")} onBack={() => goBack()}>
      {deleted && <UnsavedMemo match={deleted} />}
      <EmptyState title={t("matches.detail.gone")} message={t("matches.detail.goneHint")}>
        <Button variant="secondary" onPress={() => startAt("/")}>
          {t("common.notFound.home")}
        </Button>
      </EmptyState>
    </Screen>
  );
}
