import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/lib/theme/theme";

export const LOOP_FLAG_SIZE = 21;
/** The same in every language, as on any A–B repeat. */
export const LOOP_LETTERS = { start: "A", end: "B" };

export function LoopFlag({ edge }: { edge: "start" | "end" }): ReactNode {
  return (
    <View aria-hidden style={useStyles().flag}>
      <Text variant="label" color="onPrimary" allowFontScaling={false}>
        {LOOP_LETTERS[edge]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    flag: {
      width: LOOP_FLAG_SIZE,
      height: LOOP_FLAG_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  }),
);
