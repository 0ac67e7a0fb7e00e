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
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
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
  leading = "back",
  onBack = goBack,
  actions,
  tutorial,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLarge = leading === "logo" && !subtitle;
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
      <View style={styles.texts}>
        <Text role="heading" variant={isLarge ? "title" : "headline"} isCompact>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" isCompact>
            {subtitle}
          </Text>
        ) : null}
      </View>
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
  texts: { flex: 1, paddingLeft: spacing.xxs },
});
