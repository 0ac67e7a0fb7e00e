import { z } from "zod";

import { LANGUAGES } from "@/lib/i18n/languages";
import { createRecordAtom } from "@/lib/storage/record-atom";
import { PALETTE_IDS } from "@/lib/theme/palettes";

export const APPEARANCES = ["system", "light", "dark"] as const;
export const WARNING_BEAT_COUNTS = [1, 2, 3, 4] as const;

/** Null follows the device. */
export const languageSettingAtom = createRecordAtom(
  "settings:language",
  z.enum(LANGUAGES).nullable(),
  null,
);

export const appearanceAtom = createRecordAtom(
  "settings:appearance",
  z.enum(APPEARANCES),
  "system",
);

export const paletteIdAtom = createRecordAtom(
  "settings:palette",
  z.enum(PALETTE_IDS),
  "carnival",
);

/** How many beats before a phrase change its warning starts. */
export const warningBeatCountAtom = createRecordAtom(
  "settings:warning-beats",
  z.literal(WARNING_BEAT_COUNTS),
  2,
);
