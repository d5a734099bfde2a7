import type { PlanLimit } from "@ysr/rules";
import { Button, Card, Icon, Row, Text } from "@ysr/ui";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openPaywall } from "../common/paywall";
import { limitInWords } from "./words";

/** Stands where a paid feature would be. */
export function UpsellCard({ limit }: { limit: PlanLimit }): ReactNode {
  return (
    <Card gap="md">
      <Row gap="md">
        <Icon icon={Lock} color="accent-text" />
        <Text variant="small" flex={1}>
          {limitInWords(limit)}
        </Text>
      </Row>
      <Button variant="outline" onPress={() => openPaywall(limit)}>
        {t("plan.see")}
      </Button>
    </Card>
  );
}
