import { useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import {
  activeTutorialAtom,
  interruptTutorialAtom,
  openUnseenTutorialAtom,
  type Tutorial,
} from "@/lib/tutorial/tutorial";

type HelpButtonProps = {
  /** A module-level constant. */
  tutorial: Tutorial;
  /** False while another screen covers this one. */
  isVisible?: boolean;
  overlayColor?: string;
};

/** The "?" button. It also opens the tutorial by itself on the first visit. */
export function HelpButton({
  tutorial,
  isVisible = true,
  overlayColor,
}: HelpButtonProps): ReactNode {
  const { t } = useTranslation();
  const openTutorial = useSetAtom(activeTutorialAtom);
  const openUnseenTutorial = useSetAtom(openUnseenTutorialAtom);
  const interruptTutorial = useSetAtom(interruptTutorialAtom);

  useEffect(() => {
    if (!isVisible) return;
    openUnseenTutorial(tutorial);
    return () => interruptTutorial(tutorial);
  }, [isVisible, tutorial, openUnseenTutorial, interruptTutorial]);

  return (
    <IconButton
      label={t("common.tutorial.open")}
      icon={(color) => (
        <Text variant="title" allowFontScaling={false} style={{ color }}>
          ?
        </Text>
      )}
      overlayColor={overlayColor}
      onPress={() => openTutorial(tutorial)}
    />
  );
}
