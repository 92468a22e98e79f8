import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';

import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
} from '../../../../features/areas/areaForm';
import {Text} from '../../../components/Text';
import {useColors} from '../../../theme/colors';
import {formatRadius} from '../../../utils/distance';
import {describeWalkingTime} from '../areaText';

interface Props {
  radiusM: number;
  isDisabled: boolean;
  onChange(radiusM: number): void;
}

export function RadiusField({radiusM, isDisabled, onChange}: Props) {
  const colors = useColors();
  const color = colors[isDisabled ? 'foregroundSecondary' : 'accentForeground'];
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text aria-hidden variant="overline" color="foregroundSecondary">
          Radius
        </Text>
        <Text color="foregroundSecondary" className="shrink">
          <Text variant="bodyStrong">{formatRadius(radiusM)}</Text>
          {` · ${describeWalkingTime(radiusM)}`}
        </Text>
      </View>
      <Slider
        tapToSeek
        aria-label="Radius"
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={formatRadius(radiusM)}
        // The native slider ignores `aria-*` props.
        accessibilityLabel="Radius"
        accessibilityValue={{text: formatRadius(radiusM)}}
        disabled={isDisabled}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        // The native sliders report floats.
        onValueChange={value => onChange(Math.round(value))}
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.border}
        thumbTintColor={color}
        thumbSize={24}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: 44}});
