import { useRecord } from "@ysr/client";
import { Card, Column, Icon, Tappable, Text } from "@ysr/ui";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useIsCramped } from "../common/room";
import { openInMap } from "../venues/OpenInMap";

interface MatchCardProps {
  venueId: string | null;
  showsAddress?: boolean;
  children: ReactNode;
}

/** The navy card of the one match or day that matters now. Its foot names the ground and opens the map. */
export function MatchCard({ venueId, showsAddress, children }: MatchCardProps): ReactNode {
  const venue = useRecord("venue", venueId);
  const hasRoom = !useIsCramped();
  return (
    <Card variant="navy" padding={0} gap={0}>
      {children}
      {venue && (
        <Tappable
          aria-label={hasRoom ? undefined : t("venues.openNamed", { name: venue.name })}
          flexDirection="row"
          alignItems="center"
          gap="sm"
          paddingHorizontal="md"
          paddingVertical="sm"
          borderBottomLeftRadius="lg"
          borderBottomRightRadius="lg"
          backgroundColor="navy-tint"
          onPress={() => openInMap(venue)}
        >
          <Icon icon={MapPin} size={17} color="on-navy-muted" />
          <Column flex={1}>
            <Text variant="label" color="on-navy" numberOfLines={2}>
              {venue.name}
            </Text>
            {showsAddress && venue.address ? (
              <Text variant="caption" color="on-navy-muted">
                {venue.address}
              </Text>
            ) : null}
          </Column>
          {hasRoom && (
            <Text variant="tag" color="on-navy-muted" marginRight={-4}>
              {t("venues.openInMap")}
            </Text>
          )}
          <Icon icon={ArrowUpRight} size={15} color="on-navy-muted" />
        </Tappable>
      )}
    </Card>
  );
}
