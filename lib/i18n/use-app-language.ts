import { useLocales } from "expo-localization";
import { useAtomValue } from "jotai";
import { useLayoutEffect } from "react";

import { languageSettingAtom } from "@/lib/settings/settings";

import { setLanguage } from "./i18n";
import { matchLanguage } from "./languages";

/** Keeps i18next on the chosen language, or on the device's when none is chosen. */
export function useAppLanguage(): void {
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  const language =
    useAtomValue(languageSettingAtom) ?? matchLanguage(deviceTags);
  useLayoutEffect(() => setLanguage(language), [language]);
}
