import { randomUUID } from "node:crypto";

import { callApi, createIdentity, createUser, seedSession } from "./account";
import { openAddSheet, waitForPlayer } from "./library";
import { getButton } from "./player";
import { expect } from "./test";

/** Tests share one database, so each video is unique. See iframe-api-mock.js for the prefixes. */
export function createVideoId(prefix = "v") {
  return `${prefix}_${randomUUID().replaceAll("-", "")}`.slice(0, 11);
}

export function getLinkField(page) {
  return page.getByRole("textbox", { name: "Video link" });
}

export async function openAddVideo(page) {
  await page.goto("/");
  await openAddSheet(page);
  await page.getByRole("dialog").getByRole("button", { name: /link/i }).click();
}

export async function pasteVideoLink(page, videoId) {
  await openAddVideo(page);
  await getLinkField(page).fill(`Look! https://youtu.be/${videoId}?si=Ab12`);
}

/** Creates a user who has shared an even grid for the video, and returns both. */
export async function publishGrid(videoId, name, overrides = {}) {
  return publishGridAs(createIdentity(name), videoId, overrides);
}

export async function publishGridAs(identity, videoId, overrides) {
  const author = await createUser(identity);
  const grid = await callApi("POST", "/grids", {
    token: author.token,
    body: {
      videoId,
      bpm: 120,
      firstBeatMs: 0,
      phraseStarts: [0, 32, 64, 128, 160, 192, 256, 288, 320, 384],
      beatCount: 424,
      ...overrides,
    },
  });
  return { author, grid };
}

/** Signs in and opens the Player on another user's 120 BPM grid. Returns the song's ID. */
export async function openWithCommunityGrid(page, videoId = createVideoId()) {
  const { author } = await publishGrid(videoId, "marisol");
  await seedSession(page, await createUser());
  await pasteVideoLink(page, videoId);
  await getButton(page, `Use the grid by @${author.handle}`).click();
  return waitForPlayer(page);
}

export async function chooseFromPlayerMenu(page, name) {
  await getButton(page, "More").click();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

/** Calls `callback` with the mock of the site's player, inside the player page. */
export async function evaluatePlayer(page, callback) {
  const frame = page.getByTitle("Embedded player").last();
  await expect
    .poll(() =>
      frame.evaluate((element) => "mockPlayer" in element.contentWindow),
    )
    .toBe(true);
  const player = await frame.evaluateHandle(
    (element) => element.contentWindow.mockPlayer,
  );
  return player.evaluate(callback);
}

export async function playVideo(page) {
  await getButton(page, "Play").click();
  const startMs = await evaluatePlayer(page, (player) => player.reportedMs);
  await expect
    .poll(() => evaluatePlayer(page, (player) => player.reportedMs))
    .toBeGreaterThan(startMs + 1000);
}

async function dispatchTaps(pad, gapsMs) {
  const player = document.querySelector("iframe").contentWindow.mockPlayer;
  const getRealNowMs = Date.now;
  let nowMs = getRealNowMs();
  Date.now = () => nowMs;

  const waitForStatus = () =>
    new Promise((resolve) => {
      window.addEventListener("message", function handleMessage({ data }) {
        const expectedMs = player.getExactPositionMs();
        if (!(Math.abs(JSON.parse(data).positionMs - expectedMs) <= 1)) return;
        window.removeEventListener("message", handleMessage);
        resolve(expectedMs);
      });
    });

  const tapTimesMs = [];
  for (const gapMs of gapsMs) {
    nowMs += gapMs;
    tapTimesMs.push(await waitForStatus());
    pad.dispatchEvent(new MouseEvent("mousedown", { bubbles: true }));
    pad.dispatchEvent(new MouseEvent("mouseup", { bubbles: true }));
  }
  const offsetMs = nowMs - getRealNowMs();
  Date.now = () => getRealNowMs() + offsetMs;
  return tapTimesMs;
}

/**
 * Taps the pad of a playing video at `bpm`, and returns the taps' song times. It steps the clock
 * that the app and the mock share, so the result does not depend on how fast the test runs.
 */
export function tapAlong(page, { bpm, tapCount, missedIndices = [] }) {
  const gapsMs = Array.from({ length: tapCount }, (_, index) =>
    Math.round(((missedIndices.includes(index) ? 2 : 1) * 60_000) / bpm),
  );
  return getButton(page, "Tap pad").evaluate(dispatchTaps, gapsMs, {
    timeout: 120_000,
  });
}
