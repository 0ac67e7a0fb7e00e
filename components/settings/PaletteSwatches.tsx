import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PALETTES, type PaletteId } from "@/lib/theme/palettes";

export function PaletteSwatches({
  paletteId,
}: {
  paletteId: PaletteId;
}): ReactNode {
  return (
    <View style={styles.swatches}>
      {PALETTES[paletteId].map(({ solid }) => (
        <View key={solid} style={[styles.swatch, { backgroundColor: solid }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", gap: 2 },
  swatch: { width: 11, height: 22, borderRadius: 5 },
});
