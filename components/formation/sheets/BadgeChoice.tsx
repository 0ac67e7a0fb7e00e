import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import type { Dancer } from "@/lib/formation/formation";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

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

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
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
