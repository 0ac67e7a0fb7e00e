import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TutorialScrollView } from "@/components/tutorial/TutorialScrollView";
import { spacing } from "@/lib/theme/tokens";

/** The part of Add video that scrolls. The link and the player stay above it. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <TutorialScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </TutorialScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
