import * as SecureStore from "expo-secure-store";

import { createDeviceTokenStore } from "./token-store";

const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn((key) => mockKeychain.get(key) ?? null),
  setItem: (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(() => {
  mockKeychain.clear();
  jest.clearAllMocks();
});

test("reads the token after a restart", () => {
  createDeviceTokenStore().setToken("token-1");
  expect(createDeviceTokenStore().getToken()).toBe("token-1");
});

test("removes a cleared token from the keychain", async () => {
  const tokenStore = createDeviceTokenStore();
  tokenStore.setToken("token-1");
  await tokenStore.clearToken();
  expect(tokenStore.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test("reads the keychain once", () => {
  const tokenStore = createDeviceTokenStore();
  tokenStore.getToken();
  tokenStore.getToken();
  expect(SecureStore.getItem).toHaveBeenCalledTimes(1);
});
