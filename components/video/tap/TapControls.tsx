import { useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ControlPanel } from "@/components/player/controls/ControlPanel";
import { PlayButton } from "@/components/player/controls/PlayButton";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { TapSurface } from "@/components/ui/TapSurface";
import { MAX_TAP_COUNT } from "@/lib/grid/tap-tempo";
import { useFormatters } from "@/lib/i18n/formatters";
import { usePlayback } from "@/lib/playback/use-playback";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import { isRunActive, type TapSession } from "@/lib/video/tap-session";
import type { TapAlong } from "@/lib/video/use-tap-along";

/** The rest of the screen, with one row of the grid, takes this much of the window's height. */
const RESERVED_HEIGHT = 650;
const MIN_PAD_HEIGHT = 124;
const MAX_PAD_HEIGHT = 220;

type PadState = "start" | "paused" | "first" | "counting" | "along";

function usePadState(session: TapSession): PadState {
  const { isPlayingAtom, clockAtom, getSongTimeMs } = usePlayback();
  const isPlaying = useAtomValue(isPlayingAtom);
  const tapCount = session.tapTimesMs.length;
  // Each report of the player evaluates this again, so the hint notices that a run timed out.
  const isActiveAtom = useMemo(
    () => selectAtom(clockAtom, () => isRunActive(session, getSongTimeMs())),
    [clockAtom, session, getSongTimeMs],
  );
  const isActive = useAtomValue(isActiveAtom);
  if (!isPlaying) return tapCount === 0 ? "start" : "paused";
  if (!isActive) return "first";
  return tapCount < MAX_TAP_COUNT ? "counting" : "along";
}

export function TapControls({
  session,
  tappedGrid,
  hasSavedGrid,
  recordTap,
  startOver,
  saveGrid,
}: TapAlong): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBpm } = useFormatters();
  const styles = useStyles();
  const padState = usePadState(session);
  const spareHeight = Math.max(
    MIN_PAD_HEIGHT,
    useWindowDimensions().height - RESERVED_HEIGHT,
  );
  const saveLabel =
    tappedGrid && !hasSavedGrid
      ? t("video.tap.use", { bpm: formatBpm(tappedGrid.bpm) })
      : t("video.tap.save");
  return (
    <ControlPanel>
      <TutorialTarget name="tap.pad">
        <TapSurface
          label={t("video.tap.padLabel")}
          title={t(`video.tap.pad.${padState}.title`)}
          hint={t(`video.tap.pad.${padState}.hint`)}
          tapCount={session.tapTimesMs.length}
          maxTapCount={MAX_TAP_COUNT}
          onTap={recordTap}
          style={{ minHeight: Math.min(spareHeight, MAX_PAD_HEIGHT) }}
        />
      </TutorialTarget>
      <View style={styles.row}>
        <PlayButton iconColor={colors.primary} style={styles.playButton} />
        <Button
          label={t("video.tap.startOver")}
          variant="outline"
          disabled={session.tapTimesMs.length === 0}
          onPress={startOver}
          style={styles.startOverButton}
        />
        <Button
          label={saveLabel}
          disabled={!tappedGrid}
          onPress={saveGrid}
          style={styles.saveButton}
        />
      </View>
    </ControlPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    playButton: {
      width: sizes.button,
      height: sizes.button,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    startOverButton: { maxWidth: "34%" },
    saveButton: { flex: 1 },
  }),
);
