import {
  callApi,
  createIdentity,
  createUser,
  seedSession,
  signIn,
} from "./support/account";
import {
  createCrew,
  createPost,
  getPost,
  openCrewSwitcher,
  openCrewTab,
  openSection,
  readSavedCache,
  writePost,
} from "./support/crew";
import { getRow, getSheet } from "./support/notes";
import { getButton } from "./support/player";
import { expect, test } from "./support/test";

test("a new user signs in, creates a crew and accepts the rules before the first post", async ({
  page,
}) => {
  await page.goto("/crew");
  await getButton(page, "Sign in").click();
  await signIn(page, createIdentity());
  await getButton(page, "Create a crew").click();
  await page.getByRole("textbox", { name: "Crew name" }).fill("Los Rumberos");
  await getButton(page, "Create crew").click();
  await expect(
    page.getByRole("heading", { name: "Los Rumberos" }),
  ).toBeVisible();

  await writePost(page, "First rehearsal on Thursday");
  await getButton(getSheet(page, "Community rules"), "I agree").click();
  await expect(getPost(page, "First rehearsal on Thursday")).toBeVisible();
  await writePost(page, "Bring water");
  await expect(getPost(page, "Bring water")).toBeVisible();
});

test("a code is accepted in any case and with dashes, after a wrong one is explained", async ({
  page,
}) => {
  const { crew } = await createCrew(1);
  await seedSession(page, await createUser());
  await page.goto("/crew");
  const field = page.getByRole("textbox", { name: "Invite code" });

  await field.fill("2222 2222");
  await getButton(page, "Join").click();
  await expect(page.getByText("No crew has that invite code.")).toBeVisible();

  await field.fill(` ${crew.inviteCode.toLowerCase().replace(/^..../, "$&-")}`);
  await getButton(page, "Join").click();
  await expect(page.getByText("2 members")).toBeVisible();
});

test("an invite link joins the crew after sign-in", async ({ page }) => {
  const { crew, users } = await createCrew(1);
  await createPost(crew, users[0], "Welcome aboard");
  await page.goto(`/join/${crew.inviteCode}`);
  await getButton(page, "Join the crew").click();
  await signIn(page, createIdentity());
  await expect(getPost(page, "Welcome aboard")).toBeVisible();
});

test("a member of two crews switches between them, and leaves one", async ({
  page,
}) => {
  const first = await createCrew(2, "Monday class");
  const second = await createCrew(1, "Show team");
  const user = first.users[1];
  await callApi("POST", "/crews/join", {
    token: user.token,
    body: { inviteCode: second.crew.inviteCode },
  });
  await createPost(first.crew, user, "Class post");
  await createPost(second.crew, user, "Team post");
  await openCrewTab(page, user);
  await expect(getPost(page, "Class post")).toBeVisible();

  await openCrewSwitcher(page);
  await page.getByRole("radio", { name: /^Show team/ }).click();
  await expect(page.getByRole("article")).toHaveText([/Team post/]);

  await openSection(page, "Members");
  await getButton(page, "Crew settings").click();
  await getRow(page, "Leave crew").click();
  await getButton(getSheet(page, "Leave this crew?"), "Leave crew").click();
  await expect(page.getByRole("article")).toHaveText([/Class post/]);
});

test("the owner renames the crew, renews its code and hands it over", async ({
  page,
}) => {
  const { crew, users } = await createCrew(2);
  await openCrewTab(page, users[0]);
  await openSection(page, "Members");

  await getButton(page, "Crew settings").click();
  await getRow(page, "Rename crew").click();
  await page.getByRole("textbox", { name: "Crew name" }).fill("Sabor Nuevo");
  await getButton(page, "Save").click();
  await expect(
    page.getByRole("heading", { name: "Sabor Nuevo" }),
  ).toBeVisible();

  const codeTiles = page.getByRole("img", { name: /^Invite code/ });
  await expect(codeTiles).toHaveText(crew.inviteCode);
  await getButton(page, "Crew settings").click();
  await getRow(page, "Renew invite code").click();
  await getButton(
    getSheet(page, "Renew the invite code?"),
    "Renew invite code",
  ).click();
  await expect(codeTiles).not.toHaveText(crew.inviteCode);

  const { handle } = users[1];
  await getButton(page, `Options for @${handle}`).click();
  await getRow(page, "Make owner").click();
  await getButton(
    getSheet(page, `Make @${handle} the owner?`),
    "Make owner",
  ).click();
  await getButton(page, "Crew settings").click();
  await expect(getRow(page, "Leave crew")).toBeVisible();
  await expect(getRow(page, "Delete crew")).toBeHidden();
});

test("a removed member loses the open crew and its saved posts", async ({
  page,
  createDevice,
}) => {
  const { crew, users } = await createCrew(2);
  const [owner, member] = users;
  await createPost(crew, owner, "Secret ending");
  const memberPage = await createDevice();
  await openCrewTab(memberPage, member);
  await expect
    .poll(() => readSavedCache(memberPage))
    .toContain("Secret ending");

  await openCrewTab(page, owner);
  await openSection(page, "Members");
  await getButton(page, `Options for @${member.handle}`).click();
  await getRow(page, "Remove from crew").click();
  await getButton(
    getSheet(page, `Remove @${member.handle}?`),
    "Remove from crew",
  ).click();

  await expect(page.getByText("1 member", { exact: true })).toBeVisible();
  await expect(getButton(memberPage, "Create a crew")).toBeVisible();
  await expect
    .poll(() => readSavedCache(memberPage))
    .not.toContain("Secret ending");
});

test("the owner deletes the crew", async ({ page }) => {
  const { users } = await createCrew(2);
  await openCrewTab(page, users[0]);
  await openSection(page, "Members");
  await getButton(page, "Crew settings").click();
  await getRow(page, "Delete crew").click();
  await getButton(getSheet(page, "Delete this crew?"), "Delete crew").click();
  await expect(getButton(page, "Create a crew")).toBeVisible();
  expect(await callApi("GET", "/crews", { token: users[1].token })).toEqual([]);
});
