export const CODE_LENGTH = 6;

/** Only catches slips before a request; the server decides which addresses are valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const HANDLE_PATTERN = /^[\p{L}\p{N}_.-]{3,24}$/u;

/** NFKC turns the full-width characters of Japanese and Chinese keyboards into ASCII. */
function normalizeInput(text: string): string {
  return text.normalize("NFKC").trim();
}

/** Returns the address in lower case, or null if `text` is not one. */
export function parseEmail(text: string): string | null {
  const email = normalizeInput(text).toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the handle without a leading "@", or null if `text` is not one. */
export function parseHandle(text: string): string | null {
  const handle = normalizeInput(text).replace(/^@/, "");
  return HANDLE_PATTERN.test(handle) ? handle : null;
}

/** Returns the code after an edit. A pasted code, or a digit typed after a full code, starts over. */
export function getEditedCode(previousCode: string, text: string): string {
  const digits = normalizeInput(text).replace(/\D/g, "");
  const isRestart =
    digits.length > CODE_LENGTH &&
    digits.startsWith(previousCode) &&
    (previousCode.length === CODE_LENGTH ||
      digits.length - previousCode.length >= CODE_LENGTH);
  const startIndex = isRestart ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
