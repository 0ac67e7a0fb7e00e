import { z } from "zod";

import { defineSongRecord } from "@/lib/library/song-records";
import { createRecordAtom } from "@/lib/storage/record-atom";

export const isSnappingOnAtom = createRecordAtom(
  "is-stage-snapping-on",
  z.boolean(),
  true,
);

export const arePathsShownAtom = createRecordAtom(
  "are-stage-paths-shown",
  z.boolean(),
  true,
);

/** True for the dancers' side, which has the audience at the top. */
export const isStageRotatedAtom = createRecordAtom(
  "is-stage-rotated",
  z.boolean(),
  false,
);

/** Kept outside the formation, because each member of a team follows a different dancer. */
export const getFollowedDancerIdAtom = defineSongRecord(
  "followed-dancer",
  z.string().nullable(),
  null,
);
