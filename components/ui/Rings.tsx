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
  const discs = radii.map((radius) => (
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
  // On a phone, percentages exclude the parent's padding, so the discs need a parent with none.
  return <View style={styles.layer}>{discs}</View>;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  disc: { position: "absolute" },
});
