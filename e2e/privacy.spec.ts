import { createUser, seedSession } from "./support/account";
import { createSongFile } from "./support/audio-fixtures";
import { getSongButton, importSong } from "./support/library";
import { getButton, waitForMedia } from "./support/player";
import { expect, test } from "./support/test";
import { API_URL, APP_URL } from "./support/urls";

const APP_FILE_PATTERN = /^\/($|_expo\/|assets\/|favicon)/;

/** Returns a growing set with one line for each distinct message that the page sends. */
function recordTraffic(page) {
  const traffic = new Set();
  page.context().on("request", (request) => {
    const { protocol, origin, pathname, search } = new URL(request.url());
    const isAppFile =
      request.method() === "GET" &&
      origin === APP_URL &&
      APP_FILE_PATTERN.test(pathname) &&
      search === "";
    if (protocol === "blob:" || isAppFile) return;
    traffic.add(
      `${request.method()} ${request.url()} ${request.postData() ?? ""}`.trim(),
    );
  });
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => traffic.add(`SOCKET ${payload}`)),
  );
  return traffic;
}

test("importing, analysing and playing a file sends no audio and no grid", async ({
  page,
}) => {
  const counterUpdate = `PUT ${API_URL}/counter {"analysesUsed":1}`;
  const allowedTraffic = [
    `GET ${API_URL}/account`,
    `GET ${API_URL}/entitlement`,
    `PUT ${API_URL}/counter {"analysesUsed":0}`,
    counterUpdate,
  ];
  // Signed in, because a signed-out app has no reason to call the server at all.
  await seedSession(page, await createUser());
  const traffic = recordTraffic(page);
  await page.goto("/");

  await importSong(page, createSongFile("Sin Prisa.mp3"));
  await waitForMedia(page);
  await getButton(page, "Play").click();
  await page.waitForFunction(
    () => document.querySelector("audio").currentTime > 2,
  );
  await getButton(page, "Back").click();
  await expect(getSongButton(page, "Sin Prisa")).toBeVisible();

  await expect.poll(() => [...traffic]).toContain(counterUpdate);
  expect([...traffic].filter((line) => !allowedTraffic.includes(line))).toEqual(
    [],
  );
});
