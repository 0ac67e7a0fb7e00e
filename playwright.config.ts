import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, APP_PORT, APP_URL } from "./e2e/support/urls";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: execSync(
        "command -v chromium || command -v chromium-browser",
      )
        .toString()
        .trim(),
      args: ["--autoplay-policy=no-user-gesture-required", "--disable-quic"],
    },
  },
  webServer: [
    {
      command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --etag --host 127.0.0.1 --port ${APP_PORT}`,
      cwd: `${__dirname}/dev`,
      port: APP_PORT,
      timeout: 900_000,
      env: { EXPO_OFFLINE: "1" },
    },
    {
      command: "exec .venv/bin/python -m dev --throwaway-database",
      cwd: `${__dirname}/server`,
      url: `${API_URL}/health`,
      timeout: 180_000,
      env: { HOST: "127.0.0.1", PORT: String(API_PORT) },
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
  ],
});
