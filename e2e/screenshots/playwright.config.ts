import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  timeout: 600_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    {
      name: "large",
      use: { viewport: { width: 390, height: 844 } },
      metadata: { safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: "small",
      use: { viewport: { width: 360, height: 640 } },
      metadata: { safeAreaInsets: { top: 24, bottom: 14 } },
    },
  ],
});
