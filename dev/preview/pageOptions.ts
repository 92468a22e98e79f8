import {DEFAULT_API_PORT} from '../devServerClient';

const query = new URLSearchParams(window.location.search);

/** `?api=URL` selects the dev server, so that one build serves any number of them. */
export const apiUrl =
  query.get('api') ??
  `http://127.0.0.1:${import.meta.env.VITE_API_PORT ?? DEFAULT_API_PORT}`;

/** `?device=2` selects separate storage, so that one browser holds several devices. */
export const deviceNumber = Number(query.get('device') ?? 1);

/** `?link=awning://...` starts the app as the press of a notification does. */
export const initialLink = query.get('link');

export function getDeviceUrl(number: number): string {
  const deviceQuery = new URLSearchParams(query);
  deviceQuery.delete('link');
  deviceQuery.set('device', String(number));
  return `/?${deviceQuery}`;
}
