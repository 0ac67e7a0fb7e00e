import {
  createIdentity,
  createUser,
  openSettings,
  seedSession,
} from "../support/account";
import { openAddSheet } from "../support/library";
import {
  buyPro,
  createPlayableSongRecords,
  getBuyButton,
  setStoreOption,
} from "../support/plan";
import { getButton } from "../support/player";
import { seedRecords, test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

const TITLES = [
  "Dímelo Bajito",
  "Timbal de Medianoche",
  "Sensual turn combo",
  "Sin Prisa",
];

/** The fake store's button is no part of the product. */
async function capturePaywall(page, name, capture = captureScreen) {
  const style = await page.addStyleTag({
    content: '[aria-label="Test store"] { display: none }',
  });
  await capture(page, name);
  await style.evaluate((element) => element.remove());
}

test("paywall", async ({ page }) => {
  await seedRecords(page, createPlayableSongRecords(TITLES.slice(0, 3)));
  await page.goto("/");
  await openAddSheet(page);
  await getButton(page, /^Pick a file, /).click();
  await getBuyButton(page).waitFor();
  await capturePaywall(page, "plan-paywall");
  await capturePaywall(page, "plan-paywall", captureTutorial);
  await setStoreOption(page, "Test store", "Pending");
  await getBuyButton(page).click();
  await capturePaywall(page, "plan-paywall-pending");
});

test("paywall with a slow store", async ({ page }) => {
  await seedRecords(page, { "fake-store-slow": true });
  await page.goto("/paywall");
  await page.getByRole("progressbar").waitFor();
  await capturePaywall(page, "plan-paywall-loading");
});

test("locked song with no store", async ({ page }) => {
  await seedRecords(page, {
    ...createPlayableSongRecords(TITLES),
    "fake-store-available": false,
  });
  await page.goto("/song/song-3");
  await getButton(page, "Try again").waitFor();
  await capturePaywall(page, "plan-paywall-unavailable");
  await getButton(page, "Close").click();
  await captureScreen(page, "plan-locked-song");
  await captureTutorial(page, "plan-locked-song");
});

test("plan in Settings", async ({ page }) => {
  await seedSession(page, await createUser(createIdentity("lucia")));
  await seedRecords(page, {
    ...createPlayableSongRecords(TITLES.slice(0, 3)),
    "device-analyses-used": 7,
  });
  await page.goto("/");
  await openSettings(page);
  await captureScreen(page, "plan-free");
  await buyPro(page);
  await captureScreen(page, "plan-pro");
  await setStoreOption(page, "Manage subscription", "Grace");
  await captureScreen(page, "plan-grace");
});
