import type { Language } from "./languages";

/** Start-up evaluates only the chosen language. */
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

export function loadTranslation(language: Language): object {
  return LOADERS[language]();
}
