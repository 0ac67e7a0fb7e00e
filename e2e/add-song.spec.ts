import { readFileSync } from "node:fs";

import { PALETTES } from "@/lib/theme/palettes";

import { createMediaFile, createSongFile } from "./support/audio-fixtures";
import {
  chooseFile,
  getSongButton,
  importSong,
  openSongMenu,
  pickSongFile,
  waitForPlayer,
} from "./support/library";
import { getButton, waitForMedia } from "./support/player";
import { expect, test } from "./support/test";

const ENCRYPTION_KEY = "0".repeat(32);
const ENCRYPTION_OPTIONS = `-encryption_scheme cenc-aes-ctr -encryption_key ${ENCRYPTION_KEY} -encryption_kid ${ENCRYPTION_KEY}`;

function synthesizeFile(fileName, options) {
  return createMediaFile(fileName, `-f lavfi -i ${options}`.split(" "));
}

function createUpload(name, content) {
  return { name, mimeType: "audio/mpeg", buffer: Buffer.from(content) };
}

/** Reads the browser FileStore's database, which the app has created by then. */
function listStoredFiles(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("conteo-files").onsuccess = ({ target }) => {
          const files = target.result.transaction("files").objectStore("files");
          files.getAllKeys().onsuccess = (event) =>
            resolve(event.target.result);
        };
      }),
  );
}

function listGridColors(page) {
  return page
    .getByTestId("beat-grid")
    .locator("div")
    .evaluateAll((elements) =>
      elements.map((element) => getComputedStyle(element).backgroundColor),
    );
}

function convertHexToRgb(hexColor) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), "hex")].join(", ")})`;
}

async function expectUntouchedLibrary(page) {
  await expect(
    page.getByRole("heading", { name: "Add your first song" }),
  ).toBeVisible();
  await expect(page.getByText("0 of 3 songs, 0 of 10 analyses")).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
}

/** Holds the browser's decoder, so that the import cannot finish before the test interrupts it. */
async function startHeldImport(page) {
  await page.addInitScript(() => {
    const { decodeAudioData } = BaseAudioContext.prototype;
    const release = new Promise((resolve) => (window.releaseDecoder = resolve));
    BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
      await release;
      return decodeAudioData.call(this, bytes);
    };
  });
  await page.goto("/");
  await pickSongFile(page, createSongFile("Sin Prisa.mp3"));
  await expect(page.getByText("Sin Prisa.mp3 · 0:30")).toBeVisible();
  expect(await listStoredFiles(page)).toHaveLength(2);
}

test.describe("on a fresh install", () => {
  test.use({ records: { "is-onboarded": false } });

  test("acceptance 1: a 4-minute MP3 gets a grid with its BPM and coloured phrases", async ({
    page,
  }) => {
    const filePath = createSongFile("03 - Dímelo_Bajito.mp3", {
      bpm: 128,
      durationSeconds: 240,
    });
    await page.goto("/");
    await getButton(page, "Skip for now").click();
    await expect(
      page.getByRole("heading", { name: "Add your first song" }),
    ).toBeVisible();
    await chooseFile(page, getButton(page, "Pick a file"), filePath);

    await waitForPlayer(page);
    await waitForMedia(page);

    await expect(
      page.getByRole("heading", { name: "Dímelo Bajito" }),
    ).toBeVisible();
    await expect(getButton(page, "Tempo, 128 BPM")).toBeVisible();
    const expectedColors = PALETTES.carnival
      .slice(0, 2)
      .map(({ light }) => convertHexToRgb(light.tint));
    await expect
      .poll(() => listGridColors(page))
      .toEqual(expect.arrayContaining(expectedColors));
  });
});

for (const extension of ["m4a", "aac", "wav", "flac", "ogg", "mp4"]) {
  test(`imports a .${extension} file`, async ({ page }) => {
    await page.goto("/");
    await importSong(page, createSongFile(`Sin Prisa.${extension}`));
    await page.goto("/");
    const kind = extension === "mp4" ? "Video" : "File";
    await expect(getSongButton(page, "Sin Prisa")).toContainText(
      `${kind} · Bachata · 128 BPM`,
    );
  });
}

test("the same file under another name opens the existing song", async ({
  page,
}) => {
  const filePath = createSongFile("Sin Prisa.mp3");
  await page.goto("/");
  const songId = await importSong(page, filePath);
  await page.goto("/");
  expect(
    await importSong(page, createUpload("Copy.mp3", readFileSync(filePath))),
  ).toBe(songId);
});

test("deleting a song removes its files", async ({ page }) => {
  await page.goto("/");
  await importSong(page, createSongFile("Sin Prisa.mp3"));
  await page.goto("/");
  await openSongMenu(page, "Sin Prisa");
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(
    page.getByRole("heading", { name: "Delete this song?" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test("each unusable file gets its reason, and costs nothing", async ({
  page,
}) => {
  const pickAnotherButton = page.getByRole("button", {
    name: "Pick another file",
  });
  await page.goto("/");
  await pickSongFile(page, createUpload("text.mp3", "not audio"));
  await expect(page.getByText("It is damaged")).toBeVisible();
  for (const [file, expectedReason] of [
    [createUpload("empty.mp3", ""), "The file is empty"],
    [
      createSongFile("short.mp3", { durationSeconds: 19 }),
      "shorter than 20 seconds",
    ],
    [synthesizeFile("silent.mp3", "anullsrc=d=30"), "The recording is silent"],
    [
      synthesizeFile("long.flac", "anullsrc=r=8000:cl=mono:d=3660"),
      "longer than 60 minutes",
    ],
    [
      synthesizeFile("protected.m4a", `sine=d=30 ${ENCRYPTION_OPTIONS}`),
      "copy-protected",
    ],
    [
      synthesizeFile("mute.mp4", "color=s=32x32:r=1:d=30"),
      "This video has no sound",
    ],
  ]) {
    await chooseFile(page, pickAnotherButton, file);
    await expect(page.getByText(expectedReason)).toBeVisible();
    await expect(
      page.getByRole("heading", { name: "Couldn't read this file" }),
    ).toBeVisible();
  }
  await page.getByRole("button", { name: "Back to Library" }).click();
  await expectUntouchedLibrary(page);
});

test("Cancel leaves no song and no file", async ({ page }) => {
  await startHeldImport(page);
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(page).toHaveURL("/");
  await expect(page.getByText("Finding the 1")).toHaveCount(0);
  await page.evaluate(() => window.releaseDecoder());
  await expectUntouchedLibrary(page);
});

test("a restart in mid-import leaves no song and no file", async ({ page }) => {
  await startHeldImport(page);
  await page.reload();
  await expectUntouchedLibrary(page);
});

test("a style chosen during the import is kept", async ({ page }) => {
  await startHeldImport(page);
  await page.getByRole("radio", { name: "Salsa" }).click();
  await page.evaluate(() => window.releaseDecoder());
  await waitForPlayer(page);
  await page.goto("/");
  await expect(getSongButton(page, "Sin Prisa")).toContainText("Salsa");
});
