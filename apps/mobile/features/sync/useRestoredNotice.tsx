import { useOpenTeam, useTeam } from "@ysr/client";
import { type ReactNode, useEffect, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { NewsCard } from "./NewsCard";

const KEY = "epoch";

/** A notice, until it is dismissed, when the server's history is not the one that the user last saw. */
export function useRestoredNotice(): ReactNode {
  const { copy, acknowledged } = useOpenTeam();
  // A new epoch always brings the team anew, which draws this again.
  useTeam();
  const epoch = copy.cursor?.epoch;
  const [seen, setSeen] = useState(() => acknowledged.get(KEY) ?? epoch);
  useEffect(() => {
    if (acknowledged.get(KEY) !== seen) acknowledged.set(KEY, seen).catch(toastError);
  }, [acknowledged, seen]);
  if (seen === epoch) return null;
  return (
    <NewsCard title={t("sync.restored.title")} onDismiss={() => setSeen(epoch)}>
      {t("sync.restored.message")}
    </NewsCard>
  );
}
