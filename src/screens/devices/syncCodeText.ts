import {Platform} from 'react-native';

import {
  formatSyncCode,
  isValidSyncCode,
  normalizeSyncCode,
  SYNC_CODE_LENGTH,
} from '../../../features/devices/syncCode';

const SHARE_PREFIX = 'Awning sync code: ';

export const SYNC_CODE_STYLE = {
  fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  letterSpacing: 2,
};

export function buildShareMessage(syncCode: string): string {
  return SHARE_PREFIX + formatSyncCode(syncCode);
}

/** Reduces a pasted share message to its code, and leaves any other `text` unchanged. */
export function removeSharePrefix(text: string): string {
  return text.replace(SHARE_PREFIX, '');
}

/** Says why typed or pasted `text` cannot be a sync code, or returns null if it can. */
export function describeMalformedCode(text: string): string | null {
  const syncCode = normalizeSyncCode(text);
  if (isValidSyncCode(syncCode)) {
    return null;
  }
  const characters = [...syncCode];
  if (characters.length === 0) {
    return 'Enter the code from your other device.';
  }
  const invalidCharacter = characters.find(
    character => !isValidSyncCode(character.repeat(SYNC_CODE_LENGTH)),
  );
  return invalidCharacter
    ? `A sync code never contains "${invalidCharacter}".`
    : `A sync code has ${SYNC_CODE_LENGTH} characters. This one has ${characters.length}.`;
}
