import type { Photo } from "@ysr/rules";
import { toast } from "@ysr/ui";
import { type ComponentType, type ReactNode, useState } from "react";
import { t } from "@/locales";
import type { PhotoViewerProps } from "./PhotoViewer";

export function usePhotoViewer(
  photos: readonly Photo[],
  labelAt: (index: number) => string,
): { view: (id: string) => void; viewer: ReactNode } {
  const [open, setOpen] = useState<{ Viewer: ComponentType<PhotoViewerProps>; id: string }>();
  const index = photos.findIndex(({ id }) => id === open?.id);

  // The gallery brings the gesture and animation libraries, which no other screen should wait for.
  function view(id: string): void {
    import("./PhotoViewer").then(
      ({ PhotoViewer }) => setOpen({ Viewer: PhotoViewer, id }),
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
