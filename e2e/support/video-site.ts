import path from "node:path";

const SITE_URL_PATTERN = /^https:\/\/[^/]*(youtube|ytimg|googlevideo)[^/]*\//;
export const IFRAME_API_URL = "https://www.youtube.com/iframe_api";

/** Answers the IFrame API's URL with the mock, and refuses every other request to the site. */
export async function mockVideoSite(context) {
  await context.route(SITE_URL_PATTERN, (route) =>
    route.request().url() === IFRAME_API_URL
      ? route.fulfill({ path: path.join(__dirname, "iframe-api-mock.js") })
      : route.abort(),
  );
}
