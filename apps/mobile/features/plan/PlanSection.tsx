import { usePlan, useTeam } from "@ysr/client";
import { List, ListRow, Section } from "@ysr/ui";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openPaywall } from "../common/paywall";
import { renewalInWords } from "./words";

export function PlanSection(): ReactNode {
  const team = useTeam();
  const plan = usePlan();
  return (
    <Section title={t("plan.title")}>
      <List>
        <ListRow
          icon={Sparkles}
          title={t(`plan.names.${plan}`)}
          subtitle={plan === "family" ? renewalInWords(team) : t("plan.see")}
          onPress={() => openPaywall()}
        />
      </List>
    </Section>
  );
}
