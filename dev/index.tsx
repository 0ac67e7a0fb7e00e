import "@expo/metro-runtime";
import "./language-switch";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import type { Adapters, Services } from "@/lib/services/services";
import { Root } from "@/root";

import { getDevApiUrl } from "./api-url";
import { fakeBilling } from "./fakeBilling";
import { FakeStoreControl } from "./FakeStoreControl";

/* eslint-disable @typescript-eslint/no-require-imports -- each set throws when imported on the other platform */
const adapters: Omit<Adapters, "billing"> =
  Platform.OS === "web"
    ? require("./browser/adapters").browserAdapters
    : require("@/lib/services/device/adapters").deviceAdapters;
/* eslint-enable @typescript-eslint/no-require-imports */

const services: Services = {
  ...adapters,
  billing: fakeBilling,
  apiUrl: getDevApiUrl(),
};

registerRootComponent(() => (
  <>
    <Root services={services} />
    <FakeStoreControl />
  </>
));
