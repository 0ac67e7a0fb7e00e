import { parseVideoId, parseVideoLink } from "./video-id";

const ID = "k7Qe2mX-9_w";

test.each([
  ID,
  `  ${ID}\n`,
  `https://www.youtube.com/watch?v=${ID}`,
  `http://youtube.com/watch?feature=share&v=${ID}&t=42s`,
  `https://www.youtube.com/watch?v=${ID}&list=PLabc&index=3`,
  `https://www.youtube.com/watch?app=desktop&amp;v=${ID}`,
  `https://m.youtube.com/watch?v=${ID}#t=1m`,
  `https://music.youtube.com/watch?v=${ID}&si=abc`,
  `https://youtu.be/${ID}?si=Xy_z&t=10`,
  `youtu.be/${ID}`,
  `www.youtube.com/watch/${ID}`,
  `Https://WWW.YouTube.com/watch?v=${ID}`,
  `https://youtube.com/shorts/${ID}?feature=share`,
  `https://www.youtube.com/live/${ID}/`,
  `https://www.youtube.com/v/${ID}`,
  `https://www.youtube-nocookie.com/embed/${ID}?start=5`,
  `<iframe src="//www.youtube.com/embed/${ID}"></iframe>`,
  `Mira esto: https://youtu.be/${ID}. ¡Genial!`,
  `(youtu.be/${ID}), from class`,
  `見てhttps://youtu.be/${ID}です`,
  `ｙｏｕｔｕ．ｂｅ／${ID}`,
  `\u200ehttps://youtu.be/k7Qe2\u200bmX-9_w`,
  `see example.com and youtube.com/@school, then youtu.be/${ID}`,
  `https://www.google.com/url?q=https%3A%2F%2Fwww.youtube.com%2Fwatch%3Fv%3D${ID}&sa=D`,
  `https://www.youtube.com/attribution_link?u=%2Fwatch%3Fv%3D${ID}%26feature%3Dshare`,
])("finds the video in %j", (text) => {
  expect(parseVideoId(text)).toBe(ID);
});

test.each([
  ["https://vimeo.com/12345678901", "otherSite"],
  [`https://notyoutube.com/watch?v=${ID}`, "otherSite"],
  [`https://youtube.com.example.com/watch?v=${ID}`, "otherSite"],
  [`https://example.com/youtu.be/${ID}`, "otherSite"],
  ["https://www.youtube.com/@bachatero11", "channel"],
  ["youtube.com/channel/UCabcdefghijklmnopqrstuv", "channel"],
  ["https://www.youtube.com/user/salsaschool/videos", "channel"],
  ["https://www.youtube.com/playlist?list=PLabcdefghi", "playlist"],
  ["https://www.youtube.com/embed/videoseries?list=PLabc", "playlist"],
  ["https://youtu.be/k7Qe2mX", "incomplete"],
  [`https://www.youtube.com/watch?v=${ID}x`, "incomplete"],
  ["https://www.youtube.com/results?search_query=bachata", "noVideo"],
  ["https://www.youtube.com/embed/live_stream?channel=UC1", "noVideo"],
  ["bachata sensual", "notALink"],
  ["100% salsa", "notALink"],
  ["", "notALink"],
])("refuses %j as %s", (text, problem) => {
  expect(parseVideoLink(text)).toEqual({ problem });
  expect(parseVideoId(text)).toBeNull();
});
