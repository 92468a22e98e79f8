import {Pressable} from 'react-native';

import type {ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';

const VARIANTS = {
  surface: {className: 'border border-border bg-surface', color: 'foreground'},
  accent: {className: 'bg-accent', color: 'onAccent'},
  plain: {className: '', color: 'foregroundSecondary'},
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isLoading?: boolean;
}

/** A round 44 pt button for headers and maps. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].color,
  isLoading = false,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-70 ${VARIANTS[variant].className}`}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Pressable>
  );
}
