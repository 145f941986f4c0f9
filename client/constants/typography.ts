import { Exo2_400Regular } from "@expo-google-fonts/exo-2/400Regular";
import { Exo2_600SemiBold } from "@expo-google-fonts/exo-2/600SemiBold";
import { Exo2_700Bold } from "@expo-google-fonts/exo-2/700Bold";
import type { TextStyle } from "react-native";

export const fontSources = { Exo2_400Regular, Exo2_600SemiBold, Exo2_700Bold };

export const fonts = {
  regular: "Exo2_400Regular",
  semiBold: "Exo2_600SemiBold",
  bold: "Exo2_700Bold",
} as const satisfies Record<string, keyof typeof fontSources>;

export const typography = {
  figureLarge: { fontFamily: fonts.bold, fontSize: 68, lineHeight: 76 },
  figure: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56 },
  figureSmall: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  calloutStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
