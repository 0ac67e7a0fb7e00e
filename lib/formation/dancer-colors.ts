import { LIGHT_COLORS } from "@/lib/theme/colors";
import { TONES, type ToneName } from "@/lib/theme/palettes";

/** In the order in which new dancers take them. Neighbours differ in hue and in lightness. */
export const DANCER_TONE_NAMES = [
  "red",
  "teal",
  "amber",
  "violet",
  "sky",
  "orange",
  "plum",
  "lime",
] as const satisfies ToneName[];

/** The sRGB weights of red, green and blue in relative luminance. */
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const GAMMA = 2.2;
/** Above this luminance, dark text has more contrast than white text. */
const MIN_LIGHT_LUMINANCE = 0.21;

/** A note file may carry any #RRGGBB colour, so this cannot be a look-up in the palette. */
function isLightColor(color: string): boolean {
  const luminance = LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
    return sum + weight * (channel / 255) ** GAMMA;
  }, 0);
  return luminance >= MIN_LIGHT_LUMINANCE;
}

export function getLabelColor(dancerColor: string): string {
  return isLightColor(dancerColor)
    ? LIGHT_COLORS.textPrimary
    : LIGHT_COLORS.white;
}

/** Returns a colour for the dancer's path that is visible on the dark stage. */
export function getPathColor(dancerColor: string): string {
  if (isLightColor(dancerColor)) return dancerColor;
  const tone = Object.values(TONES).find(({ solid }) => solid === dancerColor);
  return tone?.dark.onTint ?? LIGHT_COLORS.white;
}
