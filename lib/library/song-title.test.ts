import { createTitleFromFileName, getFileExtension } from "./song-title";

test.each([
  ["Dímelo Bajito.mp3", "Dímelo Bajito"],
  ["Di\u0301melo Bajito.MP3", "Dímelo Bajito"],
  ["03 - Sin_Prisa  (Official Video) [320kbps].m4a", "Sin Prisa"],
  ["04 Sin Prisa (1).flac", "Sin Prisa"],
  ["Sin%20Prisa (Video Oficial).mp4", "Sin Prisa"],
  ["class-recording.wav", "Class recording"],
  ["Artist - Song (Salsa Remix).mp3", "Artist - Song (Salsa Remix)"],
  ["7 Días.mp3", "7 Días"],
  ["2027-01-11.m4a", "2027-01-11"],
  ["Mambo No. 5", "Mambo No. 5"],
  ["夜のサルサ.ogg", "夜のサルサ"],
  ["(Audio).mp3", "(Audio).mp3"],
])("titles the file %p as %p", (fileName, expectedTitle) => {
  expect(createTitleFromFileName(fileName)).toBe(expectedTitle);
});

test("truncates a long title without splitting a character", () => {
  expect(createTitleFromFileName(`${"💃".repeat(200)}.mp3`)).toBe(
    "💃".repeat(120),
  );
});

test.each([
  ["song.MP3", "mp3"],
  ["clip.3gp", "3gp"],
  ["Vol.2", null],
  ["song.a/../b", null],
])("reads the extension of %p as %p", (fileName, expectedExtension) => {
  expect(getFileExtension(fileName)).toBe(expectedExtension);
});
