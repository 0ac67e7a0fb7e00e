import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/tutorial/HelpButton";
import { icons } from "@/lib/theme/icons";
import { sizes, spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";
import { goBack } from "@/lib/ui/navigation";

import { Logo } from "./artwork/Logo";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Makes the title a button that opens a chooser. */
  titleAction?: { label: string; onPress: () => void };
  /** Tabs show the logo. */
  leading?: "back" | "close" | "logo";
  onBack?: () => void;
  /** Icon buttons, before the "?". */
  actions?: ReactNode;
  tutorial?: Tutorial;
};

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  leading = "back",
  onBack = goBack,
  actions,
  tutorial,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLarge = leading === "logo" && !subtitle;
  const texts = (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isLarge ? "title" : "headline"}
          isCompact
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && <Icon symbol={icons.chevronDown} size={18} />}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" isCompact>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.header}>
      {leading === "logo" ? (
        <Logo size={32} />
      ) : (
        <IconButton
          label={t(`common.${leading}`)}
          icon={icons[leading]}
          variant="plain"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      {titleAction ? (
        <Touchable {...titleAction} feedback="dim" style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {actions}
      {tutorial && <HelpButton tutorial={tutorial} isVisible={isFocused} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  texts: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.xxs,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  title: { flexShrink: 1 },
});
