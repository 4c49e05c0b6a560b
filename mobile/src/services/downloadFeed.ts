import { decodeFeed } from '../lib/ics/decodeCalendar';
import { assertCalendarSize, CalendarError } from '../lib/ics/errors';
import type { CalendarErrorCode } from '../lib/ics/errors';
import type { FeedCopy } from '../lib/ics/feedCopy';
import { parseCalendarFileAsync } from '../lib/ics/parseCalendarFile';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const ERROR_CODE_BY_STATUS: Record<number, CalendarErrorCode> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
};

function joinChunks(chunks: Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Reads the body in chunks, because a response need not state its length or have an end. */
async function readLimitedBytes(response: Response): Promise<Uint8Array> {
  assertCalendarSize(Number(response.headers.get('Content-Length')));
  if (!response.body) return new Uint8Array();
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    assertCalendarSize(byteCount);
    chunks.push(chunk.value);
  }
  return joinChunks(chunks, byteCount);
}

async function downloadBytes(url: string): Promise<Uint8Array> {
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
    return await readLimitedBytes(response);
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
  const text = await decodeFeed(await downloadBytes(url));
  const now = new Date();
  const { name, events, skipped } = await parseCalendarFileAsync(text, { timeZone, now });
  const skippedCount = skipped.filter(({ reason }) => reason !== 'cancelled').length;
  return { url, fetchedAt: now.getTime(), name, events, skippedCount };
}
