import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Formation } from "@/lib/formation/formation";
import { addKeyframe } from "@/lib/formation/keyframe-edits";
import { findFreeBeatIndex } from "@/lib/formation/keyframes";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { COMPACT_MAX_FONT_SCALE, spacing } from "@/lib/theme/tokens";

import { KeyframeTile, TILE_STRIDE } from "./KeyframeTile";
import { useCenteredTile } from "./use-centered-tile";

type TimelineProps = { formation: Formation; grid: Grid };

/** The keyframes as thumbnails. It keeps the one at or before the edited beat in view. */
export function Timeline({ formation, grid }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { seekToBeat } = usePlayback();
  const { editedBeatIndexAtom, editFormation } = useFormationEditor();
  const beatIndex = useAtomValue(editedBeatIndexAtom);
  const { dancers, keyframes } = formation;
  const freeBeatIndex = findFreeBeatIndex(
    formation,
    beatIndex,
    grid.beatTimesMs.length,
  );

  function addNextKeyframe(): void {
    if (freeBeatIndex === null) return;
    editFormation((current) => addKeyframe(current, freeBeatIndex));
    seekToBeat(freeBeatIndex);
  }

  const listProps = useCenteredTile(
    keyframes.findLastIndex((keyframe) => keyframe.beatIndex <= beatIndex),
  );
  return (
    <View style={styles.row}>
      {keyframes.length === 0 ? (
        <Text
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.hint}
        >
          {t("formation.keyframe.hint")}
        </Text>
      ) : (
        <FlatList
          {...listProps}
          horizontal
          data={keyframes}
          keyExtractor={(keyframe) => String(keyframe.beatIndex)}
          getItemLayout={(_, index) => ({
            index,
            offset: index * TILE_STRIDE,
            length: TILE_STRIDE,
          })}
          renderItem={({ item, index }) => (
            <KeyframeTile
              keyframe={item}
              previousKeyframe={keyframes[index - 1]}
              dancers={dancers}
              grid={grid}
              isSelected={item.beatIndex === beatIndex}
            />
          )}
          initialNumToRender={5}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
        />
      )}
      <IconButton
        label={t("formation.keyframe.add")}
        icon={icons.add}
        variant="text"
        disabled={freeBeatIndex === null}
        onPress={addNextKeyframe}
        style={styles.add}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: "row", paddingHorizontal: spacing.md },
    hint: { flex: 1, alignSelf: "center", paddingHorizontal: spacing.xs },
    add: {
      width: 48,
      height: "100%",
      marginLeft: spacing.xs,
      borderStyle: "dashed",
      borderColor: colors.borderStrong,
    },
  }),
);
