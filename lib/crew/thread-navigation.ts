import { router } from "expo-router";

/** Opens the song's thread in the selected crew. The screen asks for an account or a crew if needed. */
export function openThread(fingerprint: string): void {
  router.navigate(`/crew/thread/${fingerprint}`);
}
