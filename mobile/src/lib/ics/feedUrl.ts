const SUPPORTED_SCHEME = /^(https|webcals?):\/\//i;
const ANY_SCHEME = /^[a-z]+:\/\//i;
const HOST_AND_PATH = /^[^\s/?#@:]+\.[^\s/?#@:.]+(:\d+)?([/?#].*)?$/;

/** Returns the https address for a typed or pasted calendar link, or undefined if it is not one. */
export function parseFeedUrl(text: string): string | undefined {
  const hostAndPath = text.trim().replace(SUPPORTED_SCHEME, '');
  return HOST_AND_PATH.test(hostAndPath)
    ? `https://${hostAndPath.replaceAll(' ', '%20')}`
    : undefined;
}

/** `otherUrls` are the addresses of the family's other subscriptions. */
export function getFeedUrlError(text: string, otherUrls: readonly string[]): string | undefined {
  const url = parseFeedUrl(text);
  if (url) {
    const isDuplicate = otherUrls.some((otherUrl) => parseFeedUrl(otherUrl) === url);
    return isDuplicate ? 'Your family already subscribes to this calendar.' : undefined;
  }
  const hasOtherScheme = ANY_SCHEME.test(text.trim()) && !SUPPORTED_SCHEME.test(text.trim());
  return hasOtherScheme
    ? 'Use a link that starts with https:// or webcal://.'
    : 'Enter a link such as https://school.example/calendar.ics.';
}
