import {
  callApi,
  createIdentity,
  createUser,
  openSettings,
  seedSession,
  signIn,
  signOut,
} from "./support/account";
import { createSongFile } from "./support/audio-fixtures";
import {
  chooseFile,
  getSongButton,
  importSong,
  openAddSheet,
  openSong,
  waitForPlayer,
} from "./support/library";
import {
  buyPro,
  createPlayableSongRecords,
  expectUsage,
  getBuyButton,
  getPaywall,
  setStoreOption,
} from "./support/plan";
import { getButton } from "./support/player";
import { tapTempo } from "./support/tap-tempo";
import { expect, seedRecords, test } from "./support/test";

const TITLES = ["Uno", "Dos", "Tres", "Cuatro", "Cinco", "Seis"];

const getLockedSongs = (page) => getButton(page, /, Locked$/);
const openLibrary = (page) =>
  page.getByRole("tab", { name: "Library" }).click();
const readCounter = async (user) =>
  (await callApi("GET", "/counter", user)).analysesUsed;
const readEntitlementState = async (user) =>
  (await callApi("GET", "/entitlement", user)).entitlement?.state;

async function startWithSongs(page, songCount, records = {}) {
  const songRecords = createPlayableSongRecords(TITLES.slice(0, songCount));
  await seedRecords(page, { ...songRecords, ...records });
  await page.goto("/");
}

async function tryAddingFile(page) {
  await openAddSheet(page);
  await getButton(page, /^Pick a file, /).click();
}

test("acceptance 5: a fourth song opens the Paywall and consumes no analysis", async ({
  page,
}) => {
  await startWithSongs(page, 2);
  await importSong(page, createSongFile("Third.mp3"));
  await getButton(page, "Back").click();
  await expectUsage(page, "Songs", "3 of 3");
  await expectUsage(page, "Analyses", "1 of 10");

  await tryAddingFile(page);
  await expect(
    page.getByText("You’ve filled your 3 free songs."),
  ).toBeVisible();

  await getButton(page, "Close").click();
  await expectUsage(page, "Songs", "3 of 3");
  await expectUsage(page, "Analyses", "1 of 10");
});

test("a purchase goes on with adding the fourth song", async ({ page }) => {
  await startWithSongs(page, 3);
  await tryAddingFile(page);
  await chooseFile(page, getBuyButton(page), createSongFile("Fourth.mp3"));
  await waitForPlayer(page);
  await getButton(page, "Back").click();
  await expect(getSongButton(page, "Fourth").first()).toBeVisible();
  await expect(getLockedSongs(page)).toHaveCount(0);
});

test("acceptance 6: with 10 analyses used, Re-analyse is blocked and tap tempo on a video works", async ({
  page,
}) => {
  await startWithSongs(page, 1, { "device-analyses-used": 9 });
  await importSong(page, createSongFile("Class.mp4"));
  await getButton(page, /^Tempo, /).click();
  await getButton(page, /^Re-analyse song, /).click();
  await expect(
    page.getByText("You’ve used your 10 free analyses."),
  ).toBeVisible();
  await getButton(page, "Close").click();

  await tapTempo(page, 100);
  await getButton(page, "Close").click();
  await expect(getButton(page, "Tempo, 100 BPM")).toBeVisible();
  await getButton(page, "Back").click();
  await expectUsage(page, "Analyses", "10 of 10");
});

test("acceptance 7: after a lapse the 3 most recently played songs stay open", async ({
  page,
}) => {
  const user = await createUser();
  await seedSession(page, user);
  await startWithSongs(page, 6);
  await buyPro(page);
  await expect.poll(() => readEntitlementState(user)).toBe("active");
  for (const title of ["Seis", "Dos", "Cuatro"]) {
    await openSong(page, title);
    await getButton(page, "Back").click();
  }

  await openSettings(page);
  await setStoreOption(page, "Manage subscription", "Expired");
  await openLibrary(page);

  for (const title of ["Uno", "Tres", "Cinco"]) {
    await expect(getSongButton(page, title)).toContainText("Locked");
  }
  await expect(getLockedSongs(page)).toHaveCount(3);
  await expectUsage(page, "Songs", "3 of 3");
  await expect.poll(() => readEntitlementState(user)).toBe("expired");
  await openSong(page, "Seis");
  await expect(page.getByTestId("count-card")).toBeVisible();
  await getButton(page, "Back").click();
  await getSongButton(page, "Uno").click();
  await expect(getPaywall(page)).toBeVisible();
});

test("a link to a locked song opens the Paywall, and the song after a purchase", async ({
  page,
}) => {
  await startWithSongs(page, 4);
  await page.goto("/song/song-3");
  await expect(getPaywall(page)).toBeVisible();
  await getButton(page, "Close").click();
  await expect(page.getByText("This song is locked")).toBeVisible();

  await buyPro(page);
  await expect(page.getByTestId("count-card")).toBeVisible();
});

test("Pro lasts through a grace period and a restart with no store", async ({
  page,
}) => {
  await startWithSongs(page, 4);
  await buyPro(page);
  await openSettings(page);
  await setStoreOption(page, "Manage subscription", "Grace");
  await expect(page.getByText("Your payment failed")).toBeVisible();
  await setStoreOption(page, "Manage subscription", "Store available");

  await page.goto("/song/song-3");
  await expect(page.getByTestId("count-card")).toBeVisible();
});

test("the Paywall explains a cancelled, failed and pending purchase", async ({
  page,
}) => {
  await page.goto("/settings");
  await getButton(page, "Go Pro").click();
  await page.getByRole("radio", { name: /^Monthly, €3.99/ }).click();
  for (const [option, message] of [
    ["Cancel", "Purchase cancelled"],
    ["Fail", "The purchase didn’t go through"],
    ["Pending", "Your purchase is pending"],
  ]) {
    await setStoreOption(page, "Test store", option);
    await getBuyButton(page).click();
    await expect(page.getByText(message)).toBeVisible();
  }

  await setStoreOption(page, "Test store", "Active");
  await expect(page.getByText("Conteo Pro · Monthly")).toBeVisible();
});

test("the Paywall offers a retry while the store is unavailable", async ({
  page,
}) => {
  await seedRecords(page, { "fake-store-available": false });
  await page.goto("/settings");
  await getButton(page, "Go Pro").click();
  await expect(page.getByText("The store isn’t available")).toBeVisible();
  await setStoreOption(page, "Test store", "Store available");
  await getButton(page, "Try again").click();
  await expect(getBuyButton(page)).toBeVisible();
});

test("Restore signs in and brings Pro from another phone, which outlasts a sign-out", async ({
  page,
  createDevice,
}) => {
  const user = await createUser();
  const firstDevice = await createDevice();
  await firstDevice.goto("/settings");
  await buyPro(firstDevice);
  await getButton(firstDevice, /^Sign in, /).click();
  await signIn(firstDevice, { email: user.email });
  await expect.poll(() => readEntitlementState(user)).toBe("active");

  await startWithSongs(page, 4);
  await getSongButton(page, "Cuatro").click();
  await getButton(page, "Restore").click();
  await signIn(page, { email: user.email });
  await expect(page.getByTestId("count-card")).toBeVisible();

  await page.goto("/settings");
  await signOut(page);
  await page.reload();
  await expect(page.getByText("Conteo Pro · Annual")).toBeVisible();
});

test("Restore says when there is nothing to restore", async ({ page }) => {
  await page.goto("/paywall");
  await getButton(page, "Restore").click();
  await signIn(page, createIdentity());
  await expect(
    page.getByText("No active subscription was found"),
  ).toBeVisible();
});

for (const [deviceCount, serverCount] of [
  [7, 2],
  [2, 7],
]) {
  test(`sign-in merges ${deviceCount} local and ${serverCount} server analyses by maximum`, async ({
    page,
  }) => {
    const user = await createUser();
    await callApi("PUT", "/counter", {
      ...user,
      body: { analysesUsed: serverCount },
    });
    await seedRecords(page, { "device-analyses-used": deviceCount });
    await page.goto("/settings");
    await getButton(page, /^Sign in, /).click();
    await signIn(page, { email: user.email });
    await expectUsage(page, "Analyses", "7 of 10");
    await expect.poll(() => readCounter(user)).toBe(7);
  });
}

test("the server's counter catches up after an analysis made offline", async ({
  page,
  context,
}) => {
  const user = await createUser();
  await seedSession(page, user);
  await startWithSongs(page, 1);
  await expectUsage(page, "Analyses", "0 of 10");
  await context.setOffline(true);
  await importSong(page, createSongFile("Offline.mp3"));
  expect(await readCounter(user)).toBe(0);
  await context.setOffline(false);
  await expect.poll(() => readCounter(user)).toBe(1);
});
