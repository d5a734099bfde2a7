import { useQuery } from "@tanstack/react-query";
import { fetchCalendarPath, useAccount, useClient, useTeam } from "@ysr/client";
import { Button, Column, ErrorCard, Loading, Sheet, Text, toast } from "@ysr/ui";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { locale, t } from "@/locales";
import { openOutside } from "@/platform/open-outside";
import { copy } from "../common/copy";
import { errorMessage } from "../common/errors";
import { useConfirmed } from "../common/useConfirmed";

function Address({ url, onReplace }: { url: string; onReplace: () => Promise<unknown> }): ReactNode {
  const { run, busy } = useConfirmed();
  const question = {
    title: t("calendar.subscribe.replaceTitle"),
    message: t("calendar.subscribe.replaceMessage"),
    confirmLabel: t("calendar.subscribe.replaceConfirm"),
  };
  const open = (): Promise<void> =>
    openOutside(url.replace(/^https?/, "webcal")).catch(() =>
      toast(t("calendar.subscribe.noApp"), { tone: "danger" }),
    );
  return (
    <>
      <Button icon={CalendarPlus} onPress={open}>
        {t("calendar.subscribe.open")}
      </Button>
      <Button icon={Copy} variant="secondary" onPress={() => copy(url, t("calendar.subscribe.copied"))}>
        {t("calendar.subscribe.copy")}
      </Button>
      <Text variant="note" color="muted">
        {t("calendar.subscribe.hint")}
      </Text>
      <Text variant="caption" color="muted" userSelect="text">
        {url}
      </Text>
      <Button
        icon={RefreshCw}
        variant="ghost"
        compact
        loading={busy}
        onPress={() => run(question, onReplace)}
      >
        {t("calendar.subscribe.replace")}
      </Button>
    </>
  );
}

export function SubscribeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useAccount();
  const { serverUrl } = useClient().platform;
  const { id } = useTeam();
  // Never kept: the address may have been replaced on another device.
  const {
    data: path,
    error,
    refetch,
  } = useQuery({ queryKey: ["calendar", id], queryFn: () => fetchCalendarPath(api, id), gcTime: 0 });
  // Asked for again either way, since a replacement whose answer was lost has still ended the old one.
  const replace = (): Promise<unknown> => fetchCalendarPath(api, id, true).finally(refetch);

  return (
    <Sheet open title={t("calendar.subscribe.title")} onClose={onClose}>
      <Column gap="md">
        <Text>{t("calendar.subscribe.about")}</Text>
        {error && <ErrorCard message={errorMessage(error)} onRetry={() => void refetch()} />}
        {!error && !path && <Loading />}
        {!error && path && (
          <Address
            url={`${serverUrl}${path}${locale.startsWith("ja") ? "&lang=ja" : ""}`}
            onReplace={replace}
          />
        )}
      </Column>
    </Sheet>
  );
}
