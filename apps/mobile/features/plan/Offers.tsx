import { useQuery } from "@tanstack/react-query";
import { useAccount, useOpenTeam, usePlan } from "@ysr/client";
import { Button, Card, ErrorCard, Heading, Loading, Notice, Row, Section, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { type BillingService, LocalBilling, type Product } from "./billing";
import { findBilling } from "./find-billing";
import type { Orders } from "./useOrders";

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

type OffersProps = Pick<Orders, "buttonFor">;

interface ShopProps extends OffersProps {
  billing: BillingService;
  products: Product[];
}

function Shop({ billing, products, buttonFor }: ShopProps): ReactNode {
  const paid = usePlan() === "family";
  const simulations = paid ? (["cancel", "expire"] as const) : (["fail"] as const);

  return (
    <>
      {(paid ? [] : products).map((product) => (
        <Offer key={product.id} product={product}>
          <Button
            variant={product.trialDays > 0 ? "primary" : "outline"}
            {...buttonFor({ name: product.id, place: () => billing.purchase(product.id) })}
          >
            {t(`plan.products.${termsOf(product)}.buy`, { days: product.trialDays })}
          </Button>
        </Offer>
      ))}
      {!paid && (
        <Button variant="ghost" {...buttonFor({ name: "restore", place: () => billing.restore() })}>
          {t("plan.restore")}
        </Button>
      )}
      {billing instanceof LocalBilling && (
        <Section title={t("plan.test.title")} description={t("plan.test.hint")}>
          {simulations.map((name) => (
            <Button
              key={name}
              variant="secondary"
              {...buttonFor({ name, place: () => billing.simulate(name) })}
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
export function Offers({ buttonFor }: OffersProps): ReactNode {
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
  if (data) return <Shop {...data} buttonFor={buttonFor} />;
  if (data === null) return <Notice>{t("plan.unavailable")}</Notice>;
  return error ? <ErrorCard message={errorMessage(error)} onRetry={() => void refetch()} /> : <Loading />;
}
