import { useCanEdit, usePlan } from "@ysr/client";
import { inputLimits } from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { AddPhotoButtons } from "./AddPhotoButtons";
import { PhotoStrip } from "./PhotoStrip";
import { useAddPhotos } from "./useAddPhotos";
import { usePhotos } from "./usePhotos";

export function PhotoSection({ matchId }: { matchId: string }): ReactNode {
  const photos = usePhotos(matchId);
  const adder = useAddPhotos(matchId, photos.length);
  const canEdit = useCanEdit();
  const isFamily = usePlan() === "family";
  const used =
    isFamily && canEdit
      ? t("photos.used", { used: photos.length, most: inputLimits.photosPerMatch })
      : undefined;
  return (
    <Section
      title={t("photos.title")}
      description={photos.length === 0 ? t("photos.empty") : used}
      action={canEdit && <AddPhotoButtons label={t("photos.add")} {...adder} />}
    >
      {photos.length > 0 ? <PhotoStrip photos={photos} /> : null}
    </Section>
  );
}
