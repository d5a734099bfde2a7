import { useCanEdit, useOpenTeam, useSyncStatus } from "@ysr/client";
import type { Photo } from "@ysr/rules";
import { Badge, Column, Icon, Tappable } from "@ysr/ui";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { t } from "@/locales";
import { useRetry } from "../record-status/useRetry";
import { usePicture, useUpload } from "./usePhotos";

const SIZE = 132;

/** Nothing once the server has the photo. */
export function UploadBadge({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const team = useOpenTeam();
  const canEdit = useCanEdit();
  const retry = useRetry();
  const upload = useUpload(photo);
  const { isRetryingUploads, failure } = useSyncStatus();
  if (!upload || photo.storagePath) return null;
  if (!canEdit || (!upload.refusal && !isRetryingUploads)) {
    return (
      <Badge icon={CloudUpload} marginVertical={10} pointerEvents="none">
        {t(failure || !canEdit ? "sync.waiting" : "photos.uploading")}
      </Badge>
    );
  }
  return (
    <Tappable
      aria-label={t("photos.retryUpload", { label })}
      onPress={() => (upload.refusal ? retry(upload) : team.wake())}
    >
      <Badge tone={upload.refusal ? "danger" : "warning"} icon={RotateCw}>
        {t("common.retry")}
      </Badge>
    </Tappable>
  );
}

interface PhotoTileProps {
  photo: Photo;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ photo, label, onPress }: PhotoTileProps): ReactNode {
  const { uri, failed } = usePicture(photo, "thumbnailUrl");
  return (
    <Column width={SIZE} position="relative">
      <Tappable
        aria-label={label}
        onPress={onPress}
        height={SIZE}
        alignItems="center"
        position="relative"
        borderRadius="md"
        overflow="hidden"
        backgroundColor="track"
      >
        {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
        {failed && !uri ? <Icon icon={ImageOff} size={28} /> : null}
      </Tappable>
      <Column position="absolute" left="sm" bottom={0} pointerEvents="box-none">
        <UploadBadge photo={photo} label={label} />
      </Column>
    </Column>
  );
}
