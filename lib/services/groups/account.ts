import type { Billing } from "../billing";
import type { Passkeys } from "../passkeys";
import type { TokenStore } from "../token-store";

export type AccountServices = {
  billing: Billing;
  passkeys: Passkeys;
  tokenStore: TokenStore;
};
