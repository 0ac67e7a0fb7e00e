import { addSampleSongs, openSong } from "./support/library";
import {
  getButton,
  jumpToBar,
  readMedia,
  waitForMedia,
} from "./support/player";
import { expect, test } from "./support/test";

const CLICK_INTERVAL_MS = 750;
/** react-native-web reports no press that is shorter than 50 ms. */
const TAP_DURATION_MS = 100;

async function openSample(page, title) {
  await addSampleSongs(page);
  await openSong(page, title);
  await waitForMedia(page);
}

async function closeSheet(page) {
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a speed ramp runs through its passes and holds its last speed", async ({
  page,
}) => {
  await openSample(page, "Fuego en el Malecón");
  await jumpToBar(page, 2);
  await getButton(page, "Set loop start A").click();
  await jumpToBar(page, 3);
  await getButton(page, "Set loop end B").click();
  await getButton(page, "Practice").click();
  await page.getByRole("switch", { name: "Speed ramp" }).click();
  for (let step = 0; step < 3; step++)
    await getButton(page, "Increase starting speed").click();
  await expect(page.getByText("Pass 1 of 4")).toBeVisible();
  await closeSheet(page);

  await page.locator("audio").evaluate((audio) => {
    window.playbackRates = [audio.playbackRate];
    audio.addEventListener("ratechange", () =>
      window.playbackRates.push(audio.playbackRate),
    );
  });
  await getButton(page, "Play").click();
  await expect(page.getByText(/^Bar 2 · pass [5-9]$/)).toBeVisible({
    timeout: 90_000,
  });
  expect(await page.evaluate(() => [...new Set(window.playbackRates)])).toEqual(
    [0.85, 0.9, 0.95, 1],
  );
  await expect(page.getByText("1.00×")).toBeVisible();
});

test("the count click swaps the source and keeps playing from the same position", async ({
  page,
}) => {
  await openSample(page, "Luna de Papel");
  await jumpToBar(page, 4);
  await getButton(page, "Play").click();
  await getButton(page, "Practice").click();
  const before = await readMedia(page);
  await page.getByRole("switch", { name: "Count click" }).click();

  await expect
    .poll(async () => (await readMedia(page)).src)
    .not.toBe(before.src);
  await expect
    .poll(() => readMedia(page))
    .toMatchObject({ paused: false, duration: before.duration });
  expect((await readMedia(page)).currentTime).toBeGreaterThan(
    before.currentTime - 1,
  );
});

test("a count-in plays before the loop", async ({ page }) => {
  await openSample(page, "Luna de Papel");
  await getButton(page, "Practice").click();
  await page.getByRole("radio", { name: "8", exact: true }).click();
  await closeSheet(page);
  await getButton(page, "Loop Derecho").click();

  await expect(page.getByTestId("count-card")).toContainText("Count-in");
  const beatSeconds = 60 / 126;
  await expect
    .poll(async () => (await readMedia(page)).duration / beatSeconds)
    .toBeCloseTo(40, 0);
});

test("tapping along to the click sets the headphone delay", async ({
  page,
}) => {
  await openSample(page, "Luna de Papel");
  await getButton(page, "Practice").click();
  await getButton(page, "Measure by tapping").click();
  await expect(getButton(page, "Use this delay")).toBeDisabled();
  await expect(async () => {
    await getButton(page, "Tap on every click").click({
      delay: TAP_DURATION_MS,
    });
    expect(await getButton(page, "Use this delay").isEnabled()).toBe(true);
  }).toPass({ intervals: [CLICK_INTERVAL_MS] });

  const measuredText = await getButton(page, "Tap on every click")
    .getByText(/^\d+ ms$/)
    .textContent();
  await getButton(page, "Use this delay").click();
  await expect(page.locator("audio")).toHaveCount(1);
  await expect(page.getByRole("dialog", { name: "Practice" })).toContainText(
    measuredText,
  );
});

test("the full-screen count shows the follower's Salsa On2 steps", async ({
  page,
}) => {
  await openSample(page, "Fuego en el Malecón");
  await getButton(page, "Practice").click();
  await page.getByRole("radio", { name: "Salsa On2" }).click();
  await page.getByRole("radio", { name: "Follower" }).click();
  await closeSheet(page);
  await getButton(page, "Full-screen count").click();

  await expect(
    page.getByText("1R2LBreak3R4Hold5L6RBreak7L8Hold"),
  ).toBeVisible();
  await getButton(page, "Leave full screen").click();
  await expect(page.getByTestId("beat-grid")).toBeVisible();
});
