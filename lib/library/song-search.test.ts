import { createTitleMatcher, foldSearchText } from "./song-search";

test.each([
  ["CAFE", "Café y Canela"],
  ["malecón", "Fuego en el Malecon"],
  [" canela  cafe ", "Café y Canela"],
  ["milosc", "Miłość"],
  ["pa' ti", "Pa’ Ti"],
  ["ｻﾙｻ", "夜のサルサ"],
])("query %p matches %p", (query, title) => {
  expect(createTitleMatcher(query)(foldSearchText(title))).toBe(true);
});

test("requires every word of the query", () => {
  expect(createTitleMatcher("cafe luna")("cafe y canela")).toBe(false);
});
