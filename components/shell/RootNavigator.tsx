import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AccountProvider } from "@/components/account/AccountProvider";
import { TutorialOverlay } from "@/components/tutorial/TutorialOverlay";
import { SheetHost } from "@/components/ui/SheetHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { useTheme } from "@/lib/theme/theme";
import { activeTutorialAtom } from "@/lib/tutorial/tutorial";

/** No route is a native modal: on iOS one would cover sheets, toasts and tutorials. */
export function RootNavigator(): ReactNode {
  const { colors } = useTheme();
  const tutorial = useAtomValue(activeTutorialAtom);
  return (
    <AccountProvider>
      <View
        aria-hidden={tutorial !== null}
        collapsable={false}
        style={styles.content}
      >
        <SheetHost>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          />
        </SheetHost>
      </View>
      {tutorial && <TutorialOverlay key={tutorial.id} tutorial={tutorial} />}
      <ToastHost />
    </AccountProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
