import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Touchable } from "@/components/ui/Touchable";
import { usePlayback } from "@/lib/playback/use-playback";
import { useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { usePlayerMetrics } from "../use-player-metrics";

const WIDTH_RATIO = 1.38;
/** Drawn here because the Material Symbols font has no filled glyphs. */
const PLAY_PATH = "M8.5 5.5v13l10.5-6.5z";
const PAUSE_PATH = "M6.8 5v14h.9V5zM16.3 5v14h.9V5z";

type PlayButtonProps = { iconColor?: string; style?: StyleProp<ViewStyle> };

export function PlayButton({ iconColor, style }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPlayingAtom, statusAtom, togglePlay } = usePlayback();
  const isPlaying = useAtomValue(isPlayingAtom);
  const hasFailed = useAtomValue(statusAtom).type === "failed";
  const height = usePlayerMetrics().transportHeight;
  const color = iconColor ?? colors.onPrimary;
  return (
    <Touchable
      label={t(isPlaying ? "player.controls.pause" : "player.controls.play")}
      disabled={hasFailed}
      onPress={togglePlay}
      style={[
        styles.button,
        {
          height,
          width: height * WIDTH_RATIO,
          backgroundColor: colors.primary,
        },
        style,
      ]}
    >
      <Svg width={32} height={32} viewBox="0 0 24 24">
        <Path
          d={isPlaying ? PAUSE_PATH : PLAY_PATH}
          fill={color}
          stroke={color}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
