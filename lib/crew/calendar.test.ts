import {
  combineDateAndTime,
  getAgendaEvents,
  getDefaultStart,
  getMonthWeeks,
  groupEventsByDay,
  revealEvent,
} from "./calendar";

const SUNDAY = 1;
const MONDAY = 2;
const JANUARY = new Date(2027, 0, 1);
const NOW = new Date(2027, 0, 11, 12, 0);
const CURRENT_MONTH = { month: JANUARY, day: null };

function createEvent(title, start) {
  return { id: title, title, startsAt: start.toISOString() };
}

const EVENTS = [
  createEvent("past", new Date(2027, 0, 7, 19, 30)),
  createEvent("running", new Date(2027, 0, 11, 11, 0)),
  createEvent("late", new Date(2027, 0, 31, 23, 59)),
  createEvent("february", new Date(2027, 1, 1, 0, 0)),
];

function getAgendaTitles(selection) {
  return getAgendaEvents(EVENTS, selection, NOW).map(({ title }) => title);
}

test.each([
  [MONDAY, [28, 29, 30, 31, 1, 2, 3], 5],
  [SUNDAY, [27, 28, 29, 30, 31, 1, 2], 6],
  [null, [28, 29, 30, 31, 1, 2, 3], 5],
])(
  "starts each week on firstWeekday %s",
  (firstWeekday, firstWeekDates, weekCount) => {
    const weeks = getMonthWeeks(JANUARY, firstWeekday);
    expect(weeks[0].map((day) => day.getDate())).toEqual(firstWeekDates);
    expect(weeks).toHaveLength(weekCount);
  },
);

test("groups events by their local day, and leaves out other months", () => {
  expect([...groupEventsByDay(EVENTS, JANUARY).keys()]).toEqual([7, 11, 31]);
});

test("lists running and later events for the current month", () => {
  expect(getAgendaTitles(CURRENT_MONTH)).toEqual([
    "running",
    "late",
    "february",
  ]);
});

test("lists only the selected day's events, even in the past", () => {
  expect(
    getAgendaTitles({ month: JANUARY, day: new Date(2027, 0, 7) }),
  ).toEqual(["past"]);
});

test("lists only its own events for another month", () => {
  expect(getAgendaTitles({ month: new Date(2027, 1, 1), day: null })).toEqual([
    "february",
  ]);
});

test("proposes the evening of the selected day", () => {
  const selection = { month: JANUARY, day: new Date(2027, 0, 14) };
  expect(getDefaultStart(selection, NOW)).toEqual(new Date(2027, 0, 14, 19));
});

test("proposes the next full hour once this evening has begun", () => {
  const now = new Date(2027, 0, 11, 20, 15);
  expect(getDefaultStart(CURRENT_MONTH, now)).toEqual(
    new Date(2027, 0, 11, 21),
  );
});

test("selects the day of a saved event that the agenda would not list", () => {
  expect(revealEvent(CURRENT_MONTH, EVENTS[0], NOW).day).toEqual(
    new Date(2027, 0, 7),
  );
});

test("takes the day from one picker and the minute from the other", () => {
  const start = combineDateAndTime(
    new Date(2027, 1, 28, 3),
    new Date(2020, 0, 31, 19, 30, 45),
  );
  expect(start).toEqual(new Date(2027, 1, 28, 19, 30));
});
