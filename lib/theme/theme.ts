import { createContext, use } from "react";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import {
  PALETTES,
  TONES,
  type PaletteEntry,
  type PaletteId,
  type ToneName,
} from "./palettes";

/** `tint` fills a cell, `tintStrong` a played cell, `solid` the cursor and the count card. */
export type Tone = {
  solid: string;
  onSolid: string;
  tint: string;
  tintStrong: string;
  onTint: string;
};

export type Theme = {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  phraseTones: Tone[];
  pickupTone: Tone;
};

export function createTheme(isDark: boolean, paletteId: PaletteId): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const resolveTone = ({
    solid,
    onSolid,
    light,
    dark,
  }: PaletteEntry): Tone => ({
    solid,
    onSolid,
    ...(isDark ? dark : light),
  });
  const tones = Object.entries(TONES).map(([name, entry]) => [
    name,
    resolveTone(entry),
  ]);
  return {
    isDark,
    colors,
    tones: Object.fromEntries(tones),
    phraseTones: PALETTES[paletteId].map(resolveTone),
    pickupTone: {
      solid: LIGHT_COLORS.textSecondary,
      onSolid: colors.white,
      tint: isDark ? colors.surfaceMuted : colors.border,
      tintStrong: colors.border,
      onTint: colors.textSecondary,
    },
  };
}

export const ThemeContext = createContext(createTheme(false, "carnival"));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A `phraseIndex` of -1 is the pickup. */
export function getPhraseTone(theme: Theme, phraseIndex: number): Tone {
  if (phraseIndex < 0) return theme.pickupTone;
  return theme.phraseTones[phraseIndex % theme.phraseTones.length];
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
