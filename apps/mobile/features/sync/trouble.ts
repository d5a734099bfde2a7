import { ApiError, type Backlog, type News, StoreError, type SyncStatus } from "@ysr/client";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";

export interface Trouble {
  text: string;
  /** False when it will pass by itself once there is a signal. */
  urgent: boolean;
}

function isNoSignal(failure: unknown): boolean {
  return failure instanceof ApiError && failure.status === null;
}

/** Why edits are not going out or changes not coming in. The device's own failure comes first. */
export function failureOf({ failure, sendFailure }: SyncStatus, { storeFailure }: News): unknown {
  const failures = [storeFailure, sendFailure, failure].filter(Boolean);
  return (
    failures.find((one) => one instanceof StoreError) ??
    failures.find((one) => !isNoSignal(one)) ??
    failures[0] ??
    null
  );
}

/** The gravest thing to say of the team on screen and of the account's others, if there is any. */
export function troubleIn(teamId: string, status: SyncStatus, news: News): Trouble | undefined {
  const { backlogs } = news;
  const failure = failureOf(status, news);
  const own = backlogs.find((backlog) => backlog.teamId === teamId);
  const other = (isMeant: (backlog: Backlog) => boolean): Backlog | undefined =>
    backlogs.find((backlog) => backlog !== own && isMeant(backlog));
  const [lost, refused] = [other(({ isLost }) => isLost), other((backlog) => backlog.refused > 0)];
  const stuck = other(({ isStuck, isHeld }) => isStuck || isHeld);
  const waiting = backlogs.reduce((sum, backlog) => sum + backlog.waiting, 0);
  const urgent = (text: string): Trouble => ({ text, urgent: true });
  const passing = (text: string): Trouble => ({ text, urgent: false });

  if (failure instanceof StoreError) return urgent(errorMessage(failure));
  if (status.isLost) return urgent(t("sync.lost.bar"));
  if (own?.isHeld) return urgent(t("invitations.viewer.heldBar", { total: own.waiting + own.refused }));
  if (own?.refused) return urgent(t("sync.refusedBar", { total: own.refused }));
  if (lost) return urgent(t("sync.elsewhere.lost", { name: lost.name }));
  if (refused) return urgent(t("sync.elsewhere.refused", { name: refused.name, total: refused.refused }));
  if (failure && !isNoSignal(failure)) {
    const reason = errorMessage(failure);
    return urgent(waiting > 0 ? t("sync.heldUp", { total: waiting, reason }) : reason);
  }
  if (failure) return passing(waiting > 0 ? t("sync.offlineWaiting", { total: waiting }) : t("sync.offline"));
  return stuck && passing(t("sync.elsewhere.waiting", { name: stuck.name, total: stuck.waiting }));
}
