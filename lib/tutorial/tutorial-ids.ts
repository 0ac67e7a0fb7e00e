export const TUTORIAL_IDS = [
  "welcome",
  "signIn",
  "library",
  "addSong",
  "addVideo",
  "importNote",
  "player",
  "fullscreen",
  "tapTempo",
  "tempo",
  "practice",
  "noteSlots",
  "formation",
  "dancers",
  "crewStart",
  "crew",
  "thread",
  "paywall",
  "settings",
  "account",
] as const;

export type TutorialId = (typeof TUTORIAL_IDS)[number];
