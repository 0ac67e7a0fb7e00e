import { create, get } from "react-native-passkeys";

import { devicePasskeys } from "./passkeys";

jest.mock("react-native-passkeys", () => ({
  create: jest.fn(),
  get: jest.fn(),
}));

const createNativeError = (code, message) =>
  Object.assign(new Error(message), { code });

describe.each([
  ["createCredential", create],
  ["getCredential", get],
])("%s", (method, nativeFunction) => {
  test.each([
    ["iOS", createNativeError("ERR_USER_CANCELLED", "User cancelled")],
    ["Android", createNativeError("Passkey Get", "UserCancelled")],
  ])("resolves to null on a cancellation on %s", async (_, error) => {
    nativeFunction.mockRejectedValue(error);
    expect(await devicePasskeys[method]({})).toBeNull();
  });

  test("rejects on any other failure", async () => {
    const error = createNativeError("Passkey Get", "NoCredentials");
    nativeFunction.mockRejectedValue(error);
    await expect(devicePasskeys[method]({})).rejects.toBe(error);
  });
});
