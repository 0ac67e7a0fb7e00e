import { callApi } from "./support/account";
import {
  ADMIN_TOKEN,
  createCrew,
  createPost,
  getPost,
  openCrewTab,
  openPostMenu,
  openSection,
} from "./support/crew";
import { getRow, getSheet } from "./support/notes";
import { getButton } from "./support/player";
import { expect, test } from "./support/test";

const SPAM = "Cheap shoes, click here";

async function reportPost(page, reason) {
  await openPostMenu(page, SPAM);
  await getRow(page, "Report post").click();
  const sheet = getSheet(page, "Report post");
  await sheet.getByRole("radio", { name: reason }).click();
  await getButton(sheet, "Send report").click();
  await expect(sheet).toBeHidden();
}

test("acceptance 11: a post that three members report leaves the board, and the reports are open", async ({
  page,
  createDevice,
}) => {
  const { crew, users } = await createCrew(5);
  const [reader, author, ...reporters] = users;
  await createPost(crew, reader, "Rehearsal at eight");
  const post = await createPost(crew, author, SPAM);
  await openCrewTab(page, reader);

  for (const [index, reason] of ["Spam", "Abuse", "Other"].entries()) {
    await expect(getPost(page, SPAM)).toBeVisible();
    const reporterPage = await createDevice();
    await openCrewTab(reporterPage, reporters[index]);
    await reportPost(reporterPage, reason);
    await reporterPage.close();
  }

  await expect(page.getByRole("article")).toHaveText([/Rehearsal at eight/]);
  const reports = await callApi("GET", "/admin/reports", {
    token: ADMIN_TOKEN,
  });
  expect(reports.filter(({ targetId }) => targetId === post.id)).toMatchObject([
    { status: "open", reason: "spam" },
    { status: "open", reason: "abuse" },
    { status: "open", reason: "other" },
  ]);
});

test("blocking hides a user's earlier and new posts until they are unblocked in Settings", async ({
  page,
}) => {
  const { crew, users } = await createCrew(2);
  const [blocker, author] = users;
  await createPost(crew, author, SPAM);
  await openCrewTab(page, blocker);

  await openPostMenu(page, SPAM);
  await getRow(page, `Block @${author.handle}`).click();
  await getButton(page, "Block").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await createPost(crew, author, "More shoes");
  await createPost(crew, blocker, "Later post");
  await expect(page.getByRole("article")).toHaveText([/Later post/]);

  await openSection(page, "Settings");
  await getRow(page, "Blocked users").click();
  await getButton(page, `Unblock @${author.handle}`).click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await getButton(page, "Back").click();
  await openSection(page, "Crew");
  await expect(page.getByRole("article")).toHaveCount(3);
});
