import { daysInBin } from "@ysr/rules";
import { Button, EmptyState, ErrorCard, Loading, Screen, Text } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { BinCard } from "@/features/bin/BinCard";
import { useBin } from "@/features/bin/useBin";
import { errorMessage } from "@/features/common/errors";
import { goBack } from "@/features/common/navigation";

const pageSize = 30;

export function BinScreen(): ReactNode {
  const [shown, setShown] = useState(pageSize);
  const { data: entries, error, isPending, refetch } = useBin({ limit: shown + 1 });
  const hint = t("bin.hint", { days: daysInBin });
  return (
    <Screen title={t("bin.title")} onBack={() => goBack("/team")}>
      {isPending && <Loading />}
      {error && <ErrorCard message={errorMessage(error)} onRetry={refetch} />}
      {entries?.length === 0 && <EmptyState icon={Trash} title={t("bin.empty")} message={hint} />}
      {entries?.length ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      {entries?.slice(0, shown).map((entry) => (
        <BinCard key={entry.id} entry={entry} onChanged={refetch} />
      ))}
      {entries && entries.length > shown && (
        <Button variant="ghost" onPress={() => setShown(shown + pageSize)}>
          {t("common.showMore")}
        </Button>
      )}
    </Screen>
  );
}
