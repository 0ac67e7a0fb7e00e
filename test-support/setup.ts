import { mmkv } from "@/lib/storage/mmkv";

// react-native-mmkv substitutes its own in-memory store under Jest.
jest.mock("react-native-nitro-modules", () => ({}));

beforeEach(() => {
  mmkv.clearAll();
});
