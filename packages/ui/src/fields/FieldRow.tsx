import { Children, isValidElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column, Row } from "../layout/stacks";

/** Fields side by side, which stack when one would get less than `least`. Two steppers need only 125. */
export function FieldRow({ least = 160, children }: { least?: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" flexWrap="wrap" alignItems="flex-start">
      {Children.toArray(children).map((child, index) => (
        <Column
          key={isValidElement(child) ? child.key : index}
          flexGrow={1}
          flexShrink={1}
          flexBasis={least * fontScale}
        >
          {child}
        </Column>
      ))}
    </Row>
  );
}
