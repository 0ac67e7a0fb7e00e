import Constants from "expo-constants";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes";

import type { WebPageViewProps } from "@/lib/services/web-page-view";
import { SITE_ORIGIN } from "@/lib/video/player-page";

/** The site identifies an app by this referrer, and fails with error 153 without it. Android has the same ID. */
const BASE_URL = `https://${Constants.expoConfig?.ios?.bundleIdentifier}/`;
/** The library opens a URL outside this list in another app, without asking `isLoadAllowed`. */
const ALL_ORIGINS = ["*"];

/** Only iOS asks about the player's inner frames; Android marks no request as one. */
function isLoadAllowed({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
  if (isTopFrame === false) return /^(https|about):/.test(url);
  return (
    url === BASE_URL ||
    url === "about:blank" ||
    url.startsWith(`${SITE_ORIGIN}/embed/`)
  );
}

/** The site's terms require the player's links to work. They open outside the app. */
function openExternally(url: string): void {
  if (url.startsWith("https://")) void Linking.openURL(url);
}

export function DeviceWebPageView({
  html,
  onMessage,
  onFailure,
  ref,
}: WebPageViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    runScript: (script) => webViewRef.current?.injectJavaScript(script),
  }));
  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isLoadAllowed}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={(event) => {
        // The library would otherwise draw its own untranslated error view.
        event.preventDefault();
        onFailure();
      }}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsPictureInPictureMediaPlayback={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      overScrollMode="never"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
