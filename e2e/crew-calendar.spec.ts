import { readFileSync } from "node:fs";

import { callApi } from "./support/account";
import {
  createCrew,
  OFFLINE_BANNER,
  openCrewTab,
  openSection,
} from "./support/crew";
import { exportNote, getRow, getSheet } from "./support/notes";
import { getButton } from "./support/player";
import { expect, test } from "./support/test";

test.use({ timezoneId: "Europe/Madrid" });

test("a member adds, shares, edits and deletes an event", async ({ page }) => {
  const { users } = await createCrew(2);
  await openCrewTab(page, users[1]);
  await openSection(page, "Calendar");
  await getButton(page, "Add event").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Rehearsal");
  await page
    .getByRole("textbox", { name: "Place" })
    .fill("Studio Azul, room 2");
  await page.getByLabel("Date", { exact: true }).fill("2099-01-15");
  await page.getByLabel("Time", { exact: true }).fill("19:30");
  await getButton(page, "Save").click();
  await getRow(page, "Rehearsal").click();

  const filePath = await exportNote(
    page,
    getButton(page, "Share as a calendar file"),
  );
  expect(filePath).toMatch(/\.ics$/);
  expect(readFileSync(filePath, "utf8").split("\r\n")).toEqual(
    expect.arrayContaining([
      "DTSTART:20990115T183000Z",
      "LOCATION:Studio Azul\\, room 2",
    ]),
  );

  await getRow(page, "Edit event").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Dress rehearsal");
  await getButton(page, "Save").click();
  await getRow(page, "Dress rehearsal").click();
  await getRow(page, "Delete event").click();
  await getButton(getSheet(page, "Delete this event?"), "Delete event").click();
  await expect(page.getByText("Nothing planned")).toBeVisible();
});

test("saving again after a lost response adds the event once", async ({
  page,
}) => {
  const { crew, users } = await createCrew(1);
  await openCrewTab(page, users[0]);
  await openSection(page, "Calendar");
  await getButton(page, "Add event").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Rehearsal");
  await page.route(
    "**/events",
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        status: 500,
        json: { errorCode: "internal_error" },
      });
    },
    { times: 1 },
  );
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  const events = await callApi("GET", `/crews/${crew.id}/events`, {
    token: users[0].token,
  });
  expect(events).toHaveLength(1);
});

test("another member's event arrives on the board, in the viewer's time zone", async ({
  page,
}) => {
  const { crew, users } = await createCrew(2);
  await openCrewTab(page, users[1]);
  await expect(page.getByText("The floor is yours")).toBeVisible();
  await callApi("POST", `/crews/${crew.id}/events`, {
    token: users[0].token,
    body: { title: "Online class", startsAt: "2099-01-15T19:00:00-05:00" },
  });
  await expect(getRow(page, "Online class")).toContainText(
    /16 Jan 2099 · 0?1:00/,
  );
  await getRow(page, "Online class").click();
  await expect(getButton(page, "Share as a calendar file")).toBeVisible();
  await expect(getRow(page, "Edit event")).toBeHidden();
});

test("adding an event with no network is refused with the reason", async ({
  page,
  context,
}) => {
  const { users } = await createCrew(1);
  await openCrewTab(page, users[0]);
  await openSection(page, "Calendar");
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await getButton(page, "Add event").click();
  await expect(page.getByText("Changes need a connection.")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});
