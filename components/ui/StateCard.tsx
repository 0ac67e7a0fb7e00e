import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { icons, type IconSymbol } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, shadows, spacing } from "@/lib/theme/tokens";

import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Rings } from "./Rings";
import { Text } from "./Text";
import { getTintColors, type Tint } from "./tint";

type StateCardProps = {
  title: string;
  body?: string;
  icon?: IconSymbol;
  tint?: Tint;
  /** Replaces the icon on its rings. */
  artwork?: ReactNode;
  isLoading?: boolean;
  onRetry?: () => void;
  /** Further actions, under the text. */
  children?: ReactNode;
};

/** The one card for loading, empty and error states. */
export function StateCard({
  title,
  body,
  icon,
  tint = "primary",
  artwork,
  isLoading,
  onRetry,
  children,
}: StateCardProps): ReactNode {
  const { t } = useTranslation();
  const { backgroundColor, color } = getTintColors(useTheme(), tint);
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {artwork ?? (
        <View style={[styles.artwork, { backgroundColor }]}>
          <Rings color={color} opacity={0.05} radii={[150, 105, 62]} />
          <View style={[styles.tile, !isLoading && styles.tilted]}>
            {isLoading ? (
              <ActivityIndicator color={color} />
            ) : (
              <Icon symbol={icon ?? icons.info} size={32} color={color} />
            )}
          </View>
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.texts} aria-live="polite">
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          {body ? (
            <Text color="textSecondary" isCentered>
              {body}
            </Text>
          ) : null}
        </View>
        {onRetry && (
          <Button
            label={t("common.retry")}
            icon={icons.refresh}
            onPress={onRetry}
          />
        )}
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { borderRadius: radius.cardLarge },
    artwork: {
      height: 128,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
    },
    tile: {
      width: 64,
      height: 64,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.cardLarge,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    tilted: { transform: [{ rotate: "-6deg" }] },
    content: { gap: spacing.sm, padding: spacing.lg },
    texts: { gap: 6, paddingBottom: spacing.sm },
  }),
);
