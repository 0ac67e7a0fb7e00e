const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const SHIPPED_FILES = ["{app,components,lib,modules}/**/*.{ts,tsx}", "*.tsx"];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** Each zone forbids files under `target` to import files under `from`. */
const IMPORT_ZONES = [
  { target: "./lib", from: ["./app", "./components"] },
  { target: "./components", from: "./app" },
  {
    target: ["./app", "./components", "./lib", "./modules", "./*.tsx"],
    from: ["./dev", "./e2e", "./test-support", "./scripts", "./benchmarks"],
  },
  {
    target: [
      "./app",
      "./components",
      "./lib/!(services)/**",
      "./lib/services/*.{ts,tsx}",
    ],
    from: "./lib/services/device",
  },
  {
    target: ["./lib/analysis", "./lib/grid"],
    from: "./lib",
    except: ["./analysis", "./grid"],
  },
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "server", "lib/api/schema.d.ts"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
    },
    linterOptions: { reportUnusedDisableDirectives: "error" },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message:
            "A space outside <Text> is an error on a phone, though a browser ignores it.",
        },
      ],
    },
  },
  {
    files: ["lib/{analysis,grid}/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*", "jotai*"] },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  prettierConfig,
]);
