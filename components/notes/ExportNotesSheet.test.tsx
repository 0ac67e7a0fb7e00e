import { screen, userEvent } from "@testing-library/react-native";
import { createStore } from "jotai";

import { addSongAtom } from "@/lib/library/song-layout";
import { editMemoAtom } from "@/lib/notes/grid-editing";
import { saveSlotAtom } from "@/lib/notes/loaded-slot";
import { parseNote } from "@/lib/notes/note-file";
import { toastAtom } from "@/lib/ui/toast";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";
import { renderInApp } from "@/test-support/render-app";

import { ExportNotesSheet } from "./ExportNotesSheet";

async function pressExport(name, shareTextFile = jest.fn()) {
  const song = createSong();
  const store = createStore();
  store.set(addSongAtom, song, {
    grid: createGrid(),
    memos: [],
    formation: null,
  });
  store.set(saveSlotAtom, song.id, 2, "Routine");
  store.set(editMemoAtom, song.id, 4, "In no slot");
  renderInApp(<ExportNotesSheet songId={song.id} onClose={jest.fn()} />, {
    store,
    services: { shareSheet: { shareTextFile } },
  });
  await userEvent.press(screen.getByRole("button", { name }));
  return { store, file: shareTextFile.mock.lastCall[0] };
}

test("exports a slot as it was saved", async () => {
  const { file } = await pressExport(/^Routine/);
  expect(parseNote(file.text)).toMatchObject({
    slotName: "Routine",
    memos: [],
  });
});

test("exports work that is in no slot", async () => {
  const { file } = await pressExport("Export the current layout");
  expect(parseNote(file.text).memos).toEqual([
    { beatIndex: 4, text: "In no slot" },
  ]);
});

test("shows a failure to share", async () => {
  const { store } = await pressExport(
    /^Routine/,
    jest.fn().mockRejectedValue(new Error("disk full")),
  );
  expect(store.get(toastAtom).message).toMatch(/couldn’t be exported/);
});
