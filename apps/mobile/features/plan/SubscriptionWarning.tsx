import type { Entitlement, Team } from "@ysr/rules";
import { Button, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openLink } from "./open-link";

const subscriptionPages = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

function storeOf({ source }: Entitlement): keyof typeof subscriptionPages | null {
  return source === "local" ? null : source;
}

/** Opens the page of the store that sold the plan, the only place where it can be changed or cancelled. */
export function ManageSubscription({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const store = storeOf(entitlement);
  if (!store) return null;
  return (
    <Button
      role="link"
      variant="outline"
      compact
      backgroundColor="background"
      onPress={() => openLink(subscriptionPages[store])}
    >
      {t(`plan.manage.${store}`)}
    </Button>
  );
}

/** For a question about deleting: says which of these teams' subscriptions would go on charging. */
export function SubscriptionWarning({ teams }: { teams: readonly Team[] }): ReactNode {
  return teams
    .filter(({ entitlement }) => entitlement.renews && storeOf(entitlement))
    .map(({ id, name, entitlement }) => (
      <Notice key={id} tone="warning" actions={<ManageSubscription entitlement={entitlement} />}>
        {t("plan.keepsCharging", { name })}
      </Notice>
    ));
}
