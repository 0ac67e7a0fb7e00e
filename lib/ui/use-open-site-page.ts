import { openBrowserAsync } from "expo-web-browser";

import { useServices } from "@/lib/services/services";

export type SitePage = "guide" | "terms" | "privacy" | "rules" | "contact";

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenSitePage(): (page: SitePage) => void {
  const { apiUrl } = useServices();
  return (page) => void openBrowserAsync(`${apiUrl}/${page}`);
}
