/** Returns the URL that opens `contact`, or undefined if it is neither a web nor an e-mail address. */
export function getContactUrl(contact: string): string | undefined {
  if (/^https?:\/\/\S+$/i.test(contact)) return contact;
  return /^[^\s@:]+@\S+$/.test(contact) ? `mailto:${contact}` : undefined;
}
