import { useMatchLog, useTable } from "@ysr/client";
import type { Venue } from "@ysr/rules";
import { Chip, Field, Row } from "@ysr/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/locales";
import { VenueSheet } from "../venues/VenueSheet";
import { type MatchForm, setValues } from "./values";

const SHOWN_AT_FIRST = 6;

/** The most recently used first. */
function useVenues(): Venue[] {
  const log = useMatchLog();
  const table = useTable("venue");
  return useMemo(() => {
    const ids = new Set([...log.map(({ match }) => match.venueId), ...table.all().map(({ id }) => id)]);
    return [...ids].flatMap((id) => (id && table.get(id)) || []);
  }, [log, table]);
}

export function VenueField({ form }: { form: MatchForm }): ReactNode {
  const venues = useVenues();
  const chosen = useWatch({ control: form.control, name: "venueId" });
  const [showAll, setShowAll] = useState(false);
  const [adding, setAdding] = useState(false);
  const shown = venues.filter(({ id }, index) => showAll || index < SHOWN_AT_FIRST || id === chosen);

  function chooseNew(venueId: string): void {
    setValues(form, { venueId });
    setAdding(false);
  }
  return (
    <Field label={t("matches.form.venue")}>
      <Row gap="sm" flexWrap="wrap">
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            icon={MapPin}
            selected={id === chosen}
            onPress={() => setValues(form, { venueId: id === chosen ? null : id })}
          >
            {name}
          </Chip>
        ))}
        {shown.length < venues.length && (
          <Chip onPress={() => setShowAll(true)}>{t("matches.form.allVenues")}</Chip>
        )}
        <Chip icon={Plus} onPress={() => setAdding(true)}>
          {t("matches.form.newVenue")}
        </Chip>
      </Row>
      {adding && <VenueSheet onSaved={chooseNew} onClose={() => setAdding(false)} />}
    </Field>
  );
}
