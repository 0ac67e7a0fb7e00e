import { icons } from "@/lib/theme/icons";
import type { Tutorial, TutorialStep } from "@/lib/tutorial/tutorial";

export const ADD_BUTTON_TARGET = "library.add";
export const SONG_TARGET = "library.song";
export const FAILURE_ACTIONS_TARGET = "addSong.failureActions";
export const PROGRESS_TARGET = "addSong.progress";
export const STYLE_CONTROL_TARGET = "addSong.style";

export const LIBRARY_TUTORIAL: Tutorial = {
  id: "library",
  nameKey: "library.title",
  steps: [
    {
      target: ADD_BUTTON_TARGET,
      icon: icons.addFile,
      titleKey: "library.tutorial.addTitle",
      bodyKey: "library.tutorial.addBody",
    },
    {
      target: SONG_TARGET,
      icon: icons.palette,
      titleKey: "library.tutorial.songsTitle",
      bodyKey: "library.tutorial.songsBody",
    },
  ],
};

const IMPORT_STEP: TutorialStep = {
  icon: icons.countOne,
  titleKey: "library.tutorial.importTitle",
  bodyKey: "library.tutorial.importBody",
};

export const ADD_SONG_TUTORIAL: Tutorial = {
  id: "addSong",
  nameKey: "library.add.title",
  steps: [
    { ...IMPORT_STEP, target: PROGRESS_TARGET },
    {
      target: STYLE_CONTROL_TARGET,
      icon: icons.music,
      titleKey: "library.tutorial.styleTitle",
      bodyKey: "library.tutorial.styleBody",
    },
  ],
};

export const IMPORT_FAILURE_TUTORIAL: Tutorial = {
  ...ADD_SONG_TUTORIAL,
  steps: [{ ...IMPORT_STEP, target: FAILURE_ACTIONS_TARGET }],
};
