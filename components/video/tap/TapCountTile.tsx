import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CountDigit } from "@/components/player/count/CountDigit";
import { Rings } from "@/components/ui/Rings";
import { BEATS_PER_BAR } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

type TapCountTileProps = { size: number; tapCount: number };

/** The big count. Until there is a grid it counts the taps. */
export function TapCountTile({ size, tapCount }: TapCountTileProps): ReactNode {
  const theme = useTheme();
  const state = useAtomValue(usePlayback().countStateAtom) ?? {
    beatIndex: tapCount,
    count: (Math.max(0, tapCount - 1) % BEATS_PER_BAR) + 1,
    isBeforeFirstBeat: tapCount === 0,
    phraseIndex: 0,
  };
  const { solid, onSolid } = getPhraseTone(theme, state.phraseIndex);
  return (
    <View style={[styles.tile, { width: size, backgroundColor: solid }]}>
      <Rings color={onSolid} opacity={0.05} radii={[size * 0.56]} />
      <CountDigit state={state} fontSize={size * 0.92} color={onSolid} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden", borderRadius: radius.countCard },
});
