import { mmkv } from "@/lib/storage/mmkv";

// react-native-mmkv substitutes its own in-memory store under Jest.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

beforeEach(() => {
  mmkv.clearAll();
});
