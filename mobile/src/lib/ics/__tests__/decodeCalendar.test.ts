import { decodeCalendar } from '../decodeCalendar';

test.each([
  ['\r\n ', 1],
  ['\r\n\t', 2],
  ['\n ', 3],
])('restores a character with the fold %j after its byte %i', async (fold, byteCount) => {
  const bytes = Buffer.from('🎂 party');
  const parts = [bytes.subarray(0, byteCount), Buffer.from(fold), bytes.subarray(byteCount)];

  expect(await decodeCalendar(Buffer.concat(parts))).toBe('🎂 party');
});

test('decodes a text of several chunks unchanged', async () => {
  const text = 'LOCATION:Müllerstraße\r\n 学校\r\n'.repeat(5000);

  expect(await decodeCalendar(Buffer.from(text))).toBe(text);
});

test('replaces a byte that is not UTF-8', async () => {
  expect(await decodeCalendar(Buffer.from('Müller', 'latin1'))).toBe('M\uFFFDller');
});
