import type { Ref } from "react";

export type WebPageHandle = { runScript: (script: string) => void };

/** Shows a page that fills the parent and posts text with `ReactNativeWebView.postMessage`. */
export type WebPageViewProps = {
  html: string;
  onMessage: (text: string) => void;
  /** The page failed to load, or the system ended its process. */
  onFailure: () => void;
  ref: Ref<WebPageHandle>;
};
