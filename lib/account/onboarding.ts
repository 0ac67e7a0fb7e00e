import { z } from "zod";

import { createRecordAtom } from "@/lib/storage/record-atom";

/** True once the user has signed in or skipped the welcome screen. */
export const isOnboardedAtom = createRecordAtom(
  "is-onboarded",
  z.boolean(),
  false,
);
