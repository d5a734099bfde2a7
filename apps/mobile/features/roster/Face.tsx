import type { Photo } from "@ysr/rules";
import { Column } from "@ysr/ui";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { usePicture } from "../photos/usePhotos";

export function RoundPicture({ uri, size }: { uri: string | undefined; size: number }): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      position="relative"
      borderRadius="full"
      overflow="hidden"
      backgroundColor="track"
      aria-hidden
    >
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
    </Column>
  );
}

export function Face({ photo, size }: { photo: Photo; size: number }): ReactNode {
  return <RoundPicture uri={usePicture(photo, "thumbnailUrl").uri} size={size} />;
}
