import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { findCollisions } from "@/lib/formation/collisions";
import type { Dancer, Keyframe } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { ShapeThumbnail } from "../ShapeThumbnail";
import { useEditorMetrics } from "../use-editor-metrics";
import { getBeatName } from "./beat-name";

const TILE_WIDTH = 73;
const TILE_GAP = 6;
export const TILE_STRIDE = TILE_WIDTH + TILE_GAP;
/** The caption's line with the tile's padding and border. */
const CAPTION_HEIGHT = 24;

type KeyframeTileProps = {
  keyframe: Keyframe;
  previousKeyframe: Keyframe | undefined;
  dancers: Dancer[];
  grid: Grid;
  isSelected: boolean;
};

/** A press goes to the keyframe, and a second press opens its options. */
export const KeyframeTile = memo(function KeyframeTile({
  keyframe: { beatIndex, positions },
  previousKeyframe,
  dancers,
  grid,
  isSelected,
}: KeyframeTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { seekToBeat } = usePlayback();
  const { timelineHeight } = useEditorMetrics();
  const openSheet = useSetAtom(useFormationEditor().sheetAtom);
  const beatName = getBeatName(grid, beatIndex);
  const barText = t("player.count.bar", { bar: beatName.bar });
  const hasCollision =
    previousKeyframe !== undefined &&
    findCollisions(previousKeyframe.positions, positions).length > 0;
  const label = [
    t("formation.keyframe.title", beatName),
    hasCollision && t("formation.keyframe.collision"),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() =>
        isSelected ? openSheet("keyframe") : seekToBeat(beatIndex)
      }
      style={[styles.tile, isSelected && styles.selected]}
    >
      <ShapeThumbnail
        points={positions}
        height={timelineHeight - CAPTION_HEIGHT}
        getColor={(index) => dancers[index].color}
      />
      <Text
        variant="label"
        color={isSelected ? "primary" : "textSecondary"}
        isCompact
        ellipsizeMode="head"
      >
        {beatName.beat === 1 ? barText : `${barText} · ${beatName.beat}`}
      </Text>
      {hasCollision && (
        <View style={styles.warning}>
          <Icon symbol={icons.warning} size={12} color={colors.onAccent} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      width: TILE_WIDTH,
      marginRight: TILE_GAP,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    warning: {
      position: "absolute",
      top: 3,
      left: 3,
      padding: 2,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  }),
);
