import { isWalkover, type MatchStatus, matchStatuses } from "@ysr/rules";
import { Button, Column, Heading, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { FormSegments } from "../common/fields";
import { statusName } from "../results/words";
import { type MatchForm, setValues } from "./values";

/** A walkover is a result, and a match that is being given a new date is no longer postponed. */
export function statusChoices(recordResult: boolean, isMoved: boolean): MatchStatus[] {
  return matchStatuses.filter(
    (status) => (recordResult || !isWalkover({ status })) && !(isMoved && status === "postponed"),
  );
}

interface StatusProps {
  form: MatchForm;
  choices: readonly MatchStatus[];
}

export function NotPlayedButton({ form, choices }: StatusProps): ReactNode {
  return (
    <Button variant="ghost" compact onPress={() => setValues(form, { status: choices[0] })}>
      {t("matches.form.notPlayed")}
    </Button>
  );
}

/** Stands in place of the score of a match that was not played. */
export function StatusFields({ form, choices, status }: StatusProps & { status: MatchStatus }): ReactNode {
  return (
    <Column gap="xs">
      <Row minHeight={44} justifyContent="space-between" flexWrap="wrap">
        <Heading>{t("matches.form.notPlayed")}</Heading>
        <Button variant="ghost" compact onPress={() => setValues(form, { status: null })}>
          {t("matches.form.goesAhead")}
        </Button>
      </Row>
      <FormSegments
        control={form.control}
        name="status"
        label={t("matches.status")}
        hideLabel
        hint={t(`matches.form.statusHints.${status}`)}
        options={choices.map((value) => ({ value, label: statusName(value) }))}
        columns={2}
      />
    </Column>
  );
}
