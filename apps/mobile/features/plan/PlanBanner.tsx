import { Badge, Icon, Tappable, Text } from "@ysr/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openPaywall } from "../common/paywall";

/** The free plan's only ad. It is the app's own, so nothing is fetched or tracked. */
export function PlanBanner(): ReactNode {
  return (
    <Tappable
      flexDirection="row"
      alignItems="center"
      gap="sm"
      paddingHorizontal="md"
      paddingVertical="xs"
      borderRadius="md"
      backgroundColor="accent-tint"
      onPress={() => openPaywall()}
    >
      <Badge alignSelf="center">{t("plan.ad")}</Badge>
      <Text variant="note" color="accent-text" flex={1} textAlign="left">
        {t("plan.banner")}
      </Text>
      <Icon icon={ChevronRight} color="accent-text" />
    </Tappable>
  );
}
