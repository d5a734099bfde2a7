import { useMatchLog, useTeam } from "@ysr/client";
import type { Photo } from "@ysr/rules";
import { IconButton, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { pictureActions } from "@/platform/share-picture";
import { pictureIcons, useSendPicture } from "../common/useSendPicture";
import { usePicture } from "./usePhotos";

/** The buttons wait for the whole picture, so a thumbnail is never sent in its place. */
export function SendPhoto({ photo, place }: { photo: Photo; place: number }): ReactNode {
  const { uri } = usePicture(photo, "url");
  const day = useMatchLog().find(({ match }) => match.id === photo.matchId)?.day ?? "";
  const send = useSendPicture(uri, `${day} ${place} ${useTeam().name}`, "jpg");
  return (
    <Row gap="md">
      {pictureActions.map((action) => (
        <IconButton
          key={action}
          icon={pictureIcons[action]}
          label={t(`share.photo.${action}`)}
          variant="filled"
          disabled={!uri}
          onPress={() => send(action)}
        />
      ))}
    </Row>
  );
}
