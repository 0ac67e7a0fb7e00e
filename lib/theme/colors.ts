export const LIGHT_COLORS = {
  background: "#F4F6F8",
  surface: "#FFFFFF",
  surfaceMuted: "#EEF2F7",
  border: "#DDE4ED",
  borderStrong: "#8391A5",
  textPrimary: "#182334",
  textSecondary: "#566479",
  primary: "#2457B3",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E4EDFB",
  accent: "#FFB627",
  onAccent: "#182334",
  success: "#0B6E4D",
  successContainer: "#DFF5EB",
  warning: "#704500",
  warningContainer: "#FFF0C9",
  danger: "#B42318",
  onDanger: "#FFFFFF",
  dangerContainer: "#FEECE9",
  inverseSurface: "#182334",
  scrim: "#0D131E8F",
  /** The logo's blue, white and black stay the same in both themes. */
  brand: "#2457B3",
  white: "#FFFFFF",
  black: "#000000",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#0D131E",
  surface: "#172031",
  surfaceMuted: "#222D42",
  border: "#2B3850",
  borderStrong: "#6C7C96",
  textPrimary: "#F1F4F9",
  textSecondary: "#A5B2C6",
  primary: "#8FB6FF",
  onPrimary: "#0D1B36",
  primaryContainer: "#1F3359",
  success: "#6FDDB0",
  successContainer: "#12382C",
  warning: "#FFD37A",
  warningContainer: "#43310F",
  danger: "#FF9C91",
  onDanger: "#3A0D09",
  dangerContainer: "#481C1A",
  inverseSurface: "#263350",
};

/** Returns the #RRGGBB `color` with an `opacity` from 0 to 1. */
export function addOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
