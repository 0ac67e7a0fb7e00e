import Constants from "expo-constants";

declare global {
  /** Set by end-to-end tests, whose server has a port of its own. */
  var conteoApiUrl: string | undefined;
}

/** The dev server runs on the computer that serves the bundle, so a phone finds it there. */
export function getDevApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? location.host;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return (
    globalThis.conteoApiUrl ??
    `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`
  );
}
