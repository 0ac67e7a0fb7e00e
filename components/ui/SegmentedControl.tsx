import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/lib/theme/theme";
import { radius, shadows, sizes, spacing } from "@/lib/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** "tab" when the segments switch between views, "radio" when they set a value. */
  role?: "radio" | "tab";
  /** Set it beside other content. On a phone, growing segments would take the whole row. */
  isInline?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = "radio",
  isInline,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            {...{
              [role === "tab" ? "aria-selected" : "aria-checked"]: isSelected,
            }}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isInline && styles.growingSegment]}
          >
            <View
              style={[
                styles.thumb,
                isInline && styles.inlineThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <Text
                variant="bodySmallStrong"
                color={isSelected ? "primary" : "textSecondary"}
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      padding: 3,
    },
    growingSegment: { flexGrow: 1 },
    thumb: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.cell,
      borderWidth: 1,
      borderColor: "transparent",
    },
    inlineThumb: { paddingHorizontal: spacing.sm },
    selectedThumb: {
      borderColor: colors.border,
      backgroundColor: isDark ? colors.background : colors.surface,
      boxShadow: shadows.card,
    },
  }),
);
