import { decodeCalendarFile, decodeFeed } from '../decodeCalendar';
import { parseCalendarFile } from '../parseCalendarFile';
import { PARSE_OPTIONS } from './parseEvents';

const HEADER = 'BEGIN:VCALENDAR\r\n';
const UTF_16_BYTES = Buffer.from(`\uFEFF${HEADER}`, 'utf16le');

test.each([
  ['\r\n ', 1],
  ['\r\n\t', 2],
  ['\n ', 3],
])('restores a character with the fold %j after its byte %i', async (fold, byteCount) => {
  const bytes = Buffer.from('🎂 party');
  const parts = [bytes.subarray(0, byteCount), Buffer.from(fold), bytes.subarray(byteCount)];

  expect(await decodeCalendarFile(Buffer.concat([Buffer.from(HEADER), ...parts]))).toBe(
    `${HEADER}🎂 party`,
  );
});

test('decodes a text of several chunks unchanged', async () => {
  const text = HEADER + 'LOCATION:Müllerstraße\r\n 学校\r\n'.repeat(5000);

  expect(await decodeCalendarFile(Buffer.from(text))).toBe(text);
});

test('replaces a byte of a feed that is not UTF-8', async () => {
  expect(await decodeFeed(Buffer.from('Müller', 'latin1'))).toBe('M\uFFFDller');
});

test.each([
  ['Latin-1', 'notUtf8', Buffer.from(`${HEADER}SUMMARY:Müll`, 'latin1')],
  ['UTF-16LE', 'notUtf8', UTF_16_BYTES],
  ['UTF-16BE', 'notUtf8', Buffer.from(HEADER, 'utf16le').swap16()],
  ['zip', 'zipArchive', Buffer.from('PK\x03\x04\xff', 'latin1')],
  ['PNG', 'notCalendar', Buffer.from('\x89PNG', 'latin1')],
])('refuses a %s file as %s', async (_, code, bytes) => {
  await expect(decodeCalendarFile(bytes)).rejects.toMatchObject({ code });
});

test('refuses a UTF-16 feed as notUtf8', async () => {
  const text = await decodeFeed(UTF_16_BYTES);

  expect(() => parseCalendarFile(text, PARSE_OPTIONS)).toThrow(
    expect.objectContaining({ code: 'notUtf8' }),
  );
});
