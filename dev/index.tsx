import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import type { Adapters, Services } from "@/lib/services/services";
import { Root } from "@/root";

import { getDevApiUrl } from "./api-url";
import { devBillingAdapters, DevBillingControl } from "./dev-billing";

/* eslint-disable @typescript-eslint/no-require-imports -- each set throws when imported on the other platform */
const adapters: Adapters =
  Platform.OS === "web"
    ? require("./browser/adapters").browserAdapters
    : require("@/lib/services/device/adapters").deviceAdapters;
/* eslint-enable @typescript-eslint/no-require-imports */

const services: Services = {
  ...adapters,
  ...devBillingAdapters,
  apiUrl: getDevApiUrl(),
};

registerRootComponent(() => (
  <>
    <Root services={services} />
    <DevBillingControl />
  </>
));
