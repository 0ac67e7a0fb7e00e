export const LANGUAGES = [
  "en",
  "es",
  "pt",
  "fr",
  "de",
  "it",
  "pl",
  "ko",
  "ja",
  "zh-Hans",
] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  pl: "Polski",
  ko: "한국어",
  ja: "日本語",
  "zh-Hans": "简体中文",
};

function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split("-")[0] === secondTag.split("-")[0];
}

/** Returns the first of the device's BCP 47 tags that Conteo is translated into. */
export function matchLanguage(deviceTags: string[]): Language {
  const matches = deviceTags.flatMap((tag) =>
    LANGUAGES.filter((language) => isSameLanguage(language, tag)),
  );
  return matches[0] ?? "en";
}

/** Prefers the device's regional variant of `language`, which decides date and number forms. */
export function getFormattingLocale(
  language: string,
  deviceTags: string[],
): string {
  return deviceTags.find((tag) => isSameLanguage(language, tag)) ?? language;
}
