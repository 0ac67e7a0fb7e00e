import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

export const TEMPO_TUTORIAL: Tutorial = {
  id: "tempo",
  nameKey: "notes.tempo.title",
  steps: [
    {
      target: "tempoBpm",
      icon: icons.tap,
      titleKey: "notes.tutorial.bpm.title",
      bodyKey: "notes.tutorial.bpm.body",
    },
    {
      target: "tempoHistory",
      icon: icons.undo,
      titleKey: "notes.tutorial.undo.title",
      bodyKey: "notes.tutorial.undo.body",
    },
  ],
};

export const NOTE_SLOTS_TUTORIAL: Tutorial = {
  id: "noteSlots",
  nameKey: "notes.slots.title",
  steps: [
    {
      target: "saveSlot",
      icon: icons.saveNote,
      titleKey: "notes.tutorial.save.title",
      bodyKey: "notes.tutorial.save.body",
    },
    {
      target: "importNoteFile",
      icon: icons.share,
      titleKey: "notes.tutorial.share.title",
      bodyKey: "notes.tutorial.share.body",
    },
  ],
};

export const IMPORT_NOTE_TUTORIAL: Tutorial = {
  id: "importNote",
  nameKey: "notes.import.title",
  steps: [
    {
      target: "importSong.0",
      icon: icons.music,
      titleKey: "notes.tutorial.attach.title",
      bodyKey: "notes.tutorial.attach.body",
    },
    {
      target: "importSave",
      icon: icons.copy,
      titleKey: "notes.tutorial.copy.title",
      bodyKey: "notes.tutorial.copy.body",
    },
  ],
};
