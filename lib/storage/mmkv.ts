import { createMMKV } from "react-native-mmkv";

export const mmkv = createMMKV({ id: "conteo" });
