import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

export type TouchableProps = Omit<PressableProps, "style"> & {
  /** What a screen reader announces. */
  label: string;
  /** Rows and cards only dim, because scaling a wide surface looks like a glitch. */
  feedback?: "scale" | "dim";
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  feedback = "scale",
  style,
  ...props
}: TouchableProps): ReactNode {
  const isScaled = !useReducedMotion() && feedback === "scale";
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && (isScaled ? styles.scaled : styles.dimmed),
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
