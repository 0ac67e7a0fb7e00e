import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 360, height: 640 };

function defineVariant(name, viewport, colorScheme, language) {
  return {
    name,
    metadata: { language },
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  projects: [
    defineVariant("large-light", LARGE, "light"),
    defineVariant("large-dark", LARGE, "dark"),
    defineVariant("small-light", SMALL, "light"),
    defineVariant("small-dark", SMALL, "dark"),
  ],
});
