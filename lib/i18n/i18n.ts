// Hermes has no Intl.PluralRules; without it i18next picks wrong Polish plurals.
import "intl-pluralrules";

import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "./languages";
import en from "./locales/en.json";
import { loadTranslation } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so values need no escaping.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", loadTranslation(language));
  }
  void i18n.changeLanguage(language);
}
