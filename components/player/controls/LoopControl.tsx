import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getNearestBeatIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { getNearestBoundaryIndex } from "@/lib/playback/loop";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { toastAtom } from "@/lib/ui/toast";

import { LOOP_LETTERS } from "../LoopFlag";
import { SplitButton } from "./SplitButton";

/** A and B take the beat nearest to the moment of the press. */
export function LoopControl({ grid }: { grid: Grid }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useStore();
  const playback = usePlayback();
  const loop = useAtomValue(playback.loopAtom);
  const hasStart = useAtomValue(playback.pendingLoopStartMsAtom) !== null;

  function toggleStart(): void {
    if (hasStart) playback.clearLoop();
    else
      playback.setLoopStart(
        getNearestBeatIndex(grid, playback.getSongTimeMs()),
      );
  }

  function setEnd(): void {
    const endIndex = getNearestBoundaryIndex(grid, playback.getSongTimeMs());
    if (!playback.setLoopEnd(endIndex)) {
      store.set(toastAtom, {
        message: t("player.loop.tooShort"),
        isError: true,
      });
    }
  }

  if (loop) {
    return (
      <SplitButton
        isFilled
        style={styles.control}
        left={{
          label: t("player.loop.restart"),
          onPress: () => playback.seekToBeat(loop.countInIndex),
          content: (
            <>
              <Text variant="bodyStrong" color="onPrimary" isCompact>
                {LOOP_LETTERS.start}–{LOOP_LETTERS.end}
              </Text>
              <Text variant="label" color="onPrimary" isCompact>
                {t("player.loop.caption")}
              </Text>
            </>
          ),
        }}
        right={{
          label: t("player.loop.clear"),
          onPress: playback.clearLoop,
          content: (
            <Icon symbol={icons.close} size={20} color={colors.onPrimary} />
          ),
        }}
      />
    );
  }
  return (
    <SplitButton
      style={styles.control}
      left={{
        label: t(hasStart ? "player.loop.clearStart" : "player.loop.setStart"),
        onPress: toggleStart,
        isSelected: hasStart,
        content: (
          <Text
            variant="button"
            color={hasStart ? "onPrimary" : "primary"}
            isCompact
          >
            {LOOP_LETTERS.start}
          </Text>
        ),
      }}
      right={{
        label: t("player.loop.setEnd"),
        onPress: setEnd,
        content: (
          <Text variant="button" color="primary" isCompact>
            {LOOP_LETTERS.end}
          </Text>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 90 },
});
