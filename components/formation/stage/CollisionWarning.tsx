import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { findCollisions } from "@/lib/formation/collisions";
import type { Dancer } from "@/lib/formation/formation";
import {
  convertToViewPoint,
  type StageGeometry,
} from "@/lib/formation/stage-geometry";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const MARKER_SIZE = 20;
/** More markers would hide the dancers. The message still counts every pair. */
const MAX_MARKER_COUNT = 12;

type CollisionWarningProps = { geometry: StageGeometry; dancers: Dancer[] };

/** Marks where dancers collide in the current move, while the music is paused. */
export function CollisionWarning({
  geometry,
  dancers,
}: CollisionWarningProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { moveStartAtom, moveEndAtom } = useFormationEditor();
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const start = useAtomValue(moveStartAtom);
  const end = useAtomValue(moveEndAtom);
  if (isPlaying || !start || !end) return null;
  const collisions = findCollisions(start.positions, end.positions);
  if (collisions.length === 0) return null;

  const [first, second] = collisions[0].dancerIndices.map(
    (index) => dancers[index].label,
  );
  const icon = (
    <Icon symbol={icons.warning} size={14} color={colors.onAccent} />
  );
  return (
    <View style={styles.layer}>
      {collisions.slice(0, MAX_MARKER_COUNT).map(({ dancerIndices, point }) => {
        const { x, y } = convertToViewPoint(geometry, point);
        return (
          <View
            key={dancerIndices.join()}
            style={[styles.marker, { left: x, top: y }]}
          >
            {icon}
          </View>
        );
      })}
      <View role="alert" aria-live="polite" style={styles.message}>
        {icon}
        <Text variant="label" color="onAccent" isCompact>
          {collisions.length === 1
            ? t("formation.stage.collision", { first, second })
            : t("formation.stage.collisions", { count: collisions.length })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
    marker: {
      position: "absolute",
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      margin: -MARKER_SIZE / 2,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 6,
      backgroundColor: colors.accent,
    },
    message: {
      position: "absolute",
      top: spacing.sm,
      left: spacing.md,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  }),
);
