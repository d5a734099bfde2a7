import { Button, Column, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { t } from "@/locales";

// A replaced memo can be long, and must stay readable without pushing the screen away.
const limitedHeight = { maxHeight: 190 };

interface NewsCardProps {
  title: string;
  children: string;
  onDismiss: () => void;
}

/** Stays above the screen until it has been read. */
export function NewsCard({ title, children, onDismiss }: NewsCardProps): ReactNode {
  return (
    <Column width="100%" maxWidth={640} alignSelf="center" padding="sm">
      <Column borderRadius="md" overflow="hidden" backgroundColor="warning-tint">
        <ScrollView style={limitedHeight} tabIndex={0}>
          <Notice tone="warning" title={title}>
            {children}
          </Notice>
        </ScrollView>
        <Button
          variant="outline"
          compact
          alignSelf="flex-end"
          margin="sm"
          marginTop={0}
          backgroundColor="background"
          onPress={onDismiss}
        >
          {t("sync.dismiss")}
        </Button>
      </Column>
    </Column>
  );
}
