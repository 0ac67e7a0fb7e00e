import path from "node:path";

import { findInaccessibleControls } from "../support/accessibility";
import { getButton } from "../support/player";
import { expect, test } from "../support/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

/** Long enough for a sheet to open, or for a theme or language to apply. */
const SETTLE_DURATION_MS = 600;

const DEFAULT_VARIANT = { name: "light", colorScheme: "light", language: null };
const VARIANTS = [
  DEFAULT_VARIANT,
  { name: "dark", colorScheme: "dark", language: null },
  { name: "de", colorScheme: "light", language: "de" },
  { name: "ja", colorScheme: "dark", language: "ja" },
];

/** `SCREENSHOT_VARIANTS=light,de` captures only those. */
const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(",");

async function applyVariant(page, { colorScheme, language }) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((tag) => window.setConteoLanguage(tag), language);
}

/** Saves screenshots/SIZE-VARIANT/NAME.png for each variant, and checks the screen's controls. */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    if (selectedNames && !selectedNames.includes(variant.name)) continue;
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const directory = `${test.info().project.name}-${variant.name}`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`),
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  expect.soft(await findInaccessibleControls(page), name).toEqual([]);
}

/** Opens the tutorial of the front screen or sheet, and saves NAME-tutorial-STEP for each step. */
export async function captureTutorial(page, name) {
  await getButton(page, "Show tutorial").last().click();
  const nextButton = getButton(page, "Next");
  const finishButton = getButton(page, "Got it");
  for (let stepNumber = 1; ; stepNumber++) {
    await captureScreen(page, `${name}-tutorial-${stepNumber}`);
    await nextButton.or(finishButton).waitFor();
    if (await finishButton.isVisible()) return finishButton.click();
    await nextButton.click();
  }
}
