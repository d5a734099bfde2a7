import {
  useAccount,
  useAccountNews,
  useAccountState,
  useNotices,
  useOpenTeam,
  useSession,
  useSyncStatus,
} from "@ysr/client";
import { BelowBanner, Column, Icon, Row, Tappable, Text } from "@ysr/ui";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { ChangedNotice } from "./ChangedNotice";
import { NewsCard } from "./NewsCard";
import { type Trouble, troubleIn } from "./trouble";
import { useRestoredNotice } from "./useRestoredNotice";

function StatusBar({ text, urgent }: Trouble): ReactNode {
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

/** That the device was cleared, or that a team has left it. */
function useAccountCard(): ReactNode {
  const { news } = useAccount();
  const { wasCleared, departures } = useAccountNews();
  const [departure] = departures;
  if (wasCleared) {
    return (
      <NewsCard title={t("sync.cleared.title")} onDismiss={() => news.showCleared(false)}>
        {t("sync.cleared.message")}
      </NewsCard>
    );
  }
  if (!departure) return null;
  const { teamId, name, unsent, wasDeleted } = departure;
  return (
    <NewsCard
      title={t(wasDeleted ? "teams.deleted" : "teams.removed", { name })}
      onDismiss={() => void news.departures.remove(teamId).catch(toastError)}
    >
      {unsent > 0 ? t("teams.wipedWithEdits", { count: unsent }) : t("teams.wiped")}
    </NewsCard>
  );
}

function Banner({ trouble, card }: { trouble?: Trouble; card: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  if (!trouble && !card) return null;
  return (
    <Column role="region" aria-label={t("sync.title")} paddingTop={top}>
      {trouble && <StatusBar {...trouble} />}
      {card}
    </Column>
  );
}

function TeamNews({ card }: { card: ReactNode }): ReactNode {
  const trouble = troubleIn(useOpenTeam().id, useSyncStatus(), useAccountNews());
  const [notice] = useNotices();
  const restored = useRestoredNotice();
  return (
    <Banner trouble={trouble} card={card ?? restored ?? (notice && <ChangedNotice notice={notice} />)} />
  );
}

function OpenTeamNews({ card }: { card: ReactNode }): ReactNode {
  return useSyncStatus().stage === "ready" ? <TeamNews card={card} /> : <Banner card={card} />;
}

function AccountNews(): ReactNode {
  const { selected } = useAccountState();
  const card = useAccountCard();
  return selected ? <OpenTeamNews key={selected.id} card={card} /> : <Banner card={card} />;
}

/** Puts the status bar and the notices above every screen, where they cover nothing. */
export function SyncFrame({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSession().status === "signedIn";
  return <BelowBanner banner={signedIn && <AccountNews />}>{children}</BelowBanner>;
}
