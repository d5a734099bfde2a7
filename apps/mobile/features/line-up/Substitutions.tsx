import { pitchCountChanges, type Substitution, substitutionsIn } from "@ysr/rules";
import { Button, IconButton, List, ListRow, Notice, Text } from "@ysr/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/locales";
import { periodName } from "../results/words";
import { applySubstitution } from "./applySubstitution";
import { SubstitutionSheet } from "./SubstitutionSheet";
import type { PeriodProps } from "./useLineUp";
import { namesOf } from "./words";

/** A period's substitutions, and the warnings of every period, so that none hides behind another's tab. */
export function Substitutions(period: PeriodProps): ReactNode {
  const { lineUp, players, index } = period;
  const { match } = lineUp;
  const rows = lineUp.rowsOf(players, useStore(lineUp.edits));
  const [sheet, setSheet] = useState<{ from?: Substitution }>();
  const listed = substitutionsIn(rows, index);
  const warnings = (rows[0]?.periods ?? []).flatMap((_, at) =>
    pitchCountChanges(rows, at, match.periodMinutes).map((change) => {
      const text = t("lineUp.countChanges", { ...change });
      return match.format === "single" ? text : `${periodName(match.format, at)} · ${text}`;
    }),
  );
  const side = (key: "on" | "off", ids: string[]): string =>
    t(`lineUp.${key}`, { names: namesOf(players, ids) || t("lineUp.noOne") });

  return (
    <>
      {listed.length > 0 && (
        <List>
          {listed.map((from) => (
            <ListRow
              key={from.minute}
              leading={
                <Text variant="strong" color="accent-text" tabular minWidth={40}>
                  {t("lineUp.atMinute", { minute: from.minute })}
                </Text>
              }
              title={side("on", from.onIds)}
              subtitle={side("off", from.offIds)}
              onPress={() => setSheet({ from })}
              actions={
                <IconButton
                  icon={Trash2}
                  label={t("lineUp.remove", { minute: from.minute })}
                  onPress={() => applySubstitution(period, { from })}
                />
              }
            />
          ))}
        </List>
      )}
      {warnings.length > 0 && <Notice tone="warning">{warnings.join("\n")}</Notice>}
      <Button variant="secondary" compact icon={ArrowLeftRight} onPress={() => setSheet({})}>
        {t("lineUp.addSubstitution")}
      </Button>
      {sheet && <SubstitutionSheet {...period} from={sheet.from} onClose={() => setSheet(undefined)} />}
    </>
  );
}
