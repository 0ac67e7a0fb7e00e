import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/lib/theme/theme";
import { sizes } from "@/lib/theme/tokens";

type PracticeSliderProps = {
  label: string;
  value: number;
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
};

/** A slider over whole numbers. */
export function PracticeSlider({
  label,
  valueText,
  onValueChange,
  ...props
}: PracticeSliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Slider
      {...props}
      tapToSeek
      // Native sliders report floats even on a whole step.
      onValueChange={(value) => onValueChange(Math.round(value))}
      accessibilityLabel={label}
      aria-valuetext={valueText}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
