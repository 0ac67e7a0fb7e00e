import type { Language } from "./languages";

/* eslint-disable @typescript-eslint/no-require-imports -- start-up evaluates only the chosen language */
const LOADERS: Partial<Record<Language, () => object>> = {
  en: () => require("./locales/en.json"),
  de: () => require("./locales/de.json"),
  ja: () => require("./locales/ja.json"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

export function loadTranslation(language: Language): object {
  return LOADERS[language]?.() ?? {};
}
