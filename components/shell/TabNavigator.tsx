import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { isOnboardedAtom } from "@/lib/account/onboarding";

import { TabBar } from "./TabBar";

export function TabNavigator(): ReactNode {
  if (!useAtomValue(isOnboardedAtom)) return <Redirect href="/welcome" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="crew" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
