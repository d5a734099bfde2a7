import {
  type SyncStatus,
  useAccountState,
  useNotices,
  useSession,
  useSyncStatus,
  useWrites,
  type Write,
} from "@ysr/client";
import { BelowBanner, Column, Icon, Row, Tappable, Text } from "@ysr/ui";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/locales";
import { ChangedNotice } from "./ChangedNotice";
import { useRestoredNotice } from "./useRestoredNotice";

function StatusBar({ text, urgent }: { text: string; urgent: boolean }): ReactNode {
  const color = urgent ? "danger" : "muted";
  return (
    <Tappable backgroundColor={urgent ? "danger-tint" : "track"} onPress={() => router.navigate("/sync")}>
      <Row justifyContent="center" gap="sm" paddingHorizontal="lg" paddingVertical="xs">
        <Icon icon={urgent ? CircleAlert : CloudOff} size={16} color={color} />
        <Text variant="note" color={color} flexShrink={1}>
          {text}
        </Text>
      </Row>
    </Tappable>
  );
}

function statusBarFor({ failure, isLost }: SyncStatus, writes: readonly Write[]): ReactNode {
  const refused = writes.filter((write) => write.refusal).length;
  if (isLost) return <StatusBar urgent text={t("sync.lost.bar")} />;
  if (refused > 0) return <StatusBar urgent text={t("sync.refusedBar", { total: refused })} />;
  if (!failure) return null;
  const text = writes.length > 0 ? t("sync.offlineWaiting", { total: writes.length }) : t("sync.offline");
  return <StatusBar urgent={false} text={text} />;
}

function TeamNews({ top }: { top: number }): ReactNode {
  const bar = statusBarFor(useSyncStatus(), useWrites());
  const [notice] = useNotices();
  const restored = useRestoredNotice();
  if (!bar && !notice && !restored) return null;
  return (
    <Column role="region" aria-label={t("sync.title")} paddingTop={top}>
      {bar}
      {restored ?? (notice && <ChangedNotice notice={notice} />)}
    </Column>
  );
}

function OpenTeamNews({ top }: { top: number }): ReactNode {
  return useSyncStatus().stage === "ready" && <TeamNews top={top} />;
}

function AccountNews({ top }: { top: number }): ReactNode {
  const { selected } = useAccountState();
  return selected && <OpenTeamNews key={selected.id} top={top} />;
}

/** Puts the offline bar and the "changed" notice above every screen, where they cover nothing. */
export function SyncFrame({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSession().status === "signedIn";
  const { top } = useSafeAreaInsets();
  return <BelowBanner banner={signedIn && <AccountNews top={top} />}>{children}</BelowBanner>;
}
