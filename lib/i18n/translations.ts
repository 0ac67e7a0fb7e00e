import type { Language } from "./languages";

/* eslint-disable @typescript-eslint/no-require-imports -- start-up evaluates only the chosen language */
const LOADERS: Record<Language, () => object> = {
  en: () => require("./locales/en.json"),
  es: () => require("./locales/es.json"),
  pt: () => require("./locales/pt.json"),
  fr: () => require("./locales/fr.json"),
  de: () => require("./locales/de.json"),
  it: () => require("./locales/it.json"),
  pl: () => require("./locales/pl.json"),
  ko: () => require("./locales/ko.json"),
  ja: () => require("./locales/ja.json"),
  "zh-Hans": () => require("./locales/zh-Hans.json"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

export function loadTranslation(language: Language): object {
  return LOADERS[language]();
}
