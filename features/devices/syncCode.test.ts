import {formatSyncCode, isValidSyncCode, normalizeSyncCode} from './syncCode';

test.each([
  ['7k4m 9qxd 2htb', '7K4M9QXD2HTB'],
  [' 7K4M-9QXD\u20132HTB\n', '7K4M9QXD2HTB'],
  ['oOiI lL00 1111', '001111001111'],
  ['７Ｋ４Ｍ9QXD2HTB', '7K4M9QXD2HTB'],
])('%j is read as %s', (text, expected) => {
  expect(normalizeSyncCode(text)).toBe(expected);
});

test.each([
  ['7K4M9QXD2HTB', true],
  ['7K4M9QXD2HT', false],
  ['7K4M9QXD2HTU', false],
])('the validity of %s is %s', (syncCode, expected) => {
  expect(isValidSyncCode(syncCode)).toBe(expected);
});

test('a code is displayed in groups of four', () => {
  expect(formatSyncCode('7K4M9QXD2HTB')).toBe('7K4M 9QXD 2HTB');
});
