import { expect } from "./test";

const PLAYER_URL_PATTERN = /\/song\//;
/** Decoding and analysis share two slow cores with other tests in CI. */
const IMPORT_TIMEOUT_MS = 120_000;

/** Returns the song's row or resume card, whose label starts with its title. */
export function getSongButton(page, title) {
  const escapedTitle = title.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  return page.getByRole("button", { name: new RegExp(`^${escapedTitle}, `) });
}

/** Opens the app on an empty Library and adds the three samples. */
export async function addSampleSongs(page) {
  await page.goto("/");
  await page.getByRole("button", { name: "Try sample songs" }).click();
  await expect(page.getByRole("heading", { name: "Samples" })).toBeVisible();
}

/** Opens the Player from the Library, and returns the song's ID. */
export async function openSong(page, title) {
  await getSongButton(page, title).click();
  return waitForPlayer(page);
}

export async function openAddSheet(page) {
  await page.getByRole("button", { name: "Add a song", exact: true }).click();
}

export async function openSongMenu(page, title) {
  await page
    .getByRole("button", { name: `Options for ${title}`, exact: true })
    .click();
}

/** Clicks `button`, and answers the file picker that it opens. */
export async function chooseFile(page, button, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}

/** Picks a file through the Library's "+" button, without waiting for the import. */
export async function pickSongFile(page, file) {
  await openAddSheet(page);
  await chooseFile(
    page,
    page.getByRole("button", { name: /^Pick a file, / }),
    file,
  );
}

/** Imports a file from the Library, waits for the Player, and returns the song's ID. */
export async function importSong(page, file) {
  await pickSongFile(page, file);
  return waitForPlayer(page);
}

export async function waitForPlayer(page) {
  await expect(page).toHaveURL(PLAYER_URL_PATTERN, {
    timeout: IMPORT_TIMEOUT_MS,
  });
  return new URL(page.url()).pathname.split("/").at(-1);
}
