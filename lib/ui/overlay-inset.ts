import { atom } from "jotai";

/**
 * The window y above which no sheet, scrim, toast or tutorial may draw. The Player sets it to
 * the video's lower edge, because nothing may cover the embedded player.
 */
export const overlayTopInsetAtom = atom(0);
