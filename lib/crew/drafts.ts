import { randomUUID } from "expo-crypto";
import { atom, type SetStateAction } from "jotai";
import { z } from "zod";

import { accountAtom } from "@/lib/account/account";
import {
  createRecordAtom,
  memoizeByKey,
  type RecordAtom,
} from "@/lib/storage/record-atom";
import { countCharacters } from "@/lib/ui/text";

import type { Feed } from "./crew-types";

export const MAX_POST_LENGTH = 2000;

/** The server refuses these, and text pasted from a document can hold them. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f]/g;
const PAGE_BREAKS = /[\v\f]/g;

const slotReferenceSchema = z.object({
  songId: z.string(),
  slotNumber: z.int(),
});

const draftSchema = z.object({
  text: z.string(),
  slot: slotReferenceSchema.nullable(),
  /** The last send, which may have reached the server although it failed here. */
  attempt: z.object({ clientId: z.string(), content: z.string() }).nullable(),
});

export type SlotReference = z.infer<typeof slotReferenceSchema>;
type Draft = z.infer<typeof draftSchema>;
type SubmittedDraft = Draft & { attempt: NonNullable<Draft["attempt"]> };

const EMPTY_DRAFT: Draft = { text: "", slot: null, attempt: null };

/** Drafts survive a restart and an expired session, and no other account sees them. */
const getAccountDraftsAtom = memoizeByKey((accountId) =>
  createRecordAtom(
    `crew-drafts:${accountId}`,
    z.record(z.string(), draftSchema),
    {},
  ),
);

/** Removes the signed-in account's drafts, for when the account is deleted. */
export const removeDraftsAtom = atom(null, (get, set) => {
  const accountId = get(accountAtom)?.id;
  if (accountId) set(getAccountDraftsAtom(accountId), {});
});

const getDraftAtomByKey = memoizeByKey((feedKey): RecordAtom<Draft> => {
  const draftAtom = atom(
    (get) => {
      const accountId = get(accountAtom)?.id;
      if (!accountId) return EMPTY_DRAFT;
      return get(getAccountDraftsAtom(accountId))[feedKey] ?? EMPTY_DRAFT;
    },
    (get, set, update: SetStateAction<Draft>): void => {
      const accountId = get(accountAtom)?.id;
      if (!accountId) return;
      const draft =
        update instanceof Function ? update(get(draftAtom)) : update;
      set(getAccountDraftsAtom(accountId), (drafts) => {
        const { [feedKey]: _previous, ...otherDrafts } = drafts;
        const isEmpty = !draft.text && !draft.slot;
        return isEmpty ? otherDrafts : { ...otherDrafts, [feedKey]: draft };
      });
    },
  );
  return draftAtom;
});

export function getDraftAtom({ crewId, threadKey }: Feed): RecordAtom<Draft> {
  return getDraftAtomByKey(`${crewId}/${threadKey ?? ""}`);
}

/** The text as the server stores and measures it. */
export function getPostBody({ text }: Draft): string {
  return text
    .replace(PAGE_BREAKS, "\n")
    .replace(CONTROL_CHARACTERS, "")
    .normalize("NFC")
    .trim();
}

export function canSendDraft(draft: Draft): boolean {
  const length = countCharacters(getPostBody(draft));
  return length <= MAX_POST_LENGTH && (length > 0 || draft.slot !== null);
}

/** Keeps the idempotency key while the content is the same, so that a retry never posts twice. */
export function submitDraft(draft: Draft): SubmittedDraft {
  const content = JSON.stringify([getPostBody(draft), draft.slot]);
  const attempt =
    draft.attempt?.content === content
      ? draft.attempt
      : { clientId: randomUUID(), content };
  return { ...draft, attempt };
}

/** Removes what was sent, and keeps what the user has added since. */
export function subtractSentDraft(draft: Draft, sentDraft: Draft): Draft {
  const text = draft.text.startsWith(sentDraft.text)
    ? draft.text.slice(sentDraft.text.length).trimStart()
    : draft.text;
  const slot = draft.slot === sentDraft.slot ? null : draft.slot;
  return { text, slot, attempt: null };
}
