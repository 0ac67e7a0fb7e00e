import type { AccountServices } from "@/lib/services/groups/account";

import { deviceBilling } from "../billing";
import { devicePasskeys } from "../passkeys";
import { createDeviceTokenStore } from "../token-store";

export const accountServices: AccountServices = {
  billing: deviceBilling,
  passkeys: devicePasskeys,
  tokenStore: createDeviceTokenStore(),
};
