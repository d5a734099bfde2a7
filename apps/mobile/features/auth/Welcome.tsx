import { Card, Column, Heading, Text, useColors } from "@ysr/ui";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { t } from "@/locales";

/** The app's name over the markings of a pitch. */
export function Welcome(): ReactNode {
  const line = { stroke: useColors()["on-navy"], strokeOpacity: 0.16, strokeWidth: 2, fill: "none" };
  return (
    <Card
      variant="navy"
      position="relative"
      minHeight={196}
      marginTop="md"
      padding="xl"
      gap="sm"
      justifyContent="flex-end"
      overflow="hidden"
    >
      <Column position="absolute" inset={0} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 354 196" preserveAspectRatio="xMaxYMid slice">
          <Path {...line} d="M270 0v196" />
          <Circle {...line} cx={270} cy={98} r={48} />
          <Circle {...line} cx={270} cy={98} r={2} />
        </Svg>
      </Column>
      <Heading level={1} variant="display" color="on-navy" maxWidth={260} maxFontSizeMultiplier={1.3}>
        {t("common.appName")}
      </Heading>
      <Text variant="small" color="on-navy">
        {t("auth.tagline")}
      </Text>
    </Card>
  );
}
