import type { Photo } from "@ysr/rules";
import { Column, Spinner, Text } from "@ysr/ui";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { t } from "@/locales";
import { usePicture } from "./usePhotos";

/** The thumbnail stands in until the whole picture is here. */
export function FullPhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const whole = usePicture(photo, "url");
  const thumbnail = usePicture(photo, "thumbnailUrl");
  const window = useWindowDimensions();
  // A photo that is not uploaded yet has no size in its record.
  const [shape, setShape] = useState(photo.width / photo.height || 1);
  const uri = whole.uri ?? thumbnail.uri;
  if (!uri) {
    return (
      <Column alignItems="center" padding="xl">
        {whole.failed ? <Text color="on-navy">{t("photos.notLoaded")}</Text> : <Spinner color="on-navy" />}
      </Column>
    );
  }
  // The frame has the name, since a browser holds both pictures while it swaps them.
  return (
    <View role="img" aria-label={label} accessible style={fitContainer(shape, window)}>
      <Image
        source={{ uri }}
        aria-hidden
        alt=""
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        draggable={false}
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setShape(source.width / source.height)}
      />
    </View>
  );
}
