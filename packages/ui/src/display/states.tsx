import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Button } from "../controls/Button";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/stacks";
import { useLabels } from "../theme/context";
import { tones } from "../theme/tones";
import { Avatar } from "./Badge";
import { type Glyph, Icon } from "./Icon";
import { useAlert } from "./screenReader";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: Glyph;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  return (
    <Card variant="outline" alignItems="center" borderRadius="lg" paddingVertical={32}>
      {icon && <Avatar icon={icon} size={56} />}
      <Column gap="xs" maxWidth="100%">
        <Text variant="strong" textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="muted" textAlign="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

export function Loading({ caption }: { caption?: string }): ReactNode {
  const labels = useLabels();
  return (
    <Column role="status" flexGrow={1} alignItems="center" justifyContent="center" gap="md" padding="xl">
      <Spinner large />
      <Text variant="small" color="muted" textAlign="center">
        {caption ?? labels.loading}
      </Text>
    </Column>
  );
}

const notices = {
  info: { icon: Info, ...tones.accent },
  success: { icon: CircleCheck, ...tones.success },
  warning: { icon: TriangleAlert, ...tones.warning },
  danger: { icon: CircleAlert, ...tones.danger },
};

export type NoticeTone = keyof typeof notices;

interface NoticeProps {
  children: string;
  title?: string;
  tone?: NoticeTone;
  icon?: Glyph;
  /** Buttons under the text. */
  actions?: ReactNode;
}

export function Notice({ children, title, tone = "info", icon, actions }: NoticeProps): ReactNode {
  const { text, tint, icon: toneIcon } = notices[tone];
  useAlert(tone === "danger" ? children : undefined);
  return (
    <Column
      role={tone === "danger" ? "alert" : "status"}
      gap="sm"
      padding="md"
      borderRadius="md"
      backgroundColor={tint}
    >
      <Row gap={10} alignItems="flex-start">
        <Icon icon={icon ?? toneIcon} size={19} color={text} />
        <Column flex={1} gap={2}>
          {title ? (
            <Text variant="label" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={text}>
            {children}
          </Text>
        </Column>
      </Row>
      {actions ? (
        <Row gap="sm" justifyContent="flex-end" flexWrap="wrap">
          {actions}
        </Row>
      ) : null}
    </Column>
  );
}

export function ErrorCard({ message, onRetry }: { message: string; onRetry?: () => void }): ReactNode {
  const labels = useLabels();
  const retry = onRetry && (
    <Button variant="outline" compact backgroundColor="background" onPress={() => onRetry()}>
      {labels.retry}
    </Button>
  );
  return (
    <Notice tone="danger" actions={retry}>
      {message}
    </Notice>
  );
}
