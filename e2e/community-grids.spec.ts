import {
  callApi,
  createIdentity,
  createUser,
  seedSession,
  signIn,
} from "./support/account";
import { waitForPlayer } from "./support/library";
import { getRow, getSheet, readSongRecord, writeMemo } from "./support/notes";
import { createPlayableSongRecords, getPaywall } from "./support/plan";
import { getButton } from "./support/player";
import { expect, seedRecords, test } from "./support/test";
import {
  chooseFromPlayerMenu,
  createVideoId,
  openWithCommunityGrid,
  pasteVideoLink,
  playVideo,
  publishGrid,
  tapAlong,
} from "./support/video";

const listGrids = (videoId, user) =>
  callApi("GET", `/grids?videoId=${videoId}`, user);

test("acceptance 8: user A publishes a grid, and user B pastes the same link and uses it", async ({
  page: pageA,
  createDevice,
}) => {
  const videoId = createVideoId();
  const userA = await createUser(createIdentity("ana"));
  await seedSession(pageA, userA);
  await pasteVideoLink(pageA, videoId);
  const songIdA = await waitForPlayer(pageA);
  await playVideo(pageA);
  await tapAlong(pageA, { bpm: 126, tapCount: 10, missedIndices: [5] });
  await getButton(pageA, "Pause").click();
  await getButton(pageA, "Use 126 BPM").click();
  await pageA
    .getByRole("button", { name: /^Bar \d+, count 1/ })
    .first()
    .click();
  await pageA.getByRole("textbox", { name: "Memo" }).fill("Hammerlock");
  await getButton(pageA, "Save").click();
  await chooseFromPlayerMenu(pageA, "Share grid");
  await getButton(getSheet(pageA, "Share grid"), "Share grid").click();
  const shareRequest = pageA.waitForRequest(
    (request) =>
      request.method() === "POST" && request.url().endsWith("/grids"),
  );
  await getButton(pageA, "I agree").click();
  await expect(pageA.getByText("Grid shared")).toBeVisible();
  expect((await shareRequest).postData()).not.toContain("Hammerlock");

  const pageB = await createDevice();
  await seedSession(pageB, await createUser(createIdentity("ben")));
  await pasteVideoLink(pageB, videoId);
  const card = pageB.getByTestId("community-grid");
  await expect(card).toContainText(`@${userA.handle}`);
  await expect(card).toContainText("126 BPM · used 0 times");
  await getButton(card, `Use the grid by @${userA.handle}`).click();
  const songIdB = await waitForPlayer(pageB);
  await expect(pageB.getByText(`Grid by @${userA.handle}`)).toBeVisible();

  const [listedGrid] = await listGrids(videoId, userA);
  expect(listedGrid.useCount).toBe(1);
  expect(await readSongRecord(pageB, songIdB, "grid")).toEqual({
    ...(await readSongRecord(pageA, songIdA, "grid")),
    source: "community",
    communityGridId: listedGrid.id,
  });
});

test("lists grids after sign-in, most used first, and reports and blocks", async ({
  page,
}) => {
  const videoId = createVideoId();
  const user = await createUser();
  const diego = await publishGrid(videoId, "diego");
  const marisol = await publishGrid(videoId, "marisol");
  await callApi("POST", `/grids/${marisol.grid.id}/use`, diego.author);
  await pasteVideoLink(page, videoId);
  await getButton(page, "Sign in").click();
  await signIn(page, { email: user.email });
  const cards = page.getByTestId("community-grid");
  await expect(cards).toContainText(["Most used", diego.author.handle]);

  await cards
    .first()
    .getByRole("button", { name: /^Options/ })
    .click();
  await getRow(page, "Report grid").click();
  await page.getByRole("radio", { name: /^Spam/ }).click();
  await getButton(page, "Send report").click();
  await expect(page.getByText("Your report was sent")).toBeVisible();

  await cards
    .last()
    .getByRole("button", { name: /^Options/ })
    .click();
  await getRow(page, `Block @${diego.author.handle}`).click();
  await getButton(page, "Block").click();
  await expect(cards.filter({ hasText: diego.author.handle })).toBeHidden();
});

test("updates the author's grid, and withdraws it", async ({ page }) => {
  const videoId = createVideoId();
  const { author, grid } = await publishGrid(videoId, "ana");
  const account = await callApi("POST", "/account/rules", author);
  await seedSession(page, { ...author, ...account });
  await pasteVideoLink(page, videoId);
  await getButton(page, `Use the grid by @${author.handle}`).click();
  await chooseFromPlayerMenu(page, "Fix the grid");
  await page.getByRole("textbox", { name: /BPM/ }).fill("130");
  await getButton(page, "Done").click();

  await chooseFromPlayerMenu(page, "Share grid");
  await getButton(page, "Update my grid").click();
  await expect(page.getByText("Grid shared")).toBeVisible();
  expect(await listGrids(videoId, author)).toMatchObject([
    { id: grid.id, bpm: 130 },
  ]);

  await chooseFromPlayerMenu(page, "Share grid");
  await getButton(getSheet(page, "Share grid"), "Withdraw").click();
  await getButton(getSheet(page, "Withdraw your grid?"), "Withdraw").click();
  await expect(page.getByText("Grid withdrawn")).toBeVisible();
  expect(await listGrids(videoId, author)).toEqual([]);
});

test("switches a song to another community grid, and keeps its memos", async ({
  page,
}) => {
  const videoId = createVideoId();
  const songId = await openWithCommunityGrid(page, videoId);
  await writeMemo(page, 2, 1, "Hammerlock");
  const { author } = await publishGrid(videoId, "nuria", { bpm: 150 });
  await chooseFromPlayerMenu(page, "Community grids");
  await getButton(page, `Use the grid by @${author.handle}`).click();

  await expect(
    page.getByText(`Grid by @${author.handle}`, { exact: true }),
  ).toBeVisible();
  await expect(page.getByTitle("Embedded player")).toHaveCount(1);
  expect(await readSongRecord(page, songId, "memos")).toEqual([
    { beatIndex: 10, text: "Hammerlock" },
  ]);
});

test("returns to the Share grid sheet after sign-in", async ({ page }) => {
  await pasteVideoLink(page, createVideoId());
  await getButton(page, "Tap the tempo myself").click();
  await playVideo(page);
  await tapAlong(page, { bpm: 126, tapCount: 4 });
  await getButton(page, "Use 126 BPM").click();
  await chooseFromPlayerMenu(page, "Share grid");
  await getButton(page, "Sign in to share").click();
  await signIn(page, createIdentity());
  const sheet = getSheet(page, "Share grid");
  await expect(getButton(sheet, "Share grid")).toBeEnabled();
});

test("a community grid does not replace the grid of a locked song", async ({
  page,
}) => {
  const videoId = createVideoId();
  const { author } = await publishGrid(videoId, "marisol");
  const records = createPlayableSongRecords(["A", "B", "C", "Locked"]);
  Object.assign(records["song:song-3:summary"], {
    media: { type: "videoLink", videoId },
    fingerprint: videoId,
  });
  await seedRecords(page, records);
  await seedSession(page, await createUser());
  await pasteVideoLink(page, videoId);
  await getButton(page, `Use the grid by @${author.handle}`).click();
  await expect(getPaywall(page)).toBeVisible();
  expect(await readSongRecord(page, "song-3", "grid")).toEqual(
    records["song:song-3:grid"],
  );
});
