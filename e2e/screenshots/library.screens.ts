import { createMediaFile, createSongFile } from "../support/audio-fixtures";
import {
  addSampleSongs,
  importSong,
  openAddSheet,
  openSong,
  openSongMenu,
  pickSongFile,
} from "../support/library";
import { getButton, jumpToBar, waitForMedia } from "../support/player";
import { createSongRecords } from "../support/song-records";
import { seedRecords, test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

test("empty library", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading", { name: "Add your first song" }).waitFor();
  await captureScreen(page, "library-empty");
  await captureTutorial(page, "library-empty");
  await openAddSheet(page);
  await captureScreen(page, "library-add");
});

test("filled library", async ({ page }) => {
  await addSampleSongs(page);
  await importSong(page, createSongFile("Dímelo Bajito.mp3"));
  await page.goto("/");
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await jumpToBar(page, 10);
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: "Keep practising" }).waitFor();
  await captureScreen(page, "library-filled");
  await captureTutorial(page, "library-filled");
  await openSongMenu(page, "Dímelo Bajito");
  await captureScreen(page, "library-menu");
  await getButton(page, "Rename").click();
  await captureScreen(page, "library-rename");
  await getButton(page, "Close").click();
  await openSongMenu(page, "Dímelo Bajito");
  await page.getByRole("button", { name: "Delete" }).click();
  await captureScreen(page, "library-delete");
});

test("long library with locked songs", async ({ page }) => {
  await seedRecords(page, {
    ...createSongRecords([
      "Dímelo Bajito",
      "Sensual turn combo",
      "Timbal de Medianoche (en vivo desde el Malecón, versión extendida para la rueda)",
      ...[
        "Sin Prisa",
        "Corazón de Cuerda",
        "La Última Vuelta",
        "Son del Barrio",
        "Mambo Azul",
      ],
    ]),
    "song:song-0:grid": "not a grid",
  });
  await page.goto("/");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "library-locked");
  await page.getByRole("textbox", { name: "Search songs" }).fill("merengue");
  await captureScreen(page, "library-no-results");
});

test("analysis", async ({ page }) => {
  await page.goto("/");
  await pickSongFile(
    page,
    createSongFile("Dímelo Bajito.mp3", { durationSeconds: 600 }),
  );
  await page.getByText(/^[3-9]\d%$/).waitFor();
  await captureScreen(page, "library-analysis");
});

test("unreadable file", async ({ page }) => {
  await page.goto("/");
  await pickSongFile(
    page,
    createMediaFile("class-recording.wma", ["-f", "lavfi", "-i", "sine=d=30"]),
  );
  await page
    .getByRole("heading", { name: "Couldn't read this file" })
    .waitFor();
  await captureScreen(page, "library-unreadable");
  await captureTutorial(page, "library-unreadable");
});
