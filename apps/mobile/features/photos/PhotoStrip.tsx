import type { Photo } from "@ysr/rules";
import { space, toast } from "@ysr/ui";
import { type ComponentType, type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { t } from "@/locales";
import { PhotoTile } from "./PhotoTile";
import type { PhotoViewerProps } from "./PhotoViewer";

interface PhotoStripProps {
  photos: readonly Photo[];
  /** In place of "Photo 1 of 3". */
  label?: string;
}

/** A carousel whose photos open full screen. */
export function PhotoStrip({ photos, label }: PhotoStripProps): ReactNode {
  const [open, setOpen] = useState<{ Viewer: ComponentType<PhotoViewerProps>; id: string }>();
  const openIndex = photos.findIndex(({ id }) => id === open?.id);
  const labelAt = (index: number): string => label ?? t("photos.nth", { n: index + 1, total: photos.length });

  // The gallery brings the gesture and animation libraries, which no other screen should wait for.
  function view(id: string): void {
    import("./PhotoViewer").then(
      ({ PhotoViewer }) => setOpen({ Viewer: PhotoViewer, id }),
      () => toast(t("common.errors.offline"), { tone: "danger" }),
    );
  }

  return (
    <>
      <ScrollView horizontal contentContainerStyle={{ gap: space.sm }}>
        {photos.map((photo, index) => (
          <PhotoTile key={photo.id} photo={photo} label={labelAt(index)} onPress={() => view(photo.id)} />
        ))}
      </ScrollView>
      {open && openIndex >= 0 ? (
        <open.Viewer
          photos={photos}
          index={openIndex}
          labelAt={labelAt}
          onShow={({ id }) => setOpen({ ...open, id })}
          onClose={() => setOpen(undefined)}
        />
      ) : null}
    </>
  );
}
