import { usePlan, useTeam, useUser } from "@ysr/client";
import { freeLimits, inputLimits, type PlanLimit } from "@ysr/rules";
import { Button, Column, Icon, Notice, Row, Screen, Text } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { Offers } from "@/features/plan/Offers";
import { OperatorLinks } from "@/features/plan/OperatorLinks";
import { outcomeNotice } from "@/features/plan/order-outcome";
import { useOrders } from "@/features/plan/useOrders";
import { ManageSubscription } from "@/features/plan/SubscriptionWarning";
import { limitInWords, renewalInWords } from "@/features/plan/words";

const benefits = ["stats", "photos", "profiles", "unlimited", "everyone"] as const;

function isLimit(name: string | undefined): name is PlanLimit {
  return name !== undefined && Object.hasOwn(freeLimits, name);
}

function Benefits(): ReactNode {
  return (
    <Column gap="sm">
      {benefits.map((benefit) => (
        <Row key={benefit} gap="sm" alignItems="flex-start">
          <Icon icon={Check} color="success" />
          <Text variant="small" flex={1}>
            {t(`plan.benefits.${benefit}`, { photos: inputLimits.photosPerMatch })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function PaywallScreen(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const team = useTeam();
  const paid = usePlan() === "family";
  const isOwner = useUser().id === team.ownerId;
  const owner = team.members.find(({ userId }) => userId === team.ownerId);
  const { buttonFor, outcome } = useOrders();
  const notice = outcomeNotice(outcome, paid);
  const done = paid && <Button onPress={() => goBack()}>{t("common.done")}</Button>;
  return (
    <Screen
      title={t("plan.names.family")}
      subtitle={team.name}
      onBack={() => goBack()}
      footer={
        (notice || done) && (
          <>
            {notice}
            {done}
          </>
        )
      }
    >
      {paid && (
        <Notice tone="success" title={t("plan.status.on")}>
          {renewalInWords(team)}
        </Notice>
      )}
      {!paid && isLimit(limit) && <Notice tone="warning">{limitInWords(limit)}</Notice>}
      <Benefits />
      {isOwner && <ManageSubscription entitlement={team.entitlement} />}
      {isOwner && <Offers buttonFor={buttonFor} />}
      {!isOwner && !paid && <Notice>{t("plan.askOwner", { name: owner?.displayName })}</Notice>}
      <Text variant="note" color="muted">
        {t("plan.kept")}
      </Text>
      <OperatorLinks />
    </Screen>
  );
}
