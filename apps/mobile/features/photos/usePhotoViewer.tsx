import type { Photo } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { type ComponentType, type ReactNode, useState } from "react";
import { t } from "@/locales";
import type { PhotoViewerProps } from "./PhotoViewer";

export function usePhotoViewer(
  photos: readonly Photo[],
  labelAt: (index: number) => string,
): { view: (id: string) => void; viewer: ReactNode } {
  const [open, setOpen] = useState<{ Viewer: ComponentType<PhotoViewerProps>; id: string; place: number }>();
  const placeOf = (photoId: string): number => photos.findIndex(({ id }) => id === photoId);
  const found = open ? placeOf(open.id) : -1;
  // A deleted photo gives way to the one that takes its place, and the last of all closes the viewer.
  const index = open && found < 0 ? Math.min(open.place, photos.length - 1) : found;
  const shownId = photos[index]?.id;
  if (open && (open.id !== shownId || open.place !== index)) {
    setOpen(shownId ? { ...open, id: shownId, place: index } : undefined);
  }

  // The gallery brings the gesture and animation libraries, which no other screen should wait for.
  function view(id: string): void {
    import("./PhotoViewer").then(
      ({ PhotoViewer }) => setOpen({ Viewer: PhotoViewer, id, place: placeOf(id) }),
      () => toast(t("common.errors.offline"), { tone: "danger" }),
    );
  }

  const viewer = open && index >= 0 && (
    <open.Viewer
      {...{ photos, index, labelAt }}
      // The gallery reports its place after every render, and once more after it was closed.
      onShow={({ id }) => setOpen((now) => (now && now.id !== id ? { ...now, id } : now))}
      onClose={() => setOpen(undefined)}
    />
  );
  return { view, viewer };
}
