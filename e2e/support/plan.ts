import sampleSong from "@/assets/samples/luna-de-papel.json";

import { getButton } from "./player";
import { createSongRecords } from "./song-records";
import { expect } from "./test";

/** Returns the records of songs that count toward the plan and borrow a sample's audio and grid. */
export function createPlayableSongRecords(titles) {
  const records = createSongRecords(titles);
  const { sampleId, durationMs, grid } = sampleSong;
  for (const { id } of records["song-index"]) {
    const media = { type: "sample", sampleId };
    Object.assign(records[`song:${id}:summary`], { media, durationMs });
    records[`song:${id}:grid`] = grid;
  }
  return records;
}

export function getPaywall(page) {
  return page.getByRole("heading", { name: "Room for every song" });
}

export function getBuyButton(page) {
  return getButton(page, /^Get Pro for /);
}

/** Buys Pro from the visible usage meter. */
export async function buyPro(page) {
  await getButton(page, "Go Pro").click();
  await getBuyButton(page).click();
  await expect(getPaywall(page)).toBeHidden();
}

/** Picks one of the fake store's options. `opener` is "Test store" or "Manage subscription". */
export async function setStoreOption(page, opener, option) {
  await getButton(page, opener).click();
  const panel = page.getByRole("dialog", { name: "Test store" });
  await panel.getByLabel(option, { exact: true }).click();
  await getButton(panel, "Done").click();
}

/** `name` is "Songs" or "Analyses"; `expectedText` is like "2 of 3". */
export async function expectUsage(page, name, expectedText) {
  await expect(page.getByRole("meter", { name })).toContainText(expectedText);
}
