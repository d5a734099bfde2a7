import type { Photo } from "@ysr/rules";
import { space } from "@ysr/ui";
import { type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance } from "react-native";
import { t } from "@/locales";
import { PhotoTile } from "./PhotoTile";
import { usePhotoViewer } from "./usePhotoViewer";

/** A carousel whose photos open full screen. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  const labelAt = (index: number): string => t("photos.nth", { n: index + 1, total: photos.length });
  const { view, viewer } = usePhotoViewer(photos, labelAt);
  const strip = useRef<ScrollViewInstance>(null);
  const drawn = useRef(photos.length);

  function showNewest(): void {
    if (photos.length > drawn.current) strip.current?.scrollToEnd();
    drawn.current = photos.length;
  }

  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={showNewest}
        contentContainerStyle={{ gap: space.sm }}
      >
        {photos.map((photo, index) => (
          <PhotoTile key={photo.id} photo={photo} label={labelAt(index)} onPress={() => view(photo.id)} />
        ))}
      </ScrollView>
      {viewer}
    </>
  );
}
