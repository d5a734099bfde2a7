import { type Notice as Overtaken, useOpenTeam, useRecord, useTeam } from "@ysr/client";
import type { Kind } from "@ysr/rules";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { kindWords } from "../record-status/kind-words";
import { memberName } from "../record-status/members";
import { NewsCard } from "./NewsCard";
import { useRecordWords } from "../record-status/useRecordWords";

/** Says what another member changed while the user was editing, and which of their values were replaced. */
export function ChangedNotice<K extends Kind>({ notice }: { notice: Overtaken<K> }): ReactNode {
  const { kind, recordId, seen, theirs, changed, replaced } = notice;
  const { notices } = useOpenTeam();
  const name = memberName(useTeam(), notice.by);
  const words = useRecordWords();
  const current = useRecord(kind, recordId);
  // `replaced` names a whole result or all the periods, though some of those may have survived.
  const lost = current && words.differences<K>(kind, theirs, current).map(({ field }) => field);
  const lines = words
    .differences(kind, seen, theirs)
    .filter((one) => changed.includes(one.name))
    .map(({ name: fieldName, field, to: value }) => {
      const wasReplaced = replaced.includes(fieldName) && (lost?.includes(field) ?? true);
      return t(wasReplaced ? "sync.replaced" : "sync.kept", { field, value });
    });
  return (
    <NewsCard
      title={t("sync.changed", { kind: t(kindWords[kind].label) })}
      onDismiss={() => void notices.remove(recordId)}
    >
      {[t("sync.changedBy", { name, subject: words.subjectOf(kind, seen) }), ...lines].join("\n")}
    </NewsCard>
  );
}
