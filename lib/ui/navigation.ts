import { router } from "expo-router";

/** Goes to the Library when a link opened the screen and there is no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
