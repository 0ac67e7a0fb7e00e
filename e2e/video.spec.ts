import { createGrid } from "@/test-support/create-grid";

import { createUser, seedSession } from "./support/account";
import { waitForPlayer } from "./support/library";
import {
  closeSheet,
  createSampleNoteFile,
  getRow,
  pickNoteFile,
  readSongRecord,
} from "./support/notes";
import {
  createPlayableSongRecords,
  expectUsage,
  getBuyButton,
  getPaywall,
} from "./support/plan";
import { getButton, jumpToBar } from "./support/player";
import { expect, seedRecords, test } from "./support/test";
import {
  chooseFromPlayerMenu,
  createVideoId,
  evaluatePlayer,
  getLinkField,
  openAddVideo,
  openWithCommunityGrid,
  pasteVideoLink,
  playVideo,
  tapAlong,
} from "./support/video";
import { IFRAME_API_URL } from "./support/video-site";

function readSongIndex(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem("conteo\\song-index"))?.value ?? [],
  );
}

test("acceptance 6: with 10 analyses used, tap tempo on a video link still works", async ({
  page,
}) => {
  await seedRecords(page, { "device-analyses-used": 10 });
  await pasteVideoLink(page, createVideoId());
  await expect(page.getByText("Sign in to see other")).toBeVisible();
  await getButton(page, "Tap the tempo myself").click();
  const songId = await waitForPlayer(page);
  await playVideo(page);
  const [firstTapMs] = await tapAlong(page, { bpm: 126, tapCount: 8 });
  await getButton(page, "Use 126 BPM").click();

  await expect(page.getByTestId("count-card")).toBeVisible();
  const grid = await readSongRecord(page, songId, "grid");
  expect(Math.abs(grid.firstBeatMs - firstTapMs)).toBeLessThan(50);
  expect(grid.phraseStarts[1] - grid.phraseStarts[0]).toBe(32);
  await getButton(page, "Back").click();
  await expectUsage(page, "Songs", "1 of 3");
  await expectUsage(page, "Analyses", "10 of 10");
});

test("re-taps one stretch as one undoable edit", async ({ page }) => {
  const songId = await openWithCommunityGrid(page);
  const savedGrid = await readSongRecord(page, songId, "grid");
  await chooseFromPlayerMenu(page, "Tap along");
  await playVideo(page);
  await tapAlong(page, { bpm: 132, tapCount: 10, missedIndices: [6] });
  expect(await readSongRecord(page, songId, "grid")).toEqual(savedGrid);
  await getButton(page, "Save grid").click();

  const grid = await readSongRecord(page, songId, "grid");
  expect(grid.beatTimesMs).not.toEqual(savedGrid.beatTimesMs);
  expect(grid.beatTimesMs.slice(-8)).toEqual(savedGrid.beatTimesMs.slice(-8));
  await getButton(page, "More").click();
  await getButton(page.getByRole("dialog"), "Undo").click();
  await expect
    .poll(() => readSongRecord(page, songId, "grid"))
    .toEqual(savedGrid);
});

test("asks before it discards taps, and can redo a first grid that was undone", async ({
  page,
}) => {
  await pasteVideoLink(page, createVideoId());
  await getButton(page, "Tap the tempo myself").click();
  await playVideo(page);
  await tapAlong(page, { bpm: 190, tapCount: 4 });
  await getButton(page, "Back").click();
  await expect(page.getByText("Your taps have not been saved")).toBeVisible();
  await getButton(page, "Cancel").click();
  await getButton(page, "Use 190 BPM").click();
  await expect(page.getByText("Salsa", { exact: true })).toBeVisible();

  await getButton(page, "More").click();
  await getButton(page.getByRole("dialog"), "Undo").click();
  await closeSheet(page.getByRole("dialog"));
  await expect(getButton(page, "Tap pad")).toBeVisible();
  await getButton(page, "Redo").click();
  await expect(page.getByTestId("count-card")).toBeVisible();
});

test("freezes the count while the video buffers", async ({ page }) => {
  await openWithCommunityGrid(page);
  await playVideo(page);
  await evaluatePlayer(page, (player) => {
    player.setAnchor(60_700);
    player.setStalled(true);
  });
  const count = page.getByTestId("big-count");
  await expect(page.getByTestId("count-card")).toContainText("Bar 16");
  await expect(count).toHaveText("2");
  // A running clock would be two beats further after this.
  await page.evaluate(async () => {
    const getRealNowMs = Date.now;
    Date.now = () => getRealNowMs() + 1000;
    await new Promise((resolve) => setTimeout(resolve, 600));
  });
  await expect(count).toHaveText("2");
  await evaluatePlayer(page, (player) => player.setStalled(false));
  await expect(count).not.toHaveText("2");
});

test("shows the speed that the player took", async ({ page }) => {
  await openWithCommunityGrid(page);
  await playVideo(page);
  await getButton(page, "Decrease speed").click();
  await expect(page.getByText("0.75×")).toBeVisible();
  expect(await evaluatePlayer(page, (player) => player.rate)).toBe(0.75);
});

test("jumps by bar without starting the video, and loops back to A", async ({
  page,
}) => {
  await openWithCommunityGrid(page);
  await jumpToBar(page, 3);
  await getButton(page, "Set loop start A").click();
  await jumpToBar(page, 4);
  await getButton(page, "Set loop end B").click();
  expect(await evaluatePlayer(page, (player) => player.state)).toBe(-1);

  await getButton(page, "Play").click();
  await expect
    .poll(() =>
      evaluatePlayer(page, (player) => player.seekTargetsMs.slice(0, 2)),
    )
    .toEqual([8000, 8000]);
});

test("keeps a sheet below the video", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWithCommunityGrid(page);
  await chooseFromPlayerMenu(page, "Share grid");
  await getButton(page.getByRole("dialog"), "Close").click({ trial: true });
  const slot = page.getByTestId("video-slot");
  const box = await slot.boundingBox();
  expect(box.height).toBeGreaterThanOrEqual(200);
  const topTagName = await page.evaluate(
    ({ x, y, width, height }) =>
      document.elementFromPoint(x + width / 2, y + height - 1).tagName,
    box,
  );
  expect(topTagName).toBe("IFRAME");
});

test("names why a link or a video is refused, and adds no song", async ({
  page,
}) => {
  await seedSession(page, await createUser());
  await openAddVideo(page);
  const expectedMessages = [
    ["https://vimeo.com/123", "from another site"],
    ["youtube.com/@salsaschool", "a link to a channel"],
    ["youtube.com/playlist?list=PL1", "a link to a playlist"],
    [createVideoId("error100"), "removed or is private"],
    [createVideoId("error101"), "only plays on YouTube"],
    [createVideoId("error2"), "removed or is private"],
    [createVideoId("error150"), "only plays on YouTube"],
    [createVideoId("error5"), "Couldn’t play this video"],
    [createVideoId("probe150"), "only plays on YouTube"],
    [createVideoId("error153"), "Couldn’t play this video"],
    [createVideoId("long"), "This video is too long"],
  ];
  for (const [link, message] of expectedMessages) {
    await getLinkField(page).fill(link);
    await expect(page.getByText(message)).toBeVisible();
  }
  expect(await readSongIndex(page)).toEqual([]);
});

test("frees the song of a new video that is refused only on playback", async ({
  page,
}) => {
  await pasteVideoLink(page, createVideoId("late150"));
  await getButton(page, "Tap the tempo myself").click();
  await getButton(page, "Play").click();
  await expect(page.getByText("only plays on YouTube")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText("Add your first song")).toBeVisible();
});

test("learns the duration of a video that has none before playback", async ({
  page,
}) => {
  await pasteVideoLink(page, createVideoId("probe"));
  await getButton(page, "Tap the tempo myself").click();
  const songId = await waitForPlayer(page);
  await playVideo(page);
  expect(await evaluatePlayer(page, (player) => player.isMuted)).toBe(false);
  expect(await readSongRecord(page, songId, "summary")).toMatchObject({
    title: "Sensual turn combo",
    durationMs: 212_000,
  });
});

test("needs a connection, and recovers with one", async ({ page, context }) => {
  const message = page.getByText("Video needs a connection");
  await openAddVideo(page);
  await getLinkField(page).waitFor();
  await context.setOffline(true);
  await expect(message).toBeVisible();
  await context.setOffline(false);
  await expect(message).toBeHidden();

  await page.route(IFRAME_API_URL, (route) => route.abort(), { times: 1 });
  await getLinkField(page).fill(createVideoId());
  await expect(message).toBeVisible();
  await getButton(page, "Try again").click();
  await expect(getButton(page, "Tap the tempo myself")).toBeEnabled();
});

test("opens the Paywall for a fourth song, and resumes after a purchase", async ({
  page,
}) => {
  await seedRecords(page, createPlayableSongRecords(["One", "Two", "Three"]));
  await pasteVideoLink(page, createVideoId());
  await getButton(page, "Tap the tempo myself").click();
  await expect(getPaywall(page)).toBeVisible();
  expect(await readSongIndex(page)).toHaveLength(3);
  await getBuyButton(page).click();
  await expect(getButton(page, "Tap pad")).toBeVisible();
  expect(await readSongIndex(page)).toHaveLength(4);
});

test("opens the existing song when its link is pasted again", async ({
  page,
}) => {
  const videoId = createVideoId();
  const songId = await openWithCommunityGrid(page, videoId);
  await pasteVideoLink(page, videoId);
  await expect(page.getByText("already in your Library")).toBeVisible();
  await getButton(page, "Open with my grid").click();
  expect(await waitForPlayer(page)).toBe(songId);
  expect(await readSongIndex(page)).toHaveLength(1);
});

test("adds the video of a received note", async ({ page }) => {
  const fingerprint = createVideoId();
  await page.goto("/");
  await pickNoteFile(
    page,
    createSampleNoteFile({ fingerprint, grid: createGrid(), memos: [] }),
  );
  await getRow(page, "Add the video").click();
  await getButton(page, "Add to Library").click();
  await expect(getButton(page, "Save to slot 1")).toBeEnabled();
  expect(await readSongIndex(page)).toHaveLength(1);
});
