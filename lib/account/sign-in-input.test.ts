import { getEditedCode, parseEmail, parseHandle } from "./sign-in-input";

test.each([
  [" Lucia@Example.COM\n", "lucia@example.com"],
  ["ｌｕｃｉａ＠example.com", "lucia@example.com"],
  ["lucia@exämple.de", "lucia@exämple.de"],
  ["lucia@example", null],
  ["lu cia@example.com", null],
  ["", null],
])("parseEmail(%j) is %j", (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  [" @Lucía_92 ", "Lucía_92"],
  ["Luci\u0301a", "Lucía"],
  ["김민지", "김민지"],
  ["a".repeat(24), "a".repeat(24)],
  ["a".repeat(25), null],
  ["@lu", null],
  ["lucia maria", null],
])("parseHandle(%j) is %j", (text, expected) => {
  expect(parseHandle(text)).toBe(expected);
});

test.each([
  ["a typed digit", "48", "482", "482"],
  ["a deletion", "482917", "48291", "48291"],
  ["a pasted code with spaces", "", " 482 917 ", "482917"],
  ["a pasted sentence", "", "Code: 482917. It lasts 10 minutes.", "482917"],
  ["full-width digits", "", "４８２９１７", "482917"],
  ["a code pasted after some digits", "12", "12482 917", "482917"],
  ["a digit typed after a full code", "111111", "1111114", "4"],
])("getEditedCode handles %s", (_, previousCode, text, expected) => {
  expect(getEditedCode(previousCode, text)).toBe(expected);
});
