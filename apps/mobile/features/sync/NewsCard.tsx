import { Button, Column, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { t } from "@/locales";

// A replaced memo can be long, and must stay readable without pushing the screen away.
const limitedHeight = { maxHeight: 260 };

interface NewsCardProps {
  title: string;
  children: string;
  onDismiss: () => void;
}

/** Stays above the screen until it has been read. */
export function NewsCard({ title, children, onDismiss }: NewsCardProps): ReactNode {
  const dismiss = (
    <Button variant="outline" compact backgroundColor="background" onPress={onDismiss}>
      {t("sync.dismiss")}
    </Button>
  );
  return (
    <ScrollView style={limitedHeight}>
      <Column width="100%" maxWidth={640} alignSelf="center" padding="sm">
        <Notice tone="warning" title={title} actions={dismiss}>
          {children}
        </Notice>
      </Column>
    </ScrollView>
  );
}
