import {
  type TableView,
  useAccount,
  useAccountNews,
  useCanEdit,
  useOpenTeam,
  useSyncStatus,
  useTable,
  useWrites,
  type Write,
} from "@ysr/client";
import { Button, EmptyState, List, ListRow, Notice, Screen, Section } from "@ysr/ui";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { errorMessage } from "@/features/common/errors";
import { goBack } from "@/features/common/navigation";
import { UpdateButton } from "@/features/common/UpdateButton";
import { LostTeam } from "@/features/sync/LostTeam";
import { DeletedMatch, matchOf } from "@/features/sync/DeletedMatch";
import { DiscardButton } from "@/features/sync/DiscardButton";
import { OtherTeams } from "@/features/sync/OtherTeams";
import { OvertakenDeletion } from "@/features/sync/OvertakenDeletion";
import { RefusedWrite } from "@/features/sync/RefusedWrite";
import { failureOf } from "@/features/sync/trouble";
import { useRecordWords } from "@/features/record-status/useRecordWords";
import { WaitingPhoto } from "@/features/sync/WaitingPhoto";

const pageSize = 30;

/** One for each refused write, but one for all that belong to a deleted match. */
function refusedCards(writes: readonly Write[], matches: TableView<"match">): ReactNode[] {
  const cards = new Map<string, ReactNode>();
  for (const write of writes) {
    const { id, refusal } = write;
    if (!refusal) continue;
    const match = matchOf(write);
    const isUndoOfKept = write.action === "restore" && refusal.code !== "not_found";
    if (refusal.code === "changed_since_seen") cards.set(id, <OvertakenDeletion key={id} write={write} />);
    else if (match && !matches.get(match.id) && !isUndoOfKept)
      cards.set(match.id, <DeletedMatch key={match.id} match={match} />);
    else cards.set(id, <RefusedWrite key={id} write={write} refusal={refusal} />);
  }
  return [...cards.values()];
}

export function SyncScreen(): ReactNode {
  const account = useAccount();
  const team = useOpenTeam();
  const writes = useWrites();
  const words = useRecordWords();
  const [shown, setShown] = useState(pageSize);
  const canEdit = useCanEdit();
  const matches = useTable("match");
  // A viewer can fix nothing, so all of their edits wait.
  const refused = canEdit ? refusedCards(writes, matches) : [];
  const waiting = canEdit ? writes.filter((write) => !write.refusal) : writes;
  const status = useSyncStatus();
  const { isLost } = status;
  const news = useAccountNews();
  const failure = isLost ? null : failureOf(status, news);
  const others = news.backlogs.filter(({ teamId }) => teamId !== team.id);
  const sendNow = news.backlogs.some(
    (backlog) => backlog.waiting > 0 && !backlog.isLost && !backlog.isHeld,
  ) && <Button onPress={() => account.wake()}>{t("sync.sendNow")}</Button>;

  return (
    <Screen title={t("sync.title")} onBack={() => goBack()} footer={sendNow}>
      {isLost && <LostTeam />}
      {!canEdit && writes.length > 0 && (
        <Notice tone="warning" actions={<DiscardButton writes={writes} />}>
          {t("invitations.viewer.held")}
        </Notice>
      )}
      {failure !== null && <Notice tone="warning">{errorMessage(failure)}</Notice>}
      <UpdateButton failure={failure} />
      {news.backlogs.length === 0 && !news.storeFailure && (
        <EmptyState icon={CloudCheck} title={t("sync.allSaved")} message={t("sync.allSavedHint")} />
      )}
      {refused.length > 0 && <Section title={t("sync.refused")}>{refused.slice(0, shown)}</Section>}
      {waiting.length > 0 && (
        <Section title={t("sync.waitingSection")}>
          <List>
            {waiting.slice(0, shown).map((write) => (
              <ListRow
                key={write.id}
                title={words.titleOf(write)}
                leading={<WaitingPhoto write={write} size={44} />}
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
      {others.length > 0 && <OtherTeams backlogs={others} />}
    </Screen>
  );
}
