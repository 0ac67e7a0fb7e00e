import type { ToneName } from "@/lib/theme/palettes";
import type { Theme } from "@/lib/theme/theme";

export type Tint =
  ToneName | "primary" | "success" | "warning" | "danger" | "neutral";

/** Returns a pale fill and a colour that is readable on it. */
export function getTintColors(
  { colors, tones }: Theme,
  tint: Tint,
): { backgroundColor: string; color: string } {
  switch (tint) {
    case "primary":
    case "success":
    case "warning":
    case "danger":
      return {
        backgroundColor: colors[`${tint}Container`],
        color: colors[tint],
      };
    case "neutral":
      return {
        backgroundColor: colors.surfaceMuted,
        color: colors.textSecondary,
      };
    default:
      return { backgroundColor: tones[tint].tint, color: tones[tint].onTint };
  }
}
