import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { i18n, setLanguage } from "./i18n";
import { LANGUAGES } from "./languages";
import { loadTranslation } from "./translations";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(tree, prefix = "") {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function readTexts(language) {
  return new Map(flattenEntries(loadTranslation(language)));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

/** Ignores forms that only millions take. */
function listPluralForms(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set([0, 1, 2, 5, 1.5].map((count) => rules.select(count)))];
}

/** Returns a pattern for each key literal in the source; a template's hole matches one segment. */
function findKeyPatterns() {
  const features = Object.keys(loadTranslation("en")).join("|");
  const keyLiteral = new RegExp(
    `(?<=["\`])(${features})\\.([\\w.]|\\$\\{.*?\\})+(?=["\`])`,
    "g",
  );
  return ["components", "lib"]
    .flatMap((directory) =>
      readdirSync(path.join(PROJECT_DIRECTORY, directory), {
        recursive: true,
      }).map((name) => path.join(PROJECT_DIRECTORY, directory, name)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, "utf8").match(keyLiteral) ?? [])
    .map((literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, "\\w+")}$`));
}

const englishTexts = readTexts("en");

test("uses every English key", () => {
  const patterns = findKeyPatterns();
  const unusedKeys = [...englishTexts.keys()].filter(
    (key) =>
      !patterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, ""))),
  );
  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)("%s", (language) => {
  test("has exactly the English keys, in its own plural forms", () => {
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? listPluralForms(language).map((form) =>
            key.replace(PLURAL_SUFFIX, `_${form}`),
          )
        : key,
    );
    expect([...readTexts(language).keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test("keeps the placeholders of each English text", () => {
    const mismatchedKeys = [...readTexts(language)]
      .filter(([key, text]) => {
        const englishText =
          englishTexts.get(key) ??
          englishTexts.get(key.replace(PLURAL_SUFFIX, "_other"));
        return (
          listPlaceholders(text).join() !== listPlaceholders(englishText).join()
        );
      })
      .map(([key]) => key);
    expect(mismatchedKeys).toEqual([]);
  });
});

test("loads a language when it is chosen", () => {
  setLanguage("de");
  expect(i18n.t("common.cancel")).toBe("Abbrechen");
});
