import { Button, IconButton, toast } from "@ysr/ui";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { t } from "@/locales";
import { openOutside } from "@/platform/open-outside";
import { mapLink, type Place } from "./map-link";

interface OpenInMapProps {
  venue: Place;
  /** For a row in a list of venues. */
  iconOnly?: boolean;
}

export function OpenInMap({ venue, iconOnly = false }: OpenInMapProps): ReactNode {
  function open(): void {
    openOutside(mapLink(venue, Platform.OS)).catch(() => toast(t("venues.noMapApp"), { tone: "danger" }));
  }
  if (iconOnly)
    return <IconButton icon={MapIcon} label={t("venues.openNamed", { name: venue.name })} onPress={open} />;
  return (
    <Button icon={MapIcon} variant="secondary" compact onPress={open}>
      {t("venues.openInMap")}
    </Button>
  );
}
