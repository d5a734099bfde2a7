import { ApiError } from "@ysr/client";
import { planAt } from "@ysr/rules";
import { ErrorCard, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { PaymentError } from "./billing";
import type { Orders } from "./useOrders";

/** No answer, or a server's failure: the store may have charged all the same. */
function isUndecided(error: Error): boolean {
  return !(error instanceof ApiError) || error.status === null || error.status >= 500;
}

/** What to say of the last order, if anything. `paid` is the plan that the team shows now. */
export function outcomeNotice(outcome: Orders["outcome"], paid: boolean): ReactNode {
  if (!outcome) return null;
  const { order, entitlement, error, retry } = outcome;
  const isPurchase = order.name === "monthly" || order.name === "yearly";
  const asksForPlan = isPurchase || order.name === "restore";
  // The plan has arrived, whatever became of the answer.
  if (paid && asksForPlan) return null;
  if (error instanceof PaymentError) {
    const isFailure = error.reason === "failed" || error.reason === "otherTeam";
    return <Notice tone={isFailure ? "danger" : "info"}>{t(`plan.${error.reason}`)}</Notice>;
  }
  if (error) {
    const message = isPurchase && isUndecided(error) ? t("plan.unconfirmed") : errorMessage(error);
    return <ErrorCard message={message} onRetry={retry} />;
  }
  if (!asksForPlan) return null;
  if (entitlement && planAt(entitlement, Date.now()) === "family")
    return <Notice tone="success">{t("plan.arriving")}</Notice>;
  return <Notice>{t("plan.nothingToRestore")}</Notice>;
}
