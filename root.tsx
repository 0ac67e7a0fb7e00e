import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppThemeProvider } from "@/components/shell/AppThemeProvider";
import { useAppLanguage } from "@/lib/i18n/use-app-language";
import { ServicesContext, type Services } from "@/lib/services/services";
import { FONT_ASSETS } from "@/lib/theme/font-assets";

import { routeContext } from "./route-context";

void SplashScreen.preventAutoHideAsync();

/** The whole app. Each entry point renders it with its own services. */
export function Root({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <ServicesContext value={services}>
      <LanguageSync />
      {isReady && (
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppThemeProvider>
              <ExpoRoot context={routeContext} />
            </AppThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      )}
    </ServicesContext>
  );
}

/** Separate from `Root`, because `ExpoRoot` remounts every screen when it renders again. */
function LanguageSync(): ReactNode {
  useAppLanguage();
  return null;
}
