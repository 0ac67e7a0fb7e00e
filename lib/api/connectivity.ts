import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Tells react-query when the device connects and when the app returns to the foreground. */
export function trackConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isInitialStateStale = true;
      setOnline(isConnected !== false);
    });
    // Android sends no event when the app starts with no network.
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!isInitialStateStale) setOnline(isConnected !== false);
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) =>
      setFocused(status === "active"),
    );
    return () => subscription.remove();
  });
}

/** Whether the device has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
