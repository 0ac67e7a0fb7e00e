export const MIN_SPEED = 0.5;
export const MAX_SPEED = 1.25;
export const SPEED_STEP = 0.05;

const STEPS_PER_UNIT = 1 / SPEED_STEP;

export type SpeedRamp = { fromSpeed: number; toSpeed: number };

/** Returns the allowed speed that is `stepCount` steps from `speed`. */
export function offsetSpeed(speed: number, stepCount: number): number {
  const stepped =
    (Math.round(speed * STEPS_PER_UNIT) + stepCount) / STEPS_PER_UNIT;
  return Math.min(MAX_SPEED, Math.max(MIN_SPEED, stepped));
}

/** Returns the speed of a loop's pass, numbered from 1. The last speed is held. */
export function getRampSpeed(ramp: SpeedRamp, passNumber: number): number {
  return Math.min(ramp.toSpeed, offsetSpeed(ramp.fromSpeed, passNumber - 1));
}

export function getRampPassCount({ fromSpeed, toSpeed }: SpeedRamp): number {
  return Math.round((toSpeed - fromSpeed) * STEPS_PER_UNIT) + 1;
}
