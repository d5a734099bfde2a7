import { type Notice as Overtaken, useOpenTeam, useTeam } from "@ysr/client";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { kindLabels } from "../record-status/labels";
import { memberName } from "../record-status/members";
import { NewsCard } from "./NewsCard";
import { useRecordWords } from "../record-status/useRecordWords";

/** Says what another member changed while the user was editing, and which of their values were replaced. */
export function ChangedNotice({ notice }: { notice: Overtaken }): ReactNode {
  const { notices } = useOpenTeam();
  const name = memberName(useTeam(), notice.by);
  const words = useRecordWords();
  const lines = words
    .valuesOf(notice.theirs, notice.changed)
    .map(({ name: changed, field, value }) =>
      t(notice.replaced.includes(changed) ? "sync.replaced" : "sync.kept", { field, value }),
    );
  return (
    <NewsCard
      title={t("sync.changed", { kind: t(kindLabels[notice.kind]) })}
      onDismiss={() => void notices.remove(notice.recordId)}
    >
      {[t("sync.changedBy", { name, subject: words.subjectOf(notice.seen) }), ...lines].join("\n")}
    </NewsCard>
  );
}
