import { useEffect, useImperativeHandle, useRef, type ReactNode } from "react";

import type { WebPageViewProps } from "@/lib/services/web-page-view";

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, parent.origin) };
</script>`;

/** A `srcdoc` frame shares the app's origin, so scripts can be evaluated in it. */
export function BrowserWebPageView({
  html,
  onMessage,
  ref,
}: WebPageViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    runScript: (script) => frameRef.current?.contentWindow?.window.eval(script),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Embedded player"
      srcDoc={BRIDGE_SCRIPT + html}
      allow="autoplay; encrypted-media"
      style={{ width: "100%", height: "100%", border: 0 }}
    />
  );
}
