import { callApi, createUser, seedSession } from "../support/account";
import { getSheet } from "../support/notes";
import { getButton } from "../support/player";
import { test } from "../support/test";
import {
  chooseFromPlayerMenu,
  createVideoId,
  getLinkField,
  openAddVideo,
  pasteVideoLink,
  playVideo,
  publishGridAs,
  tapAlong,
} from "../support/video";
import { captureScreen, captureTutorial } from "./capture";

test("add video", async ({ page, context }) => {
  await openAddVideo(page);
  await captureScreen(page, "video-add-empty");
  await captureTutorial(page, "video-add");
  await getLinkField(page).fill("https://www.youtube.com/playlist?list=PL1");
  await captureScreen(page, "video-add-invalid");
  await getLinkField(page).fill(`youtu.be/${createVideoId("error150")}`);
  await page.getByText("Nothing was added").waitFor();
  await captureScreen(page, "video-add-refused");
  await context.setOffline(true);
  await page.getByText("Video needs a connection").waitFor();
  await captureScreen(page, "video-add-offline");
  await context.setOffline(false);
  await getLinkField(page).fill(`youtu.be/${createVideoId()}`);
  await getButton(page, "Sign in").waitFor();
  await captureScreen(page, "video-add-signed-out");

  await getButton(page, "Tap the tempo myself").click();
  await getButton(page, "Tap pad").waitFor();
  await captureScreen(page, "video-tap-start");
  await captureTutorial(page, "video-tap");
  await playVideo(page);
  await tapAlong(page, { bpm: 126, tapCount: 6 });
  await captureScreen(page, "video-tap-tempo");
});

test("community grids", async ({ page }) => {
  const videoId = createVideoId();
  const user = await createUser();
  // The guide shows this screen, so the handles have no random suffix.
  const publishAs = (handle, overrides) =>
    publishGridAs(
      { handle, email: `${handle}@example.com` },
      videoId,
      overrides,
    );
  const { grid } = await publishAs("footwork_lab", { bpm: 126 });
  await publishAs("on2_basics", { phraseStarts: [0, 16, 80, 200, 300] });
  await publishAs("rueda_club", { bpm: 125 });
  await callApi("POST", `/grids/${grid.id}/use`, user);
  await seedSession(page, user);
  await pasteVideoLink(page, videoId);
  await page.getByText("Most used").waitFor();
  await captureScreen(page, "video-grids");
  await page
    .getByRole("button", { name: /^Options for the grid/ })
    .first()
    .click();
  await captureScreen(page, "video-grids-menu");
  await getButton(page.getByRole("dialog"), "Close").click();

  await page
    .getByRole("button", { name: /^Use the grid/ })
    .first()
    .click();
  await playVideo(page);
  await captureScreen(page, "video-player");
  await getButton(page, "More").click();
  await captureScreen(page, "video-player-menu");
  await page.getByRole("button", { name: /^Tap along/ }).click();
  await tapAlong(page, { bpm: 124, tapCount: 18 });
  await captureScreen(page, "video-tap-along");
  await getButton(page, "Save grid").click();
  await chooseFromPlayerMenu(page, "Share grid");
  await page.getByText("Grid saved").waitFor({ state: "hidden" });
  await captureScreen(page, "video-share");
  await getButton(getSheet(page, "Share grid"), "Share grid").click();
  await getButton(page, "I agree").click();
  await page.getByText("Grid shared").waitFor();
  await chooseFromPlayerMenu(page, "Share grid");
  await page.getByText("Grid shared").waitFor({ state: "hidden" });
  await captureScreen(page, "video-share-update");
});
