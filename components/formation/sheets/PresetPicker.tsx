import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { applyPreset } from "@/lib/formation/keyframe-edits";
import {
  getPresetPoints,
  matchesPreset,
  PRESET_IDS,
} from "@/lib/formation/presets";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { ShapeThumbnail } from "../ShapeThumbnail";

const THUMBNAIL_HEIGHT = 56;

/** A preset counts as chosen while the edited keyframe has its shape. */
export function PresetPicker({
  dancerCount,
}: {
  dancerCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { editedKeyframeAtom, editFormation } = useFormationEditor();
  const keyframe = useAtomValue(editedKeyframeAtom);
  return (
    <View role="radiogroup" style={styles.list}>
      {PRESET_IDS.map((presetId) => {
        const label = t(`formation.presets.${presetId}`);
        const isChosen =
          keyframe !== undefined && matchesPreset(presetId, keyframe.positions);
        return (
          <Touchable
            key={presetId}
            label={label}
            role="radio"
            aria-checked={isChosen}
            onPress={() =>
              editFormation((formation, beatIndex) =>
                applyPreset(formation, beatIndex, presetId),
              )
            }
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <ShapeThumbnail
              points={getPresetPoints(presetId, dancerCount)}
              height={THUMBNAIL_HEIGHT}
              getColor={() => (isChosen ? colors.accent : colors.primary)}
            />
            <Text
              variant="bodySmallStrong"
              color={isChosen ? "white" : "textPrimary"}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    list: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: "30%",
      alignItems: "center",
      paddingHorizontal: spacing.xs,
      paddingVertical: 7,
      borderRadius: radius.control,
      backgroundColor: colors.background,
    },
    chosen: { backgroundColor: colors.inverseSurface },
  }),
);
