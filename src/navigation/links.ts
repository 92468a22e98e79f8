import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';

import type {RootStackParamList} from './types';

const LINK_PREFIX = 'awning://';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Tabs: {screens: {Feed: 'feed', Areas: 'areas', Settings: 'settings'}},
    PlaceDetail: {path: 'places/:eventId(\\d+)', parse: {eventId: Number}},
    AreaOverview: 'areas/:areaId',
    AlertHistory: 'alerts',
    AlertDetail: 'alerts/:pushId',
    Plans: 'plans',
    Devices: 'devices',
  },
};

/** Returns the action that opens an `awning://` link, or undefined for any other URL. */
export function getLinkAction(url: string): NavigationAction | undefined {
  // A query would become route params, which no screen accepts from outside the app.
  const [location] = url.split(/[?#]/);
  if (!location.startsWith(LINK_PREFIX)) {
    return undefined;
  }
  const state = getStateFromPath(
    location.slice(LINK_PREFIX.length),
    LINK_CONFIG,
  );
  return state && getActionFromState(state, LINK_CONFIG);
}
