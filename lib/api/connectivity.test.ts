import { act, renderHook } from "@testing-library/react-native";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { trackConnectivity, useIsOnline } from "./connectivity";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

test("is offline after a start with no network and no event", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const { result } = renderHook(useIsOnline);
  await act(async () => trackConnectivity());
  expect(result.current).toBe(false);
});

test("prefers an event to the older start-up state", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const { result } = renderHook(useIsOnline);
  await act(async () => {
    trackConnectivity();
    addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  });
  expect(result.current).toBe(true);
});
