import { usePlan, useRecordsUnder } from "@ysr/client";
import type { RecordOf } from "@ysr/rules";
import { List, ListRow, Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { UpsellCard } from "../plan/UpsellCard";
import { entryText, type HistoryKind, latestFirst } from "./history";

function History({
  kind,
  entries,
}: {
  kind: HistoryKind;
  entries: readonly RecordOf<HistoryKind>[];
}): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={t(`profile.${kind}.title`)}>
      <List>
        {[...entries]
          .sort((a, b) => latestFirst(kind, a, b))
          .map((entry) => (
            <ListRow key={entry.id} {...entryText(kind, entry)} />
          ))}
      </List>
    </Section>
  );
}

/** A player's history, which stays readable on the free plan. */
export function ProfileSection({ playerId }: { playerId: string }): ReactNode {
  const isFree = usePlan() === "free";
  const clubs = useRecordsUnder("clubHistory", playerId);
  const selections = useRecordsUnder("trainingCentre", playerId);
  return (
    <>
      <History kind="clubHistory" entries={clubs} />
      <History kind="trainingCentre" entries={selections} />
      {isFree && clubs.length + selections.length > 0 && <UpsellCard limit="profile" />}
    </>
  );
}
