export type LinkProblem =
  "otherSite" | "channel" | "playlist" | "incomplete" | "noVideo" | "notALink";

export type ParsedLink = { videoId: string } | { problem: LinkProblem };

const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
/** A host, with or without a scheme, and the ASCII characters that can follow it in a URL. */
const URL_PATTERN =
  /(?:https?:\/\/)?((?:[a-z0-9-]{1,63}\.){1,8}[a-z]{2,24})(?::\d+)?([/?#][\w\-.~:/?#@!$&*+,;=%]*)?/gi;
const SITE_HOST_PATTERN = /(^|\.)(youtube(-nocookie)?\.com|youtu\.be)$/;
const SHORT_HOST_PATTERN = /(^|\.)youtu\.be$/;
const SHORT_PATH_PATTERN = /^\/([\w-]+)/;
const VIDEO_PATH_PATTERN = /^\/(?:shorts|embed|live|watch|v|e)\/([\w-]+)/i;
const VIDEO_PARAMETER_PATTERN = /[?&#!;]v=([\w-]*)/;
const CHANNEL_PATH_PATTERN = /^\/(@|(channel|c|user)\/)/i;
const PLAYLIST_PATTERN = /[?&]list=|^\/(playlist|embed\/videoseries)/i;
/** Embed paths that happen to have 11 characters. */
const RESERVED_PATH_SEGMENTS = ["videoseries", "live_stream"];
/** Messengers insert these when they wrap a line or set its direction. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** The escapes of "/", ":", "=", "?" and "&", in a link that a redirect carries as a parameter. */
const ESCAPED_DELIMITER_PATTERN = /%(2f|3a|3d|3f|26)/gi;
const MAX_TEXT_LENGTH = 10_000;

export function isVideoId(text: string): boolean {
  return VIDEO_ID_PATTERN.test(text);
}

function normalizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(ESCAPED_DELIMITER_PATTERN, decodeURIComponent)
    .trim();
}

/** `path` includes the query and the fragment. */
function parseSiteUrl(host: string, path: string): ParsedLink {
  const pathPattern = SHORT_HOST_PATTERN.test(host)
    ? SHORT_PATH_PATTERN
    : VIDEO_PATH_PATTERN;
  const candidate = (pathPattern.exec(path) ??
    VIDEO_PARAMETER_PATTERN.exec(path))?.[1];
  if (candidate !== undefined && !RESERVED_PATH_SEGMENTS.includes(candidate)) {
    return isVideoId(candidate)
      ? { videoId: candidate }
      : { problem: "incomplete" };
  }
  if (PLAYLIST_PATTERN.test(path)) return { problem: "playlist" };
  return { problem: CHANNEL_PATH_PATTERN.test(path) ? "channel" : "noVideo" };
}

/** Finds the first video in pasted text, or names the reason why it has none. */
export function parseVideoLink(text: string): ParsedLink {
  const normalizedText = normalizeText(text);
  if (isVideoId(normalizedText)) return { videoId: normalizedText };
  // Each scheme starts a new URL, so that a redirect's target is parsed too.
  const urls = [
    ...normalizedText.replace(/https?:\/\//gi, " $&").matchAll(URL_PATTERN),
  ];
  const siteLinks = urls
    .map(([, host, path = ""]) => ({ host: host.toLowerCase(), path }))
    .filter(({ host }) => SITE_HOST_PATTERN.test(host))
    .map(({ host, path }) => parseSiteUrl(host, path));
  return (
    siteLinks.find((link) => "videoId" in link) ??
    siteLinks[0] ?? { problem: urls.length > 0 ? "otherSite" : "notALink" }
  );
}

export function parseVideoId(text: string): string | null {
  const link = parseVideoLink(text);
  return "videoId" in link ? link.videoId : null;
}
