import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import type { Dancer } from "@/lib/formation/formation";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

import { DancerBadge } from "../DancerBadge";

type BadgeChoiceProps = Pick<TouchableProps, "label" | "role" | "onPress"> & {
  dancer: Pick<Dancer, "label" | "color">;
  isChosen: boolean;
};

/** A dancer's badge as a control, with a ring while it is chosen. */
export function BadgeChoice({
  dancer,
  isChosen,
  ...props
}: BadgeChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChosen}
      style={[styles.target, isChosen && styles.chosen]}
      {...props}
    >
      <DancerBadge dancer={dancer} diameter={34} />
    </Touchable>
  );
}

/** Wraps `BadgeChoice`s, eight to a row. */
export function BadgeChoiceGroup(props: Omit<ViewProps, "style">): ReactNode {
  return <View style={useStyles().group} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    // The negative margin fits eight targets into one row on a 360 pt screen.
    group: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      marginHorizontal: -spacing.md,
    },
    target: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
    },
    chosen: { borderWidth: 2.5, borderColor: colors.textPrimary },
  }),
);
