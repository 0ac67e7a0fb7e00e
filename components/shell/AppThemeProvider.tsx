import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
} from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { appearanceAtom, paletteIdAtom } from "@/lib/settings/settings";
import { createTheme, ThemeContext } from "@/lib/theme/theme";

export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAtomValue(appearanceAtom);
  const paletteId = useAtomValue(paletteIdAtom);
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = useMemo(
    () => createTheme(isDark, paletteId),
    [isDark, paletteId],
  );
  const { background } = theme.colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
