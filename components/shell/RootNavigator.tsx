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
import { isBackInterceptedAtom } from "@/lib/ui/use-back-button";

const PLAYER_ROUTE_NAME = "song/[songId]";

export function RootNavigator(): ReactNode {
  const tutorial = useAtomValue(activeTutorialAtom);
  return (
    <AccountProvider>
      <View
        aria-hidden={tutorial !== null}
        collapsable={false}
        style={styles.content}
      >
        <SheetHost>
          <RootStack />
        </SheetHost>
      </View>
      {tutorial && <TutorialOverlay key={tutorial.id} tutorial={tutorial} />}
      <ToastHost />
    </AccountProvider>
  );
}

/** No route is a native modal: on iOS one would cover sheets, toasts and tutorials. */
function RootStack(): ReactNode {
  const { colors } = useTheme();
  const isBackIntercepted = useAtomValue(isBackInterceptedAtom);
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        gestureEnabled: !isBackIntercepted,
        // From iOS 26 a swipe anywhere goes back, which competes with dragging the waveform.
        fullScreenGestureEnabled:
          route.name === PLAYER_ROUTE_NAME ? false : undefined,
      })}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
