import Config from 'react-native-config';

/** Returns `API_URL` from the build's `.env` file. */
export function getReleaseApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL in .env must start with https://, got "${apiUrl}"`,
    );
  }
  return apiUrl;
}

export function hasMapsKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
