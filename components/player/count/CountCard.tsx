import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getMemosAtom } from "@/lib/library/song-layout";
import type { CountState } from "@/lib/playback/count-state";
import { playerModeAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

import { getCountTones } from "./count-tones";
import { CountCardFrame } from "./CountCardFrame";
import { MemoPanel } from "./MemoPanel";
import { useCountHeading } from "./use-count-heading";

/** Below these heights, the text is smaller, the heading shares one line, and the memos do. */
const MIN_LARGE_TEXT_HEIGHT = 160;
const MIN_STACKED_HEADING_HEIGHT = 130;
const MIN_TWO_MEMO_HEIGHT = 120;
/** A longer phrase name is set smaller, so that more of it fits. */
const MAX_LARGE_TITLE_LENGTH = 9;

export function CountCard({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const { songId, countStateAtom } = usePlayback();
  const state = useAtomValue(countStateAtom);
  const hasMemos = useAtomValue(getMemosAtom(songId)).length > 0;
  const theme = useTheme();
  const isTextEnlarged = useIsTextEnlarged();
  if (!state) return null;
  const color = getCountTones(theme, state).surroundTone.onSolid;
  const isDense = height < MIN_LARGE_TEXT_HEIGHT;
  const hasOneMemoLine =
    height < MIN_TWO_MEMO_HEIGHT || (isDense && isTextEnlarged);
  return (
    <View>
      <CountCardFrame state={state} height={height}>
        <Heading
          state={state}
          color={color}
          isDense={isDense}
          isStacked={height >= MIN_STACKED_HEADING_HEIGHT}
        />
        <MemoPanel
          state={state}
          lineCount={hasOneMemoLine ? 1 : 2}
          isDense={isDense}
        />
        {!hasMemos && (
          <Text
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={{ color }}
          >
            {t("player.count.noMemos")}
          </Text>
        )}
      </CountCardFrame>
      <FullscreenButton color={color} />
    </View>
  );
}

type HeadingProps = {
  state: CountState;
  color: string;
  isDense: boolean;
  isStacked: boolean;
};

function Heading({
  state,
  color,
  isDense,
  isStacked,
}: HeadingProps): ReactNode {
  const { title, overline, shortOverline } = useCountHeading(state);
  const largeVariant =
    title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "display";
  const titleText = (
    <Text
      variant={isDense ? "headline" : largeVariant}
      isCompact
      style={[!isStacked && styles.inlineTitle, { color }]}
    >
      {title}
    </Text>
  );
  const overlineRow = (
    <View style={[styles.line, styles.shrinking]}>
      {state.warning && <Icon symbol={icons.bolt} size={14} color={color} />}
      <Text variant="overline" isCompact style={[styles.shrinking, { color }]}>
        {isDense ? shortOverline : overline}
      </Text>
    </View>
  );
  return isStacked ? (
    <View style={styles.besideButton}>
      {overlineRow}
      {titleText}
    </View>
  ) : (
    <View style={[styles.line, styles.besideButton, styles.inlineHeading]}>
      {titleText}
      {overlineRow}
    </View>
  );
}

const FullscreenButton = memo(function FullscreenButton({
  color,
}: {
  color: string;
}): ReactNode {
  const { t } = useTranslation();
  const setMode = useSetAtom(playerModeAtom);
  return (
    <Touchable
      label={t("player.fullscreen.open")}
      onPress={() => setMode("fullscreen")}
      style={styles.button}
    >
      <Icon symbol={icons.expand} size={18} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  inlineHeading: { gap: spacing.sm },
  inlineTitle: { maxWidth: "64%" },
  besideButton: { marginRight: spacing.xl },
  shrinking: { flexShrink: 1 },
  button: {
    position: "absolute",
    top: 0,
    right: spacing.md + spacing.xxs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
