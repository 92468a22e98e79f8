export const SYNC_CODE_LENGTH = 12;

const SYNC_CODE_PATTERN = new RegExp(
  `^[0-9A-HJKMNP-TV-Z]{${SYNC_CODE_LENGTH}}$`,
);

/** Reads typed or pasted `text` as Crockford base32. */
export function normalizeSyncCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isValidSyncCode(syncCode: string): boolean {
  return SYNC_CODE_PATTERN.test(syncCode);
}

/** Returns `syncCode` in groups of four characters. */
export function formatSyncCode(syncCode: string): string {
  return syncCode.replace(/(.{4})(?=.)/g, '$1 ');
}
