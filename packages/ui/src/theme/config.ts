import { createFont, createTamagui, isWeb } from "@tamagui/core";
import { palettes } from "./palette";

export const space = { xs: 4, sm: 8, md: 13, lg: 18, xl: 24 };
export const radius = { sm: 5, md: 9, lg: 16, full: 999 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 680;

/** Phones load each weight as its own family; the web has one variable font. */
export const fontFaces = {
  400: "Montserrat_400Regular",
  500: "Montserrat_500Medium",
  600: "Montserrat_600SemiBold",
  700: "Montserrat_700Bold",
} as const;

export const fontFamily = isWeb ? "Montserrat, system-ui, sans-serif" : fontFaces[500];

export const boldFont = isWeb ? ({ fontFamily, fontWeight: "700" } as const) : { fontFamily: fontFaces[700] };

export const config = createTamagui({
  themes: palettes,
  tokens: { space, radius, size: { touch: TOUCH_SIZE } },
  fonts: {
    body: createFont({
      family: fontFamily,
      size: { body: 16 },
      face: {
        400: { normal: fontFaces[400] },
        500: { normal: fontFaces[500] },
        600: { normal: fontFaces[600] },
        700: { normal: fontFaces[700] },
      },
    }),
  },
  settings: { defaultFont: "body", disableSSR: true, styleCompat: "react-native", addThemeClassName: "html" },
});

type Config = typeof config;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends Config {}
}
