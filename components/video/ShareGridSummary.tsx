import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { PhraseStrip } from "@/components/ui/PhraseStrip";
import { Text } from "@/components/ui/Text";
import { getPhraseBeatCounts } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

/** What sharing sends, and what it does not. */
export function ShareGridSummary({ grid }: { grid: Grid }): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  return (
    <ListCard>
      <View style={styles.preview}>
        <View style={styles.facts}>
          <Text variant="title">{formatBpm(grid.bpm)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t("video.share.phraseCount", { count: grid.phraseStarts.length })}
          </Text>
        </View>
        <PhraseStrip phraseBeatCounts={getPhraseBeatCounts(grid)} />
      </View>
      <ListRow
        icon={icons.crew}
        tint="teal"
        title={t("video.share.shared.title")}
        subtitle={t("video.share.shared.body")}
      />
      <ListRow
        icon={icons.lock}
        tint="violet"
        title={t("video.share.private.title")}
        subtitle={t("video.share.private.body")}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: 14 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
