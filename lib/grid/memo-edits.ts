import type { Memo } from "./memo";

export function getMemoText(memos: Memo[], beatIndex: number): string {
  return memos.find((memo) => memo.beatIndex === beatIndex)?.text ?? "";
}

/** Adds or replaces the memo at `beatIndex`. Blank `text` removes it. */
export function setMemo(
  memos: Memo[],
  beatIndex: number,
  text: string,
): Memo[] {
  const trimmedText = text.trim();
  if (trimmedText === getMemoText(memos, beatIndex)) return memos;
  return [
    ...memos.filter((memo) => memo.beatIndex < beatIndex),
    ...(trimmedText ? [{ beatIndex, text: trimmedText }] : []),
    ...memos.filter((memo) => memo.beatIndex > beatIndex),
  ];
}
