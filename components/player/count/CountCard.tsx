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

import { getCountTones } from "./count-tones";
import { CountCardFrame } from "./CountCardFrame";
import { MemoPanel } from "./MemoPanel";
import { useCountHeading } from "./use-count-heading";

/** Below these heights, the heading shares one line, and then the memos do. */
const MIN_STACKED_HEADING_HEIGHT = 160;
const MIN_TWO_MEMO_HEIGHT = 120;
/** A longer phrase name is set smaller, so that more of it fits. */
const MAX_LARGE_TITLE_LENGTH = 9;

export function CountCard({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const { songId, countStateAtom } = usePlayback();
  const state = useAtomValue(countStateAtom);
  const hasMemos = useAtomValue(getMemosAtom(songId)).length > 0;
  const theme = useTheme();
  if (!state) return null;
  const color = getCountTones(theme, state).surroundTone.onSolid;
  const isDense = height < MIN_STACKED_HEADING_HEIGHT;
  return (
    <View>
      <CountCardFrame state={state} height={height}>
        <Heading state={state} color={color} isDense={isDense} />
        <MemoPanel
          state={state}
          lineCount={height < MIN_TWO_MEMO_HEIGHT ? 1 : 2}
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

type HeadingProps = { state: CountState; color: string; isDense: boolean };

function Heading({ state, color, isDense }: HeadingProps): ReactNode {
  const { title, overline, shortOverline } = useCountHeading(state);
  if (isDense) {
    return (
      <View style={[styles.line, styles.besideButton, styles.denseHeading]}>
        <Text
          variant="headline"
          isCompact
          style={[styles.shrinking, { color }]}
        >
          {title}
        </Text>
        <View style={styles.line}>
          {state.warning && (
            <Icon symbol={icons.bolt} size={14} color={color} />
          )}
          <Text variant="overline" isCompact style={{ color }}>
            {shortOverline}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View>
      <View style={[styles.line, styles.besideButton]}>
        {state.warning && <Icon symbol={icons.bolt} size={14} color={color} />}
        <Text
          variant="overline"
          isCompact
          style={[styles.shrinking, { color }]}
        >
          {overline}
        </Text>
      </View>
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "display"}
        isCompact
        style={[styles.besideButton, { color }]}
      >
        {title}
      </Text>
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
  denseHeading: { gap: spacing.sm },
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
