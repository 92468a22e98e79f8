import type {ErrorCode} from './generated';

/** The server's error codes, and the failures that only the app can detect. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'invalid_response'
  | 'keychain_unavailable'
  | 'unexpected';

export interface Failure {
  code: FailureCode;
  retryAfterSeconds: number | null;
}

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(code: FailureCode, retryAfterSeconds: number | null = null) {
    super(`Request failed: code=${code}`);
    this.name = 'ApiError';
    this.failure = {code, retryAfterSeconds};
  }
}

const MESSAGES: Record<FailureCode, string> = {
  offline: "You're offline. Check your connection and try again.",
  invalid_response:
    "We couldn't read the reply. Try again, or update Awning if this continues.",
  keychain_unavailable: 'Unlock your phone, then try again.',
  unexpected: 'Something went wrong. Try again.',
  invalid_request: "That couldn't be accepted. Check it and try again.",
  body_too_large: 'That was too large to send.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  not_found: "That isn't available any more.",
  service_unavailable: 'Awning is having trouble. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again.',
  invalid_credentials: "That sync code isn't recognised.",
  device_removed: 'This device was removed from its set.',
  sync_set_deleted: 'Your data was deleted.',
  cannot_remove_self: 'Use another of your devices to remove this one.',
  area_not_found: 'This area was deleted on another device.',
  area_paused: "This area is paused, so it can't be edited.",
  area_limit_reached: "You can't add more areas. Delete one first.",
  place_not_found: 'This place is no longer in your feed.',
  search_unavailable: 'Search unavailable, drag the pin instead.',
  receipt_refused: "We couldn't confirm that purchase.",
};

/** Accepts a thrown value or the `error` of an RTK Query result. */
export function getFailure(error: unknown): Failure {
  if (error instanceof ApiError) {
    return error.failure;
  }
  const isFailure =
    typeof error === 'object' && error !== null && 'retryAfterSeconds' in error;
  return isFailure
    ? (error as Failure)
    : {code: 'unexpected', retryAfterSeconds: null};
}

export function describeCode(code: FailureCode): string {
  return MESSAGES[code];
}

/** Returns the sentence that the user sees for `error`. */
export function describeError(error: unknown): string {
  const {code, retryAfterSeconds} = getFailure(error);
  if (code === 'rate_limited' && retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return `Too many tries. Try again in ${minutes} min.`;
  }
  return describeCode(code);
}
