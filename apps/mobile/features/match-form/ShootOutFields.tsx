import { countScored, type Kick, kicksDecide, sameValue } from "@ysr/rules";
import { Button, confirm, Notice, Row } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { FormSwitch } from "../common/fields";
import { confirmDiscard } from "../common/useLeaveGuard";
import { KickMarks } from "../results/KickMarks";
import { scoreText } from "../results/words";
import { KickSheet } from "./KickSheet";
import { typedScore } from "./reading";
import { ScorePair } from "./ScorePair";
import { type MatchForm, type MatchValues, setValues } from "./values";

interface ShootOutFieldsProps {
  form: MatchForm;
  values: MatchValues;
  unlevel: boolean;
}

type ShootOut = Pick<MatchValues, "kicks" | "pkFor" | "pkAgainst">;

/** In words, why these kicks may not be the whole shoot-out. */
function doubtsAbout(kicks: readonly Kick[], before: ShootOut): string[] {
  const scored = countScored(kicks);
  const typed = before.kicks.length === 0 && typedScore(before.pkFor, before.pkAgainst);
  const doubts = kicksDecide(kicks) ? [] : [t("matches.kicks.undecided")];
  if (!typed || sameValue(typed, scored)) return doubts;
  return [...doubts, t("matches.kicks.replaces", { score: scoreText(typed) })];
}

export function ShootOutFields({ form, values, unlevel }: ShootOutFieldsProps): ReactNode {
  const { hasPk, kicks, pkFor, pkAgainst } = values;
  // Kicks go straight into the form, so that its draft has them. This is what closing the sheet goes back to.
  const [beforeSheet, setBeforeSheet] = useState<ShootOut>();
  const hasKicks = kicks.length > 0;

  function setKicks(taken: Kick[]): void {
    const scored = countScored(taken);
    const text = (count: number): string => (taken.length > 0 ? String(count) : "");
    setValues(form, { kicks: taken, pkFor: text(scored.for), pkAgainst: text(scored.against) });
  }

  async function cancel(before: ShootOut): Promise<void> {
    if (!sameValue(kicks, before.kicks) && !(await confirmDiscard())) return;
    setValues(form, before);
    setBeforeSheet(undefined);
  }

  async function finish(before: ShootOut): Promise<void> {
    if (!hasKicks && before.kicks.length === 0) return cancel(before);
    const doubts = hasKicks ? doubtsAbout(kicks, before) : [];
    const question = {
      title: t("matches.kicks.endTitle", { score: scoreText(countScored(kicks)) }),
      message: doubts.join("\n"),
      confirmLabel: t("matches.kicks.end"),
      cancelLabel: t("common.leave.stay"),
    };
    if (doubts.length === 0 || (await confirm(question))) setBeforeSheet(undefined);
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
          {hasKicks && !beforeSheet && !kicksDecide(kicks) && (
            <Notice tone="warning">{t("matches.kicks.undecided")}</Notice>
          )}
          <Row gap="sm" flexWrap="wrap">
            <Button
              variant="secondary"
              compact
              flexGrow={1}
              onPress={() => setBeforeSheet({ kicks, pkFor, pkAgainst })}
            >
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
      {beforeSheet && (
        <KickSheet
          kicks={kicks}
          onChange={setKicks}
          onDone={() => finish(beforeSheet)}
          onCancel={() => cancel(beforeSheet)}
        />
      )}
    </>
  );
}
