import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { addOpacity } from "@/lib/theme/colors";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

type Half = {
  label: string;
  content: ReactNode;
  onPress: () => void;
  isSelected?: boolean;
};

type SplitButtonProps = {
  left: Half;
  right: Half;
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Two buttons that share one surface. */
export function SplitButton({
  left,
  right,
  isFilled,
  style,
}: SplitButtonProps): ReactNode {
  const styles = useStyles();
  const renderHalf = ({ label, content, onPress, isSelected }: Half) => (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.half, isSelected && styles.filled]}
    >
      {content}
    </Touchable>
  );
  return (
    <View style={[styles.surface, isFilled && styles.filled, style]}>
      {renderHalf(left)}
      <View style={styles.divider} />
      {renderHalf(right)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    surface: {
      flexDirection: "row",
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    filled: { backgroundColor: colors.primary },
    half: {
      flex: 1,
      minWidth: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.control,
    },
    divider: {
      width: 1,
      height: 22,
      alignSelf: "center",
      backgroundColor: addOpacity(colors.borderStrong, 0.4),
    },
  }),
);
