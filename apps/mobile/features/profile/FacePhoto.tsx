import type { Photo } from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { AddPhotoButtons } from "../photos/AddPhotoButtons";
import { PhotoStrip } from "../photos/PhotoStrip";
import { useAddPhotos } from "../photos/useAddPhotos";

interface FacePhotoProps {
  playerId: string;
  photo: Photo | undefined;
  editable: boolean;
}

export function FacePhoto({ playerId, photo, editable }: FacePhotoProps): ReactNode {
  const adder = useAddPhotos({ matchId: null, playerId });
  if (!photo && !editable) return null;
  return (
    <Section
      title={t("photos.face.title")}
      description={photo ? undefined : t("photos.face.empty")}
      action={
        editable ? (
          <AddPhotoButtons label={t(photo ? "photos.face.replace" : "photos.add")} adder={adder} />
        ) : null
      }
    >
      {photo ? <PhotoStrip photos={[photo]} label={t("photos.face.title")} /> : null}
    </Section>
  );
}
