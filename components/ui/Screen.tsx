import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TutorialScrollContent } from "@/components/tutorial/TutorialScrollContent";
import { createThemedStyles } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

type ScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children bring their own list and margins. */
  isScrollable?: boolean;
  /** The tab bar already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.contentContainer}
          ref={scrollRef}
        >
          <TutorialScrollContent scrollRef={scrollRef} style={styles.content}>
            {children}
          </TutorialScrollContent>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Leaves room under a focused field for its error text. */
const FIELD_ERROR_CLEARANCE = 56;

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    contentContainer: { flexGrow: 1 },
    content: {
      flexGrow: 1,
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.background,
    },
  }),
);
