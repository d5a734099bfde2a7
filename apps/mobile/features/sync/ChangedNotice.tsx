import { type Notice as Overtaken, useOpenTeam, useTeam } from "@ysr/client";
import { Button, Column, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { t } from "@/locales";
import { memberName } from "./members";
import { useRecordWords } from "./useRecordWords";

// A replaced memo can be long, and must stay readable without pushing the screen away.
const limitedHeight = { maxHeight: 260 };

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
  const dismiss = (
    <Button
      variant="outline"
      compact
      backgroundColor="background"
      onPress={() => void notices.remove(notice.recordId)}
    >
      {t("sync.dismiss")}
    </Button>
  );
  return (
    <ScrollView style={limitedHeight}>
      <Column width="100%" maxWidth={640} alignSelf="center" padding="sm">
        <Notice
          tone="warning"
          title={t("sync.changed", { kind: t(`sync.kinds.${notice.kind}`) })}
          actions={dismiss}
        >
          {[t("sync.changedBy", { name, subject: words.subjectOf(notice.seen) }), ...lines].join("\n")}
        </Notice>
      </Column>
    </ScrollView>
  );
}
