import { useCanEdit, useSyncMarks, useTable } from "@ysr/client";
import type { Venue } from "@ysr/rules";
import { Button, EmptyState, List, ListRow, Row, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { locale, t } from "@/locales";
import { SyncBadge } from "../record-status/SyncBadge";
import { OpenInMap } from "./OpenInMap";
import { VenueSheet } from "./VenueSheet";

const { compare } = new Intl.Collator(locale, { numeric: true });

export function VenueSection(): ReactNode {
  const venues = [...useTable("venue").all()].sort((a, b) => compare(a.name, b.name));
  const canEdit = useCanEdit();
  const marks = useSyncMarks();
  const [sheet, setSheet] = useState<{ venue?: Venue } | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Section
      title={t("venues.title")}
      action={
        canEdit && (
          <Button icon={Plus} variant="ghost" compact onPress={() => setSheet({})}>
            {t("venues.add")}
          </Button>
        )
      }
    >
      {venues.length === 0 ? (
        <EmptyState title={t("venues.none")} message={canEdit ? t("venues.empty") : undefined} />
      ) : (
        <List>
          {venues.map((venue) => (
            <ListRow
              key={venue.id}
              title={venue.name}
              subtitle={venue.address}
              onPress={canEdit ? () => setSheet({ venue }) : undefined}
              actions={<OpenInMap venue={venue} />}
            >
              <Row>
                <SyncBadge mark={marks.get(venue.id)} />
              </Row>
            </ListRow>
          ))}
        </List>
      )}
      {sheet && <VenueSheet venue={sheet.venue} onSaved={close} onClose={close} />}
    </Section>
  );
}
