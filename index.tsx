import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { deviceAdapters } from "@/lib/services/device/adapters";
import type { Services } from "@/lib/services/services";

import { Root } from "./root";

const services: Services = {
  ...deviceAdapters,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
};

registerRootComponent(() => <Root services={services} />);
