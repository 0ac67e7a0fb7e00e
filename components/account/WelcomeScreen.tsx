import { router, useFocusEffect } from "expo-router";
import { useAtom, useSetAtom } from "jotai";
import { useCallback, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TutorialScrollContent } from "@/components/tutorial/TutorialScrollContent";
import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { isOnboardedAtom } from "@/lib/account/onboarding";
import { signInRequestAtom } from "@/lib/account/use-require-account";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";

import { SignInForm } from "./SignInForm";
import { WelcomeArtwork } from "./WelcomeArtwork";

/** Keeps the field's error and the send button above the keyboard. */
const KEYBOARD_CLEARANCE = 2 * sizes.button + spacing.lg;

const TUTORIAL: Tutorial = {
  id: "welcome",
  nameKey: "account.welcome.tutorialName",
  steps: [
    {
      target: "welcome.form",
      icon: icons.account,
      titleKey: "account.welcome.tutorialTitle",
      bodyKey: "account.welcome.tutorialBody",
    },
  ],
};

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOnboarded, setIsOnboarded] = useAtom(isOnboardedAtom);
  const setSignInRequest = useSetAtom(signInRequestAtom);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useFocusEffect(
    useCallback(() => {
      if (isOnboarded) router.dismissTo("/");
    }, [isOnboarded]),
  );

  function openCodeEntry(email: string): void {
    setSignInRequest({ email });
    router.navigate("/sign-in");
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <TutorialScrollContent scrollRef={scrollRef} style={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <View style={styles.header}>
            <ScreenHeader
              title={t("account.welcome.appName")}
              leading="logo"
              tutorial={TUTORIAL}
            />
          </View>
          <WelcomeArtwork />
        </View>
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.texts}>
            <Text variant="overline" color="primary">
              {t("account.welcome.overline")}
            </Text>
            <Text role="heading" variant="display">
              {t("account.welcome.title")}
            </Text>
            <Text color="textSecondary">{t("account.welcome.body")}</Text>
          </View>
          <SignInForm targetName="welcome.form" onCodeSent={openCodeEntry} />
          <Button
            label={t("account.welcome.skip")}
            variant="text"
            isSmall
            onPress={() => setIsOnboarded(true)}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {t("account.welcome.footnote")}
          </Text>
        </View>
      </TutorialScrollContent>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.surface },
    content: { flexGrow: 1 },
    hero: {
      flexGrow: 1,
      overflow: "hidden",
      paddingBottom: radius.sheet,
      backgroundColor: colors.warningContainer,
    },
    header: { zIndex: 1 },
    panel: {
      marginTop: -radius.sheet,
      paddingTop: 20,
      paddingHorizontal: 20,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    texts: { gap: 6, paddingBottom: spacing.lg },
  }),
);
