import { createHash, randomUUID } from "node:crypto";

/** Stands in for expo-crypto, whose Jest mock returns undefined. */
export const expoCryptoMock = {
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  randomUUID,
  digest: async (algorithm, bytes) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
};
