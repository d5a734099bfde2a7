import { useQuery } from "@tanstack/react-query";
import { usePlan } from "@ysr/client";
import { Avatar, IconButton, Row, Section } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { waitingUri } from "@/platform/photo-files";
import { AddPhotoButtons } from "../photos/AddPhotoButtons";
import { ClubSheet } from "./ClubSheet";
import { Face, RoundPicture } from "../roster/Face";
import { HistoryList } from "./HistoryList";
import { TrainingCentreSheet } from "./TrainingCentreSheet";
import type { FaceEdits, ProfileEdits } from "./useProfileEdits";

const SIZE = 64;

function PickedFace({ name }: { name: string }): ReactNode {
  const { data } = useQuery({ queryKey: ["pickedPicture", name], queryFn: () => waitingUri(name) });
  return <RoundPicture uri={data} size={SIZE} />;
}

function FaceField({ photo, picked, busy, pick, drop }: FaceEdits): ReactNode {
  const hasFace = Boolean(photo ?? picked);
  return (
    <Section title={t("profile.face.title")} description={t("profile.face.hint")}>
      <Row gap="xs" flexWrap="wrap">
        {photo && <Face photo={photo} size={SIZE} />}
        {picked && <PickedFace name={picked.name} />}
        {!hasFace && <Avatar icon={UserRound} tone="neutral" size={SIZE} />}
        <Row flexGrow={1} justifyContent="flex-end">
          <AddPhotoButtons
            label={t(hasFace ? "profile.face.replace" : "photos.add")}
            busy={busy}
            onAdd={pick}
          />
          {hasFace && <IconButton icon={Trash} label={t("photos.delete")} onPress={drop} />}
        </Row>
      </Row>
    </Section>
  );
}

/** Hidden on the free plan, unless the plan ended while something was being entered. */
export function ProfileFields({ profile }: { profile: ProfileEdits }): ReactNode {
  const isInUse = profile.dirty || profile.clubs.editing || profile.selections.editing;
  if (usePlan() === "free" && !isInUse) return null;
  return (
    <>
      <FaceField {...profile.face} />
      <HistoryList history={profile.clubs} Sheet={ClubSheet} />
      <HistoryList history={profile.selections} Sheet={TrainingCentreSheet} />
    </>
  );
}
