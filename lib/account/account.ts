import { atom } from "jotai";
import { z } from "zod";

import type { Schemas } from "@/lib/api/api-types";
import { createRecordAtom } from "@/lib/storage/record-atom";

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  handle: z.string().nullable(),
  hasAcceptedRules: z.boolean(),
  isSuspended: z.boolean(),
}) satisfies z.ZodType<Partial<Schemas["Account"]>>;

export type Account = z.infer<typeof accountSchema>;

const storedAccountAtom = createRecordAtom(
  "account",
  accountSchema.nullable(),
  null,
);

/** The signed-in account, or null. It is cached, so it is known at start-up and offline. */
export const accountAtom = atom(
  (get) => get(storedAccountAtom),
  (_get, set, account: Schemas["Account"] | null) =>
    set(storedAccountAtom, account && accountSchema.parse(account)),
);
