import { assertCalendarSize, CalendarError } from '../lib/ics/errors';
import type { CalendarErrorCode } from '../lib/ics/errors';
import type { FeedCopy } from '../lib/ics/feedCopy';
import { parseCalendarFile } from '../lib/ics/parseCalendarFile';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const ERROR_CODE_BY_STATUS: Record<number, CalendarErrorCode> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
};

/** Reads the body in chunks, because a response need not state its length or have an end. */
async function readLimitedText(response: Response): Promise<string> {
  assertCalendarSize(Number(response.headers.get('Content-Length')));
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    assertCalendarSize(byteCount);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

async function downloadText(url: string): Promise<string> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url.replace(/^webcal:/i, 'https:'), {
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      const code = ERROR_CODE_BY_STATUS[response.status] ?? 'serverError';
      throw new CalendarError(code, `Feed request returned status ${response.status}`);
    }
    return await readLimitedText(response);
  } catch (error) {
    controller.abort();
    throw error instanceof CalendarError
      ? error
      : new CalendarError('unreachable', `Feed request failed: ${String(error)}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Fetches and parses the calendar at `url`, without the user's token. Throws CalendarError. */
export async function downloadFeed(url: string, timeZone: string): Promise<FeedCopy> {
  const text = await downloadText(url);
  const now = new Date();
  const { name, events, skipped } = parseCalendarFile(text, { timeZone, now });
  const skippedCount = skipped.filter(({ reason }) => reason !== 'cancelled').length;
  return { url, fetchedAt: now.getTime(), name, events, skippedCount };
}
