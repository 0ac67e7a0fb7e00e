import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { TapSurface } from "@/components/ui/TapSurface";
import { getTapCount, getTappedBpm, MAX_TAP_COUNT } from "@/lib/grid/tap-tempo";
import { useFormatters } from "@/lib/i18n/formatters";
import { useTapTempo, type TempoListener } from "@/lib/notes/use-tap-tempo";
import { usePlayback } from "@/lib/playback/use-playback";

type TapPadProps = { onTempo: TempoListener; style?: StyleProp<ViewStyle> };

export function TapPad({ onTempo, style }: TapPadProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const { run, recordTap } = useTapTempo(onTempo);
  const bpm = run && getTappedBpm(run);
  const hint = t(isPlaying ? "notes.tap.hint" : "notes.tap.pausedHint");
  return (
    <TapSurface
      label={t("notes.tap.title")}
      title={
        bpm ? formatBpm(bpm) : t(run ? "notes.tap.continue" : "notes.tap.title")
      }
      hint={run ? undefined : hint}
      tapCount={run ? getTapCount(run) : 0}
      maxTapCount={MAX_TAP_COUNT}
      onTap={recordTap}
      style={style}
    />
  );
}
