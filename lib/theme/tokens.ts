import type { TextStyle } from "react-native";

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  cell: 11,
  input: 12,
  control: 14,
  card: 16,
  cardLarge: 20,
  countCard: 24,
  sheet: 28,
  full: 999,
};

export const sizes = { touchTarget: 44, button: 52, header: 52, tabBar: 56 };

export const shadows = {
  card: "0 2px 6px #15243F0A",
  popover: "0 12px 28px #15243F38",
};

export const durationsMs = { beat: 120, scroll: 240, sheet: 280 };

/** One family per weight: Android does not select weights within a loaded family. */
export const fonts = {
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  extraBold: "Inter-ExtraBold",
  display: "InterDisplay-ExtraBold",
  displayBlack: "InterDisplay-Black",
};

export const typography = {
  display: {
    fontFamily: fonts.display,
    fontSize: 30,
    lineHeight: 34,
    letterSpacing: -0.3,
  },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26 },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  button: {
    fontFamily: fonts.bold,
    fontSize: 16,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: fonts.medium,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  bodyStrong: {
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  bodySmall: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  bodySmallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The text scale limit inside bars and controls whose height is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
