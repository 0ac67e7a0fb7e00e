const INVITE_CODE_LENGTH = 8;
const LINK_PATTERN = /\/join\/([^\s/?#]+)/i;
const SEPARATORS = /[^\p{L}\p{N}]/gu;
/** Codes omit the look-alikes 0, O, 1, I and L. */
const CODE_PATTERN = /^[2-9A-HJKMNP-Z]+$/;

type InviteCodeProblem = "length" | "characters";

/** Takes a code as typed, or any text that holds an invite link. */
export function normalizeInviteCode(text: string): string {
  const halfWidthText = text.normalize("NFKC");
  const code = LINK_PATTERN.exec(halfWidthText)?.[1] ?? halfWidthText;
  return code.replace(SEPARATORS, "").toUpperCase();
}

/** Catches a typing mistake before it uses one of the server's limited guesses. */
export function findInviteCodeProblem(code: string): InviteCodeProblem | null {
  if (code.length !== INVITE_CODE_LENGTH) return "length";
  return CODE_PATTERN.test(code) ? null : "characters";
}

/** "ABCD-EFGH" */
export function formatInviteCode(code: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}
