/**
 * A measure is a list of steps of equal length, separated by spaces: 8 steps are
 * eighth notes, and 16 are sixteenth notes.
 *
 *   .       rest                    -       tie, also across measures
 *   F#5     written pitch           0 to 9  chord tone, counted upwards
 *   R, Q    root, fifth             hi, lo  a stroke of a percussion instrument
 *   a+b     together                >a      anticipates the next measure's chord
 *   a!      accent                  a?      ghost note
 */
import { BEATS_PER_MEASURE } from "@/lib/grid/grid";

const VELOCITY = { accent: 110, normal: 90, ghost: 64 };

export interface Step {
  symbols: string[];
  startBeat: number;
  durationBeats: number;
  velocity: number;
  isAnticipation: boolean;
}

/** Returns the sounding steps of consecutive measures. */
export function parseMeasures(measures: string[]): Step[] {
  const steps: Step[] = [];
  let heldStep: Step | null = null;
  for (const [measureIndex, measure] of measures.entries()) {
    const tokens = measure.split(" ");
    const stepBeats = BEATS_PER_MEASURE / tokens.length;
    for (const [tokenIndex, token] of tokens.entries()) {
      if (token === ".") {
        heldStep = null;
      } else if (token === "-") {
        if (heldStep) heldStep.durationBeats += stepBeats;
      } else {
        const startBeat =
          measureIndex * BEATS_PER_MEASURE + tokenIndex * stepBeats;
        heldStep = parseStep(token, startBeat, stepBeats);
        steps.push(heldStep);
      }
    }
  }
  return steps;
}

function parseStep(
  token: string,
  startBeat: number,
  durationBeats: number,
): Step {
  return {
    symbols: token.replace(/^>|[!?]$/g, "").split("+"),
    startBeat,
    durationBeats,
    velocity: getVelocity(token),
    isAnticipation: token.startsWith(">"),
  };
}

function getVelocity(token: string): number {
  if (token.endsWith("!")) return VELOCITY.accent;
  return token.endsWith("?") ? VELOCITY.ghost : VELOCITY.normal;
}
