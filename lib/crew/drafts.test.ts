import { createStore } from "jotai";

import { accountAtom } from "@/lib/account/account";
import { createAccount } from "@/test-support/create-session-scope";

import {
  canSendDraft,
  getDraftAtom,
  getPostBody,
  MAX_POST_LENGTH,
  removeDraftsAtom,
  submitDraft,
  subtractSentDraft,
} from "./drafts";

jest.mock(
  "expo-crypto",
  () => jest.requireActual("@/test-support/expo-crypto-mock").expoCryptoMock,
);

const BOARD = { crewId: "crew-1", threadKey: null };
const SLOT = { songId: "song-1", slotNumber: 2 };

function createDraft(text, slot = null) {
  return { text, slot, attempt: null };
}

function createStoreWithDraft() {
  const store = createStore();
  store.set(accountAtom, createAccount());
  store.set(getDraftAtom(BOARD), createDraft("Hola"));
  return store;
}

test("restores a draft after a restart", () => {
  createStoreWithDraft();
  expect(createStore().get(getDraftAtom(BOARD)).text).toBe("Hola");
});

test("keeps a thread's draft apart from the board's", () => {
  const store = createStoreWithDraft();
  expect(store.get(getDraftAtom({ ...BOARD, threadKey: "abc" })).text).toBe("");
});

test("shows a draft to its own account only", () => {
  const store = createStoreWithDraft();
  store.set(accountAtom, createAccount({ id: "account-2" }));
  expect(store.get(getDraftAtom(BOARD)).text).toBe("");
  store.set(accountAtom, createAccount());
  expect(store.get(getDraftAtom(BOARD)).text).toBe("Hola");
});

test("removes a deleted account's drafts from storage", () => {
  createStoreWithDraft().set(removeDraftsAtom);
  expect(createStore().get(getDraftAtom(BOARD)).text).toBe("");
});

test.each([
  ["white space", createDraft(" \n "), false],
  ["a note with no text", createDraft("", SLOT), true],
  ["emoji up to the limit", createDraft("💃".repeat(MAX_POST_LENGTH)), true],
  [
    "decomposed accents up to the limit",
    createDraft("e\u0301".repeat(MAX_POST_LENGTH)),
    true,
  ],
  [
    "one character too many",
    createDraft("a".repeat(MAX_POST_LENGTH + 1)),
    false,
  ],
])(
  "decides whether a draft of %s can be sent",
  (_description, draft, expected) => {
    expect(canSendDraft(draft)).toBe(expected);
  },
);

test("replaces the control characters of pasted text", () => {
  expect(getPostBody(createDraft("one\vtwo\u0000\tthree"))).toBe(
    "one\ntwo\tthree",
  );
});

test("reuses the idempotency key for the same content", () => {
  const firstSubmission = submitDraft(createDraft("Hola"));
  const retry = submitDraft({ ...firstSubmission, text: "Hola " });
  expect(retry.attempt.clientId).toBe(firstSubmission.attempt.clientId);
});

test.each([{ text: "Adiós" }, { slot: SLOT }])(
  "takes a new idempotency key after the edit %j",
  (edit) => {
    const firstSubmission = submitDraft(createDraft("Hola"));
    const secondSubmission = submitDraft({ ...firstSubmission, ...edit });
    expect(secondSubmission.attempt.clientId).not.toBe(
      firstSubmission.attempt.clientId,
    );
  },
);

test("keeps what was typed while the post was being sent", () => {
  const sentDraft = submitDraft(createDraft("Hola", SLOT));
  const draft = { ...sentDraft, text: "Hola and another" };
  expect(subtractSentDraft(draft, sentDraft)).toEqual(
    createDraft("and another"),
  );
});
