import type { Day } from "date-fns";
import { addHours } from "date-fns/addHours";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfHour } from "date-fns/startOfHour";
import { startOfMonth } from "date-fns/startOfMonth";

import type { CrewEvent } from "./crew-types";

/** Events have no end time. One that began this recently is probably still running. */
const RUNNING_EVENT_HOURS = 2;
/** Most rehearsals are in the evening. */
const DEFAULT_START_HOUR = 19;
const MONDAY = 2;

/** What the calendar shows. All dates are in the device's time zone. */
export type CalendarSelection = { month: Date; day: Date | null };

/**
 * Returns the month's weeks, whose ends are filled with days of the adjacent months.
 * `firstWeekday` counts from 1 for Sunday, as expo-localization does.
 */
export function getMonthWeeks(
  month: Date,
  firstWeekday: number | null,
): Date[][] {
  const weekStartsOn = ((firstWeekday ?? MONDAY) - 1) as Day;
  const interval = { start: startOfMonth(month), end: endOfMonth(month) };
  return eachWeekOfInterval(interval, { weekStartsOn }).map((start) =>
    eachDayOfInterval({ start, end: endOfWeek(start, { weekStartsOn }) }),
  );
}

/** Groups the month's events by day of the month. */
export function groupEventsByDay(
  events: CrewEvent[],
  month: Date,
): Map<number, CrewEvent[]> {
  const eventsByDay = new Map<number, CrewEvent[]>();
  for (const event of events) {
    const start = new Date(event.startsAt);
    if (!isSameMonth(start, month)) continue;
    const dayEvents = eventsByDay.get(start.getDate()) ?? [];
    eventsByDay.set(start.getDate(), [...dayEvents, event]);
  }
  return eventsByDay;
}

export function getUpcomingEvents(events: CrewEvent[], now: Date): CrewEvent[] {
  const cutoffMs = addHours(now, -RUNNING_EVENT_HOURS).getTime();
  return events.filter(({ startsAt }) => Date.parse(startsAt) > cutoffMs);
}

/** The selected day's events; otherwise what is coming up, or another month's events. */
export function getAgendaEvents(
  events: CrewEvent[],
  { month, day }: CalendarSelection,
  now: Date,
): CrewEvent[] {
  if (day) return events.filter(({ startsAt }) => isSameDay(startsAt, day));
  if (isSameMonth(month, now)) return getUpcomingEvents(events, now);
  return events.filter(({ startsAt }) => isSameMonth(startsAt, month));
}

/** The start that a new event's form proposes. */
export function getDefaultStart(
  { month, day }: CalendarSelection,
  now: Date,
): Date {
  const date = day ?? (isSameMonth(month, now) ? now : startOfMonth(month));
  const start = setHours(startOfDay(date), DEFAULT_START_HOUR);
  const hasPassedToday = isSameDay(start, now) && start <= now;
  return hasPassedToday ? startOfHour(addHours(now, 1)) : start;
}

export function combineDateAndTime(date: Date, time: Date): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}

/** Returns a selection whose agenda lists `event`: `selection` itself if it does. */
export function revealEvent(
  selection: CalendarSelection,
  event: CrewEvent,
  now: Date,
): CalendarSelection {
  if (getAgendaEvents([event], selection, now).length > 0) return selection;
  const day = startOfDay(event.startsAt);
  return { month: startOfMonth(day), day };
}
