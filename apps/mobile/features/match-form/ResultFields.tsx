import { type Result, totalsAreLevel } from "@ysr/rules";
import { Button, Column, Heading, Notice, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormSwitch } from "../common/fields";
import { scoreText } from "../results/words";
import { typedResult, typedScores } from "./reading";
import { ScorePair } from "./ScorePair";
import { ShootOutFields } from "./ShootOutFields";
import { type MatchForm, type MatchValues, noScore, setValues } from "./values";

function ExtraTimeScore({ form, result }: { form: MatchForm; result: Result | null }): ReactNode {
  return (
    <>
      <ScorePair form={form} stage="et" />
      {result?.extraTime && (
        <Text variant="label">{t("matches.form.total", { score: scoreText(result.goals) })}</Text>
      )}
      {result && result.regulation.for !== result.regulation.against && (
        <Notice>{t("matches.form.extraTimeUnlevel")}</Notice>
      )}
    </>
  );
}

/** Leads from regulation to extra time to penalties, offering each stage only once it can apply. */
function Stages({ form, values }: { form: MatchForm; values: MatchValues }): ReactNode {
  const result = typedResult(values);
  const level = totalsAreLevel(typedScores(values));
  const started = values.goalsFor !== "" || values.goalsAgainst !== "" || values.hasExtraTime || values.hasPk;
  return (
    <Column gap="md">
      <Column>
        <Row minHeight={44} justifyContent="space-between">
          <Heading>{t("matches.form.score")}</Heading>
          {started && (
            <Button variant="ghost" compact onPress={() => setValues(form, noScore)}>
              {t("matches.form.clearScore")}
            </Button>
          )}
        </Row>
        <ScorePair form={form} stage="goals" />
      </Column>
      {started ? (
        <FormSwitch
          control={form.control}
          name="hasExtraTime"
          label={t("matches.stages.extraTime")}
          hint={values.hasExtraTime ? t("matches.form.extraTimeHint") : undefined}
        />
      ) : (
        <Text variant="note" color="muted">
          {t("matches.form.scoreHint")}
        </Text>
      )}
      {values.hasExtraTime && <ExtraTimeScore form={form} result={result} />}
      {(level || values.hasPk) && <ShootOutFields form={form} values={values} unlevel={level === false} />}
    </Column>
  );
}

export function ResultFields({ form }: { form: MatchForm }): ReactNode {
  const values = useWatch({ control: form.control, compute: (all: MatchValues) => all });
  return (
    <>
      {/* A refused edit can have turned the result off in a match that someone has made official since. */}
      {(values.type === "practice" || !values.recordResult) && (
        <FormSwitch
          control={form.control}
          name="recordResult"
          label={t("matches.form.recordResult")}
          hint={t("matches.form.recordResultHint")}
        />
      )}
      {values.recordResult && <Stages form={form} values={values} />}
    </>
  );
}
