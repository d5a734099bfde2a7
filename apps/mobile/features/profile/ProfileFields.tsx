import { usePlan } from "@ysr/client";
import { Avatar, IconButton, Row, Section } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { AddPhotoButtons } from "../photos/AddPhotoButtons";
import { type PhotoSource, pickPhotos } from "../photos/picker";
import { ClubSheet } from "./ClubSheet";
import { Face, RoundPicture } from "../roster/Face";
import { HistoryList } from "./HistoryList";
import { TrainingCentreSheet } from "./TrainingCentreSheet";
import type { FaceEdits, ProfileEdits } from "./useProfileEdits";

const SIZE = 64;

function FaceField({ photo, picked, choose }: FaceEdits): ReactNode {
  const hasFace = Boolean(photo ?? picked);
  async function add(source: PhotoSource): Promise<void> {
    const [uri] = await pickPhotos(source, 1);
    if (uri) choose(uri);
  }
  return (
    <Section title={t("profile.face.title")} description={t("profile.face.hint")}>
      <Row gap="xs" flexWrap="wrap">
        {photo && <Face photo={photo} size={SIZE} />}
        {picked && <RoundPicture uri={picked} size={SIZE} />}
        {!hasFace && <Avatar icon={UserRound} tone="neutral" size={SIZE} />}
        <Row flexGrow={1} justifyContent="flex-end">
          <AddPhotoButtons
            label={t(hasFace ? "profile.face.replace" : "photos.add")}
            onAdd={(source) => add(source).catch(toastError)}
          />
          {hasFace && <IconButton icon={Trash} label={t("photos.delete")} onPress={() => choose(null)} />}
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
