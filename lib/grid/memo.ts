import { z } from "zod";

import { createTextSchema } from "./grid";

export const MAX_MEMO_LENGTH = 200;

export const memoSchema = z.object({
  beatIndex: z.int().nonnegative(),
  text: createTextSchema(MAX_MEMO_LENGTH),
});

/** At most one per beat. Lists of memos are sorted by beatIndex. */
export type Memo = z.infer<typeof memoSchema>;
