import {
  findInviteCodeProblem,
  formatInviteCode,
  normalizeInviteCode,
} from "./invite-code";

test.each([
  ["lower case", "abcd2345"],
  ["spaces", " ABCD 2345\n"],
  ["a dash", "ABCD-2345"],
  ["an en dash and a zero-width space", "ABCD–\u200B2345"],
  ["full-width characters", "ＡＢＣＤ－２３４５"],
  ["a link", "https://example.com/join/ABCD2345?source=chat"],
  ["an app link", "conteo://join/abcd2345/"],
  [
    "a whole invitation",
    "Join us with the code ABCD-2345: https://example.com/join/ABCD2345.",
  ],
])("reads a code with %s", (_description, text) => {
  expect(normalizeInviteCode(text)).toBe("ABCD2345");
});

test("accepts a code as it is displayed", () => {
  const code = normalizeInviteCode(formatInviteCode("HJKMNPYZ"));
  expect(findInviteCodeProblem(code)).toBeNull();
});

test.each(["", "ABCD234", "ABCD23456"])("refuses the length of %j", (code) => {
  expect(findInviteCodeProblem(code)).toBe("length");
});

test.each([..."0O1ILÑ"])("refuses the character %s", (character) => {
  expect(findInviteCodeProblem(`ABCD234${character}`)).toBe("characters");
});
