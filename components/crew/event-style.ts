import type { CrewEvent } from "@/lib/crew/crew-types";
import type { Theme, Tone } from "@/lib/theme/theme";
import { pickByHash } from "@/lib/ui/text";

export const TIME_FORMAT = { hour: "numeric", minute: "2-digit" } as const;
export const DAY_FORMAT = {
  weekday: "long",
  day: "numeric",
  month: "long",
} as const;
export const MONTH_FORMAT = { month: "long", year: "numeric" } as const;

/** Events of one title share a colour, so a weekly rehearsal is easy to follow. */
export function getEventTone({ tones }: Theme, { title }: CrewEvent): Tone {
  return pickByHash(title, Object.values(tones));
}
