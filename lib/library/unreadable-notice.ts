import { z } from "zod";

import { createRecordAtom } from "@/lib/storage/record-atom";

/** How many unreadable records the user has been told about. The notice returns if more appear. */
export const acknowledgedUnreadableCountAtom = createRecordAtom(
  "acknowledged-unreadable-count",
  z.int().nonnegative(),
  0,
);
