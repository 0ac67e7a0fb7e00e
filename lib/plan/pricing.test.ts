import { formatPricePerMonth, getSavingPercent } from "./pricing";

test.each([
  [24.99, "EUR", "€2.08"],
  [3800, "JPY", "¥317"],
])("formats %d %s a year per month", (price, currencyCode, expected) => {
  expect(formatPricePerMonth({ price, currencyCode }, "en")).toBe(expected);
});

test("compares the annual price with 12 monthly payments", () => {
  expect(getSavingPercent({ price: 24.99 }, { price: 3.99 })).toBe(48);
});
