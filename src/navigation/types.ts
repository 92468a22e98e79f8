import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {PlaceView} from '../api/generated';

export type TabParamList = {
  Feed: undefined;
  Areas: undefined;
  Settings: undefined;
};

/** A place that has no opening in the feed, such as one that was already in an area. */
export interface NearbyPlaceParams {
  place: PlaceView;
  areaId?: string;
  isComingSoon?: boolean;
}

export type RootStackParamList = {
  Onboarding: {hasJoined: boolean} | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceDetail: {eventId: number} | NearbyPlaceParams;
  AreaEditor: {areaId?: string} | undefined;
  AreaOverview: {areaId: string};
  AlertHistory: undefined;
  AlertDetail: {pushId: string};
  Plans: undefined;
  Devices: undefined;
  JoinSet: undefined;
  YourData: undefined;
  HiddenPlaces: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
