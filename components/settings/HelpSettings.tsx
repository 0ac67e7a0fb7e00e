import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { icons } from "@/lib/theme/icons";
import { seenTutorialIdsAtom } from "@/lib/tutorial/tutorial";
import { toastAtom } from "@/lib/ui/toast";
import { useOpenSitePage } from "@/lib/ui/use-open-site-page";

const PAGES = [
  { page: "guide", icon: icons.guide, tint: "sky" },
  { page: "contact", icon: icons.mail, tint: "orange" },
  { page: "terms", icon: icons.terms, tint: "neutral" },
  { page: "privacy", icon: icons.shield, tint: "neutral" },
] as const;

export function HelpSettings(): ReactNode {
  const { t } = useTranslation();
  const openSitePage = useOpenSitePage();
  const setSeenTutorialIds = useSetAtom(seenTutorialIdsAtom);
  const showToast = useSetAtom(toastAtom);

  function resetTutorials(): void {
    setSeenTutorialIds([]);
    showToast({ message: t("settings.tutorialsReset") });
  }

  return (
    <ListCard>
      <ListRow
        title={t("settings.resetTutorials")}
        icon={icons.helpCircle}
        tint="teal"
        trailingIcon={icons.reset}
        onPress={resetTutorials}
      />
      {PAGES.map(({ page, icon, tint }) => (
        <TutorialTarget key={page} name={`settings.${page}`}>
          <ListRow
            title={t(`settings.${page}`)}
            icon={icon}
            tint={tint}
            trailingIcon={icons.external}
            onPress={() => openSitePage(page)}
          />
        </TutorialTarget>
      ))}
    </ListCard>
  );
}
