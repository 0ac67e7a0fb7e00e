import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { Locale } from "date-fns/locale";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { ko } from "date-fns/locale/ko";
import { pl } from "date-fns/locale/pl";
import { pt } from "date-fns/locale/pt";
import { zhCN } from "date-fns/locale/zh-CN";
import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { memoizeByKey } from "@/lib/storage/record-atom";

import { i18n } from "./i18n";
import { getFormattingLocale } from "./languages";

const DATE_LOCALES: Record<string, Locale> = {
  en: enUS,
  es,
  pt,
  fr,
  de,
  it,
  pl,
  ko,
  ja,
  "zh-Hans": zhCN,
};

export type Formatters = {
  /** The BCP 47 tag for other Intl formats. */
  locale: string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** "128 BPM" */
  formatBpm(bpm: number): string;
  /** "0.85×" */
  formatSpeed(speed: number): string;
  formatDate(date: Date | string, options: Intl.DateTimeFormatOptions): string;
  /** "Today", "Yesterday" or "8 Jan" */
  formatDay(date: Date | string): string;
  /** "20 minutes ago" today, and the day before that. */
  formatElapsed(date: Date | string): string;
};

/** Creating an Intl format is slow on Hermes, so each is created once per language. */
const getFormatters = memoizeByKey((language): Formatters => {
  const t = i18n.getFixedT(language);
  const locale = getFormattingLocale(
    language,
    getLocales().map(({ languageTag }) => languageTag),
  );
  const getNumberFormat = memoizeByKey(
    (digitCount) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: Number(digitCount),
        maximumFractionDigits: Number(digitCount),
      }),
  );
  const getDateFormat = memoizeByKey(
    (optionsJson) => new Intl.DateTimeFormat(locale, JSON.parse(optionsJson)),
  );

  function formatNumber(value: number, fractionDigitCount = 0): string {
    return getNumberFormat(String(fractionDigitCount)).format(value);
  }

  function formatDate(
    date: Date | string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateFormat(JSON.stringify(options)).format(new Date(date));
  }

  function formatDay(date: Date | string): string {
    if (isToday(date)) return t("common.today");
    if (isYesterday(date)) return t("common.yesterday");
    const year = isThisYear(date) ? undefined : "numeric";
    return formatDate(date, { day: "numeric", month: "short", year });
  }

  function formatElapsed(date: Date | string): string {
    if (differenceInMinutes(new Date(), date) < 1) return t("common.justNow");
    if (!isToday(date)) return formatDay(date);
    return formatDistanceToNowStrict(date, {
      addSuffix: true,
      locale: DATE_LOCALES[language],
    });
  }

  return {
    locale,
    formatNumber,
    formatBpm: (bpm) => t("common.bpm", { bpm: formatNumber(bpm) }),
    formatSpeed: (speed) => `${formatNumber(speed, 2)}×`,
    formatDate,
    formatDay,
    formatElapsed,
  };
});

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}

/** "3:32" */
export function formatDuration(durationMs: number): string {
  "worklet";
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
