import type { Photo } from "@ysr/rules";
import { Column, Spinner, Text } from "@ysr/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/locales";
import { usePicture } from "./usePhotos";

interface FullPhotoProps {
  photo: Photo;
  label: string;
  onSize: (size: { width: number; height: number }) => void;
}

/** The thumbnail stands in until the whole picture is here. */
export function FullPhoto({ photo, label, onSize }: FullPhotoProps): ReactNode {
  const whole = usePicture(photo, "url");
  const thumbnail = usePicture(photo, "thumbnailUrl");
  const uri = whole.uri ?? thumbnail.uri;
  if (!uri) {
    return (
      <Column flex={1} alignItems="center" justifyContent="center" padding="xl">
        {whole.failed ? <Text color="on-navy">{t("photos.notLoaded")}</Text> : <Spinner color="on-navy" />}
      </Column>
    );
  }
  // The frame has the name, since a browser holds both pictures while it swaps them.
  return (
    <Column role="img" aria-label={label} accessible position="absolute" inset={0}>
      <Image
        source={{ uri }}
        aria-hidden
        alt=""
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        draggable={false}
        style={StyleSheet.absoluteFill}
        onLoad={() => onSize({ width: photo.width, height: photo.height })}
      />
    </Column>
  );
}
