import { useQuery } from "@tanstack/react-query";
import type { Write } from "@ysr/client";
import { Column, Icon } from "@ysr/ui";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { t } from "@/locales";
import { waitingUri } from "@/platform/photo-files";

/** The picture that a write would upload, if it has one. */
export function WaitingPhoto({ write, size }: { write: Write; size: number }): ReactNode {
  const name = write.file?.name ?? "";
  const { data: uri, isError } = useQuery({
    queryKey: ["waitingPicture", name],
    queryFn: () => waitingUri(name),
    enabled: name !== "",
  });
  if (!name) return null;
  return (
    <Column
      role="img"
      aria-label={t("sync.kinds.photo")}
      accessible
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      position="relative"
      borderRadius="md"
      overflow="hidden"
      backgroundColor="track"
    >
      {uri ? <Image alt="" source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
      {isError && !uri ? <Icon icon={ImageOff} /> : null}
    </Column>
  );
}
