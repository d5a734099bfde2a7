import { type TableView, useOpenTeam, useSyncStatus, useTable, useWrites, type Write } from "@ysr/client";
import { Button, EmptyState, List, ListRow, Screen, Section } from "@ysr/ui";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";
import { LostTeam } from "./LostTeam";
import { DeletedMatch, matchOf } from "./DeletedMatch";
import { RefusedWrite } from "./RefusedWrite";
import { useRecordWords } from "./useRecordWords";

const pageSize = 30;

/** One for each refused write, but one for all that belong to a deleted match. */
function refusedCards(writes: readonly Write[], matches: TableView<"match">): ReactNode[] {
  const cards = new Map<string, ReactNode>();
  for (const write of writes) {
    const { id, refusal } = write;
    if (!refusal) continue;
    const match = matchOf(write);
    if (match && !matches.get(match.id)) cards.set(match.id, <DeletedMatch key={match.id} match={match} />);
    else cards.set(id, <RefusedWrite key={id} write={write} refusal={refusal} />);
  }
  return [...cards.values()];
}

export function SyncScreen(): ReactNode {
  const team = useOpenTeam();
  const writes = useWrites();
  const words = useRecordWords();
  const [shown, setShown] = useState(pageSize);
  const refused = refusedCards(writes, useTable("match"));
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
      {refused.length > 0 && <Section title={t("sync.refused")}>{refused.slice(0, shown)}</Section>}
      {waiting.length > 0 && (
        <Section title={t("sync.waitingSection")}>
          <List>
            {waiting.slice(0, shown).map((write) => (
              <ListRow key={write.id} title={words.titleOf(write)} />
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
