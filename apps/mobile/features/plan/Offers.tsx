import { useMutation, useQuery } from "@tanstack/react-query";
import { useAccount, useOpenTeam, usePlan } from "@ysr/client";
import type { Entitlement } from "@ysr/rules";
import { Button, Card, ErrorCard, Heading, Loading, Notice, Row, Section, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { type BillingService, LocalBilling, PaymentError, type Product } from "./billing";
import { findBilling } from "./find-billing";

interface Order {
  name: string;
  place: () => Promise<Entitlement>;
}

/** A store gives the trial once to each account. */
function termsOf({ id, trialDays }: Product): Product["id"] | "yearlyWithoutTrial" {
  return id === "yearly" && trialDays === 0 ? "yearlyWithoutTrial" : id;
}

function Offer({ product, children }: { product: Product; children: ReactNode }): ReactNode {
  return (
    <Card gap="sm">
      <Row columnGap="sm" justifyContent="space-between" flexWrap="wrap">
        <Heading level={2}>{t(`plan.products.${product.id}.name`)}</Heading>
        <Text variant="label">{product.price}</Text>
      </Row>
      <Text variant="note" color="muted">
        {t(`plan.products.${termsOf(product)}.terms`, { days: product.trialDays })}
      </Text>
      {children}
    </Card>
  );
}

function Shop({ billing, products }: { billing: BillingService; products: Product[] }): ReactNode {
  const team = useOpenTeam();
  const paid = usePlan() === "family";
  const { mutate, isPending, error, data, variables } = useMutation({
    networkMode: "always",
    async mutationFn({ place }: Order): Promise<Entitlement> {
      const entitlement = await place();
      // The order stands even if this fails: the next sync brings the plan.
      await team.sync().catch(() => undefined);
      return entitlement;
    },
  });
  const ordering = (order: Order): { disabled: boolean; loading: boolean; onPress: () => void } => ({
    disabled: isPending,
    loading: isPending && variables.name === order.name,
    onPress: () => mutate(order),
  });
  const nothingRestored = variables?.name === "restore" && data?.plan === "free";
  const simulations = paid ? (["cancel", "expire"] as const) : (["fail"] as const);

  return (
    <>
      {(paid ? [] : products).map((product) => (
        <Offer key={product.id} product={product}>
          <Button
            variant={product.trialDays > 0 ? "primary" : "outline"}
            {...ordering({ name: product.id, place: () => billing.purchase(product.id) })}
          >
            {t(`plan.products.${termsOf(product)}.buy`, { days: product.trialDays })}
          </Button>
        </Offer>
      ))}
      {error && (
        <ErrorCard
          message={error instanceof PaymentError ? t(`plan.${error.reason}`) : errorMessage(error)}
        />
      )}
      {nothingRestored && <Notice>{t("plan.nothingToRestore")}</Notice>}
      {!paid && (
        <Button variant="ghost" {...ordering({ name: "restore", place: () => billing.restore() })}>
          {t("plan.restore")}
        </Button>
      )}
      {billing instanceof LocalBilling && (
        <Section title={t("plan.test.title")} description={t("plan.test.hint")}>
          {simulations.map((name) => (
            <Button
              key={name}
              variant="secondary"
              {...ordering({ name, place: () => billing.simulate(name) })}
            >
              {t(`plan.test.${name}`)}
            </Button>
          ))}
        </Section>
      )}
    </>
  );
}

/** What the owner can buy from this server. */
export function Offers(): ReactNode {
  const { api } = useAccount();
  const { id } = useOpenTeam();
  const { data, error, refetch } = useQuery({
    queryKey: ["billing", id],
    networkMode: "always",
    retry: false,
    gcTime: 0,
    async queryFn() {
      const billing = await findBilling(api, id);
      return billing && { billing, products: await billing.getProducts() };
    },
  });
  if (data) return <Shop {...data} />;
  if (data === null) return <Notice>{t("plan.unavailable")}</Notice>;
  return error ? <ErrorCard message={errorMessage(error)} onRetry={() => void refetch()} /> : <Loading />;
}
