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
