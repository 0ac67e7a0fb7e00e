import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MenuButton } from "@/components/moderation/MenuButton";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PhraseStrip } from "@/components/ui/PhraseStrip";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import { createThemedStyles } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";
import type { CommunityGrid } from "@/lib/video/community-grid";

type CommunityGridCardProps = {
  grid: CommunityGrid;
  isFirst: boolean;
  isMostUsed: boolean;
  isLoading: boolean;
  onUse: () => void;
  onOpenMenu: () => void;
};

export function CommunityGridCard({
  grid,
  isFirst,
  isMostUsed,
  isLoading,
  onUse,
  onOpenMenu,
}: CommunityGridCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const styles = useStyles();
  const handle = grid.authorHandle;
  return (
    <Card
      testID="community-grid"
      style={[styles.card, isFirst && styles.first]}
    >
      <LimitedTextScale>
        <View style={styles.row}>
          <Avatar handle={handle} size={40} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" isCompact>
              @{handle}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t("video.grids.facts", {
                bpm: formatBpm(grid.bpm),
                count: grid.useCount,
              })}
            </Text>
          </View>
          <MenuButton
            label={t("video.grids.menuLabel", { handle })}
            onPress={onOpenMenu}
          />
          <Button
            label={t("video.grids.use")}
            aria-label={t("video.grids.useLabel", { handle })}
            variant={isFirst ? "primary" : "tonal"}
            isSmall
            isLoading={isLoading}
            onPress={onUse}
            style={styles.useButton}
          />
        </View>
      </LimitedTextScale>
      <View style={styles.footer}>
        <View style={styles.strip}>
          <PhraseStrip phraseBeatCounts={grid.phraseBeatCounts} />
        </View>
        {grid.isOwn && <Badge label={t("video.grids.own")} />}
        {isMostUsed && (
          <Badge label={t("video.grids.mostUsed")} tint="warning" />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
    first: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    row: { flexDirection: "row", alignItems: "center" },
    texts: { flex: 1, marginLeft: 10 },
    footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    strip: { flex: 1 },
    useButton: { minWidth: 60 },
  }),
);
