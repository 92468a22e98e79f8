import {ActivityIndicator} from 'react-native';

import {useColors, type ColorName} from '../theme/colors';

interface Props {
  label?: string;
  color?: ColorName;
}

export function Spinner({
  label = 'Loading',
  color = 'foregroundSecondary',
}: Props) {
  const colors = useColors();
  // The native indicator ignores `aria-*` props.
  return <ActivityIndicator accessibilityLabel={label} color={colors[color]} />;
}
