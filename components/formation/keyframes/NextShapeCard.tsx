import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCountTones } from "@/components/player/count/count-tones";
import { CountCardFrame } from "@/components/player/count/CountCardFrame";
import { useCountHeading } from "@/components/player/count/use-count-heading";
import { Text } from "@/components/ui/Text";
import type { Formation, Keyframe } from "@/lib/formation/formation";
import { findNextShape } from "@/lib/formation/keyframes";
import type { CountState } from "@/lib/playback/count-state";
import { usePlayback } from "@/lib/playback/use-playback";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

import { ShapeThumbnail } from "../ShapeThumbnail";
import { getFloorColor } from "../stage/StageFrame";

const THUMBNAIL_HEIGHT = 44;
/** A longer heading is set smaller, to fit beside the thumbnail. */
const MAX_LARGE_HEADING_LENGTH = 13;

type NextShapeCardProps = { formation: Formation; height: number };

/** The count during playback, with the shape that the dancers move to. */
export function NextShapeCard({
  formation,
  height,
}: NextShapeCardProps): ReactNode {
  const state = useAtomValue(usePlayback().countStateAtom);
  return (
    state && (
      <CountCardFrame state={state} height={height}>
        <NextShapeDetails formation={formation} state={state} />
      </CountCardFrame>
    )
  );
}

function NextShapeDetails({
  formation,
  state,
}: {
  formation: Formation;
  state: CountState;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const loop = useAtomValue(usePlayback().loopAtom);
  const { title, shortOverline } = useCountHeading(state);
  const textStyle = {
    color: getCountTones(useTheme(), state).surroundTone.onSolid,
  };
  const isTextEnlarged = useIsTextEnlarged();
  const next = findNextShape(formation, state.beatIndex, loop);
  const heading = t(`formation.playback.${next ? "nextShape" : "holdShape"}`);
  const isHeadingSmall =
    isTextEnlarged || heading.length > MAX_LARGE_HEADING_LENGTH;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="overline" isCompact style={textStyle}>
          {title} · {shortOverline}
        </Text>
        <Text
          variant={isHeadingSmall ? "bodyStrong" : "title"}
          isCompact
          style={textStyle}
        >
          {heading}
        </Text>
        {next && (
          <Text variant="bodyStrong" isCompact style={textStyle}>
            {t("player.inBeats", { count: next.remainingBeatCount })}
          </Text>
        )}
      </View>
      {next && <ShapePreview keyframe={next.keyframe} />}
    </View>
  );
}

const ShapePreview = memo(function ShapePreview({
  keyframe,
}: {
  keyframe: Keyframe;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={useStyles().preview}>
      <ShapeThumbnail
        points={keyframe.positions}
        height={THUMBNAIL_HEIGHT}
        getColor={() => colors.white}
      />
    </View>
  );
});

const useStyles = createThemedStyles((theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    texts: { flex: 1 },
    preview: {
      padding: 6,
      borderRadius: radius.input,
      backgroundColor: getFloorColor(theme),
    },
  }),
);
