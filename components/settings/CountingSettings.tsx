import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import {
  paletteIdAtom,
  WARNING_BEAT_COUNTS,
  warningBeatCountAtom,
} from "@/lib/settings/settings";
import { icons } from "@/lib/theme/icons";
import { PALETTE_IDS } from "@/lib/theme/palettes";
import { sizes, spacing } from "@/lib/theme/tokens";

import { ChoiceRow } from "./ChoiceRow";
import { PaletteSwatches } from "./PaletteSwatches";

export function CountingSettings(): ReactNode {
  const { t } = useTranslation();
  const [paletteId, setPaletteId] = useAtom(paletteIdAtom);
  const [warningBeatCount, setWarningBeatCount] = useAtom(warningBeatCountAtom);
  return (
    <ListCard>
      <ChoiceRow
        title={t("settings.palette.title")}
        icon={icons.palette}
        tint="red"
        choices={PALETTE_IDS.map((value) => ({
          value,
          label: t(`settings.palette.${value}`),
          preview: <PaletteSwatches paletteId={value} />,
        }))}
        value={paletteId}
        onChange={setPaletteId}
      />
      <View style={styles.row}>
        <View style={styles.label}>
          <IconTile icon={icons.bolt} tint="amber" />
          <Text variant="bodyStrong" style={styles.title}>
            {t("settings.warningBeats")}
          </Text>
        </View>
        <SegmentedControl
          label={t("settings.warningBeats")}
          options={WARNING_BEAT_COUNTS.map((value) => ({
            value,
            label: String(value),
          }))}
          value={warningBeatCount}
          onChange={setWarningBeatCount}
          style={styles.control}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The control wraps to its own line when the title leaves it less than its `flexBasis`.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    padding: 5,
  },
  label: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: 9,
    paddingRight: spacing.xxs,
  },
  title: { flexShrink: 1 },
  control: {
    flexGrow: 1,
    flexBasis: WARNING_BEAT_COUNTS.length * sizes.touchTarget + 2,
  },
});
