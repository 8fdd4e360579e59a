import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameSchema } from '../src/api/common';
import { cleanLine } from '../src/text';

test.each([
  ['Ann\r\nhas left', 'Ann has left'],
  ['\u202egnp.exe\u2069', 'gnp.exe'],
  ['Bell\x07\x1b\x9b', 'Bell'],
  ['\u3164\u2800\u200d\ufe0f \u{e0041}', ''],
])('%j becomes %j', (text, line) => expect(cleanLine(text)).toBe(line));

test.each(['می\u200cخواهم', 'דנה', '🏃\u200d♀\ufe0f 10K', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'Åsa  Berg'])(
  '%s stays as it is',
  text => expect(cleanLine(text)).toBe(text),
);

test('only what can be seen counts toward the least length', () => {
  expect(nameSchema(2, 30).safeParse('A\u200d').error.issues).toMatchObject([
    { message: 'must have at least 2 characters' },
  ]);
});

test('any text becomes one line, which a second cleaning leaves alone', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const line = cleanLine(text);
      expect(line).not.toMatch(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u);
      expect(cleanLine(line)).toBe(line);
    }),
  );
});
