import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StepperProps = {
  /** Names the buttons: "Decrease speed", "Increase speed". */
  label: string;
  valueText: string;
  caption?: string;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  valueText,
  caption,
  onStep,
  canDecrease = true,
  canIncrease = true,
  style,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        label={t("common.decrease", { label })}
        icon={icons.remove}
        variant="text"
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.value} aria-live="polite">
        <Text variant="bodyStrong" isCompact isTabular>
          {valueText}
        </Text>
        {caption ? (
          <Text variant="label" color="textSecondary" isCompact>
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        label={t("common.increase", { label })}
        icon={icons.add}
        variant="text"
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    stepper: {
      flexDirection: "row",
      alignItems: "center",
      // Not `flexGrow` on the value: on a phone, that makes the stepper take its whole row.
      justifyContent: "space-between",
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    // An enlarged value may extend into the buttons' empty padding.
    value: {
      flexShrink: 1,
      minWidth: 52,
      marginHorizontal: -6,
      alignItems: "center",
      pointerEvents: "none",
    },
  }),
);
