import { StyleSheet } from "react-native";

import { spacing } from "@/lib/theme/tokens";

/** Shared by the lists of a crew's sections. FlashList has no `gap`, so each item has a margin. */
export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  item: { marginBottom: spacing.sm },
});
