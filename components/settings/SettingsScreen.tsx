import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountActions } from "@/components/account/AccountActions";
import { AccountCard } from "@/components/account/AccountCard";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

import { AppSettings } from "./AppSettings";
import { CountingSettings } from "./CountingSettings";
import { HelpSettings } from "./HelpSettings";

const TUTORIAL: Tutorial = {
  id: "settings",
  nameKey: "common.tabs.settings",
  steps: [
    {
      target: "settings.counting",
      icon: icons.palette,
      titleKey: "settings.tutorial.countingTitle",
      bodyKey: "settings.tutorial.countingBody",
    },
    {
      target: "settings.guide",
      icon: icons.guide,
      titleKey: "settings.tutorial.helpTitle",
      bodyKey: "settings.tutorial.helpBody",
    },
  ],
};

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      header={
        <ScreenHeader
          title={t("common.tabs.settings")}
          leading="logo"
          tutorial={TUTORIAL}
        />
      }
    >
      <AccountCard />
      <SectionHeader title={t("settings.sections.counting")} />
      <TutorialTarget name="settings.counting">
        <CountingSettings />
      </TutorialTarget>
      <SectionHeader title={t("settings.sections.app")} />
      <AppSettings />
      <SectionHeader title={t("settings.sections.help")} />
      <HelpSettings />
      <AccountActions />
      <Text variant="caption" color="textSecondary" isCentered>
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
