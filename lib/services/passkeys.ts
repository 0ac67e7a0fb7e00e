import type { Schemas } from "@/lib/api/api-types";

/** The device's passkey provider. Each method resolves to null if the user cancels. */
export interface Passkeys {
  createCredential(
    options: Schemas["PasskeyCreationOptions"],
  ): Promise<Schemas["RegistrationCredential"] | null>;
  getCredential(
    options: Schemas["PasskeyRequestOptions"],
  ): Promise<Schemas["AuthenticationCredential"] | null>;
}
