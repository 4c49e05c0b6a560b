export const CODE_LENGTH = 6;

/** Returns the digits in `text`, which may be a pasted code with spaces or a whole sentence. */
export function parseSignInCode(text: string): string {
  const asciiText = text.normalize('NFKC');
  return asciiText.match(/\b\d{6}\b/)?.[0] ?? asciiText.replace(/\D/g, '').slice(-CODE_LENGTH);
}

/** Returns the code of the first `/join/CODE` or `/invite/CODE` link in `text`. */
export function parseInviteLink(text: string): string | null {
  return text.match(/\/(?:join|invite)\/([a-z\d]{6})\b/i)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code characters in `text`, which may be a typed code or a pasted invitation. */
export function parseInviteCode(text: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  return (
    parseInviteLink(text) ??
    upperCaseText.match(/\bCODE(?: IS)?:? ([A-Z\d]{6})\b/)?.[1] ??
    upperCaseText.replace(/[^A-Z\d]/g, '').slice(0, CODE_LENGTH)
  );
}
