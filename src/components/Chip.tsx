import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {useColors, useTintStyle, type ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` where choosing one chip clears the others. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  /** The colour while selected. */
  color?: ColorName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** A 38 pt pill in a 46 pt touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  color = 'accentForeground',
  accessibilityLabel = label,
  isDisabled = false,
}: Props) {
  const colors = useColors();
  const tintStyle = useTintStyle(color);
  const contentColor = isSelected ? color : 'foregroundSecondary';
  const surfaceStyle = isSelected
    ? {...tintStyle, borderColor: colors[color]}
    : {backgroundColor: colors.surface, borderColor: colors.border};
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="py-1 active:opacity-70">
      <View
        className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5"
        style={surfaceStyle}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text
          variant="control"
          color={contentColor}
          numberOfLines={1}
          className="max-w-56">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

/** One scrolling row of `radio` chips. It spans the screen and pads its own gutters. */
export function ChipRow({label, children}: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {children}
    </ScrollView>
  );
}
