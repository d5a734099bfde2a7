import { usePlan, useRecordsUnder } from "@ysr/client";
import type { ClubHistory, TrainingCentre } from "@ysr/rules";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { usePhotos } from "../photos/usePhotos";
import { UpsellCard } from "../plan/UpsellCard";
import { ClubSheet } from "./ClubSheet";
import { FacePhoto } from "./FacePhoto";
import { type EntryText, HistoryList } from "./HistoryList";
import { TrainingCentreSheet } from "./TrainingCentreSheet";

function clubText({ club, fromDate, toDate }: ClubHistory): EntryText {
  const from = formatDay(fromDate, "medium");
  const subtitle = toDate
    ? t("photos.clubHistory.span", { from, to: formatDay(toDate, "medium") })
    : t("photos.clubHistory.since", { from });
  return { title: club, subtitle };
}

function selectionText({ year, level, note }: TrainingCentre): EntryText {
  return { title: `${year} · ${level}`, subtitle: note ?? undefined };
}

/** The paid part of a player's profile. On the free plan only what was entered earlier shows, read-only. */
export function ProfileSection({ playerId }: { playerId: string }): ReactNode {
  const editable = usePlan() === "family";
  const face = usePhotos(playerId).at(-1);
  const clubs = useRecordsUnder("clubHistory", playerId);
  const selections = useRecordsUnder("trainingCentre", playerId);
  if (!editable && !face && clubs.length + selections.length === 0) return null;
  return (
    <>
      <FacePhoto playerId={playerId} photo={face} editable={editable} />
      <HistoryList
        kind="clubHistory"
        playerId={playerId}
        entries={[...clubs].sort((a, b) => b.fromDate.localeCompare(a.fromDate))}
        textOf={clubText}
        editable={editable}
        Sheet={ClubSheet}
      />
      <HistoryList
        kind="trainingCentre"
        playerId={playerId}
        entries={[...selections].sort((a, b) => b.year - a.year)}
        textOf={selectionText}
        editable={editable}
        Sheet={TrainingCentreSheet}
      />
      {editable ? null : <UpsellCard limit="profile" />}
    </>
  );
}
