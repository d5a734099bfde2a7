import { inputLimits, isWalkover, type Match, type Result, totalsAreLevel } from "@ysr/rules";
import { Button, Column, Heading, Notice, Row, Text } from "@ysr/ui";
import { type ReactNode, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormStepper, FormSwitch } from "../common/fields";
import { scoreText } from "../results/words";
import { movesKickOff, typedResult, typedScores } from "./reading";
import { ScorePair } from "./ScorePair";
import { ScorerFields } from "./ScorerFields";
import { ShootOutFields } from "./ShootOutFields";
import { NotPlayedButton, statusChoices, StatusFields } from "./StatusFields";
import { type MatchForm, type MatchValues, noScore, setValues } from "./values";

function ExtraTimeScore({ form, result }: { form: MatchForm; result: Result | null }): ReactNode {
  return (
    <>
      <ScorePair form={form} stage="et" />
      {result?.extraTime && (
        <Text variant="label">{t("matches.form.total", { score: scoreText(result.goals) })}</Text>
      )}
      <FormStepper
        control={form.control}
        name="etMinutes"
        label={t("matches.form.etMinutes")}
        min={1}
        max={inputLimits.extraTimeMinutes}
      />
      {result && result.regulation.for !== result.regulation.against && (
        <Notice>{t("matches.form.extraTimeUnlevel")}</Notice>
      )}
    </>
  );
}

interface StagesProps {
  form: MatchForm;
  values: MatchValues;
  /** Offered beside the heading while the score is empty. */
  notPlayed: ReactNode;
}

/** Leads from regulation to extra time to penalties, offering each stage only once it can apply. */
function Stages({ form, values, notPlayed }: StagesProps): ReactNode {
  const result = typedResult(values);
  const level = totalsAreLevel(typedScores(values));
  const started = values.goalsFor !== "" || values.goalsAgainst !== "" || values.hasExtraTime || values.hasPk;
  return (
    <Column gap="md">
      <Column>
        <Row minHeight={44} justifyContent="space-between">
          <Heading>{t("matches.form.score")}</Heading>
          {started ? (
            <Button variant="ghost" compact onPress={() => setValues(form, noScore)}>
              {t("matches.form.clearScore")}
            </Button>
          ) : (
            notPlayed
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

export interface FieldsProps {
  form: MatchForm;
  from: Match | undefined;
  timeZone: string;
}

export function ResultFields({ form, from, timeZone }: FieldsProps): ReactNode {
  const values = useWatch({ control: form.control, compute: (all: MatchValues) => all });
  const { status, recordResult } = values;
  const isMoved = from !== undefined && movesKickOff(values, timeZone, from);
  const choices = statusChoices(recordResult, isMoved);
  const notPlayed = <NotPlayedButton form={form} choices={choices} />;
  useEffect(() => {
    if (isMoved && status === "postponed") setValues(form, { status: null });
  }, [form, isMoved, status]);

  // A refused edit can have turned the result off in a match that someone has made official since.
  const offersSwitch = !recordResult || (values.type === "practice" && !isWalkover(values));
  return (
    <>
      {offersSwitch && (
        <FormSwitch
          control={form.control}
          name="recordResult"
          label={t("matches.form.recordResult")}
          hint={t("matches.form.recordResultHint")}
        />
      )}
      {status && <StatusFields {...{ form, choices, status }} />}
      {!status && (recordResult ? <Stages {...{ form, values, notPlayed }} /> : <Row>{notPlayed}</Row>)}
      {!status && recordResult && <ScorerFields form={form} matchId={from?.id} />}
    </>
  );
}
