import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

import { Touchable } from "./Touchable";

type ToggleProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
};

export function Toggle({
  label,
  isOn,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    target: { height: sizes.touchTarget, justifyContent: "center" },
    track: {
      width: 52,
      padding: 3,
      borderRadius: radius.full,
      backgroundColor: colors.borderStrong,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: {
      width: 26,
      height: 26,
      borderRadius: radius.full,
      backgroundColor: colors.white,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  }),
);
