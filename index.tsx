import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getDefaultStore } from "jotai";

import { deviceAdapters } from "@/lib/services/device/adapters";
import type { Services } from "@/lib/services/services";
import { reportWriteErrors } from "@/lib/storage/report-write-errors";

import { Root } from "./root";

const services: Services = {
  ...deviceAdapters,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
};

reportWriteErrors(getDefaultStore());
registerRootComponent(() => <Root services={services} />);
