import { useMatchLog, useTeam } from "@ysr/client";
import { isCalledOff, type Match, nameKey, resultOf, toWallTime } from "@ysr/rules";
import { Badge, Button, Notice, Row, Text } from "@ysr/ui";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { useNow } from "../common/useNow";
import { outcomeTones, resultInWords, resultLetter, statusName } from "../results/words";
import { typedScores } from "./reading";
import type { MatchForm, MatchValues } from "./values";

interface LiveResultProps {
  form: MatchForm;
  /** Offered while the match is today's and has no result. */
  onKickOff: (() => void) | undefined;
}

/** The result in words as it is entered, or why the last save did not go through. */
export function LiveResult({ form: { control }, onKickOff }: LiveResultProps): ReactNode {
  const today = toWallTime(useNow(), useTeam().timeZone).day;
  const { errors } = useFormState({ control });
  const { result, status, day } = useWatch({
    control,
    compute: (values: MatchValues) => ({
      result: values.recordResult ? resultOf({ ...typedScores(values), status: values.status }) : null,
      status: values.status,
      day: values.day,
    }),
  });
  const noResult = status ? statusName(status) : t("matches.noResult");
  const failed = Object.keys(errors).length > 0;
  // A shoot-out that is still level has decided nothing.
  const shown = result?.outcome === "draw" ? { ...result, shootOut: null } : result;
  return (
    <Row role="status" gap="sm" minHeight={onKickOff ? 44 : 24} justifyContent="center">
      {shown && !failed && <Badge tone={outcomeTones[shown.outcome]}>{resultLetter(shown)}</Badge>}
      <Text variant="label" flexShrink={1} color={failed ? "danger" : shown ? "color" : "muted"}>
        {failed ? t("matches.form.hasProblems") : shown ? resultInWords(shown) : noResult}
      </Text>
      {onKickOff && day === today && !result && !status && (
        <Button variant="ghost" compact icon={Play} onPress={onKickOff}>
          {t("live.kickOff")}
        </Button>
      )}
    </Row>
  );
}

/** Two people at one match may both log it. Two games against one opponent in a day are no cause to warn. */
export function TwinWarning({
  form: { control },
  from,
}: {
  form: MatchForm;
  from: Match | undefined;
}): ReactNode {
  const [opponent, day, time, hasTime] = useWatch({ control, name: ["opponent", "day", "time", "hasTime"] });
  const key = nameKey(opponent);
  const twin = useMatchLog().find(
    (entry) =>
      entry.day === day &&
      entry.time === time &&
      entry.opponentKey === key &&
      entry.match.id !== from?.id &&
      entry.match.hasTime &&
      !isCalledOff(entry.match),
  );
  const { isSubmitting } = useFormState({ control });
  // A new match is in the log before its form has closed, and is not its own twin.
  if (!twin || !hasTime || isSubmitting) return null;
  return <Notice tone="warning">{t("matches.form.twin", { opponent: twin.match.opponent })}</Notice>;
}
