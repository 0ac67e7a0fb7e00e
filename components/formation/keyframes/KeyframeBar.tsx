import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import {
  deleteKeyframe,
  holdShapeUntil,
  mirrorKeyframe,
} from "@/lib/formation/keyframe-edits";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { sizes, spacing } from "@/lib/theme/tokens";

import { BarButton } from "./BarButton";
import { getBeatName } from "./beat-name";

type KeyframeBarProps = {
  grid: Grid;
  /** Whether there is room for two actions that the keyframe's sheet also has. */
  hasShortcuts: boolean;
};

/** Names the edited beat, and offers the actions that apply to it. */
export function KeyframeBar({
  grid,
  hasShortcuts,
}: KeyframeBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const editor = useFormationEditor();
  const { editFormation } = editor;
  const beatName = getBeatName(grid, useAtomValue(editor.editedBeatIndexAtom));
  const keyframe = useAtomValue(editor.editedKeyframeAtom);
  const previousKeyframe = useAtomValue(editor.moveStartAtom);
  const openSheet = useSetAtom(editor.sheetAtom);

  if (!keyframe) {
    return (
      <>
        <View style={styles.title}>
          <View style={styles.diamond} />
          <Text variant="bodyStrong" isCompact style={styles.text}>
            {t("player.grid.cell", beatName)}
          </Text>
        </View>
        {previousKeyframe && (
          <BarButton
            label={t("formation.keyframe.hold")}
            onPress={() => editFormation(holdShapeUntil)}
          />
        )}
      </>
    );
  }
  const title = t("formation.keyframe.title", beatName);
  return (
    <>
      <Touchable
        label={`${t("formation.keyframe.options")}, ${title}`}
        feedback="dim"
        onPress={() => openSheet("keyframe")}
        style={styles.title}
      >
        <View style={[styles.diamond, styles.filled]} />
        <Text variant="bodyStrong" isCompact style={styles.text}>
          {title}
        </Text>
        <Icon symbol={icons.chevronDown} size={18} color={colors.primary} />
      </Touchable>
      {hasShortcuts && (
        <>
          <IconButton
            label={t("formation.keyframe.mirror")}
            icon={icons.mirror}
            variant="text"
            onPress={() => editFormation(mirrorKeyframe)}
          />
          <IconButton
            label={t("formation.keyframe.delete")}
            icon={icons.delete}
            variant="dangerText"
            onPress={() => editFormation(deleteKeyframe)}
          />
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    title: {
      flex: 1,
      height: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
    },
    text: { flexShrink: 1 },
    diamond: {
      width: 9,
      height: 9,
      marginRight: spacing.sm,
      borderWidth: 1.5,
      borderRadius: 1.5,
      borderColor: colors.textPrimary,
      transform: [{ rotate: "45deg" }],
    },
    filled: { backgroundColor: colors.textPrimary },
  }),
);
