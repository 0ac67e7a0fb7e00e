import { atom } from "jotai";
import { z } from "zod";

import { defineSongRecord } from "@/lib/library/song-records";
import { getSongAtom } from "@/lib/library/song-store";
import { createRecordAtom, memoizeByKey } from "@/lib/storage/record-atom";

import { MAX_SPEED, MIN_SPEED } from "./speed";
import {
  danceRoleSchema,
  stepPatternSchema,
  type StepPattern,
} from "./step-patterns";

export const COUNT_IN_BEAT_COUNTS = [0, 4, 8] as const;
export const MAX_HEADPHONE_DELAY_MS = 500;
export const MIN_CLICK_VOLUME_PERCENT = 10;

export const isClickOnAtom = createRecordAtom(
  "practice:is-click-on",
  z.boolean(),
  false,
);

export const clickVolumePercentAtom = createRecordAtom(
  "practice:click-volume",
  z.int().min(MIN_CLICK_VOLUME_PERCENT).max(100),
  70,
);

export const countInBeatCountAtom = createRecordAtom(
  "practice:count-in",
  z.literal(COUNT_IN_BEAT_COUNTS),
  0,
);

export const danceRoleAtom = createRecordAtom(
  "practice:dance-role",
  danceRoleSchema,
  "leader",
);

/** Belongs to the device, so it is no part of any song's grid. */
export const headphoneDelayMsAtom = createRecordAtom(
  "practice:headphone-delay",
  z.int().min(0).max(MAX_HEADPHONE_DELAY_MS),
  0,
);

export const isHapticCountOnAtom = createRecordAtom(
  "practice:is-haptic-count-on",
  z.boolean(),
  false,
);

const speedSchema = z.number().min(MIN_SPEED).max(MAX_SPEED);

export const getSpeedRampAtom = defineSongRecord(
  "speed-ramp",
  z.object({ isOn: z.boolean(), fromSpeed: speedSchema, toSpeed: speedSchema }),
  { isOn: false, fromSpeed: 0.7, toSpeed: 1 },
);

export const getIsMirroredAtom = defineSongRecord(
  "is-mirrored",
  z.boolean(),
  false,
);

const getChosenStepPatternAtom = defineSongRecord(
  "step-pattern",
  stepPatternSchema.nullable(),
  null,
);

/** Follows the song's style until the user chooses a pattern. */
export const getStepPatternAtom = memoizeByKey((songId) =>
  atom(
    (get): StepPattern =>
      get(getChosenStepPatternAtom(songId)) ??
      (get(getSongAtom(songId))?.style === "salsa" ? "salsaOn1" : "bachata"),
    (_get, set, pattern: StepPattern) =>
      set(getChosenStepPatternAtom(songId), pattern),
  ),
);

/** Whether any practice tool is changing what the user hears. */
export const getIsPracticeActiveAtom = memoizeByKey((songId) =>
  atom((get) => {
    const mediaType = get(getSongAtom(songId))?.media.type;
    const hasClick =
      get(isClickOnAtom) &&
      (mediaType === "audioFile" || mediaType === "sample");
    return (
      hasClick ||
      get(countInBeatCountAtom) > 0 ||
      get(getSpeedRampAtom(songId)).isOn
    );
  }),
);
