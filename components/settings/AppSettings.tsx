import { router } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { accountAtom } from "@/lib/account/account";
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage } from "@/lib/i18n/languages";
import {
  appearanceAtom,
  APPEARANCES,
  languageSettingAtom,
} from "@/lib/settings/settings";
import { icons } from "@/lib/theme/icons";

import { ChoiceRow } from "./ChoiceRow";

export function AppSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useAtom(languageSettingAtom);
  const [appearance, setAppearance] = useAtom(appearanceAtom);
  const isSignedIn = useAtomValue(accountAtom) !== null;
  return (
    <ListCard>
      <ChoiceRow
        title={t("settings.language.title")}
        icon={icons.language}
        tint="violet"
        choices={[
          { value: null, label: t("settings.language.device") },
          ...LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          })),
        ]}
        value={language}
        valueLabel={LANGUAGE_NAMES[matchLanguage([i18n.language])]}
        note={t("settings.language.note")}
        onChange={setLanguage}
      />
      <ChoiceRow
        title={t("settings.appearance.title")}
        icon={icons.appearance}
        tint="plum"
        choices={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
      {isSignedIn && (
        <ListRow
          title={t("crew.blocked.title")}
          icon={icons.block}
          tint="red"
          hasChevron
          onPress={() => router.navigate("/blocked-users")}
        />
      )}
    </ListCard>
  );
}
