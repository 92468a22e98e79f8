import type {PlaceView, Platform} from '../../api/generated';

export interface Link {
  label: string;
  url: string;
}

// Groups: the scheme, the host, and the rest. A host with user info ("@") does not match.
const WEBSITE_PATTERN =
  /^(https?:\/\/)?([^\s/\\?#:@]+\.[^\s/\\?#:@]+)((?::\d+)?(?:[/?#]\S*)?)$/i;
const PHONE_PATTERN = /^\+?[\s()./-]*(\d[\s()./-]*){3,}$/;

/** Returns an `http` or `https` link, or null if the untrusted `value` is anything else. */
export function parseWebsite(value: string): Link | null {
  const match = WEBSITE_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, rest] = match;
  return {
    label: host.toLowerCase().replace(/^www\./, ''),
    // Android matches schemes case-sensitively.
    url: scheme.toLowerCase() + host + rest,
  };
}

/** Returns a `tel` link, or null if the untrusted `value` is not a phone number. */
export function parsePhone(value: string): Link | null {
  if (!PHONE_PATTERN.test(value)) {
    return null;
  }
  // In "+49 (0)30", the bracketed zero is dialled only without the country code.
  const number = value.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '');
  return {label: value, url: `tel:${number}`};
}

/** Returns the URL that shows a labelled pin in the platform's maps app. */
export function getMapsUrl(
  {lat, lon}: PlaceView,
  label: string,
  platform: Platform,
): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Parentheses delimit the label of a `geo` URI, and `encodeURIComponent` keeps them.
  const encodedLabel = encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${encodedLabel}`
    : `geo:${position}?q=${position}(${encodedLabel})`;
}

export function getOpenStreetMapUrl({id}: PlaceView): string {
  return `https://www.openstreetmap.org/${id}`;
}

export function getShareMessage(place: PlaceView, name: string): string {
  return [name, place.addressText, getOpenStreetMapUrl(place)]
    .filter(Boolean)
    .join('\n');
}
