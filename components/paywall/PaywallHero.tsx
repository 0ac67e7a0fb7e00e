import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { HelpButton } from "@/components/tutorial/HelpButton";
import { CoverArt } from "@/components/ui/artwork/CoverArt";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { FREE_ANALYSIS_LIMIT, FREE_SONG_LIMIT } from "@/lib/plan/plan-rules";
import type { PaywallReason } from "@/lib/plan/use-plan-gate";
import { DARK_COLORS } from "@/lib/theme/colors";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";
import { goBack } from "@/lib/ui/navigation";

const TUTORIAL: Tutorial = {
  id: "paywall",
  nameKey: "plan.name",
  steps: [
    {
      target: "paywall.comparison",
      icon: icons.pro,
      titleKey: "plan.tutorial.title",
      bodyKey: "plan.tutorial.body",
    },
  ],
};

/** Back to front. */
const COVERS = [
  { name: "coffee", size: 60, translateX: -122, top: 50, rotate: "-22deg" },
  { name: "flame", size: 60, translateX: 122, top: 50, rotate: "22deg" },
  { name: "moon", size: 70, translateX: -68, top: 20, rotate: "-10deg" },
  { name: "timbal", size: 70, translateX: 68, top: 20, rotate: "10deg" },
  { name: "sunset", size: 86, translateX: 0, top: 0, rotate: "0deg" },
] as const;

/** On a shorter screen the covers and a large title would push the prices out of view. */
const MIN_TALL_SCREEN_HEIGHT = 760;

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const limit = reason === "analyses" ? FREE_ANALYSIS_LIMIT : FREE_SONG_LIMIT;
  return (
    <View style={styles.hero}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.buttons}>
        <IconButton
          label={t("common.close")}
          icon={icons.close}
          overlayColor={colors.white}
          onPress={goBack}
        />
        <HelpButton
          tutorial={TUTORIAL}
          isVisible={isFocused}
          overlayColor={colors.white}
        />
      </View>
      {isTallScreen && (
        <View aria-hidden style={styles.covers}>
          {COVERS.map(({ name, size, translateX, top, rotate }) => (
            <View
              key={name}
              style={[
                styles.cover,
                { top, transform: [{ translateX }, { rotate }] },
              ]}
            >
              <CoverArt name={name} size={size} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="overline" isCentered style={styles.overline}>
          {t("plan.name")}
        </Text>
        <Text
          role="heading"
          variant={isTallScreen ? "display" : "title"}
          color="white"
          isCentered
        >
          {t("plan.paywall.title")}
        </Text>
        <Text color="white" isCentered>
          {t(`plan.reason.${reason}`, { limit })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    hero: {
      paddingHorizontal: spacing.lg,
      paddingBottom: radius.sheet + 20,
    },
    buttons: {
      flexDirection: "row",
      justifyContent: "space-between",
      paddingTop: spacing.xs,
    },
    covers: {
      height: 138,
      marginTop: -spacing.lg,
      alignItems: "center",
      pointerEvents: "none",
    },
    cover: {
      position: "absolute",
      overflow: "hidden",
      borderRadius: radius.card,
      borderWidth: 2.5,
      borderColor: colors.white,
    },
    texts: { gap: 6, marginTop: -spacing.lg, pointerEvents: "none" },
    overline: { color: DARK_COLORS.warning },
  }),
);
