import { useRecord, useTeam } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { Column, List, ListRow } from "@ysr/ui";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatInstant } from "../../common/dates";
import { OpenInMap } from "../../venues/OpenInMap";
import { zoneNote } from "../../results/words";

export function MatchFacts({ entry: { match } }: { entry: LoggedMatch }): ReactNode {
  const team = useTeam();
  const venue = useRecord("venue", match.venueId);
  return (
    <List>
      <ListRow
        icon={Calendar}
        title={formatInstant(match.startsAt, team.timeZone)}
        subtitle={zoneNote(team.timeZone)}
      />
      <ListRow icon={Timer} title={t(`matches.detail.${match.format}`, { minutes: match.periodMinutes })} />
      {venue && <ListRow icon={MapPin} title={venue.name} subtitle={venue.address} />}
      {venue && (
        <Column padding="md">
          <OpenInMap venue={venue} />
        </Column>
      )}
    </List>
  );
}
