import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

/** More segments than this would be narrower than their gaps. */
const MAX_SEGMENT_COUNT = 24;

type PhraseStripProps = {
  phraseBeatCounts: readonly number[];
  isMuted?: boolean;
};

/** A song's phrases as coloured segments, each as wide as its share of the beats. */
export const PhraseStrip = memo(function PhraseStrip({
  phraseBeatCounts,
  isMuted,
}: PhraseStripProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {phraseBeatCounts
        .slice(0, MAX_SEGMENT_COUNT)
        .map((beatCount, phraseIndex) => {
          const tone = getPhraseTone(theme, phraseIndex);
          const backgroundColor = isMuted ? tone.tintStrong : tone.solid;
          return (
            <View
              key={phraseIndex}
              style={[styles.segment, { flex: beatCount, backgroundColor }]}
            />
          );
        })}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: 6, flexDirection: "row", gap: 2 },
  segment: { minWidth: 3, borderRadius: radius.full },
});
