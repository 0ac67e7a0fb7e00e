import { expect } from "./test";

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Returns a grid cell. The row must be near the part of the grid that is shown. */
export function getCell(page, barNumber, count) {
  return page.getByRole("button", {
    name: new RegExp(`^Bar ${barNumber}, count ${count}(,|$)`),
  });
}

/** Holds the cell until its menu opens. */
export async function longPressCell(page, barNumber, count) {
  await getCell(page, barNumber, count).hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}

/** Waits until the song's audio or video has loaded, and so can play at once. */
export async function waitForMedia(page) {
  await page.waitForFunction(
    () => document.querySelector("audio, video")?.readyState >= 3,
    null,
    { timeout: 120_000 },
  );
  await expect(page.getByTestId("count-card")).toBeVisible();
}

/** Moves forward with "Bar +" until the count card shows the bar. */
export async function jumpToBar(page, barNumber) {
  const barLabel = page
    .getByTestId("count-card")
    .getByText(new RegExp(`^Bar ${barNumber}( |$)`));
  for (let pressCount = 0; pressCount <= barNumber; pressCount++) {
    if (await barLabel.isVisible()) return;
    await getButton(page, "Next bar").click();
  }
  await expect(barLabel).toBeVisible();
}

export function readGrid(page, songId) {
  return page.evaluate(
    (id) => JSON.parse(localStorage.getItem(`conteo\\song:${id}:grid`)).value,
    songId,
  );
}

/** Returns the state of the element that really plays the song. */
export function readMedia(page) {
  return page
    .locator("audio, video")
    .evaluate(
      ({
        src,
        currentTime,
        duration,
        paused,
        loop,
        playbackRate,
        preservesPitch,
      }) => ({
        src,
        currentTime,
        duration,
        paused,
        loop,
        playbackRate,
        preservesPitch,
      }),
    );
}

/** Records the count card now and at each change of its count. Returns a function that reads the list. */
export async function recordCounts(page) {
  await page.getByTestId("count-card").evaluate((card) => {
    const digit = card.querySelector('[data-testid="big-count"]');
    const record = () =>
      window.shownCounts.push({
        count: Number(digit.textContent),
        color: card.style.backgroundColor,
        text: card.textContent,
        mediaTimeMs: document.querySelector("audio, video").currentTime * 1000,
      });
    window.shownCounts = [];
    record();
    new MutationObserver(record).observe(digit, {
      attributeFilter: ["aria-label"],
    });
  });
  return () => page.evaluate(() => window.shownCounts);
}
