import { useAccountState, useNotices, useSession, useSyncStatus, useWrites } from "@ysr/client";
import { Column, Icon, Row, Tappable, Text } from "@ysr/ui";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactNode, useMemo, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/locales";
import { ChangedNotice } from "./ChangedNotice";

function StatusBar({ refused, waiting }: { refused: number; waiting: number }): ReactNode {
  const color = refused > 0 ? "danger" : "muted";
  const offline = waiting > 0 ? t("sync.offlineWaiting", { total: waiting }) : t("sync.offline");
  return (
    <Tappable
      backgroundColor={refused > 0 ? "danger-tint" : "track"}
      onPress={() => router.navigate("/sync")}
    >
      <Row justifyContent="center" gap="sm" paddingHorizontal="lg">
        <Icon icon={refused > 0 ? CircleAlert : CloudOff} size={16} color={color} />
        <Text variant="note" color={color} flexShrink={1}>
          {refused > 0 ? t("sync.refusedBar", { total: refused }) : offline}
        </Text>
      </Row>
    </Tappable>
  );
}

function TeamNews({ top }: { top: number }): ReactNode {
  const { stage, failure } = useSyncStatus();
  const writes = useWrites();
  const [notice] = useNotices();
  const refused = writes.filter((write) => write.refusal).length;
  const showsBar = refused > 0 || Boolean(failure);
  if (stage !== "ready" || (!showsBar && !notice)) return null;
  return (
    <Column role="region" aria-label={t("sync.title")} paddingTop={top}>
      {showsBar && <StatusBar refused={refused} waiting={writes.length} />}
      {notice && <ChangedNotice notice={notice} />}
    </Column>
  );
}

function AccountNews({ top }: { top: number }): ReactNode {
  const { selected } = useAccountState();
  return selected && <TeamNews key={selected.id} top={top} />;
}

/** Puts the offline bar and the "changed" notice above every screen, where they cover nothing. */
export function SyncFrame({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSession().status === "signedIn";
  const insets = useSafeAreaInsets();
  const [hasNews, setHasNews] = useState(false);
  const remaining = useMemo(() => (hasNews ? { ...insets, top: 0 } : insets), [hasNews, insets]);
  return (
    <Column flex={1}>
      <Column onLayout={({ nativeEvent }) => setHasNews(nativeEvent.layout.height > 0)}>
        {signedIn && <AccountNews top={insets.top} />}
      </Column>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
