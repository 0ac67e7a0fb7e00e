import { router } from "expo-router";

export type AddVideoParams = {
  videoId: string;
  /** "note" adds the video and returns to the note's import; "grids" lists a song's community grids. */
  purpose: "note" | "grids";
};

/** Opens Add video for a known video, without its link field. */
export function openAddVideo(params: AddVideoParams): void {
  router.navigate({ pathname: "/add-video", params });
}
