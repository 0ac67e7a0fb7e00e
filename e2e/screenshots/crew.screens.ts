import { callApi, createUser, seedSession } from "../support/account";
import {
  createCrew,
  createPost,
  disconnectServer,
  getComposer,
  OFFLINE_BANNER,
  openCrewSwitcher,
  openCrewTab,
  openSection,
  readSavedCache,
  writePost,
} from "../support/crew";
import { addSampleSongs } from "../support/library";
import { closeSheet, getRow } from "../support/notes";
import { getButton } from "../support/player";
import { expect, test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

/** Members of the development server's demo crew, which these tests do not change. */
const DEMO_OWNER = { email: "marisol@example.com", handle: "marisol" };
const DEMO_MEMBER = { email: "lucia@example.com", handle: "lucia" };

async function captureSheet(page, name) {
  await captureScreen(page, name);
  await closeSheet(page.getByRole("dialog"));
}

function openFirstPostMenu(page) {
  return page
    .getByRole("button", { name: /^Options for the post/ })
    .first()
    .click();
}

test("crew signed out", async ({ page }) => {
  await page.goto("/crew");
  await getButton(page, "Sign in").waitFor();
  await captureScreen(page, "crew-signed-out");
  await page.goto("/join/SABRDANZ");
  await getButton(page, "Join the crew").waitFor();
  await captureScreen(page, "crew-link");
  await captureTutorial(page, "crew-link");
  await page.goto("/join/SABR");
  await getButton(page, "Go to Crew").waitFor();
  await captureScreen(page, "crew-link-invalid");
  await captureTutorial(page, "crew-link-invalid");
});

test("crew from the start", async ({ page }) => {
  await seedSession(page, await createUser());
  await page.goto("/crew");
  await getButton(page, "Create a crew").waitFor();
  await captureScreen(page, "crew-none");
  await captureTutorial(page, "crew-none");
  await getButton(page, "Create a crew").click();
  await page
    .getByRole("textbox", { name: "Crew name" })
    .fill("Compañía de Bachata Sensual del Puerto");
  await captureScreen(page, "crew-create");
  await getButton(page, "Create crew").click();
  await page.getByText("The floor is yours").waitFor();
  await captureScreen(page, "crew-board-empty");
  await getButton(page, "Attach a note").click();
  await captureSheet(page, "crew-attach-empty");
  await writePost(page, "Hello");
  await captureSheet(page, "crew-rules");
  await getComposer(page).fill(
    "Careful with the break before the mambo. ".repeat(50),
  );
  await captureScreen(page, "crew-draft-too-long");
  await openSection(page, "Threads");
  await captureScreen(page, "crew-threads-empty");
  await openSection(page, "Calendar");
  await captureScreen(page, "crew-calendar-empty");
});

test("crew as its owner", async ({ page }) => {
  await seedSession(page, await createUser(DEMO_OWNER));
  await addSampleSongs(page);
  await openSection(page, "Crew");
  await page.getByRole("article").first().waitFor();
  await captureScreen(page, "crew-board");
  await captureTutorial(page, "crew-board");
  await getButton(page, "Invite dancers").click();
  await captureSheet(page, "crew-invite");
  await openCrewSwitcher(page);
  await captureSheet(page, "crew-switcher");

  await openSection(page, "Calendar");
  await captureScreen(page, "crew-calendar");
  await getRow(page, "Showcase rehearsal").click();
  await captureScreen(page, "crew-event");
  await getRow(page, "Edit event").click();
  await captureSheet(page, "crew-event-form");

  await openSection(page, "Members");
  await captureScreen(page, "crew-members");
  await getButton(page, "Crew settings").click();
  await captureSheet(page, "crew-settings");
  await getButton(page, "Options for @diego_on2").click();
  await captureSheet(page, "crew-member-menu");

  await openSection(page, "Threads");
  await captureScreen(page, "crew-threads");
  await getButton(page, "New thread").click();
  await captureScreen(page, "crew-new-thread");
  await getRow(page.getByRole("dialog"), "Luna de Papel").click();
  await captureScreen(page, "crew-thread");
  await captureTutorial(page, "crew-thread");
});

test("crew moderation and offline", async ({ page }) => {
  await openCrewTab(page, await createUser(DEMO_MEMBER));
  await openFirstPostMenu(page);
  await captureScreen(page, "crew-post-menu");
  await getRow(page, "Report post").click();
  await captureSheet(page, "crew-report");
  await openFirstPostMenu(page);
  await page.getByRole("button", { name: /^Block @/ }).click();
  await captureSheet(page, "crew-block");

  await expect.poll(() => readSavedCache(page)).toContain("marisol");
  await disconnectServer(page);
  await page.reload();
  await page.getByText(OFFLINE_BANNER).waitFor();
  await captureScreen(page, "crew-offline");
  await openFirstPostMenu(page);
  await captureSheet(page, "crew-offline-menu");
  await openSection(page, "Members");
  await captureScreen(page, "crew-offline-members");
});

test("blocked users and long text", async ({ page }) => {
  const { crew, users } = await createCrew(2);
  await createPost(
    crew,
    users[0],
    `https://example.com/${"a".repeat(90)}\n\n다음 연습은 목요일입니다 💃`,
  );
  await callApi("PUT", `/blocks/${users[1].id}`, { token: users[0].token });
  await openCrewTab(page, users[0]);
  await captureScreen(page, "crew-long-text");
  await page.goto("/blocked-users");
  await page.getByRole("button", { name: /^Unblock/ }).waitFor();
  await captureScreen(page, "crew-blocked-users");
  await captureTutorial(page, "crew-blocked-users");
  await getButton(page, /^Unblock/).click();
  await page.getByRole("heading", { name: "Nobody is blocked" }).waitFor();
  await captureScreen(page, "crew-blocked-users-empty");
});
