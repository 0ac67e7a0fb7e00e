import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";

type RingsProps = {
  color: string;
  /** The discs overlap, so the centre is the most saturated. */
  opacity: number;
  radii: readonly number[];
  centerX?: DimensionValue;
  centerY?: DimensionValue;
};

/** Concentric discs behind a card's content. The parent clips them. */
export function Rings({
  color,
  opacity,
  radii,
  centerX = "50%",
  centerY = "50%",
}: RingsProps): ReactNode {
  return radii.map((radius) => (
    <View
      key={radius}
      style={[
        styles.disc,
        {
          left: centerX,
          top: centerY,
          width: radius * 2,
          height: radius * 2,
          marginLeft: -radius,
          marginTop: -radius,
          borderRadius: radius,
          backgroundColor: color,
          opacity,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  disc: { position: "absolute", pointerEvents: "none" },
});
