import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {AreaMap} from '../../../components/map/AreaMap';
import type {Coordinates, MapCircle} from '../../../components/map/types';
import {Text} from '../../../components/Text';
import {useHeaderHeight} from './EditorHeader';
import {LocateButton} from './LocateButton';

/** The form's rounded corners cover this much of the map. */
const FORM_OVERLAP = 24;

interface Props {
  circle: MapCircle | null;
  error: string | undefined;
  /** The height that stays visible above the form. */
  height: number;
  /** Omitted for a read-only area. */
  onCenterChange?: (center: Coordinates) => void;
}

export function EditorMap({circle, error, height, onCenterChange}: Props) {
  const headerHeight = useHeaderHeight();
  return (
    <View
      className="absolute inset-x-0 top-0"
      style={{height: height + FORM_OVERLAP}}>
      <AreaMap
        label="Map of the area"
        circle={circle}
        insets={{top: headerHeight, bottom: FORM_OVERLAP}}
        onCenterChange={onCenterChange}
      />
      {(error || !circle) && (
        <View
          className="pointer-events-none absolute inset-x-5 items-center"
          style={{top: headerHeight}}>
          <View
            aria-live="polite"
            className={`mt-2 flex-row items-center gap-1.5 rounded-lg border bg-surface px-2.5 py-1 ${
              error ? 'border-danger' : 'border-surface'
            }`}>
            {error && <Icon name="alert-circle" size={15} color="danger" />}
            <Text
              variant="detailStrong"
              color={error ? 'danger' : 'foreground'}
              className="shrink">
              {error ?? 'Where should we look?'}
            </Text>
          </View>
        </View>
      )}
      {onCenterChange && (
        <View className="absolute right-5 mb-3" style={{bottom: FORM_OVERLAP}}>
          <LocateButton onLocate={onCenterChange} />
        </View>
      )}
    </View>
  );
}
