import {StackActions} from '@react-navigation/native';

/** Closes every stacked screen and selects the Areas tab. */
export const SHOW_AREAS = StackActions.popTo('Tabs', {screen: 'Areas'});
