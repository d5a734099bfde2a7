import type { ReactNode } from "react";
import { Heading, Text } from "../display/Text";
import { Column, Row } from "./stacks";

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md" paddingTop="xs">
      <Column gap={2}>
        <Row columnGap="sm" justifyContent="space-between" flexWrap="wrap">
          <Heading flexShrink={1}>{title}</Heading>
          {action}
        </Row>
        {description ? (
          <Text variant="note" color="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
