import { getFormattingLocale, matchLanguage } from "./languages";

test.each([
  [["pt-BR"], "pt"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["cs-CZ", "de-AT", "en-US"], "de"],
  [["cs-CZ"], "en"],
])("matches the device languages %j to %s", (deviceTags, expected) => {
  expect(matchLanguage(deviceTags)).toBe(expected);
});

test("formats with the device's region of the chosen language", () => {
  expect(getFormattingLocale("en", ["de-DE", "en-GB"])).toBe("en-GB");
});

test("formats with the chosen language when the device has no region for it", () => {
  expect(getFormattingLocale("pl", ["en-GB"])).toBe("pl");
});
