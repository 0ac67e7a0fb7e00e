import { callApi, seedSession } from "./support/account";
import {
  createCrew,
  createPost,
  disconnectServer,
  getComposer,
  getPost,
  OFFLINE_BANNER,
  openCrewTab,
  openPostMenu,
  openSection,
  readSavedCache,
  writePost,
} from "./support/crew";
import {
  dragShape,
  expectShape,
  openEditor,
  startFormation,
} from "./support/formation";
import { addSampleSongs, openSong, waitForPlayer } from "./support/library";
import {
  closeSheet,
  getRow,
  getSheet,
  openNoteSlots,
  readSongRecord,
  saveSlot,
} from "./support/notes";
import { getButton } from "./support/player";
import { expect, test } from "./support/test";

const SONG_TITLE = "Luna de Papel";

async function createPosts(crew, user, body, postCount) {
  for (let index = 0; index < postCount; index++) {
    await createPost(crew, user, body);
  }
}

test("a second phone sees a post arrive live, and go when its author deletes it", async ({
  page,
  createDevice,
}) => {
  const { crew, users } = await createCrew(2);
  await createPosts(crew, users[0], "Earlier post", 12);
  const readerPage = await createDevice();
  await openCrewTab(readerPage, users[0]);
  await openCrewTab(page, users[1]);
  await expect(getPost(readerPage, "Earlier post").first()).toBeVisible();

  await writePost(page, "Who is in for <b>Saturday</b>?");
  await expect(
    getPost(readerPage, "Who is in for <b>Saturday</b>?"),
  ).toBeInViewport({ ratio: 1 });
  await expect(getPost(page, "Saturday")).toHaveCount(1);
  await expect(getComposer(page)).toHaveValue("");

  await openPostMenu(page, "Saturday");
  await getRow(page, "Delete post").click();
  await getButton(getSheet(page, "Delete this post?"), "Delete post").click();
  await expect(getPost(readerPage, "Saturday")).toBeHidden();
});

test("after a restart offline the saved posts show, writes are refused, and reconnecting refetches", async ({
  page,
}) => {
  const { crew, users } = await createCrew(2);
  await createPost(crew, users[0], "Saved post");
  await openCrewTab(page, users[1]);
  await getComposer(page).fill("Unsent draft");
  await expect.poll(() => readSavedCache(page)).toContain("Saved post");

  const reconnectServer = await disconnectServer(page);
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getPost(page, "Saved post")).toBeVisible();
  await expect(page.getByText("Posting is paused while offline")).toBeVisible();
  await openPostMenu(page, "Saved post");
  await expect(getRow(page, "Report post")).toBeDisabled();
  await closeSheet(page.getByRole("dialog"));

  await createPost(crew, users[0], "Missed post");
  reconnectServer();
  await expect(getPost(page, "Missed post")).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect(getComposer(page)).toHaveValue("Unsent draft");
});

test("a send whose answer is lost keeps the draft, and its retry does not post twice", async ({
  page,
}) => {
  const { crew, users } = await createCrew(1);
  await openCrewTab(page, users[0]);
  let isAnswerLost = true;
  await page.route("**/posts", async (route) => {
    if (!isAnswerLost) return route.fallback();
    await route.fetch();
    await route.abort();
  });

  await writePost(page, "Only once");
  await expect(page.getByText("Couldn’t reach Conteo.")).toBeVisible();
  await expect(getComposer(page)).toHaveValue("Only once");
  isAnswerLost = false;
  await getButton(page, "Send").click();

  await expect(getComposer(page)).toHaveValue("");
  const { items } = await callApi("GET", `/crews/${crew.id}/posts`, {
    token: users[0].token,
  });
  expect(items.map(({ body }) => body)).toEqual(["Only once"]);
});

test("scrolling loads the older pages", async ({ page }) => {
  const { crew, users } = await createCrew(1);
  await createPost(crew, users[0], "Oldest post");
  await createPosts(crew, users[0], "Newer post", 60);
  await openCrewTab(page, users[0]);
  await page.getByRole("article").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getPost(page, "Oldest post").count()).toBe(1);
  }).toPass();
});

test("a note posted in a song's thread from the Player imports on another phone", async ({
  page,
  createDevice,
}) => {
  const { users } = await createCrew(2);
  await seedSession(page, users[0]);
  await addSampleSongs(page);
  const senderSongId = await openSong(page, SONG_TITLE);
  const shape = [[0.125, 0.9]];
  await startFormation(page);
  await dragShape(page, shape);
  await getButton(page, "Back").click();
  const slotsSheet = await openNoteSlots(page);
  await saveSlot(page, 2, "Giro doble ñ");
  await closeSheet(slotsSheet);
  await getButton(page, "More").click();
  await getRow(page, "Song thread").click();
  await getButton(page, "Attach a note").click();
  await getRow(page, "Giro doble ñ").click();
  await writePost(page, "Try these counts");
  await expect(getPost(page, "Try these counts")).toContainText("Giro doble ñ");
  await getRow(page, `${SONG_TITLE}, Practise this song`).click();
  expect(await waitForPlayer(page)).toBe(senderSongId);

  const readerPage = await createDevice();
  await seedSession(readerPage, users[1]);
  await addSampleSongs(readerPage);
  await openSection(readerPage, "Crew");
  await openSection(readerPage, "Threads");
  await getRow(readerPage, `${SONG_TITLE}, 1 post`).click();
  await getButton(readerPage, "Import Giro doble ñ").click();
  await getButton(readerPage, "Save to slot 1").click();
  await getButton(readerPage, "Load and practise").click();
  const songId = await waitForPlayer(readerPage);
  expect(await readSongRecord(readerPage, songId, "note-slots")).toMatchObject([
    { slotNumber: 1, name: "Giro doble ñ" },
  ]);
  await openEditor(readerPage);
  await expectShape(readerPage, shape);
});
