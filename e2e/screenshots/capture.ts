import path from "node:path";

import { test } from "../support/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

/** Long enough for a sheet to open and for the icon font to load. */
const SETTLE_DURATION_MS = 700;

/** Saves screenshots/VARIANT/NAME.png. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const variant = test.info().project.name;
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
  });
}
