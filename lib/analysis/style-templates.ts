import type { DanceStyle } from "@/lib/grid/grid";

import type { CueName } from "./eighth-features";

export const EIGHTHS_PER_MEASURE = 8;
export const EIGHTHS_PER_HALF_MEASURE = EIGHTHS_PER_MEASURE / 2;

/** The weight of each cue on the eighths 1, 1&, 2, 2&, 3, 3&, 4 and 4& of a measure. */
export type Template = Partial<Record<CueName, number[]>>;

// prettier-ignore
const BACHATA_PATTERN: Template = {
  //              1     &     2     &     3     &     4     &
  accent6:      [ 0.3, -0.3, -0.2,  0,    0.3, -0.3,  0.3, -0.2], // bass on 1, 2&, 3 and 4
  level6:       [ 0.2,  0,   -0.2, -0.1,  0.1,  0,    0.1, -0.1], // bass rests on 2
  accent5:      [ 0,   -0.1,  0,   -0.1,  0,   -0.1,  0.3, -0.1], // low bongo on 4
  accent0:      [ 0.1, -0.1,  0.1, -0.1,  0.1, -0.1,  0.1, -0.1], // güira on the beat
  chordChange4: [ 0.4,  0.1, -0.1, -0.1,  0,   -0.1, -0.1,  0  ], // chords change on 1
  chordChange8: [ 0.5,  0.2,  0,   -0.3, -0.4, -0.3,  0,    0.2],
  bassChange4:  [ 0.3,  0,   -0.1, -0.1,  0,   -0.1,  0,    0  ],
};

// prettier-ignore
const SALSA_PATTERN: Template = {
  //              1     &     2     &     3     &     4     &
  accent6:      [ 0,   -0.2, -0.2,  0.3, -0.1, -0.2,  0.4, -0.1], // tumbao on 2& and 4
  accent5:      [-0.1, -0.1, -0.1,  0,   -0.1, -0.1,  0.3,  0.3], // conga open tones
  level5:       [ 0,   -0.1, -0.1,  0,    0,   -0.1,  0.2,  0.2],
  accent4:      [ 0.1, -0.1,  0,   -0.1,  0.1, -0.1,  0,    0  ], // bell on 1 and 3
  accent2:      [ 0,   -0.1,  0.2, -0.1,  0,   -0.1,  0,   -0.1], // conga slap on 2
  accent1:      [ 0,   -0.1,  0.2, -0.1,  0,   -0.1,  0.1, -0.1],
  accent0:      [ 0.1, -0.1,  0.1, -0.1,  0.1, -0.1,  0.1, -0.1], // maracas and güiro
  chordChange4: [ 0.2,  0,   -0.2, -0.1,  0,   -0.1,  0,    0.3], // harmony arrives early
  chordChange8: [ 0.4,  0.1, -0.2, -0.4, -0.4, -0.1,  0.2,  0.4],
  bassChange4:  [ 0.1, -0.1, -0.1,  0,    0,   -0.1,  0.2,  0.1],
};

/** Salsa also has passages where the band plays on the 1, as bachata does. */
const BACHATA_SHARE_IN_SALSA = 0.3;

export function listCueWeights(template: Template): [CueName, number[]][] {
  return Object.entries(template) as [CueName, number[]][];
}

/** Returns `base` + `weight` × `addition`. */
export function mixTemplates(
  base: Template,
  addition: Template,
  weight: number,
): Template {
  const mixed = { ...base };
  for (const [name, weights] of listCueWeights(addition)) {
    mixed[name] = weights.map(
      (value, position) => (base[name]?.[position] ?? 0) + weight * value,
    );
  }
  return mixed;
}

export const STYLE_TEMPLATES: Record<DanceStyle, Template> = {
  bachata: BACHATA_PATTERN,
  salsa: mixTemplates(SALSA_PATTERN, BACHATA_PATTERN, BACHATA_SHARE_IN_SALSA),
};
