import { freeLimits, type PlanLimit, type Team, toWallTime } from "@ysr/rules";
import { t } from "@/locales";
import { formatDay } from "../common/dates";

export function limitInWords(limit: PlanLimit): string {
  return t(`plan.limits.${limit}`, { most: freeLimits[limit] });
}

/** When and how a running family plan goes on or ends. */
export function renewalInWords({ entitlement, timeZone }: Team): string {
  const { expiresAt, renews, inTrial } = entitlement;
  if (expiresAt === null) return t("plan.status.active");
  const date = formatDay(toWallTime(expiresAt, timeZone).day, "medium");
  if (!renews) return t("plan.status.ends", { date });
  return t(inTrial ? "plan.status.trial" : "plan.status.renews", { date });
}
