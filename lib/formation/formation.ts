import { z } from "zod";

import { createTextSchema } from "@/lib/grid/grid";

export const MIN_DANCER_COUNT = 2;
export const MAX_DANCER_COUNT = 24;
export const MAX_DANCER_LABEL_LENGTH = 3;

const dancerSchema = z.object({
  id: z.string().min(1).max(36),
  label: createTextSchema(MAX_DANCER_LABEL_LENGTH),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
});

/** As the audience sees it: x runs left to right, y from the back (0) to the audience (1). */
const positionSchema = z.object({
  dancerId: z.string(),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});

const keyframeSchema = z.object({
  beatIndex: z.int().nonnegative(),
  positions: z.array(positionSchema),
});

export const formationSchema = z
  .object({
    dancers: z.array(dancerSchema).min(MIN_DANCER_COUNT).max(MAX_DANCER_COUNT),
    keyframes: z.array(keyframeSchema),
  })
  .refine(
    ({ dancers }) =>
      new Set(dancers.map(({ id }) => id)).size === dancers.length,
    "expected unique dancer ids",
  )
  .refine(
    ({ keyframes }) =>
      keyframes.every(
        ({ beatIndex }, index) =>
          index === 0 || beatIndex > keyframes[index - 1].beatIndex,
      ),
    "expected keyframes in strictly ascending beatIndex order",
  )
  .refine(
    ({ dancers, keyframes }) =>
      keyframes.every(
        ({ positions }) =>
          positions.length === dancers.length &&
          positions.every(
            ({ dancerId }, index) => dancerId === dancers[index].id,
          ),
      ),
    "expected one position per dancer in each keyframe, in the order of dancers",
  );

export type Dancer = z.infer<typeof dancerSchema>;
export type Keyframe = z.infer<typeof keyframeSchema>;
export type Formation = z.infer<typeof formationSchema>;
