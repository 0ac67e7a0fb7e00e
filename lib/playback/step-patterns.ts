import { z } from "zod";

export const stepPatternSchema = z.enum(["bachata", "salsaOn1", "salsaOn2"]);
export type StepPattern = z.infer<typeof stepPatternSchema>;

export const danceRoleSchema = z.enum(["leader", "follower"]);
export type DanceRole = z.infer<typeof danceRoleSchema>;

/** A break is the step on which a salsa dancer changes direction. */
export type StepKind = "step" | "break" | "tap" | "pause";

export type Step = { kind: StepKind; foot: "left" | "right" };

/** Counts 1 to 4. Counts 5 to 8 repeat them on the other foot. */
const MEASURE_STEP_KINDS: Record<StepPattern, StepKind[]> = {
  bachata: ["step", "step", "step", "tap"],
  salsaOn1: ["break", "step", "step", "pause"],
  salsaOn2: ["step", "break", "step", "pause"],
};

export function getStepKind(pattern: StepPattern, count: number): StepKind {
  const kinds = MEASURE_STEP_KINDS[pattern];
  return kinds[(count - 1) % kinds.length];
}

/** The leader starts on the left foot, and the follower mirrors the leader. */
export function getStep(
  pattern: StepPattern,
  role: DanceRole,
  count: number,
): Step {
  const isFirstMeasure = count <= MEASURE_STEP_KINDS[pattern].length;
  const isLeadersLeft = (count % 2 === 1) === isFirstMeasure;
  return {
    kind: getStepKind(pattern, count),
    foot: isLeadersLeft === (role === "leader") ? "left" : "right",
  };
}
