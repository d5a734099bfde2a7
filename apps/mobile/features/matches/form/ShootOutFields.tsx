import { countScored, type Kick } from "@ysr/rules";
import { Button, Notice, Row } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { FormSwitch } from "../../common/fields";
import { KickMarks } from "../KickMarks";
import { KickSheet } from "./KickSheet";
import { ScorePair } from "./ScorePair";
import { type MatchForm, type MatchValues, setValues } from "./values";

interface ShootOutFieldsProps {
  form: MatchForm;
  values: MatchValues;
  unlevel: boolean;
}

export function ShootOutFields({ form, values: { hasPk, kicks }, unlevel }: ShootOutFieldsProps): ReactNode {
  const [sheetOpen, setSheetOpen] = useState(false);
  const hasKicks = kicks.length > 0;

  function setKicks(taken: Kick[]): void {
    const scored = countScored(taken);
    const text = (count: number): string => (taken.length > 0 ? String(count) : "");
    setValues(form, { kicks: taken, pkFor: text(scored.for), pkAgainst: text(scored.against) });
  }
  return (
    <>
      <FormSwitch
        control={form.control}
        name="hasPk"
        label={t("matches.form.shootOut")}
        hint={hasPk ? t("matches.form.shootOutHint") : undefined}
      />
      {hasPk && (
        <>
          {unlevel && <Notice tone="warning">{t("matches.form.shootOutUnlevel")}</Notice>}
          <ScorePair form={form} stage="pk" disabled={hasKicks} />
          {hasKicks && <KickMarks kicks={kicks} />}
          <Row gap="sm" flexWrap="wrap">
            <Button variant="secondary" compact flexGrow={1} onPress={() => setSheetOpen(true)}>
              {t(hasKicks ? "matches.kicks.edit" : "matches.kicks.title")}
            </Button>
            {hasKicks && (
              <Button variant="ghost" compact onPress={() => setValues(form, { kicks: [] })}>
                {t("matches.kicks.clear")}
              </Button>
            )}
          </Row>
        </>
      )}
      {sheetOpen && <KickSheet kicks={kicks} onChange={setKicks} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
