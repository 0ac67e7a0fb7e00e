import { PALETTE_IDS } from "./palettes";
import { createTheme } from "./theme";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(PALETTE_IDS)("the %s palette", (paletteId) => {
  test.each([false, true])("keeps text at 4.5:1 (dark: %s)", (isDark) => {
    const { phraseTones, pickupTone } = createTheme(isDark, paletteId);
    const contrasts = [...phraseTones, pickupTone].flatMap((tone) => [
      getContrast(tone.solid, tone.onSolid),
      getContrast(tone.tint, tone.onTint),
      getContrast(tone.tintStrong, tone.onTint),
    ]);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test("separates neighbouring phrases by luminance", () => {
    const { phraseTones } = createTheme(false, paletteId);
    const contrasts = phraseTones.map((tone, index) =>
      getContrast(tone.solid, phraseTones.at(index - 1).solid),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(2.5);
  });
});
