import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getTapCount, getTappedBpm, MAX_TAP_COUNT } from "@/lib/grid/tap-tempo";
import { useFormatters } from "@/lib/i18n/formatters";
import { useTapTempo, type TempoListener } from "@/lib/notes/use-tap-tempo";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

/** TalkBack activates a control without a touch, so it fires no onPressIn. */
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

type TapPadProps = { onTempo: TempoListener; style?: StyleProp<ViewStyle> };

export function TapPad({ onTempo, style }: TapPadProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const { run, recordTap } = useTapTempo(onTempo);
  const bpm = run && getTappedBpm(run);
  const tapCount = run ? getTapCount(run) : 0;
  return (
    <Touchable
      label={t("notes.tap.title")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ timeStamp }) => recordTap(timeStamp)}
      onPressIn={({ timeStamp }) => recordTap(timeStamp)}
      style={[styles.pad, style]}
    >
      <Rings color={colors.black} opacity={0.1} radii={[175, 135, 90]} />
      <Icon symbol={icons.tap} size={38} color={colors.accent} />
      <Text variant="title" color="white" isCentered>
        {bpm
          ? formatBpm(bpm)
          : t(run ? "notes.tap.continue" : "notes.tap.title")}
      </Text>
      {run ? (
        <View style={styles.dots}>
          {Array.from({ length: MAX_TAP_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < tapCount && styles.filledDot]}
            />
          ))}
        </View>
      ) : (
        <Text variant="bodySmall" color="white" isCentered>
          {t(isPlaying ? "notes.tap.hint" : "notes.tap.pausedHint")}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    pad: {
      minHeight: 124,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      overflow: "hidden",
      padding: spacing.md,
      borderRadius: radius.countCard,
      backgroundColor: colors.brand,
    },
    dots: { height: 18, flexDirection: "row", alignItems: "center", gap: 6 },
    dot: {
      width: 10,
      height: 10,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.white,
    },
    filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
