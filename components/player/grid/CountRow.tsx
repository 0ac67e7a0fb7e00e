import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { BEATS_PER_BAR, BEATS_PER_MEASURE } from "@/lib/grid/grid";

export const COUNTS = Array.from(
  { length: BEATS_PER_BAR },
  (_, index) => index + 1,
);

type CountRowProps = {
  renderCount: (count: number) => ReactNode;
  /** This count's slot is drawn above its neighbours. */
  raisedCount?: number;
  style?: StyleProp<ViewStyle>;
};

/** Eight equal slots, with a gap between the two measures. */
export function CountRow({
  renderCount,
  raisedCount,
  style,
}: CountRowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {COUNTS.map((count) => (
        <View
          key={count}
          style={[
            styles.slot,
            count === BEATS_PER_MEASURE && styles.measureEnd,
            count === raisedCount && styles.raised,
          ]}
        >
          {renderCount(count)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  slot: { flex: 1 },
  measureEnd: { marginRight: 6 },
  raised: { zIndex: 1 },
});
