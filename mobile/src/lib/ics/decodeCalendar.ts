import { assertCalendarHeader, HEADER_LENGTH } from './assertIsCalendar';
import { CalendarError } from './errors';
import { runInSlices } from './runSteps';
import type { Steps } from './runSteps';

const CHUNK_BYTE_COUNT = 32_768;
const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

/** Generators that fold lines by byte count can put a fold between the bytes of one character. */
function isFoldInsideCharacter(bytes: Uint8Array, lineFeedIndex: number): boolean {
  const isFold = bytes[lineFeedIndex + 1] === SPACE || bytes[lineFeedIndex + 1] === TAB;
  const nextByte = bytes[lineFeedIndex + 2] ?? 0;
  const isContinuationByte = nextByte >= 0x80 && nextByte <= 0xbf;
  return isFold && isContinuationByte;
}

/** Decodes in steps, because a phone's `TextDecoder` is written in JavaScript. */
function* decodeInSteps(bytes: Uint8Array, decoder: TextDecoder): Steps<string> {
  const chunks: string[] = [];
  let startIndex = 0;
  for (
    let index = bytes.indexOf(LINE_FEED);
    index !== -1;
    index = bytes.indexOf(LINE_FEED, index + 1)
  ) {
    if (isFoldInsideCharacter(bytes, index)) {
      const endIndex = bytes[index - 1] === CARRIAGE_RETURN ? index - 1 : index;
      chunks.push(decoder.decode(bytes.subarray(startIndex, endIndex), { stream: true }));
      startIndex = index + 2;
      yield;
    } else if (index - startIndex >= CHUNK_BYTE_COUNT) {
      chunks.push(decoder.decode(bytes.subarray(startIndex, index)));
      startIndex = index;
      yield;
    }
  }
  chunks.push(decoder.decode(bytes.subarray(startIndex)));
  return chunks.join('');
}

/** Replaces each byte that is not UTF-8, because a subscriber cannot correct a feed. */
export function decodeFeed(bytes: Uint8Array): Promise<string> {
  return runInSlices(decodeInSteps(bytes, new TextDecoder()));
}

/** Throws CalendarError if `bytes` is not UTF-8, because an import would store the damaged text. */
export async function decodeCalendarFile(bytes: Uint8Array): Promise<string> {
  // A zip archive or an image is not UTF-8 either, but its format is the cause to report.
  assertCalendarHeader(new TextDecoder().decode(bytes.subarray(0, HEADER_LENGTH)));
  try {
    return await runInSlices(decodeInSteps(bytes, new TextDecoder('utf-8', { fatal: true })));
  } catch (error) {
    throw new CalendarError('notUtf8', `bytes is not valid UTF-8: ${String(error)}`);
  }
}
