import { createScheduler } from "./scheduler";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("covers the count in ranges, without a timer while the slice has time left", async () => {
  const ranges = [];
  await createScheduler().forEachRange(5, 2, (start, end) =>
    ranges.push([start, end]),
  );
  expect(ranges).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

test("lets a waiting timer run once the slice is used up", async () => {
  const events = [];
  setTimeout(() => events.push("timer"), 0);
  const work = createScheduler().mapItems(["first", "second"], (item) => {
    events.push(item);
    jest.setSystemTime(Date.now() + 20);
  });
  await jest.runAllTimersAsync();
  await work;
  expect(events).toEqual(["first", "timer", "second"]);
});
