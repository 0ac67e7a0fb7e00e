// Hermes has no Intl.PluralRules; without it i18next picks wrong Polish plurals.
import "intl-pluralrules";

import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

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
