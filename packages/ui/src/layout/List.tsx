import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { type Glyph, Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { Card } from "./Card";
import { Column, Divider, Row } from "./stacks";

/** A card whose children are divided by thin lines. */
export function List({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding={0} gap={0}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Text or a badge at the right, inside the pressable part. */
  trailing?: ReactNode;
  /** Buttons at the right, outside the pressable part. */
  actions?: ReactNode;
  /** Badges under the text, where they take no room from a long title. */
  children?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  "aria-label"?: string;
}

const body = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: "md",
  minHeight: 56,
  paddingHorizontal: "md",
  paddingVertical: 10,
} as const;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  danger = false,
  "aria-label": label,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={danger ? "danger" : "muted"} />}
      <Column flex={1} gap={2}>
        <Text variant="strong" color={danger ? "danger" : "color"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {typeof trailing === "string" ? (
        <Text variant="small" color="muted" tabular maxWidth="50%" textAlign="right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </>
  );
  return (
    <Row paddingRight={actions ? 6 : 0}>
      {onPress ? (
        <Tappable
          {...body}
          aria-label={label}
          onPress={onPress}
          borderRadius="md"
          backgroundColor="transparent press:track"
        >
          {content}
          {!actions && !danger && <Icon icon={ChevronRight} size={18} />}
        </Tappable>
      ) : (
        <Row {...body}>{content}</Row>
      )}
      {actions}
    </Row>
  );
}
