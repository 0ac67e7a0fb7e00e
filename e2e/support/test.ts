import { test as base, expect } from "@playwright/test";

import { TUTORIAL_IDS } from "@/lib/tutorial/tutorial-ids";

import { getDevToolsSession } from "./devtools-session";
import { API_URL } from "./urls";
import { mockVideoSite } from "./video-site";

const RETURNING_USER_RECORDS = {
  "is-onboarded": true,
  "seen-tutorials": TUTORIAL_IDS,
};

/** Stores records as the app's MMKV does in a browser, unless the app has saved its own. */
export async function seedRecords(contextOrPage, records) {
  await contextOrPage.addInitScript((entries) => {
    if (window !== window.top || location.protocol !== "http:") return;
    for (const [key, value] of entries) {
      const storageKey = `conteo\\${key}`;
      if (localStorage.getItem(storageKey) !== null) continue;
      localStorage.setItem(storageKey, JSON.stringify({ version: 1, value }));
    }
  }, Object.entries(records));
}

async function prepareContext(context, records, pageErrors) {
  await context.addInitScript((apiUrl) => {
    window.conteoApiUrl = apiUrl;
  }, API_URL);
  await seedRecords(context, records);
  await mockVideoSite(context);
  context.on("weberror", (webError) => pageErrors.push(webError.error()));
}

export const test = base.extend({
  /** Records on top of a returning user's, who has seen onboarding and every tutorial. */
  records: [{}, { option: true }],

  /** Fails a test during which the app threw an uncaught error. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  pageErrors: async ({}, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  context: async ({ context, records, pageErrors }, provide) => {
    await prepareContext(
      context,
      { ...RETURNING_USER_RECORDS, ...records },
      pageErrors,
    );
    await provide(context);
  },

  /** Leaves room for a status bar and a home indicator when the project has `safeAreaInsets`. */
  page: async ({ page }, provide, { project }) => {
    const insets = project.metadata.safeAreaInsets;
    if (insets) {
      const session = await getDevToolsSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    }
    await provide(page);
  },

  /** Returns a page on another phone, with storage of its own. */
  createDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, RETURNING_USER_RECORDS, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
