import { getDefaultStore } from "jotai";

import type { Language } from "@/lib/i18n/languages";
import { languageSettingAtom } from "@/lib/settings/settings";

declare global {
  /** Lets `npm run screenshots` capture one state of a screen in several languages. */
  var setConteoLanguage: (language: Language | null) => void;
}

globalThis.setConteoLanguage = (language) =>
  getDefaultStore().set(languageSettingAtom, language);
