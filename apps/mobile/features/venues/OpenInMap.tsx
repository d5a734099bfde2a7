import { IconButton, toast } from "@ysr/ui";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { t } from "@/locales";
import { openOutside } from "@/platform/open-outside";
import { mapLink, type Place } from "./map-link";

export function openInMap(venue: Place): void {
  openOutside(mapLink(venue, Platform.OS)).catch(() => toast(t("venues.noMapApp"), { tone: "danger" }));
}

export function OpenInMap({ venue }: { venue: Place }): ReactNode {
  return (
    <IconButton
      icon={MapIcon}
      label={t("venues.openNamed", { name: venue.name })}
      onPress={() => openInMap(venue)}
    />
  );
}
