import { competitionNames } from "@ysr/rules";
import { Button, Section } from "@ysr/ui";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/locales";
import { NameField, useKnownNames } from "./NameField";
import type { MatchForm, MatchValues } from "./values";

const rounds = ["group", "quarterFinal", "semiFinal", "final"] as const;
const placings = ["first", "second", "third"] as const;

function Names({ form }: { form: MatchForm }): ReactNode {
  const competitions = useKnownNames(competitionNames);
  return (
    <Section title={t("matches.form.competitionTitle")}>
      <NameField form={form} name="competition" label={t("matches.competition")} known={competitions} />
      <NameField
        form={form}
        name="round"
        label={t("matches.round")}
        known={rounds.map((round) => t(`matches.form.rounds.${round}`))}
      />
      <NameField
        form={form}
        name="placing"
        label={t("matches.placing")}
        hint={t("matches.form.placingHint")}
        known={placings.map((placing) => t(`matches.form.placings.${placing}`))}
      />
    </Section>
  );
}

/** Folded behind a button until it is asked for or has something to show. */
export function CompetitionFields({ form }: { form: MatchForm }): ReactNode {
  const isFilled = useWatch({
    control: form.control,
    compute: ({ competition, round, placing }: MatchValues) => competition + round + placing !== "",
  });
  const [isOpen, setOpen] = useState(isFilled);
  if (isFilled && !isOpen) setOpen(true);
  if (isOpen) return <Names form={form} />;
  return (
    <Button variant="outline" icon={Trophy} onPress={() => setOpen(true)}>
      {t("matches.form.addCompetition")}
    </Button>
  );
}
