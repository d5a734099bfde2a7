import { fieldsAfter, useOpenTeam, useSyncStatus, useWrites } from "@ysr/client";
import { Button, EmptyState, List, ListRow, Screen, Section } from "@ysr/ui";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";
import { LostTeam } from "./LostTeam";
import { RefusedWrite, writeTitle } from "./RefusedWrite";
import { useRecordWords } from "./useRecordWords";

const pageSize = 30;

export function SyncScreen(): ReactNode {
  const team = useOpenTeam();
  const writes = useWrites();
  const words = useRecordWords();
  const [shown, setShown] = useState(pageSize);
  const refused = writes.filter((write) => write.refusal);
  const waiting = writes.filter((write) => !write.refusal);
  const { isLost } = useSyncStatus();
  const sendNow = waiting.length > 0 && !isLost && (
    <Button onPress={() => team.wake()}>{t("sync.sendNow")}</Button>
  );

  return (
    <Screen title={t("sync.title")} onBack={() => goBack()} footer={sendNow}>
      {isLost && <LostTeam />}
      {writes.length === 0 && !isLost && (
        <EmptyState icon={CloudCheck} title={t("sync.allSaved")} message={t("sync.allSavedHint")} />
      )}
      {refused.length > 0 && (
        <Section title={t("sync.refused")}>
          {refused
            .slice(0, shown)
            .map(
              (write) =>
                write.refusal && <RefusedWrite key={write.id} write={write} refusal={write.refusal} />,
            )}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t("sync.waitingSection")}>
          <List>
            {waiting.slice(0, shown).map((write) => (
              <ListRow
                key={write.id}
                title={writeTitle(write)}
                subtitle={words.subjectOf(fieldsAfter(write))}
              />
            ))}
          </List>
        </Section>
      )}
      {Math.max(refused.length, waiting.length) > shown && (
        <Button variant="ghost" onPress={() => setShown(shown + pageSize)}>
          {t("common.showMore")}
        </Button>
      )}
    </Screen>
  );
}
